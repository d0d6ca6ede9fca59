import type { ExpoConfig } from "expo/config";

const APP_ID = "org.statuehunt.app";
const GREEN = "#15803d";

const CAMERA_USE =
  "The camera shows the radar over the street and takes photos of your finds. They stay on this phone.";
const PHOTOS_USE = "Photos that you choose are copied to your finds. They stay on this phone.";
const LOCATION_USE =
  "Your location guides you to statues and along walks while the app is open. It is used only on this phone.";
// expo-location links Core Motion, and the App Store refuses such a build without this text.
const MOTION_USE =
  "The radar uses motion sensors only to tell which way this phone points. Your fitness activity is never read.";

const config: ExpoConfig = {
  // Short enough for a home screen.
  name: "Statue Hunt",
  slug: "statue-hunt",
  scheme: "statuehunt",
  version: "1.1.0",
  // The radar reads the compass and the camera for a phone held upright.
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: GREEN,
    },
    // Libraries ask for these, but the system's pickers need none and we draw over no other app.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { name: "Hidden Statue Treasure Hunt", output: "single" },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#0a0a0a" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_USE,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { photosPermission: PHOTOS_USE, cameraPermission: CAMERA_USE, microphonePermission: false },
    ],
    // Built with Xcode 27, an app that has no UIKit scene stops at launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "@rnmapbox/maps",
    "./plugins/withoutBackup.ts",
    "./plugins/withoutBarcodeDownload.ts",
  ],
};

export default config;
