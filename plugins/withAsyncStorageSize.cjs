const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB would not hold a large journal and the cached bars. */
const DATABASE_SIZE_MB = 200;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
