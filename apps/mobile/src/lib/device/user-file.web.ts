import { now } from "./clock";

const LOCK = "user-database";
const NAME_KEY = "user-database-name";
/** A reload holds the lock for a moment, and is not another tab. */
const BUSY_AFTER_MS = 500;

let claim: Promise<void> | undefined;

/** Only one tab can have the file open; the next waits until that one closes. */
export async function claimUserFile(onBusy?: () => void): Promise<string> {
  claim ??= new Promise((granted, failed) => {
    navigator.locks
      .request(LOCK, () => {
        granted();
        return new Promise<never>(() => undefined);
      })
      .catch(failed);
  });
  const timer = setTimeout(() => onBusy?.(), BUSY_AFTER_MS);
  await claim.finally(() => clearTimeout(timer));
  return localStorage.getItem(NAME_KEY) ?? "user.db";
}

/** The browser's store cannot rename, so the old file keeps its name instead. */
export function setUserFileAside(): Promise<void> {
  localStorage.setItem(NAME_KEY, `user-${now().getTime()}.db`);
  return Promise.resolve();
}

/** A worker that has failed to open its store stays broken until the page is loaded again. */
export function prepareAnotherTry(): Promise<void> {
  location.reload();
  return new Promise(() => undefined);
}

/** Unless it is asked, a browser that is short of space may clear the file. */
export const askToKeepUserFile = (): Promise<unknown> =>
  navigator.storage.persist();
