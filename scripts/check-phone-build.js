// Checks all of a phone build that needs no SDK: the Hermes bundles and the generated native projects.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { XML } = require("expo/config-plugins");

const { expo } = require("./expo");

const HERMES_MAGIC = "c61fbc03c103191f";
const REAL_TRANSPORT = "BlePlx";
const SIMULATOR = "Simulated street";
const TASK_REGISTRATION =
  "node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/TaskConfiguration.kt";

/** Each permission of a release, with the last API level that needs it. */
const PERMISSIONS = {
  BLUETOOTH_SCAN: undefined,
  BLUETOOTH_CONNECT: undefined,
  BLUETOOTH: "30",
  BLUETOOTH_ADMIN: "30",
  ACCESS_COARSE_LOCATION: "30",
  ACCESS_FINE_LOCATION: "30",
};

/** What RxAndroidBle asks for with no last level. Gradle fetches it, so its manifest is not in node_modules. */
const FROM_MAVEN = [{ name: "ACCESS_COARSE_LOCATION" }, { name: "ACCESS_FINE_LOCATION" }];

const work = fs.mkdtempSync(path.join(os.tmpdir(), "phone-build-"));
const read = (...parts) => fs.readFileSync(path.join(work, ...parts), "utf8");

function bundle(platform, { simulated }) {
  const folder = path.join(work, `${platform}-${simulated}`);
  // The Hermes compiler is published for Linux on x64 only.
  const compiles = process.platform !== "linux" || process.arch === "x64";
  const options = ["--platform", platform, "--output-dir", folder, ...(compiles ? [] : ["--no-bytecode"])];
  expo(["export", ...options], {
    env: { LAMP_SIMULATOR: simulated ? "1" : "" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, "metadata.json"), "utf8"));
  const code = fs.readFileSync(path.join(folder, fileMetadata[platform].bundle));
  if (compiles) assert.equal(code.toString("hex", 0, 8), HERMES_MAGIC, "The bundle is not Hermes bytecode");
  assert.equal(
    code.includes(SIMULATOR),
    simulated,
    "The simulator must be in a simulated build, and only there",
  );
  assert.equal(
    code.includes(REAL_TRANSPORT),
    !simulated,
    "ble-plx must be in a default build, and only there",
  );
  console.log(
    `ok ${platform}: ${compiles ? "Hermes bytecode" : "JavaScript, NOT compiled on this processor"}, ${simulated ? "simulator" : "real Bluetooth"}`,
  );
}

/** In a copy, so that a checkout's own native projects are left alone. */
function prebuild() {
  for (const name of ["package.json", "app.config.ts", "Plugins", "assets"])
    fs.cpSync(name, path.join(work, name), { recursive: true });
  fs.symlinkSync(path.resolve("node_modules"), path.join(work, "node_modules"), "junction");
  expo(["prebuild", "--no-install"], { cwd: work, env: { CI: "1" } });
}

async function permissionsIn(file) {
  const { manifest } = await XML.readXMLAsync({ path: file });
  return [...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])].map(
    ({ $ }) => ({
      ...$,
      name: $["android:name"].replace("android.permission.", ""),
    }),
  );
}

