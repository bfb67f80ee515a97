export { createTestDriver, openTestStorage, type TestDriver } from "./driver";
export { aDevotionLog, aMark, anEntry, seed } from "./rows";
