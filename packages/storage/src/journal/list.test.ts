import initSqlite from "@sqlite.org/sqlite-wasm";
import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { anEntry, openTestStorage, seed } from "../testing";
import { exportJournal } from "./export";
import { listEntries, prepareSearch, searchDrafts } from "./list";

const sqlite = await initSqlite();

async function journalOf(entries) {
  const storage = await openTestStorage(sqlite);
  await seed(storage, { entries: entries.map(anEntry) });
  return storage;
}
const idsFound = async (storage, query) =>
  (await listEntries(storage, { query })).entries.map(({ id }) => id);

describe("search", () => {
  it("is prepared a little at a time, until the journal closes", async () => {
    const storage = await journalOf(
      Array.from({ length: 600 }, (_, n) => ({ id: `entry-${n}` }))
    );
    const read = vi.spyOn(storage, "read");
    await prepareSearch(storage, { aborted: false });
    // The cache's size, three lots of entries, and a read that finds no more.
    expect(read).toHaveBeenCalledTimes(5);

    read.mockClear();
    const closing = new AbortController();
    const preparing = prepareSearch(storage, closing.signal);
    closing.abort();
    await preparing;
    expect(read).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["Naw‑Rúz at home", "NAW-RUZ"],
    ["reading Bahá’u’lláh", "baha'u'llah"],
    ["reading Bahá’u’lláh", "bahaullah"],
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
    expect(searchDrafts(texts.map(anEntry), query)).toMatchObject([
      { id: "sought" },
    ]);
  });

  it("needs every word, and keeps Indic vowels apart", async () => {
    const storage = await journalOf([{ body: "river कुल" }]);
    expect(await idsFound(storage, "river sea")).toEqual([]);
    expect(await idsFound(storage, "कल")).toEqual([]);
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
    const dates = Array.from({ length: 40 }, (_, at) => `${2027 + at}-01-06`);
    const storage = await journalOf(dates.map((localDate) => ({ localDate })));
    const first = await listEntries(storage);
    const second = await listEntries(storage, { offset: first.nextOffset });
    expect(second.nextOffset).toBeNull();
    expect(
      [...first.entries, ...second.entries].map(({ localDate }) => localDate)
    ).toEqual(dates.reverse());
  });
});

describe("the export", () => {
  it("sets each entry and draft under its date and question, exactly as written", async () => {
    const storage = await journalOf([
      { id: "c", localDate: "2027-01-06", body: "سلام 🌹\n\n100% <b>" },
      { id: "b", localDate: "2026-03-01", body: "Second." },
      { id: "a", localDate: "2026-03-01", body: "First.", questionDayIndex: 0 },
    ]);
    const drafts = [{ id: "b", localDate: "2026-03-01", body: "Second, and" }];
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
