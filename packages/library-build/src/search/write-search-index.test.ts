import {
  matchDepth,
  parseQuery,
  searchLibrary,
  snippetOf,
} from "@devotional/library/search";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";
import { ABDUL_BAHA, BAHAULLAH } from "../sources/authors";
import { loadCorpus } from "../sources/load-corpus";
import { buildContent, hasFullSources } from "../test/build-content";
import { writeSearchIndex } from "./write-search-index";

const COMMENTATORS = /Shoghi Effendi|House of Justice|editors/;

describe.for(["starter", "full"])("searching the %s edition", (edition) => {
  const isSkipped = edition === "full" && !hasFullSources;
  const test = it.skipIf(isSkipped);
  const inFull = it.skipIf(isSkipped || edition !== "full");
  const library = {};
  beforeAll(async () => {
    if (!isSkipped) {
      library.db = await buildContent(edition, [writeSearchIndex]);
    }
  }, 180_000);

  const search = (typed) => searchLibrary(library.db, parseQuery(typed));
  const ids = async (typed) =>
    (await search(typed)).hits.map((hit) => hit.paragraphId);
  const marked = (hit, query) =>
    snippetOf(hit.text, query)
      .filter((run) => run.isMatch)
      .map((run) => run.text)
      .join("|");

  test.for([
    ["Baha'u'llah", "Baha’u’llah", "bahaullah", "BAHÁ’U’LLÁH "],
    ["bahaullah", "baha ullah", "baha u llah", "baha-ullah"],
    ["God’s will", "gods will"],
    ["loving-kindness and", "lovingkindness and"],
    ["naw-ruz", "nawruz", "Naw\u2011Rúz"],
    ["splendour", "splendor"],
    ["well-favoured", "well-favored"],
    ["recognise", "recognize"],
    ["sacrifice", "sacriﬁce"],
    ["gleanings 19", "gleanings ۱۹"],
  ])("gives the same hits however %s is typed", async ([first, ...others]) => {
    const hits = await ids(first);
    expect(hits.length).toBeGreaterThan(0);
    for (const other of others) {
      expect(await ids(other)).toEqual(hits);
    }
  });

  test.for([
    ["naw-ruz", /Naw.Rúz/i],
    ["nawruz", /Naw.Rúz/i],
    ["abdul baha", /Abdu’l.Bahá/i],
    ["ridvan", /Ri[ḍd]ván/i],
    ["recognise", /recognize/i],
    ["honor", /honou?r/i],
  ])("marks the word as printed for %s", async ([typed, word]) => {
    const { hits, query } = await search(typed);
    if (edition === "starter" && typed === "abdul baha") {
      // The starter's three books never name Him.
      expect(hits).toEqual([]);
      return;
    }
    expect(marked(hits[0], query)).toMatch(word);
    expect(hits.filter((hit) => !(hit.isNamed || marked(hit, query)))).toEqual(
      []
    );
  });

  test("puts a remembered line first, even unfinished or with one word wrong", async () => {
    const line = "o son of spirit my first";
    for (const last of ["counsel", "couns", "zzzz"]) {
      const result = await search(`${line} ${last}`);
      expect(result.hits[0].paragraphId).toBe("hidden-words.arabic-1.1");
      expect(result.isApproximate).toBe(last === "zzzz");
    }
  });

  test("takes oh for O", async () => {
    const { hits, isApproximate } = await search("oh son of spirit");
    expect(hits[0].paragraphId).toBe("hidden-words.arabic-1.1");
    expect(isApproximate).toBe(false);
  });

  test("holds its results steady at the first letter of a new word", async () => {
    for (const [before, next] of [
      ["o son of spirit my first", " c"],
      ["naw", "-r"],
    ]) {
      expect(await search(before + next)).toEqual(await search(before));
    }
  });

  test("finds a line with two words misremembered, and marks the rest", async () => {
    const gleanings = loadCorpus(edition).books.find(
      ({ id }) => id === "gleanings"
    );
    for (const { paragraphs } of gleanings.sections.slice(20, 40)) {
      const { id, text } = paragraphs.find((each) => each.text.length > 200);
      const words = text.split(/\s+/).slice(8, 22);
      const typed = words.with(3, "kettle").with(9, "you").join(" ");
      const { hits, isApproximate, query } = await search(typed);
      expect(isApproximate).toBe(true);
      const hit = hits.slice(0, 3).find((each) => each.paragraphId === id);
      expect(marked(hit, query)).toContain(words[6]);
    }
  });

  test("puts a short line with one word wrong before one that only shares its pairs", async () => {
    expect((await ids("noble have i made thee")).slice(0, 2)).toEqual([
      "hidden-words.arabic-13.1",
      "hidden-words.arabic-22.1",
    ]);
  });

  test.for([
    ["forgivness", "forgiveness"],
    ["detatchment", "detachment"],
    ["ightingale paradise", "nightingale paradise"],
    ["mercifull compasionate", "merciful compassionate"],
    ["ancient beauyt", "ancient beauty"],
    ["choice sealed wife", "choice sealed wine"],
    ["daystar thelord", "daystar the-lord"],
    ["ravalation", "revelation"],
    ["qibla", "qiblih"],
    ["imam hussein", "imam husayn"],
    ["gleanigs 27", "gleanings 27"],
  ])("reads %s as %s, and says so", async ([typed, meant]) => {
    const { hits, corrections } = await search(typed);
    const words = meant.split(" ").map((word) => word.replace("-", " "));
    expect(corrections).toEqual(
      typed
        .split(" ")
        .map((word, i) => ({ typed: word, meant: words[i] }))
        .filter((word) => word.typed !== word.meant)
    );
    expect(hits[0].paragraphId).toBe((await ids(meant))[0]);
  });

  test("corrects nothing that the library holds, nor a word being typed", async () => {
    for (const typed of ["forgiven", "detachm", "word of go", "qqqqq"]) {
      expect((await search(typed)).corrections).toEqual([]);
    }
  });

  test.for([
    ["bestows", /\bbestows\b/i, "bestoweth"],
    ["pure hearts", /\bpure\W+hearts\b/i, "pure heart"],
    ["my prayers", /\bmy\W+prayers\b/i, "my prayer"],
    ["your wondrous", /\byour\W+wondrous\b/i, "thy wondrous"],
  ])("finds %s as typed, then in other forms", async ([typed, exact, form]) => {
    const { hits, query, corrections } = await search(typed);
    const kinds = hits.map((hit) => (exact.test(hit.text) ? "a" : "b"));
    expect(kinds.join("")).toMatch(/^a*b+$/);
    expect(hits.map((hit) => marked(hit, query).toLowerCase())).toContain(form);
    expect(corrections).toEqual([]);
  });

  test("finds the source of a pasted paragraph, even broken by a PDF or signed", async () => {
    const long = loadCorpus(edition)
      .books.flatMap(({ sections }) => sections)
      .flatMap(({ paragraphs }) => paragraphs)
      .filter(({ text }) => text.length > 300);
    for (const { text } of fc.sample(fc.constantFrom(...long), {
      seed: 19,
      numRuns: 25,
    })) {
      const whole = await search(text);
      expect(whole.hits[0].text).toBe(text);
      expect(whole.isApproximate).toBe(false);
      const broken = text.replace(/(\w{4})(\w{4})/, "$1-\n$2");
      const { hits } = await search(`12 “${broken}” (from a friend)`);
      expect(hits.slice(0, 5).map((hit) => hit.text)).toContain(text);
    }
  });

  test("puts the phrase before its scattered words, and a word before longer ones", async () => {
    for (const [typed, exact] of [
      ["pure heart", /\bpure\W+heart\b/i],
      ["nightingale", /\bnightingale\b/i],
    ]) {
      const { hits } = await search(typed);
      const kinds = hits.map((hit) => (exact.test(hit.text) ? "a" : "b"));
      expect(kinds.join("")).toMatch(/^a+b+$/);
    }
  });

  inFull(
    "puts scripture before commentary, whatever the books' order",
    async () => {
      const { hits } = await search("most great peace");
      const phrases = hits.filter((hit) => /most great peace/i.test(hit.text));
      const corpus = loadCorpus(edition);
      const kinds = phrases.map((hit) => {
        const { kind, text } = corpus.paragraph(hit.paragraphId);
        const isOwnWords = kind === "text" && text === hit.text;
        return isOwnWords && !COMMENTATORS.test(hit.author) ? "s" : "c";
      });
      expect(kinds.join("")).toMatch(/^s+c+$/);
    }
  );

  inFull("never credits an editor's note to the section's author", async () => {
    const corpus = loadCorpus(edition);
    const notes = (await search("obligatory prayers")).hits.filter(
      ({ paragraphId, text }) => {
        const paragraph = corpus.paragraph(paragraphId);
        return paragraph.kind === "note" && paragraph.text === text;
      }
    );
    expect(notes.length).toBeGreaterThan(0);
    expect(notes.filter((hit) => hit.author !== null)).toEqual([]);
  });

  inFull("finds a Tablet or a book by its title", async () => {
    expect(await ids("paris talks")).toContain("paris-talks.1.1");
    expect((await ids("fire tablet"))[0]).toBe("prayers.special-tablets-2.1");
  });

  inFull("tells two Tablets of one title apart by their authors", async () => {
    const { hits } = await search("tablet of visitation");
    expect(hits.slice(0, 2).map((hit) => hit.author)).toEqual([
      BAHAULLAH,
      ABDUL_BAHA,
    ]);
  });

  test("stops at 200 different paragraphs, and says so only then", async () => {
    const common = await search("god");
    expect(new Set(common.hits.map((hit) => hit.paragraphId)).size).toBe(200);
    expect(common.isCapped).toBe(true);
    expect((await search("qiblih")).isCapped).toBe(false);
  });

  test("finds any run of words where it stands, and marks every hit", async () => {
    const paragraphs = loadCorpus(edition).books.flatMap((book) =>
      book.sections.flatMap((section) => section.paragraphs)
    );
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat()), fc.nat(), async (pick, offset) => {
        const { id, text } = paragraphs[pick % paragraphs.length];
        const words = text.split(/\s+/);
        fc.pre(words.length > 12);
        const start = offset % (words.length - 7);
        const typed = words.slice(start, start + 7).join(" ");
        const { hits, isCapped, query } = await search(typed);
        fc.pre(!(isCapped && hits.every((hit) => hit.paragraphId !== id)));
        expect(hits.map((hit) => hit.paragraphId)).toContain(id);
        expect(hits.slice(0, 20).filter((hit) => !marked(hit, query))).toEqual(
          []
        );
        expect(matchDepth(text, parseQuery(typed))).toBeLessThan(1);
      }),
      { seed: 19, numRuns: 100 }
    );
  }, 60_000);

  test("never fails, whatever is typed", async () => {
    const piece = fc.oneof(
      fc.constantFrom(
        ...'NOT AND OR NEAR( love text: " * -- ^ ) + \0 ’s 🙏'.split(" ")
      ),
      fc.string({ unit: "binary", maxLength: 3 }),
      fc.constant(" ")
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece), async (pieces) => {
        const query = parseQuery(pieces.join(""));
        fc.pre(typeof query !== "string");
        const { hits } = await searchLibrary(library.db, query);
        expect(hits.length).toBeLessThanOrEqual(200);
      }),
      {
        seed: 19,
        numRuns: 200,
        examples: [
          [["NOT"]],
          [['"love']],
          [["a ".repeat(150)]],
          [["a-".repeat(9000)]],
          [["ab".repeat(9000)]],
          [[`hw ${"9".repeat(400)}`]],
        ],
      }
    );
  }, 60_000);
});
