const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-widgets always declares push and Live Activities. Alerts are local, and the app has no activities. */
module.exports = function withoutRemotePush(config) {
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
};
