import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, expect, it, onTestFinished } from "vitest";
import { ROOT } from "../paths";
import { availableEdition } from "./edition";
import { checkSources, findSourcesDir } from "./source-files";

describe("choosing an edition", () => {
  it("takes the full one when WRITINGS_DIR is set, unless told otherwise", () => {
    const env = { WRITINGS_DIR: "/texts" };
    expect(availableEdition(env)).toBe("full");
    expect(availableEdition({ ...env, LIBRARY_EDITION: "starter" })).toBe(
      "starter"
    );
  });

  it("refuses an edition that does not exist", () => {
    expect(() => availableEdition({ LIBRARY_EDITION: "small" })).toThrow(
      /"starter" or "full"/
    );
  });
});

describe("finding the sources", () => {
  it("reads a relative WRITINGS_DIR from the project's root", () => {
    expect(findSourcesDir({ WRITINGS_DIR: "texts" })).toBe(join(ROOT, "texts"));
  });

  it("names a file that is missing or altered", () => {
    const dir = mkdtempSync(join(tmpdir(), "writings-"));
    onTestFinished(() => rmSync(dir, { recursive: true }));
    const read = () => checkSources({ WRITINGS_DIR: dir });
    expect(read).toThrow(/20220823_001\.xhtml is missing/);
    writeFileSync(join(dir, "20220823_001.xhtml"), "<html/>");
    expect(read).toThrow(/20220823_001\.xhtml fails its SHA-256/);
  });
});
