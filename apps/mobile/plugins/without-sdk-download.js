const { withGradleProperties } = require("expo/config-plugins");

/** Gradle then names a missing part of the Android SDK, instead of downloading it. */
module.exports = (config) =>
  withGradleProperties(config, (next) => {
    next.modResults.push({
      type: "property",
      key: "android.builder.sdkDownload",
      value: "false",
    });
    return next;
  });
