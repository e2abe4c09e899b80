const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** During an import, two 50 MB record sets coexist. AsyncStorage's default cap is 6 MB. */
const STORAGE_CAP_MB = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return gradleConfig;
  });
};
