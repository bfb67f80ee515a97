import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../../..", import.meta.url));
export const CACHE_DIR = resolve(ROOT, ".cache");
export const FETCH_CACHE = resolve(CACHE_DIR, "writings");
export const LIBRARY_DIR = resolve(ROOT, "apps/mobile/assets/library");
