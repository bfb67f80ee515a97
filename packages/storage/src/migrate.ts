import { inTransaction, type SqlDriver } from "./driver";

export class NewerDatabaseError extends Error {
  constructor() {
    super(
      "Your data was saved by a newer version of this app. Update the app to open it. Nothing has been changed."
    );
    this.name = "NewerDatabaseError";
  }
}

/** `user_version` counts the scripts applied, so an up-to-date file costs one read. */
export const readVersion = async (driver: SqlDriver): Promise<number> =>
  Number(await driver.run("PRAGMA user_version", []));

export async function migrate(
  driver: SqlDriver,
  scripts: readonly string[],
  beforeCreate?: () => Promise<void>
): Promise<void> {
  const applied = await readVersion(driver);
  if (applied > scripts.length) {
    throw new NewerDatabaseError();
  }
  if (applied === 0) {
    await beforeCreate?.();
    // A browser pays for each page that it reads, whatever the page's size.
    await driver.exec("PRAGMA page_size = 32768");
  }
  for (const [position, script] of scripts.entries()) {
    if (position >= applied) {
      // biome-ignore lint/performance/noAwaitInLoops: each migration builds on the last
      await inTransaction(driver, () =>
        driver.exec(`${script}\nPRAGMA user_version = ${position + 1}`)
      );
    }
  }
}
