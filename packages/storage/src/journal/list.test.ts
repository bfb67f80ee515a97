import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { createBackup } from "../backup";
import { release1File, sqlite } from "../test/user-data";
import { aDevotionLog, anEntry, openTestStorage, seed } from "../testing";
import { exportJournal } from "./export";
import { listEntries, listEntryMonths } from "./list";

async function journalOf(entries) {
  const storage = await openTestStorage(sqlite);
  await seed(storage, { entries: entries.map(anEntry) });
  return storage;
}
const idsFound = async (storage, query, filter) =>
  (await listEntries(storage, { query, ...filter })).entries.map(
    ({ id }) => id
  );
const aDraft = (given) => ({
  ...anEntry(given),
  isStored: true,
  isOtherVersion: false,
  ...given,
});

describe("search", () => {
  it.each([
    ["Naw‑Rúz at home", "NAW-RUZ"],
    ["reading Bahá’u’lláh", "baha'u'llah"],
    ["reading Bahá’u’lláh", "bahaullah"],
    ["Naw-Rúz at home", "nawruz"],
    ["by the sea today", "sea."],
    ["by the sea today", '"by the sea"'],
    ["ٱللَّهِ", "الله"],
    ["می روم", "می\u200cروم"],
    ["Riḍván picnic", "picnic  ridvan "],
    ["Straße in Łódź", "strasse lodz"],
    ["IŞIK İstanbul", "ışık istanbul"],
    ["ΚΌΣΜΟΣ", "κοσμοσ"],
    ["Ёлка", "елка"],
    ["مُحَبَّت", "محبت"],
    ["یک کتاب", "يك كتاب"],
    ["می\u200cروم", "میروم"],
    ["سال ۱۸۳", "183"],
    ["שָׁלוֹם", "שלום"],
    ["今日は静かな朝", "静か"],
    ["오늘 아침", "아침"],
    ["love ❤️ 🌹", "🌹 ❤"],
    ["100% sure", "%"],
    ["snake_case", "_"],
    ["she said “yes”", '"yes"'],
    ["it's late", "'"],
    ["<script>alert(1)</script>", "<script>"],
    ["a back\\slash", "\\"],
  ])("finds %s by %s, and nothing else", async (body, query) => {
    const texts = [{ id: "sought", body }, { id: "other" }];
    expect(await idsFound(await journalOf(texts), query)).toEqual(["sought"]);
    const drafts = texts.map(aDraft);
    expect(
      (await listEntries(await journalOf([]), { query, drafts })).drafts
    ).toMatchObject([{ id: "sought" }]);
  });

  it("needs every word, and keeps Indic vowels apart", async () => {
    const storage = await journalOf([{ body: "river कुल" }]);
    expect(await idsFound(storage, "river sea")).toEqual([]);
    expect(await idsFound(storage, "कल")).toEqual([]);
  });

  it.each([
    ["thankful", ["asked"]],
    ["thankful river", ["asked"]],
    ["Tuesday 5 January 2027", ["asked"]],
    ["15 dec", ["dated"]],
    ["2026", ["dated"]],
    ["day", []],
  ])("finds %s in the question or the date on a card", async (query, found) => {
    const storage = await journalOf([
      { id: "asked", questionDayIndex: 3 },
      { id: "dated", localDate: "2026-12-15" },
    ]);
    const questions = [{ id: 3, text: "what are you thankful for?" }];
    expect(await idsFound(storage, query, { questions })).toEqual(found);
  });

  it("finds entries that release 1 folded, and waits for room to store the new folding", async () => {
    const file =
      await release1File(`with recursive n(i) as (select 1 union all select i + 1 from n where i < 450)
      insert into journal_entry select i, '2026-03-21', null, '', i, 'naw-ruz ' || i, 'Naw-Rúz ' || i from n`);
    const storage = await openTestStorage(sqlite, { file });
    storage.driver.setFull(true);
    expect(await idsFound(storage, "naw-ruz 450")).toEqual(["450"]);
    storage.driver.setFull(false);
    expect(await idsFound(storage, "nawruz 450")).toEqual(["450"]);
    expect(await idsFound(storage, "nawruz 199")).toEqual(["199"]);
  });

  it("takes a query of any length", async () => {
    const storage = await journalOf([{ id: "one", body: "a" }]);
    expect(await idsFound(storage, "a ".repeat(5000))).toEqual(["one"]);
  });

  it("finds any text by itself", () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: "grapheme", minLength: 1 }),
        async (body) => {
          const storage = await journalOf([{ id: "one", body }]);
          expect(await idsFound(storage, body)).toEqual(["one"]);
        }
      ),
      { seed: 7, numRuns: 100 }
    ));

  it("shows the part that matched", async () => {
    const storage = await journalOf([
      { body: `${"and so ".repeat(200)}to Haifa\nat last` },
    ]);
    const { entries } = await listEntries(storage, { query: "haifa" });
    expect(entries[0].excerpt).toBe("… so and so to Haifa at last");
  });

  it("shows the part that matched in a script without spaces", async () => {
    const storage = await journalOf([
      { body: `${"今日は雨。".repeat(200)}静かな朝` },
    ]);
    const { entries } = await listEntries(storage, { query: "静か" });
    expect(entries[0].excerpt).toBe(`… ${"今日は雨。".repeat(4)}静かな朝`);
  });
});

