import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, describe, expect, it } from "vitest";
import { hasFullSources } from "../test/build-content";
import { buildLibrary } from "./build-library";

let dir: string;
beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), "library-"));
});
afterEach(() => rmSync(dir, { recursive: true }));

const read = (name) => readFileSync(join(dir, name));

describe("building the library", { timeout: 240_000 }, () => {
  for (const edition of ["starter", "full"]) {
    it.skipIf(edition === "full" && !hasFullSources)(
      `writes the ${edition} edition once, and the same bytes again when the file is damaged`,
      async () => {
        expect(await buildLibrary(dir, edition)).toMatch(/^Built/);
        const first = read("library.db");
        expect(readdirSync(dir)).toEqual([
          "library.db",
          "manifest.json",
          "passages.json",
        ]);
        expect(JSON.parse(read("manifest.json"))).toMatchObject({
          edition,
          bytes: first.length,
        });

        expect(await buildLibrary(dir, edition)).toMatch(/up to date/);

        truncateSync(join(dir, "library.db"), 4096);
        expect(await buildLibrary(dir, edition)).toMatch(/^Built/);
        expect(read("library.db").equals(first)).toBe(true);
      }
    );
  }
});
