import initSqlite from "@sqlite.org/sqlite-wasm";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { noteDraft } from "../schema";
import { aMark, openTestStorage, seed } from "../testing";
import { removeMark, saveMark } from "./marks";
import { saveNoteDraft } from "./note-drafts";
import { readReadingPosition, saveReadingPosition } from "./positions";
import {
  listBookmarkedIds,
  listMarks,
  listNoteDrafts,
  readSectionMarks,
} from "./read-marks";

const sqlite = await initSqlite();
const paragraphId = "gleanings.5.2";
const target = { paragraphId, citation: "Gleanings, V", openingWords: "…" };
const note = (noteText) => ({ kind: "note", noteText });
const marksOn = async (storage) =>
  (await readSectionMarks(storage, "gleanings.5"))[paragraphId];
const list = (storage, kind, offset = 0) =>
  listMarks(storage, { kind, limit: 2, offset });

describe("marks", () => {
  it("keeps one of each kind on a paragraph, and removes each alone", async () => {
    const storage = await openTestStorage(sqlite);
    await saveMark(storage, target, { kind: "highlight", colour: "yellow" });
    await saveMark(storage, target, { kind: "highlight", colour: "rose" });
    await saveMark(storage, target, { kind: "bookmark" });
    await saveMark(storage, target, note("Mine"));
    expect(await list(storage, "highlight")).toMatchObject([
      { ...target, colour: "rose" },
    ]);
    await removeMark(storage, { paragraphId, kind: "highlight" });
    expect(await marksOn(storage)).toEqual({
      isBookmarked: true,
      note: "Mine",
    });
  });

  it("lists only the bookmarks under the given prefixes, the latest first", async () => {
    const storage = await openTestStorage(sqlite);
    const ids = ["a.1.1", "a-b.1.1", "c.z-1.1", "c.y-1.1", "a.z.9"];
    await seed(storage, {
      marks: [
        ...ids.map((id) => aMark({ paragraphId: id, kind: "bookmark" })),
        aMark({ paragraphId: "a.2.1" }),
      ],
    });
    expect(await listBookmarkedIds(storage, ["a.", "c.z-"])).toEqual([
      "a.z.9",
      "c.z-1.1",
      "a.1.1",
    ]);
  });

  it("stores any note as typed", async () => {
    const storage = await openTestStorage(sqlite);
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: "grapheme" }), async (text) => {
        const typed = ` <b>"it's"</b> 100%\r\n${text}`;
        await saveMark(storage, target, note(typed));
        expect(await marksOn(storage)).toEqual({ note: typed });
      }),
      { seed: 19, numRuns: 50 }
    );
  });

  it("refuses a blank or overlong note and keeps the one saved", async () => {
    const storage = await openTestStorage(sqlite);
    const longest = "🌿".repeat(20_000);
    await saveMark(storage, target, note(longest));
    await expect(saveMark(storage, target, note(" \n"))).rejects.toThrow(
      "Write something"
    );
    await expect(
      saveMark(storage, target, note(`${longest}!`))
    ).rejects.toThrow("20,000");
    expect(await marksOn(storage)).toEqual({ note: longest });
  });

  it("keeps a draft through a failed save, and drops it with a good one", async () => {
    const storage = await openTestStorage(sqlite);
    await saveNoteDraft(storage, { paragraphId, body: "Half a" });
    storage.driver.failNextWrite({ after: 1 });
    await expect(saveMark(storage, target, note("Whole"))).rejects.toThrow();
    expect(await marksOn(storage)).toEqual({ draft: "Half a" });
    await saveMark(storage, target, note("Whole"));
    expect(await marksOn(storage)).toEqual({ note: "Whole" });
  });

  it("shows a draft that a full disk refused, and stores it once there is room", async () => {
    const storage = await openTestStorage(sqlite);
    const onDisk = () => storage.read((db) => db.select().from(noteDraft));
    storage.driver.setFull(true);
    await expect(
      saveNoteDraft(storage, { paragraphId, body: "Half" })
    ).rejects.toThrow();
    expect(await marksOn(storage)).toEqual({ draft: "Half" });
    expect(await onDisk()).toEqual([]);

    storage.driver.setFull(false);
    expect(await listNoteDrafts(storage)).toMatchObject([{ body: "Half" }]);
    expect(await onDisk()).toMatchObject([{ body: "Half" }]);
  });

  it("does not bring a refused draft back after its note is saved", async () => {
    const storage = await openTestStorage(sqlite);
    storage.driver.failNextWrite();
    await expect(
      saveNoteDraft(storage, { paragraphId, body: "Half" })
    ).rejects.toThrow();
    await saveMark(storage, target, note("Whole"));
    expect(await marksOn(storage)).toEqual({ note: "Whole" });
  });

  it("reads a section's marks through the index, and not its namesakes'", async () => {
    const storage = await openTestStorage(sqlite);
    const ids = ["gleanings.5.1", "gleanings.50.1", "gleanings.5-a.1"];
    await seed(storage, { marks: ids.map((id) => aMark({ paragraphId: id })) });
    const marks = await readSectionMarks(storage, "gleanings.5");
    expect(Object.keys(marks)).toEqual(["gleanings.5.1"]);
    const plan = await storage.driver.run(
      `explain query plan ${storage.driver.statements.findLast((sql) => sql.includes('from "annotation"'))}`,
      ["a", "b"]
    );
    expect(plan.join()).toMatch(/SEARCH annotation USING INDEX/);
  });

  it("pages from the most recently changed, without gaps among equal times", async () => {
    const storage = await openTestStorage(sqlite);
    const ids = ["a.1.1", "a.1.2", "a.1.3"];
    await seed(storage, { marks: ids.map((id) => aMark({ paragraphId: id })) });
    await saveMark(
      storage,
      { ...target, paragraphId: "a.1.1" },
      { kind: "highlight", colour: "blue" }
    );
    const pages = [
      ...(await list(storage, "highlight")),
      ...(await list(storage, "highlight", 2)),
    ];
    expect(pages.map((mark) => mark.paragraphId)).toEqual([
      "a.1.1",
      "a.1.3",
      "a.1.2",
    ]);
  });
});

describe("reading positions", () => {
  it("keeps the latest for each book", async () => {
    const storage = await openTestStorage(sqlite);
    for (const id of ["gleanings.1.1", "iqan.1.9", "gleanings.5.2"]) {
      const [bookId] = id.split(".");
      await saveReadingPosition(storage, {
        bookId,
        paragraphId: id,
        depth: 0.4,
      });
    }
    expect(await readReadingPosition(storage, "gleanings")).toEqual({
      bookId: "gleanings",
      paragraphId,
      depth: 0.4,
    });
    expect(await readReadingPosition(storage, "iqan")).toMatchObject({
      paragraphId: "iqan.1.9",
    });
    expect(await readReadingPosition(storage, "aqdas")).toBeNull();
  });
});
