const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Unsynced writes wait in AsyncStorage, which Android caps at 6 MB: about one large move between ledgers. */
module.exports = function withRoomForQueue(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
    return mod;
  });
};
