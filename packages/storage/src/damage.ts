// SQLite's own words for SQLITE_CORRUPT and SQLITE_NOTADB, which every driver passes on.
const DAMAGE = /disk image is malformed|file is not a database/;

/** A file can open and still have damaged pages, which show only when they are used. */
export const isDamage = (error: unknown): boolean => DAMAGE.test(String(error));
