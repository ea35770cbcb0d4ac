const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const PROPERTY_NAME = "AsyncStorage_db_size_in_MB";

/** Sets the size limit of AsyncStorage's Android database, 6 MB by default, to `megabytes`. */
function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      PROPERTY_NAME,
      String(megabytes),
    );
    return gradleConfig;
  });
}

module.exports = withAsyncStorageSize;
