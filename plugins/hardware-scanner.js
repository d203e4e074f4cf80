const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// A Bluetooth scanner is a keyboard that comes and goes. Android restarts the screen for each of
// these changes, unless the activity says that it handles them.
const CHANGES = ["keyboard", "keyboardHidden", "navigation"];

module.exports = function withHardwareScanner(config) {
  return withAndroidManifest(config, (android) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.modResults).$;
    const handled = activity["android:configChanges"].split("|");
    activity["android:configChanges"] = [...new Set([...handled, ...CHANGES])].join("|");
    return android;
  });
};
