import { deleteDatabaseAsync } from "expo-sqlite";

const LOCK = "user-database";
const NAME_KEY = "user-database-name";
const SET_ASIDE_KEY = "user-databases-set-aside";
const FIRST_NAME = "user.db";
/** A reload holds the lock for a moment, and is not another tab. */
const BUSY_AFTER_MS = 500;

const currentName = () => localStorage.getItem(NAME_KEY) ?? FIRST_NAME;
const namesSetAside = (): string[] =>
  JSON.parse(localStorage.getItem(SET_ASIDE_KEY) ?? "[]");
const freshName = () => `user-${namesSetAside().length + 1}.db`;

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
  const timer = setTimeout(async () => {
    // A slow device can take this long with no other tab.
    if ((await navigator.locks.query()).pending?.length) {
      onBusy?.();
    }
  }, BUSY_AFTER_MS);
  await claim.finally(() => clearTimeout(timer));
  return currentName();
}

export async function prepareFreshFile(): Promise<string> {
  await deleteDatabaseAsync(freshName());
  return freshName();
}

/** The browser's store cannot rename, so the old file keeps its name instead. */
export function setUserFileAside(): Promise<void> {
  const setAside = JSON.stringify([...namesSetAside(), currentName()]);
  localStorage.setItem(NAME_KEY, freshName());
  localStorage.setItem(SET_ASIDE_KEY, setAside);
  return Promise.resolve();
}

export async function deleteUserFiles(): Promise<void> {
  const names = [FIRST_NAME, ...namesSetAside(), currentName(), freshName()];
  await Promise.all(
    names
      .flatMap((name) => [name, `${name}-journal`])
      .map((name) => deleteDatabaseAsync(name))
  );
  localStorage.clear();
}

/** A worker that has failed to open its store stays broken until the page is loaded again. */
export function prepareAnotherTry(): Promise<void> {
  location.reload();
  return new Promise(() => undefined);
}

/** Unless it is asked, a browser that is short of space may clear the file. */
export const askToKeepUserFile = (): Promise<unknown> =>
  navigator.storage.persist();
