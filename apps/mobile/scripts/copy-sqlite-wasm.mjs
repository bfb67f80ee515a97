// Metro cannot bundle sqlite-wasm, so the library's worker loads it as static files.
import { copyFileSync } from "node:fs";

const manifest = import.meta.resolve("@sqlite.org/sqlite-wasm/package.json");

for (const name of ["sqlite3.mjs", "sqlite3.wasm"]) {
  copyFileSync(
    new URL(`sqlite-wasm/jswasm/${name}`, manifest),
    new URL(`../public/sqlite/${name}`, import.meta.url)
  );
}
