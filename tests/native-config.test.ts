import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { languageSchema } from "@/preferences/languages";

const IOS = "ios/LibraryInventoryWorklist";
const LANGUAGES = [...languageSchema.options].sort();
let folder;
let manifest;

function generated(path) {
  return readFileSync(join(folder, path), "utf8");
}

function expo(command, ...args) {
  return execFileSync(process.execPath, [`node_modules/expo/bin/${command}`, ...args], {
    cwd: folder,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** What the generated Gradle settings and Podfile are told about expo-camera when they ask. */
function linkedCamera(platform) {
  const linked = JSON.parse(expo("autolinking", "resolve", "--platform", platform, "--json"));
  const camera = linked.modules.find(({ packageName }) => packageName === "expo-camera");
  return { ...camera, fromSource: linked.configuration.buildFromSource };
}

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), "worklist-prebuild-"));
  for (const path of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(folder, "node_modules"), "junction");
  expo("cli", "prebuild", "--no-install");
  manifest = await XML.parseXMLAsync(generated("android/app/src/main/AndroidManifest.xml"));
}, 180_000);

afterAll(() => rmSync(folder, { recursive: true, force: true }));

function names(entries, removed) {
  return entries
    .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
    .map(({ $ }) => $["android:name"].split(".").at(-1))
    .sort();
}

function application() {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
}

describe("Android", () => {
  test("asks for the camera, and not for the microphone or shared storage", () => {
    const permissions = manifest.manifest["uses-permission"];
    expect(names(permissions, false)).toEqual([
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
    expect(names(permissions, true)).toContain("RECORD_AUDIO");
  });

  test("keeps lists out of backups", () => {
    expect(application().$["android:allowBackup"]).toBe("false");
  });

  test("removes ML Kit's metrics upload, and runs no service", () => {
    const parts = [...application().service, ...application().receiver];
    expect(names(parts, true)).toEqual([
      "AlarmManagerSchedulerBroadcastReceiver",
      "JobInfoSchedulerService",
      "TransportBackendDiscovery",
    ]);
    expect(names(parts, false)).toEqual([]);
  });

  test("has room for twenty full lists, twice over", () => {
    const [, megabytes] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(
      generated("android/gradle.properties"),
    );
    const bytesPerEntry = 370;
    expect(megabytes * 2 ** 20).toBeGreaterThan(2 * 20 * 50_000 * bytesPerEntry);
  });

  test("keeps the barcode reader, which minifying would break", () => {
    expect(generated("android/gradle.properties")).not.toMatch(
      /barcode-scanner-enabled=false|enableMinifyInReleaseBuilds=true/,
    );
  });

  test("keeps its screen when a Bluetooth scanner wakes or sleeps", () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    expect(activity.$["android:configChanges"].split("|")).toEqual(
      expect.arrayContaining(["keyboard", "keyboardHidden", "navigation", "orientation"]),
    );
  });

  test("builds the camera from its patched source", { timeout: 60_000 }, () => {
    const { projects, fromSource } = linkedCamera("android");
    expect(fromSource).toEqual(projects.map(({ name }) => name));
    const sources = join(projects[0].sourceDir, "src/main/java/expo/modules/camera");
    const analyzer = readFileSync(join(sources, "analyzers/BarcodeAnalyzer.kt"), "utf8");
    expect(analyzer).toContain("for (barcode in barcodes)");
    expect(analyzer).toMatch(/} else {\s*imageProxy\.close\(\)/);
    const view = readFileSync(join(sources, "ExpoCameraView.kt"), "utf8");
    expect(view).toMatch(/fun cleanupCamera\(\) {[^}]*barcodeAnalyzers\.forEach { it\.close\(\)/);
    expect(view).toContain("imageAnalysisUseCase?.targetRotation = previewView.display?.rotation");
  });

  test("offers the app's languages", () => {
    const locales = generated("android/app/src/main/res/xml/locales_config.xml");
    expect(locales.match(/(?<=android:name=")[^"]+/g).sort()).toEqual(LANGUAGES);
  });
});

describe("iOS", () => {
  test("asks for the camera alone, and does nothing in the background", () => {
    const info = generated(`${IOS}/Info.plist`);
    expect(info.match(/\w+UsageDescription/g)).toEqual(["NSCameraUsageDescription"]);
    expect(info).not.toContain("UIBackgroundModes");
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test("has a scene manifest, and a delegate that serves its scene", () => {
    expect(generated(`${IOS}/Info.plist`)).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    );
    expect(generated(`${IOS}/AppDelegate.swift`)).toContain("ExpoReactNativeFactoryProvider");
  });

  test("gives the URL cache no room before React Native starts", () => {
    expect(generated(`${IOS}/AppDelegate.swift`)).toMatch(
      /didFinishLaunchingWithOptions[^}]*URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0\)[^}]*ExpoReactNativeFactory\(/,
    );
  });

  test("builds the camera from its patched source, with both readers", { timeout: 60_000 }, () => {
    const { pods, fromSource } = linkedCamera("apple");
    expect(fromSource).toEqual(["expo-camera"]);
    const delegate = readFileSync(
      join(pods[0].podspecDir, "Current/MetaDataDelegate.swift"),
      "utf8",
    );
    expect(delegate).not.toContain("barcodeProviderTypes");
    expect(delegate).toContain("barcodeProvider.scanBarcodes(from: image)");
    expect(generated("ios/Podfile.properties.json")).not.toContain("barcode-scanner-enabled");
  });

  test("explains the camera in each of the app's languages", () => {
    const texts = LANGUAGES.map((language) =>
      generated(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    for (const text of texts) expect(text).toMatch(/^NSCameraUsageDescription = "[^"]+";$/);
    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });
});

test("neither phone looks for updates over the air", () => {
  expect(generated(`${IOS}/Supporting/Expo.plist`)).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
  expect(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      "expo.modules.updates.ENABLED",
    ),
  ).toBe("false");
});
