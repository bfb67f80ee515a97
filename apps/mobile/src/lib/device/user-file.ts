import { File, Paths } from "expo-file-system";
import { now } from "./clock";

const NAME = "user.db";

/** Resolves with the name of the user database once this app may open it. */
export const claimUserFile = (_onBusy?: () => void): Promise<string> =>
  Promise.resolve(NAME);

/** Keeps a file that will not open under another name, with its journals. */
export async function setUserFileAside(): Promise<void> {
  const keptName = `user-damaged-${now().getTime()}.db`;
  await Promise.all(
    ["", "-journal", "-wal", "-shm"].map(async (suffix) => {
      const file = new File(Paths.document, "SQLite", NAME + suffix);
      if (file.exists) {
        await file.move(new File(Paths.document, "SQLite", keptName + suffix));
      }
    })
  );
}

/** A phone can simply open the file again. */
export const prepareAnotherTry = (): Promise<void> => Promise.resolve();

/** A phone never clears an app's documents. */
export const askToKeepUserFile = (): Promise<unknown> => Promise.resolve();
