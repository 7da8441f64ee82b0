const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

/** AsyncStorage's own cap is 6 MB, less than a full site and the journal of an import over it. */
const STORAGE_MB = 50;
const LAST_SDK_BEFORE_ANDROID_12 = "30";

/** Only a release loses INTERNET, since a development build loads its code over the network. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone. */
const NO_TRANSFER = `<data-extraction-rules>
  <cloud-backup><exclude domain="database" path="."/></cloud-backup>
  <device-transfer><exclude domain="database" path="."/></device-transfer>
</data-extraction-rules>
`;

const FILES = {
  "release/AndroidManifest.xml": RELEASE_MANIFEST,
  "main/res/xml/no_transfer.xml": NO_TRANSFER,
};

const withFiles = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [name, text] of Object.entries(FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, "app/src", name);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, text);
      }
      return mod;
    },
  ]);

const withManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest.application[0].$["android:dataExtractionRules"] = "@xml/no_transfer";
    // The screens are in English, and would be mirrored on an Arabic or Hebrew phone.
    manifest.application[0].$["android:supportsRtl"] = "false";
    // RxAndroidBle, which ble-plx brings, asks for location on every version of Android.
    for (const { $: permission } of manifest["uses-permission-sdk-23"]) permission["tools:node"] = "replace";
    for (const { $: permission } of manifest["uses-permission"]) {
      if (/\.BLUETOOTH(_ADMIN)?$/.test(permission["android:name"]))
        permission["android:maxSdkVersion"] = LAST_SDK_BEFORE_ANDROID_12;
    }
    return mod;
  });

const withStorageSize = (config) =>
  withGradleProperties(config, (mod) => {
    const key = "AsyncStorage_db_size_in_MB";
    mod.modResults = [
      ...mod.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: String(STORAGE_MB) },
    ];
    return mod;
  });

module.exports = (config) => withPlugins(config, [withFiles, withManifest, withStorageSize]);