describe("the list", () => {
  it("gives every entry once, latest date first, a page at a time", async () => {
    const dates = Array.from({ length: 40 }, (_, at) => `${1980 + at}-01-06`);
    const storage = await journalOf(dates.map((localDate) => ({ localDate })));
    const first = await listEntries(storage);
    const second = await listEntries(storage, { offset: first.nextOffset });
    expect(second.nextOffset).toBeNull();
    expect(
      [...first.entries, ...second.entries].map(({ localDate }) => localDate)
    ).toEqual(dates.reverse());
  });

  const DATES = ["2026-11-30", "2026-12-31", "2027-01-07", "2037-01-06"];
  const dated = () =>
    journalOf(DATES.map((localDate) => ({ id: localDate, localDate })));

  it("puts an entry from a wrong clock last, but not one from across the date line", async () => {
    expect(await idsFound(await dated())).toEqual([
      "2027-01-07",
      "2026-12-31",
      "2026-11-30",
      "2037-01-06",
    ]);
  });

  it("can begin at any month that has entries, or hold one date", async () => {
    const storage = await dated();
    expect(await listEntryMonths(storage)).toEqual([
      "2037-01",
      "2027-01",
      "2026-12",
      "2026-11",
    ]);
    expect(await idsFound(storage, "", { fromMonth: "2026-12" })).toEqual([
      "2026-12-31",
      "2026-11-30",
    ]);
    expect((await idsFound(storage, "", { fromMonth: "2037-01" }))[0]).toBe(
      "2037-01-06"
    );
    expect(await idsFound(storage, "", { date: "2026-12-31" })).toEqual([
      "2026-12-31",
    ]);
  });

  it("shows an entry with an unsaved edit once, marked, whichever text was sought", async () => {
    const storage = await journalOf([{ id: "one", body: "old words" }]);
    const drafts = [aDraft({ id: "one", body: "new words" })];
    for (const query of ["", "words", "old", "new"]) {
      const page = await listEntries(storage, { query, drafts });
      expect([...page.drafts, ...page.entries]).toMatchObject([
        { status: "unsaved-edit" },
      ]);
    }
  });
});

it.each([
  ["the list", async (storage) => JSON.stringify(await listEntries(storage))],
  ["the export", (storage) => exportJournal(storage, { drafts: [] })],
  ["a backup", createBackup],
])("gives %s despite a garbled date or list of references", async (_, read) => {
  const storage = await journalOf([{ id: "a", body: "Sound" }, { id: "b" }]);
  await seed(storage, { logs: [aDevotionLog()] });
  await storage.driver.exec(
    "update journal_entry set local_date = '20XXXXXXXX' where id = 'b'; update devotion_log set texts = '{XXXX'"
  );
  const text = await read(storage);
  expect(text).toContain("Sound");
  expect(text).not.toContain("XXXX");
});

describe("the export", () => {
  it("gives the passage and labels an other version, and needs no library", async () => {
    const storage = await journalOf([
      {
        id: "a~1",
        otherVersionOf: "a",
        passageReference: "gleanings.5.2",
        questionDayIndex: 1,
        body: "Mine",
      },
    ]);
    const exportWith = (read) =>
      exportJournal(storage, { drafts: [], questionOf: read, passageOf: read });
    expect(await exportWith(async (key) => `<${key}>`)).toContain(
      "(Other version)\n\nPassage: <gleanings.5.2>\n\nQuestion: <1>\n\nMine"
    );
    expect(
      await exportWith(() => Promise.reject(new Error("No library")))
    ).toContain("Passage: gleanings.5.2\n\nMine");
  });

  it("sets each entry and draft under its date and question, exactly as written", async () => {
    const storage = await journalOf([
      { id: "c", localDate: "2027-01-06", body: "سلام 🌹\n\n100% <b>" },
      { id: "b", localDate: "2026-03-01", body: "Second." },
      { id: "a", localDate: "2026-03-01", body: "First.", questionDayIndex: 0 },
    ]);
    const drafts = [
      aDraft({ id: "b", localDate: "2026-03-01", body: "Second, and" }),
    ];
    const questionOf = async (day) => `Day ${day}?`;
    expect(await exportJournal(storage, { drafts, questionOf })).toBe(
      `Devotional Journal: entries by date


Sunday 1 March 2026 (Ayyám-i-Há 5, 182)
=======================================

Question: Day 0?

First.

* * *

Second.

* * *

(Draft)

Second, and


Wednesday 6 January 2027 (7 Sharaf 183)
=======================================

سلام 🌹

100% <b>
`
    );
  });
});
