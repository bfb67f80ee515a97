import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { it } from "node:test";
import { fileURLToPath } from "node:url";
import { isBundlingRelease } from "../plugins/refuse-starter.js";
import { expoCommands, missingTools } from "./phone-tools.mjs";

const computer = ({
  os = "darwin",
  lacks = [],
  devices = "abc\tdevice\n",
} = {}) => {
  const has = (path) => !lacks.some((name) => path.endsWith(name));
  return {
    os,
    env: { ANDROID_HOME: "/sdk" },
    home: "/home",
    exists: has,
    output: (command) => (has(command) ? devices : null),
  };
};

for (const [platform, given, expected] of [
  ["ios", {}, /^$/],
  ["android", {}, /^$/],
  ["ios", { os: "linux" }, /^Use a Mac/],
  ["ios", { lacks: ["xcodebuild"] }, /^Install Xcode/],
  ["ios", { lacks: ["pod"] }, /^Install CocoaPods/],
  ["android", { lacks: ["sdk", "java"] }, /Android SDK.*JDK/],
  ["android", { lacks: ["ndk", "cmake"] }, /install the NDK, CMake\.$/],
  ["android", { devices: "abc\tunauthorized\n" }, /^Connect a phone/],
]) {
  it(`for ${platform} with ${JSON.stringify(given)}, asks ${expected}`, () =>
    assert.match(missingTools(platform, computer(given)).join(" "), expected));
}

it("makes a release only by a command that refuses the starter", () => {
  for (const platform of ["ios", "android"]) {
    for (const variant of ["release", "development"]) {
      const build = expoCommands(platform, variant).at(-1);
      assert.equal(isBundlingRelease([build]), variant === "release");
    }
  }
});

for (const platform of ["ios", "android"]) {
  it(`stops before any set-up where the tools for ${platform} are absent`, () => {
    const script = fileURLToPath(
      new URL("install-on-phone.mjs", import.meta.url)
    );
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      [script, platform],
      {
        encoding: "utf8",
        env: { PATH: "", ANDROID_HOME: "/nowhere" },
      }
    );
    assert.equal(status, 1);
    assert.equal(stdout, "");
    assert.match(stderr, /[Ii]nstall (Xcode|the Android SDK)/);
  });
}
