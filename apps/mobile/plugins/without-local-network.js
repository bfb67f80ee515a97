const { withInfoPlist } = require("expo/config-plugins");
const removeKeys = require("./remove-keys");

/** The dev client adds these to find Metro, which a release never looks for. */
module.exports = (config) =>
  withInfoPlist(
    config,
    removeKeys(["NSBonjourServices", "NSLocalNetworkUsageDescription"])
  );
