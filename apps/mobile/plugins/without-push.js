const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");
const removeKeys = require("./remove-keys");

/**
 * expo-notifications and expo-widgets declare push and Live Activities whatever
 * their options. Plugins run last to first, so this one must be listed first.
 */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, removeKeys(["aps-environment"])),
    removeKeys([
      "NSSupportsLiveActivities",
      "NSSupportsLiveActivitiesFrequentUpdates",
    ])
  );
