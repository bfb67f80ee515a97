import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { CACHE_DIR } from "../paths";
import { fingerprintOf, replaceFile } from "./library-file";

/** What `compute` gives, kept on disk as JSON until one of its `inputs` or the lockfile changes. */
export function cached<Value>(
  { name, inputs }: { name: string; inputs: string[] },
  compute: () => Value
): Value {
  const path = join(CACHE_DIR, name);
  const fingerprint = fingerprintOf(inputs);
  const stored = existsSync(path) ? readFileSync(path, "utf8") : "";
  if (stored.startsWith(fingerprint)) {
    return JSON.parse(stored.slice(fingerprint.length));
  }
  const value = compute();
  mkdirSync(CACHE_DIR, { recursive: true });
  replaceFile(path, fingerprint + JSON.stringify(value));
  return value;
}
