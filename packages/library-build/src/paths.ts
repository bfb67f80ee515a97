import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../../..", import.meta.url));
export const FETCH_CACHE = resolve(ROOT, ".cache/writings");
export const LIBRARY_DIR = resolve(ROOT, "apps/mobile/assets/library");
