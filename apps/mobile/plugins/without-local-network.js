const { withInfoPlist } = require("expo/config-plugins");

/** The dev client adds these to find Metro, which a release never looks for. */
module.exports = (config) =>
  withInfoPlist(config, (next) => {
    const { NSBonjourServices, NSLocalNetworkUsageDescription, ...rest } =
      next.modResults;
    next.modResults = rest;
    return next;
  });
