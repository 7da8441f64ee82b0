import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const NIGHT = "#141414";
const APP_ID = "app.streetlampcontrol";

/** A store takes an upload only with a higher number than the last. 1.2.3 gives 1002003. */
const buildNumber = version.split(".").reduce((number, part) => number * 1000 + Number(part), 0);

const config: ExpoConfig = {
  name: "Street Lamp Control",
  slug: "street-lamp-control",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/lamp.png", backgroundColor: NIGHT },
    blockedPermissions: [
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
      "VIBRATE",
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  plugins: [
    "./Plugins/WithFreshBundle",
    // Before ble-plx, so that its changes to the manifest come after that plugin's.
    "./Plugins/WithOfflineAndroid",
    [
      "react-native-ble-plx",
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          "Bluetooth is used to find your street lamp controllers and to set how they light.",
      },
    ],
    // Built with Xcode 27, an app without the scene life cycle does not launch on iOS 27.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: "./assets/lamp.png", imageWidth: 220, backgroundColor: NIGHT }],
  ],
};

export default config;
