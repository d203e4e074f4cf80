const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's AsyncStorage stops at 6 MB. Twenty lists of 50,000 entries take about 370 MB, and a
// change writes its new chunks before it deletes the old. This is a ceiling, not space set aside.
const MEGABYTES = 1024;

module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      String(MEGABYTES),
    );
    return gradle;
  });
};
