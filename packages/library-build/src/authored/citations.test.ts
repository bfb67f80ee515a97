import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { resolveReference } from "../references";
import { loadCorpus } from "../sources/load-corpus";
import { hasFullSources } from "../test/build-content";
import { CATALOGUE_FILE, CATALOGUE_SEPARATOR, createCiter } from "./citations";
import { DATA_DIRECTORY } from "./data-file";

const starter = loadCorpus("starter");

function referencesInDataFiles() {
  const references = new Set<string>();
  const names = readdirSync(DATA_DIRECTORY, { recursive: true });
  for (const name of names.filter((file) => file.endsWith(".json"))) {
    JSON.parse(
      readFileSync(join(DATA_DIRECTORY, name), "utf8"),
      (key, value) => {
        if (["sources", "passages", "reference"].includes(key)) {
          for (const reference of [value].flat()) {
            references.add(reference);
          }
        }
        return value;
      }
    );
  }
  return [...references].sort();
}

describe("citing in the starter", () => {
  const { cite, sourcesOf } = createCiter(starter);

  it("lists a work once, opening at the first place cited", () => {
    const paragraphs = [
      { text: "One.", sources: ["gleanings.14.3"] },
      { text: "Two.", sources: ["gleanings.14.1", "gleanings.5"] },
    ];
    expect(sourcesOf(paragraphs)).toEqual([
      { citation: "Gleanings, XIV", paragraphId: "gleanings.14.3" },
      { citation: "Gleanings, V", paragraphId: "gleanings.5.1" },
    ]);
  });

  it("fails on a reference that points at nothing", () => {
    expect(() => cite("gleanings.167")).toThrow("Broken reference");
  });

  it("fails on an absent book's reference that is not in the catalogue", () => {
    expect(() => cite("god-passes-by.26")).toThrow("data/citations.txt");
  });
});

describe.skipIf(!hasFullSources)("citing in full", { timeout: 120_000 }, () => {
  it("fails on a reference that points at nothing", () => {
    const { cite } = createCiter(loadCorpus("full"));
    expect(() => cite("god-passes-by.26")).toThrow("Broken reference");
  });

  it("gives the citations that the catalogue holds for the starter", async () => {
    const lines = referencesInDataFiles()
      .filter((reference) => !resolveReference(starter, reference))
      .map((reference) => {
        const piece = resolveReference(loadCorpus("full"), reference);
        return [reference, piece.author, piece.citation];
      })
      .map((fields) => `${fields.join(CATALOGUE_SEPARATOR)}\n`);
    await expect(lines.join("")).toMatchFileSnapshot(CATALOGUE_FILE);
  });
});
