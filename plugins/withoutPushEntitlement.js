const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes `aps-environment`, which expo-notifications always adds and local notifications do not
 * need. Mods run in reverse order of `plugins`, so this one must be listed first.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
