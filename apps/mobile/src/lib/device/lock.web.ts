import type { LockDevice } from "./lock-device";

/** A browser has no passcode to ask for, so its lock is never on. */
export const lockDevice: LockDevice = {
  availability: () => Promise.resolve("browser"),
  prompt: () => Promise.resolve("no-passcode"),
  readFlag: () => Promise.resolve(false),
  writeFlag: () => Promise.resolve(),
  hideFromSwitcher: () => () => undefined,
};
