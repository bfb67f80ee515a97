import { Directory, File, Paths } from "expo-file-system";
import { now } from "./clock";

const NAME = "user.db";
const FRESH_NAME = "user-fresh.db";
/** SQLite's journals go first, so that none is ever left beside another database. */
const SUFFIXES = ["-journal", "-wal", "-shm", ""];

const folder = () => new Directory(Paths.document, "SQLite");
const fileNamed = (name: string) => new File(Paths.document, "SQLite", name);

/** Resolves with the name of the user database once this app may open it. */
export async function claimUserFile(_onBusy?: () => void): Promise<string> {
  // A salvaged file takes its name here, so a kill just before that loses nothing.
  if (!fileNamed(NAME).exists && fileNamed(FRESH_NAME).exists) {
    await fileNamed(FRESH_NAME).move(fileNamed(NAME));
  }
  return NAME;
}

/** The name of an empty file to salvage into. */
export function prepareFreshFile(): Promise<string> {
  for (const file of SUFFIXES.map((end) => fileNamed(FRESH_NAME + end))) {
    if (file.exists) {
      file.delete();
    }
  }
  return Promise.resolve(FRESH_NAME);
}

/** Keeps the damaged file under another name. The next claim gives the fresh one. */
export async function setUserFileAside(): Promise<void> {
  const keptName = `user-damaged-${now().getTime()}.db`;
  for (const suffix of SUFFIXES) {
    const file = fileNamed(NAME + suffix);
    if (file.exists) {
      // biome-ignore lint/performance/noAwaitInLoops: the order matters
      await file.move(fileNamed(keptName + suffix));
    }
  }
}

/** Files set aside included. The folder stays, since it carries iOS's exclusion from backups. */
export function deleteUserFiles(): Promise<void> {
  for (const file of folder().list()) {
    file.delete();
  }
  return Promise.resolve();
}

/** A phone can simply open the file again. */
export const prepareAnotherTry = (): Promise<void> => Promise.resolve();

/** A phone never clears an app's documents. */
export const askToKeepUserFile = (): Promise<unknown> => Promise.resolve();
