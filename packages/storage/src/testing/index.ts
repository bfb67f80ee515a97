export { createTestDriver, openTestStorage, type TestDriver } from "./driver";
export { aDevotionLog, aMark, seed } from "./rows";
