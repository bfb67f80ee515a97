const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const without = (keys) => (config) => {
  config.modResults = Object.fromEntries(
    Object.entries(config.modResults).filter(([key]) => !keys.includes(key))
  );
  return config;
};

/**
 * expo-notifications and expo-widgets declare push and Live Activities whatever
 * their options. Plugins run last to first, so this one must be listed first.
 */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, without(["aps-environment"])),
    without([
      "NSSupportsLiveActivities",
      "NSSupportsLiveActivitiesFrequentUpdates",
    ])
  );
