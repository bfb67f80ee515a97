import { createTestDriver } from "@devotional/storage/testing";

/** What the stand-in phone holds. It outlives a relaunch, and is reset for each test. */
export const phone = {
  zone: "Europe/London",
  /** The user database's driver, with `failNextWrite` and `statements`. */
  userFile: null,
  /** The connections to it that have not been closed. */
  connections: new Set(),
};

/** The part of an expo-sqlite connection that the app calls, over real SQLite. */
export const connectionTo = (driver) => ({
  execAsync: driver.exec,
  prepareAsync: async (sql) => ({
    executeForRawResultAsync: async (params) => {
      const rows = await driver.run(sql, params);
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: () => Promise.resolve(),
  }),
});

export function resetPhone() {
  phone.zone = "Europe/London";
  phone.userFile = createTestDriver(globalThis.sqlite);
  phone.connections.clear();
}
