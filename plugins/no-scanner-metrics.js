const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// ML Kit, Android's barcode reader, sends usage metrics to Google and has no switch for that.
// These are the parts that find the upload's backend and schedule it.
const RUNTIME = "com.google.android.datatransport.runtime";
const UPLOADERS = {
  service: [
    `${RUNTIME}.backends.TransportBackendDiscovery`,
    `${RUNTIME}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${RUNTIME}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

module.exports = function withoutScannerMetrics(config) {
  return withAndroidManifest(config, (android) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(android.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, names] of Object.entries(UPLOADERS)) {
      application[tag] = [
        ...(application[tag] ?? []).filter((entry) => !names.includes(entry.$["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return android;
  });
};
