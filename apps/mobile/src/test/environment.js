const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

let loading;

/** Adds real SQLite, which is an ES module that jest's sandbox cannot load. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    loading ??= import("@sqlite.org/sqlite-wasm").then((module) =>
      module.default()
    );
    const sqlite = await loading;
    // It would print each failed statement as well as throw.
    sqlite.config.warn = () => undefined;
    this.global.sqlite = sqlite;
    // SQLite recognises only the typed arrays of its own realm.
    this.global.Uint8Array = Uint8Array;
  }
};
