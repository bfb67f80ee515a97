import initSqlite from "@sqlite.org/sqlite-wasm";
import { describe, expect, it } from "vitest";
import { retryUnsavedDrafts } from "../draft-queue";
import { openTestStorage } from "../testing";
import { problemWith } from "./entry";
import { createJournalWriter } from "./writer";

const sqlite = await initSqlite();
const input = (body) => ({
  id: "one",
  localDate: "2027-01-06",
  questionDayIndex: null,
  passageReference: null,
  body,
});

async function setUp(options) {
  const storage = await openTestStorage(sqlite, options);
  const afterRestart = async () => {
    const file = storage.driver.bytes();
    return createJournalWriter(await openTestStorage(sqlite, { file })).open(
      "one"
    );
  };
  return {
    ...storage,
    storage,
    writer: createJournalWriter(storage),
    afterRestart,
  };
}

describe("a draft", () => {
  it("is whole after a restart, however long", async () => {
    const { writer, afterRestart } = await setUp();
    const long = input("word ".repeat(10_000));
    await writer.keepDraft(long);
    expect(await afterRestart()).toMatchObject({ entry: null, draft: long });
  });

  it("is written once for a burst of typing", async () => {
    const { writer, driver, afterRestart } = await setUp();
    driver.statements.length = 0;
    await Promise.all(
      ["a", "ab", "abc"].map((body) => writer.keepDraft(input(body)))
    );
    expect(driver.statements.filter((sql) => sql === "COMMIT")).toHaveLength(1);
    expect((await afterRestart()).draft.body).toBe("abc");
  });

  it("goes when the text is back to what was saved, or to nothing", async () => {
    const { writer } = await setUp();
    await writer.save(input("Saved"));
    for (const body of ["Saved", " "]) {
      await writer.keepDraft(input("Changed"));
      await writer.keepDraft(input(body));
      expect(await writer.listDrafts()).toEqual([]);
    }
  });

  it("is held in memory while the disk is full, and stored once there is room", async () => {
    const { writer, driver, afterRestart } = await setUp();
    await writer.keepDraft(input("Old"));
    driver.setFull(true);
    await expect(writer.keepDraft(input("New"))).rejects.toThrow("full");
    expect((await writer.open("one")).draft.body).toBe("New");
    expect(await writer.listDrafts()).toMatchObject([
      { body: "New", isStored: false },
    ]);
    expect(writer.isUnsaved("one")).toBe(true);

    driver.setFull(false);
    await writer.listDrafts();
    expect(writer.isUnsaved("one")).toBe(false);
    expect((await afterRestart()).draft.body).toBe("New");
  });

  it("is not brought back by a retry that follows its discarding", async () => {
    const { writer, driver, storage } = await setUp();
    driver.failNextWrite();
    await expect(writer.keepDraft(input("New"))).rejects.toThrow("full");
    await Promise.all([
      writer.discardDraft("one"),
      retryUnsavedDrafts(storage),
    ]);
    expect(await writer.listDrafts()).toEqual([]);
  });

  it("ends with a save, but keeps what is typed during it", async () => {
    const { writer, afterRestart } = await setUp();
    await Promise.all([writer.keepDraft(input("a")), writer.save(input("a"))]);
    expect(await afterRestart()).toMatchObject({
      entry: { body: "a" },
      draft: null,
    });
    await Promise.all([
      writer.keepDraft(input("ab")),
      writer.save(input("ab")),
      writer.keepDraft(input("abc")),
    ]);
    expect(await afterRestart()).toMatchObject({
      entry: { body: "ab" },
      draft: { body: "abc" },
    });
  });
});

describe("an entry", () => {
  it("holds 1 to 20,000 characters, an emoji counting as one", async () => {
    const { writer } = await setUp();
    const longest = "🌹".repeat(20_000);
    expect([" \n", "a", longest, `${longest}a`].map(problemWith)).toEqual([
      "blank",
      null,
      null,
      "too-long",
    ]);
    await writer.save(input(longest));
    await expect(writer.save(input(`${longest}a`))).rejects.toThrow(
      "journal_entry_length"
    );
    expect((await writer.open("one")).entry.body).toBe(longest);
  });

  it("is not cut short by a NUL or half an emoji", async () => {
    const { writer } = await setUp();
    await writer.save(input("a\0b\ud83cc"));
    expect((await writer.open("one")).entry.body).toBe("a\ufffdb\ufffdc");
  });

  it("grows newer only by a change", async () => {
    let time = "2027-01-06T12:00:00.000Z";
    const { writer } = await setUp({ now: () => new Date(time) });
    const stampOf = async (body) => {
      await writer.save(input(body));
      return (await writer.open("one")).entry.updatedAt;
    };
    await stampOf("First");
    time = "2027-01-07T12:00:00.000Z";
    expect(await stampOf("First")).toBe("2027-01-06T12:00:00.000Z");
    expect(await stampOf("Second")).toBe(time);
  });

  it("leaves no trace in the file once deleted", async () => {
    const { writer, driver } = await setUp();
    const fileHas = (word) => Buffer.from(driver.bytes()).includes(word);
    await writer.save(input("a confidence ".repeat(900)));
    await writer.keepDraft(input("another confidence"));
    expect(fileHas("confidence")).toBe(true);
    await writer.remove("one");
    expect(fileHas("confidence")).toBe(false);
  });
});
