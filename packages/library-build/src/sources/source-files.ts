import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { FETCH_CACHE, ROOT } from "../paths";
import checksums from "./checksums.json";

/** The full edition's files, each with its SHA-256. */
export const CHECKSUMS: Record<string, string> = checksums;

export function sha256(content: Uint8Array | string) {
  return createHash("sha256").update(content).digest("hex");
}

/** Where the full edition's sources lie, if anywhere. */
export function findSourcesDir(env = process.env): string | null {
  if (env.WRITINGS_DIR) {
    // npm scripts are run from the root, though this package's code is not.
    return resolve(ROOT, env.WRITINGS_DIR);
  }
  return existsSync(FETCH_CACHE) ? FETCH_CACHE : null;
}

function readChecked(file: string, env = process.env) {
  const dir = findSourcesDir(env);
  if (!dir) {
    throw new Error(
      "The full edition's sources are not here. Run `npm run library:fetch`."
    );
  }
  const path = join(dir, file);
  const remedy =
    "Point WRITINGS_DIR at the pinned sources, or unset it and run `npm run library:fetch`.";
  if (!existsSync(path)) {
    throw new Error(`${path} is missing. ${remedy}`);
  }
  const bytes = readFileSync(path);
  if (sha256(bytes) !== CHECKSUMS[file]) {
    throw new Error(`${path} fails its SHA-256 check. ${remedy}`);
  }
  return bytes;
}

export function readSourceFile(file: string): string {
  return readChecked(file).toString("utf8");
}

/** Throws if any source is missing or is not the pinned file. */
export function checkSources(env = process.env) {
  for (const file of Object.keys(CHECKSUMS)) {
    readChecked(file, env);
  }
}
