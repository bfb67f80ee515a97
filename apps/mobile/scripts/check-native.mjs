// Generates both native projects, with no phone SDK, and checks what they declare.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { after, describe, it } from "node:test";
import { fileURLToPath } from "node:url";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP = fileURLToPath(new URL("..", import.meta.url));
const EXPO = dirname(require.resolve("expo/package.json"));
const SCRATCH = join(APP, ".expo/native-check");
const INPUTS = [
  "app.config.ts",
  "package.json",
  "plugins",
  "modules",
  "assets/images",
  "src/widgets/identity.json",
];
const ANDROID = "android/app/src/main";
const IOS = "ios/DevotionalJournal";

const run = (cwd, args, env = {}) =>
  execFileSync(process.execPath, args, {
    cwd,
    encoding: "utf8",
    env: {
      ...process.env,
      CI: "1",
      EXPO_NO_GIT_STATUS: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...env,
    },
  });

/** In a copy, so that a developer's own native projects are left alone. */
async function prebuild(variant) {
  const root = join(SCRATCH, variant);
  rmSync(root, { recursive: true, force: true });
  for (const input of INPUTS) {
    cpSync(join(APP, input), join(root, input), { recursive: true });
  }
  run(
    root,
    [
      join(EXPO, "bin/cli"),
      "prebuild",
      "--no-install",
      "--template",
      join(EXPO, "template.tgz"),
    ],
    { APP_VARIANT: variant }
  );
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(root, ANDROID, "AndroidManifest.xml")
  );
  const permissions = (isRemoved) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  return {
    root,
    application: manifest.application[0],
    asked: permissions(false),
    removed: permissions(true),
    read: (path) => readFileSync(join(root, path), "utf8"),
  };
}

const linkedModules = (platform) =>
  JSON.parse(
    run(APP, [
      join(EXPO, "bin/autolinking"),
      "resolve",
      "--platform",
      platform,
      "--json",
    ])
  ).modules;

const release = await prebuild("release");
const development = await prebuild("development");
after(() => rmSync(SCRATCH, { recursive: true }));

describe("the Android release", () => {
  it("asks only for what the app uses", () => {
    assert.deepEqual(release.asked, [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "HIGH_SAMPLING_RATE_SENSORS",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  it("strips the network, push and background location from every library", () => {
    for (const name of [
      "INTERNET",
      "ACCESS_BACKGROUND_LOCATION",
      "com.google.android.c2dm.permission.RECEIVE",
    ]) {
      assert.ok(release.removed.includes(name), name);
    }
  });

  it("never has Gradle download a part of the SDK", () => {
    assert.ok(
      release
        .read("android/gradle.properties")
        .includes("android.builder.sdkDownload=false")
    );
  });

  it("keeps its files out of cloud backups", () => {
    const { $ } = release.application;
    assert.equal($["android:allowBackup"], "false");
    assert.equal(
      $["android:dataExtractionRules"],
      "@xml/data_extraction_rules"
    );
    const [cloud] = release
      .read(`${ANDROID}/res/xml/data_extraction_rules.xml`)
      .split("</cloud-backup>");
    assert.ok(cloud.includes('<exclude domain="file" path="." />'));
    assert.ok(!cloud.includes("<include"));
  });

  it("has a widget that updates by itself, and its typeface", () => {
    assert.ok(
      release.application.receiver.some(({ $ }) =>
        $["android:name"].endsWith(".TodayWidget")
      )
    );
    assert.ok(
      release
        .read(`${ANDROID}/res/xml/widgetprovider_todaywidget.xml`)
        .includes('updatePeriodMillis="1800000"')
    );
    assert.ok(
      existsSync(
        join(
          release.root,
          ANDROID,
          "assets/fonts/GentiumBookPlus_400Regular.ttf"
        )
      )
    );
  });

  // expo-widgets brings WorkManager 2.7, whose classes clash with the Android widget's 2.8.
  it("links none of the iOS widget's libraries", () => {
    const names = linkedModules("android").map((each) => each.packageName);
    assert.ok(names.includes("expo-sqlite"));
    for (const name of ["expo-widgets", "@expo/ui"]) {
      assert.ok(!names.includes(name), name);
    }
  });
});

describe("the Android development build", () => {
  it("asks for nothing more than the network", () => {
    assert.deepEqual(development.asked, [...release.asked, "INTERNET"].sort());
  });
});

describe("the iOS development build", () => {
  it("can find Metro, and installs beside the release", () => {
    const info = plist.parse(development.read("ios/DevotionalDev/Info.plist"));
    assert.deepEqual(info.NSBonjourServices, ["_expo._tcp"]);
    assert.ok(info.ExpoWidgetsAppGroupIdentifier.endsWith(".dev"));
  });
});

describe("the iOS release", () => {
  const info = plist.parse(release.read(`${IOS}/Info.plist`));

  it("is entitled to the widgets' app group, and not to push", () => {
    for (const file of [
      `${IOS}/DevotionalJournal.entitlements`,
      "ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements",
    ]) {
      assert.deepEqual(Object.keys(plist.parse(release.read(file))), [
        "com.apple.security.application-groups",
      ]);
    }
  });

  it("starts from a scene, as iOS 27 requires", () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
    assert.ok(
      !release.read(`${IOS}/AppDelegate.swift`).includes("startReactNative")
    );
  });

  it("does nothing in the background", () => {
    assert.equal(info.UIBackgroundModes, undefined);
    assert.equal(info.NSSupportsLiveActivities, undefined);
  });

  it("explains three permissions, each in its own words", () => {
    const keys = Object.keys(info).filter((key) =>
      key.endsWith("UsageDescription")
    );
    assert.deepEqual(keys.sort(), [
      "NSFaceIDUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
    for (const key of keys) {
      assert.ok(!info[key].includes("$(PRODUCT_NAME)"), key);
    }
  });

  it("has a widget for the Home Screen and the Lock Screen", () => {
    const widget = release.read("ios/ExpoWidgetsTarget/TodayWidget.swift");
    assert.ok(widget.includes(".systemMedium"));
    assert.ok(widget.includes(".accessoryRectangular"));
    assert.ok(
      release
        .read(`${IOS}.xcodeproj/project.pbxproj`)
        .includes("ExpoWidgetsTarget.appex")
    );
  });

  it("names the widgets' app group by the key that the backup exclusion reads", () => {
    const swift = release.read(
      "modules/backup-exclusion/ios/BackupExclusionSubscriber.swift"
    );
    const [, afterKey] = swift.split('forInfoDictionaryKey: "');
    assert.equal(info[afterKey.split('"')[0]], "group.app.devotionaljournal");
  });

  it("links the compass's one motion manager", () => {
    assert.ok(
      JSON.stringify(linkedModules("apple")).includes("CompassMotionModule")
    );
  });

  it("links the module that keeps user data out of iCloud", () => {
    assert.ok(
      linkedModules("apple").some(({ appDelegateSubscribers }) =>
        appDelegateSubscribers?.includes("BackupExclusionSubscriber")
      )
    );
  });
});
