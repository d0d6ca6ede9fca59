import { afterAll, beforeAll, describe, expect, test } from "bun:test";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";

const APP = join(import.meta.dir, "../..");
const MAIN = "android/app/src/main";
const BUILD_INPUTS = ["package.json", "app.config.ts", "assets", "modules", "plugins"];

const run = (cwd, tool, ...args) =>
  execFileSync("node", [Bun.resolveSync(`expo/bin/${tool}`, APP), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
const autolinking = (command, platform) =>
  JSON.parse(run(APP, "autolinking", command, "--platform", platform, "--json"));
const readManifest = async (path) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;

let project;
const generated = (path) => join(project, path);

// A copy, so that the native folders of someone who builds for a phone are left alone.
beforeAll(() => {
  mkdirSync(join(APP, ".cache"), { recursive: true });
  project = mkdtempSync(join(APP, ".cache/prebuild-"));
  for (const input of BUILD_INPUTS) cpSync(join(APP, input), generated(input), { recursive: true });
  run(project, "cli", "prebuild", "--no-install");
}, 120_000);

afterAll(() => rmSync(project, { recursive: true }));

describe("Android", () => {
  let app, libraries, expoLinks;

  beforeAll(async () => {
    app = await readManifest(generated(`${MAIN}/AndroidManifest.xml`));
    expoLinks = autolinking("resolve", "android");
    const { dependencies } = autolinking("react-native-config", "android");
    const manifests = [
      ...expoLinks.modules.flatMap((module) => module.projects ?? []),
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ].map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"));
    libraries = await Promise.all(manifests.filter(existsSync).map(readManifest));
  }, 120_000);

  /** What Gradle's merger keeps: every library's entries, less those that the app removes. */
  function merged(entriesOf) {
    const nameOf = (entry) => entry.$["android:name"];
    const removed = entriesOf(app).filter((entry) => entry.$["tools:node"] === "remove");
    const names = new Set([app, ...libraries].flatMap(entriesOf).map(nameOf));
    return [...names].filter((name) => !removed.map(nameOf).includes(name)).sort();
  }

  test("asks only for the permissions in use, with those of libraries merged in", () => {
    expect(merged((manifest) => manifest["uses-permission"] ?? [])).toEqual(
      [
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "ACCESS_NETWORK_STATE",
        "ACCESS_WIFI_STATE",
        "CAMERA",
        "INTERNET",
        "VIBRATE",
      ].map((name) => `android.permission.${name}`),
    );
  });

  test("keeps every kind of storage out of backups and device transfers", async () => {
    expect(app.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const path = generated(`${MAIN}/res/xml/data_extraction_rules.xml`);
    const rules = (await XML.readXMLAsync({ path }))["data-extraction-rules"];
    for (const [section] of [rules["cloud-backup"], rules["device-transfer"]]) {
      expect(section.include).toBeUndefined();
      for (const domain of ["root", "file", "database", "sharedpref", "external"])
        expect(section.exclude).toContainEqual({ $: { domain, path: "." } });
    }
  });

  test("neither bundles nor downloads a barcode scanner", () => {
    const metaData = merged((manifest) => manifest.application?.[0]["meta-data"] ?? []);
    expect(metaData.filter((name) => name.includes("mlkit"))).toEqual([]);
    expect(readFileSync(generated("android/gradle.properties"), "utf8")).toContain(
      "expo.camera.barcode-scanner-enabled=false",
    );
    // The precompiled library was built with the scanner, whatever the property says.
    expect(expoLinks.configuration.buildFromSource).toContain("expo-camera");
  });
});

describe("iOS", () => {
  const infoPlist = () => readFileSync(generated("ios/StatueHunt/Info.plist"), "utf8");

  test("explains each permission in use, and names no other", () => {
    const entries = infoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g);
    expect(Object.fromEntries([...entries].map(([, use, reason]) => [use, reason]))).toEqual({
      Camera: expect.stringMatching(/radar.*photos.*this phone/),
      LocationWhenInUse: expect.stringMatching(/while the app is open.*this phone/),
      Motion: expect.stringMatching(/radar.*which way this phone points/),
      PhotoLibrary: expect.stringMatching(/your finds.*this phone/),
      LocalNetwork: expect.stringContaining("Expo Dev Launcher"),
    });
    expect(infoPlist()).not.toContain("UIBackgroundModes");
  });

  test("starts in a UIKit scene, whose delegate passes links on to the router", () => {
    const [, delegate] = /UISceneDelegateClassName<\/key>\s*<string>(\w+)</.exec(infoPlist());
    const expoSource = (name) =>
      readFileSync(join(APP, "../../node_modules/expo/ios/AppDelegates", name), "utf8");
    const sceneDelegate = expoSource("ExpoAppSceneDelegate.swift");
    expect(sceneDelegate).toContain(`@objc(${delegate})`);
    // A link that starts the app, and one that reaches it while it runs.
    expect(sceneDelegate).toContain("url: connectionOptions.urlContexts.first?.url");
    expect(sceneDelegate).toMatch(/openURLContexts[^}]*forwarder\.open\(url/);
    expect(expoSource("SceneEventForwarder.swift")).toContain("RCTLinkingManager.application");
    expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>statuehunt</);

    const appDelegate = readFileSync(generated("ios/StatueHunt/AppDelegate.swift"), "utf8");
    expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
    expect(appDelegate).not.toContain("UIWindow(frame:");
  });

  test("strips the development client's network permission from a release", () => {
    const xcodeProject = generated("ios/StatueHunt.xcodeproj/project.pbxproj");
    expect(readFileSync(xcodeProject, "utf8")).toContain("Strip Local Network Keys for Release");
  });

  test("keeps records out of iCloud, and links the module that keeps photos out", () => {
    expect(infoPlist()).toMatch(/<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
    expect(infoPlist()).not.toContain("UIFileSharingEnabled");
    const entitlements = generated("ios/StatueHunt/StatueHunt.entitlements");
    expect(readFileSync(entitlements, "utf8")).not.toContain("icloud");
    const classes = autolinking("resolve", "apple").modules.flatMap((module) => module.modules);
    expect(classes.map((module) => module.class)).toContain("BackupExclusionModule");
  }, 120_000);
});