async function checkAndroid() {
  const sources = path.join(work, "android/app/src");
  const own = (
    await Promise.all(
      ["main", "release"].map((set) => permissionsIn(path.join(sources, set, "AndroidManifest.xml"))),
    )
  ).flat();
  const packages = Object.keys(require("../package-lock.json").packages);
  // Where a library has both manifests, as ble-plx does, today's Gradle takes the first.
  const libraryFiles = packages
    .filter((folder) => folder.startsWith("node_modules"))
    .flatMap(
      (folder) =>
        ["AndroidManifestNew.xml", "AndroidManifest.xml"]
          .map((name) => path.join(folder, "android/src/main", name))
          .find((file) => fs.existsSync(file)) ?? [],
    );
  const fromLibraries = [...(await Promise.all(libraryFiles.map(permissionsIn))).flat(), ...FROM_MAVEN];

  const marked = (rule) => new Set(own.filter((each) => each["tools:node"] === rule).map(({ name }) => name));
  const released = [...fromLibraries.filter(({ name }) => !marked("replace").has(name)), ...own].filter(
    ({ name }) => !marked("remove").has(name),
  );
  const describe = ([name, lastLevel]) => `${name} up to ${lastLevel ?? "any level"}`;
  assert.deepEqual(
    new Set(released.map((each) => describe([each.name, each["android:maxSdkVersion"]]))),
    new Set(Object.entries(PERMISSIONS).map(describe)),
  );
  assert.equal(
    own.find(({ name }) => name === "BLUETOOTH_SCAN")["android:usesPermissionFlags"],
    "neverForLocation",
  );

  const main = read("android/app/src/main/AndroidManifest.xml");
  assert.match(main, /android\.permission\.INTERNET"\s*\/>/, "A development build needs INTERNET");
  assert.match(main, /android:allowBackup="false"/);
  assert.match(main, /android:supportsRtl="false"/);
  assert.match(main, /android:dataExtractionRules="@xml\/no_transfer"/);
  assert.match(
    read("android/app/src/main/res/xml/no_transfer.xml"),
    /<device-transfer><exclude domain="database"/,
  );
  assert.ok(
    Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(read("android/gradle.properties"))?.[1]) >= 30,
    "Too little storage",
  );
  console.log(
    "ok android: Bluetooth permissions only, no INTERNET in a release, no backup, room for a full site",
  );
}

/** Gradle needs the SDK, so the rule is checked against the task that React Native registers. */
function checkAlwaysBundles() {
  const rule = /^tasks\.withType\(([\w.]+)\)\.configureEach \{\s*outputs\.upToDateWhen \{ false \}/m;
  const taskClass = rule.exec(read("android/app/build.gradle"))?.[1];
  assert.ok(taskClass, "Gradle would keep the last build's bundle, which can hold the simulator");
  const registration = fs.readFileSync(TASK_REGISTRATION, "utf8");
  assert.ok(
    registration.includes(`import ${taskClass}\n`) &&
      registration.includes(`JsAndAssets", ${taskClass.split(".").at(-1)}::class`),
    `React Native no longer bundles with ${taskClass}`,
  );
  assert.match(
    read("ios/StreetLampControl.xcodeproj/project.pbxproj"),
    /Bundle React Native code and images \*\/ = \{[^}]*alwaysOutOfDate = 1;/,
    "Xcode would keep the last build's bundle",
  );
  console.log("ok android, ios: every release build makes its bundle anew");
}

function checkBuildNumbers() {
  const { version } = require("../package.json");
  assert.match(version, /^\d{1,3}(\.\d{1,3}){2}$/, "A build number needs a version such as 1.2.3");
  const expected = Number(version.replace(/\.(\d+)/g, (_, part) => part.padStart(3, "0")));
  assert.match(read("android/app/build.gradle"), new RegExp(`versionCode ${expected}\\s`));
  assert.match(
    read("ios/StreetLampControl/Info.plist"),
    new RegExp(`<key>CFBundleVersion</key>\\s*<string>${expected}<`),
  );
  console.log(`ok android, ios: version ${version} is build ${expected}`);
}

function checkIos() {
  const plist = read("ios/StreetLampControl/Info.plist");
  assert.match(plist, /<key>NSBluetoothAlwaysUsageDescription<\/key>\s*<string>[^<]*street lamp/);
  assert.doesNotMatch(plist, /UIBackgroundModes|NSLocation/);
  assert.match(plist, /<key>UIApplicationSceneManifest<\/key>/, "iOS 27 needs the scene life cycle");
  console.log("ok ios: scene life cycle, Bluetooth usage text, no location, no background mode");
}

async function main() {
  prebuild();
  await checkAndroid();
  checkAlwaysBundles();
  checkIos();
  checkBuildNumbers();
  bundle("android", { simulated: false });
  bundle("ios", { simulated: false });
  bundle("android", { simulated: true });
}

main().finally(() => fs.rmSync(work, { recursive: true }));
