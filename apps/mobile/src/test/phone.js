import { createTestDriver } from "@devotional/storage/testing";

/** What the stand-in phone holds. It outlives a relaunch, and is reset for each test. */
export const phone = {
  zone: "Europe/London",
  /** The user database's driver, with `failNextWrite` and `statements`. */
  userFile: null,
  /** The connections to it that have not been closed. */
  connections: new Set(),
};

export function resetPhone() {
  phone.zone = "Europe/London";
  phone.userFile = createTestDriver(globalThis.sqlite);
  phone.connections.clear();
}
