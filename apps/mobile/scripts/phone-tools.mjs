import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { homedir } from "node:os";
import { join } from "node:path";

const CONNECTED = /\tdevice$/m;
const ANDROID_PARTS = {
  "platform-tools": "Platform-Tools",
  platforms: "an SDK Platform",
  "build-tools": "Build-Tools",
  ndk: "the NDK",
  cmake: "CMake",
};

const thisComputer = {
  os: process.platform,
  env: process.env,
  home: homedir(),
  exists: existsSync,
  /** What a command prints, or null if it is absent or fails. */
  output(command, ...args) {
    const { status, stdout } = spawnSync(command, args, { encoding: "utf8" });
    return status === 0 ? stdout : null;
  },
};

function missingForIos({ os, output }) {
  if (os !== "darwin") {
    return ["Use a Mac, and install Xcode 26 or later and CocoaPods on it."];
  }
  return [
    output("xcodebuild", "-version") === null &&
      "Install Xcode 26 or later from the App Store, and open it once.",
    output("pod", "--version") === null &&
      "Install CocoaPods: brew install cocoapods",
  ];
}

function missingForAndroid({ env, home, exists, output }) {
  const sdk =
    env.ANDROID_HOME ||
    env.ANDROID_SDK_ROOT ||
    ["Library/Android/sdk", "Android/Sdk", "AppData/Local/Android/Sdk"]
      .map((path) => join(home, path))
      .find((path) => exists(path));
  const java = env.JAVA_HOME ? join(env.JAVA_HOME, "bin/java") : "java";
  const jdk = output(java, "-version") === null && "Install JDK 17.";
  if (!(sdk && exists(sdk))) {
    return [
      "Install the Android SDK, which comes with Android Studio, and set ANDROID_HOME to its folder.",
      jdk,
    ];
  }
  const parts = Object.entries(ANDROID_PARTS)
    .filter(([folder]) => !exists(join(sdk, folder)))
    .map(([, name]) => name);
  if (parts.length > 0) {
    return [
      `In Android Studio's SDK Manager, install ${parts.join(", ")}.`,
      jdk,
    ];
  }
  const devices = output(join(sdk, "platform-tools/adb"), "devices") ?? "";
  return [
    jdk,
    !CONNECTED.test(devices) &&
      "Connect a phone by USB, switch on its USB debugging, and allow this computer.",
  ];
}

/** What the developer must do before a build. Left to itself, Expo would download some of it. */
export const missingTools = (platform, computer = thisComputer) =>
  (platform === "ios" ? missingForIos : missingForAndroid)(computer).filter(
    Boolean
  );

/** Native projects are made afresh, since the two variants differ in their permissions. */
export function expoCommands(platform, variant) {
  const release =
    platform === "ios" ? "--configuration Release" : "--variant release";
  return [
    `expo prebuild --clean --platform ${platform} --no-install`,
    `expo run:${platform} ${variant === "release" ? `${release} --no-bundler ` : ""}--device`,
  ];
}
