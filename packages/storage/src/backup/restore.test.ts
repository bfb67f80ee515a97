import { describe, expect, it } from "vitest";
import { createJournalWriter, listEntries } from "../journal";
import { readSectionMarks, saveNoteDraft } from "../marks";
import { saveSettings } from "../settings";
import {
  backupOf,
  deviceWith,
  fileOf,
  recordsOf,
  restore,
  sqlite,
} from "../test/user-data";
import { aDevotionLog, aMark, anEntry, openTestStorage } from "../testing";
import { previewRestore, readBackup } from ".";

const EARLIER = "2027-01-05T21:00:00.000Z";
const LATER = "2027-01-06T08:00:00.000Z";
const entry = (body, updatedAt) => anEntry({ id: "one", body, updatedAt });
const placeNamed = (placeName) => ({
  locationMode: "manual",
  lat: 1,
  lon: 2,
  tz: "UTC",
  placeName,
});

async function merged(ours, theirs) {
  const device = await deviceWith(ours);
  await restore(device, backupOf(theirs));
  return recordsOf(device);
}
const bodiesById = (texts) =>
  Object.fromEntries(texts.map(({ id, body }) => [id, body]));

describe("two texts of one entry", () => {
  const older = { entries: [entry("By the river.", EARLIER)] };
  const newer = { entries: [entry("By the sea.", LATER)] };

  it.each([
    ["here", newer, older],
    ["in the backup", older, newer],
  ])("are both kept when the newer is %s", async (_, ours, theirs) => {
    expect(bodiesById((await merged(ours, theirs)).entries)).toEqual({
      one: "By the sea.",
      [`one~${Date.parse(EARLIER)}`]: "By the river.",
    });
  });

  it("are one when the newer only adds to the older", async () => {
    const longer = { entries: [entry("By the river. Cold.", LATER)] };
    expect((await merged(older, longer)).entries).toEqual(longer.entries);
  });

  it("part from a draft that would overwrite text it never held", async () => {
    const drafts = [entry("By the lake.", "2027-02-01T00:00:00.000Z")];
    const result = await merged({ ...older, drafts }, newer);
    expect(bodiesById(result.drafts)).toEqual({
      "one~draft-1801440000000": "By the lake.",
    });
  });

  it("call a text an earlier version only until it is saved again", async () => {
    const drafts = [entry("By the lake.", LATER)];
    const device = await deviceWith({ ...older, drafts });
    await restore(device, backupOf(newer));
    const writer = createJournalWriter(device);
    const tagged = async () =>
      (await listEntries(device)).entries.filter((one) => one.isEarlierVersion);

    await writer.save((await writer.listDrafts())[0]);
    const [earlier, ...others] = await tagged();
    expect([earlier.excerpt, others]).toEqual(["By the river.", []]);
    await writer.save({ ...earlier, questionDayIndex: null, body: "Its own" });
    expect(await tagged()).toEqual([]);
  });
});

describe("marks and positions", () => {
  const note = (noteText, updatedAt) => ({
    marks: [aMark({ kind: "note", noteText, updatedAt })],
  });

  it("do not repeat the lines that two notes share", async () => {
    const { marks } = await merged(
      note("First.\nSecond, mended.\nThird.", LATER),
      note("First.\nSecnod.\nThird.", EARLIER)
    );
    expect(marks[0].noteText).toBe(
      "First.\nSecond, mended.\nThird.\n\nSecnod."
    );
  });

  it("add a restored note to the draft that would overwrite it", async () => {
    const device = await openTestStorage(sqlite);
    await saveNoteDraft(device, { paragraphId: "gleanings.5.2", body: "Half" });
    await restore(device, backupOf(note("Theirs", LATER)));
    expect(await readSectionMarks(device, "gleanings.5")).toEqual({
      "gleanings.5.2": { note: "Theirs", draft: "Half\n\nTheirs" },
    });
  });

  it("bring an unsaved note, unless it has been saved since", async () => {
    const noteDrafts = [{ paragraphId: "gleanings.5.2", body: "Half" }];
    expect((await merged({}, { noteDrafts })).noteDrafts).toMatchObject(
      noteDrafts
    );
    const saved = note("Half, and the rest", LATER);
    expect((await merged(saved, { noteDrafts })).noteDrafts).toEqual([]);
  });

  it("join two notes on one paragraph, and take the newer colour", async () => {
    const { marks } = await merged(
      { marks: [aMark(), aMark({ kind: "note", noteText: "Ours" })] },
      {
        marks: [
          aMark({ id: "x", colour: "rose", updatedAt: LATER }),
          aMark({
            id: "y",
            kind: "note",
            noteText: "Theirs",
            updatedAt: LATER,
          }),
        ],
      }
    );
    expect(marks).toMatchObject([
      { colour: "rose" },
      { noteText: "Theirs\n\nOurs" },
    ]);
  });

  it("take the later position in a book", async () => {
    const at = (bookId, paragraphId, updatedAt) => ({
      bookId,
      paragraphId,
      updatedAt,
    });
    const { positions } = await merged(
      { positions: [at("a", "a.1.1", EARLIER), at("b", "b.1.1", LATER)] },
      { positions: [at("a", "a.2.1", LATER), at("b", "b.2.1", EARLIER)] }
    );
    expect(positions.map(({ paragraphId }) => paragraphId)).toEqual([
      "a.2.1",
      "b.1.1",
    ]);
  });
});

describe("settings", () => {
  async function justOnboarded(patch) {
    const device = await openTestStorage(sqlite);
    await saveSettings(device, {
      ...placeNamed("Leeds"),
      onboarded: true,
      morningTime: "07:00",
      ...patch,
    });
    return device;
  }
  const old = { theme: "dark", morningTime: "05:15" };

  it("come to a new phone that has just been set up", async () => {
    const settings = { ...old, ...placeNamed("Kampala") };
    expect(
      await restore(await justOnboarded(), backupOf({ settings }))
    ).toMatchObject({ ...settings, onboarded: true });
  });

  it("never replace a place with none", async () => {
    expect(
      await restore(await justOnboarded(), backupOf({ settings: old }))
    ).toMatchObject({ ...old, ...placeNamed("Leeds") });
  });

  it.each([
    ["none", "manual", "Kampala"],
    ["manual", "manual", "Leeds"],
    ["device", "device", "Leeds"],
  ])(
    "take another phone's position only for want of a place (here: %s)",
    async (here, locationMode, placeName) => {
      const device = await justOnboarded({ locationMode: here });
      const settings = { ...placeNamed("Kampala"), locationMode: "device" };
      expect(await restore(device, backupOf({ settings }))).toMatchObject({
        locationMode,
        placeName,
      });
    }
  );

  it("can be left as they are", async () => {
    expect(
      await restore(await justOnboarded(), backupOf({ settings: old }), {
        withSettings: false,
      })
    ).toMatchObject({ theme: "system", morningTime: "07:00" });
  });

  it.each([
    { here: true, inBackup: false, canLock: true, locked: true },
    { here: true, inBackup: false, canLock: false, locked: true },
    { here: false, inBackup: true, canLock: true, locked: true },
    { here: false, inBackup: true, canLock: false, locked: false },
    { here: false, inBackup: false, canLock: true, locked: false },
  ])(
    "never switch the lock off: %o",
    async ({ here, inBackup, canLock, locked }) => {
      const device = await justOnboarded({ journalLock: here });
      const text = backupOf({ settings: { journalLock: inBackup } });
      expect((await restore(device, text, { canLock })).journalLock).toBe(
        locked
      );
    }
  );
});

describe("the preview", () => {
  it("counts only what is new, and changes nothing", async () => {
    const device = await deviceWith({
      devotions: [aDevotionLog()],
      entries: [entry("By the sea.", LATER)],
    });
    const before = device.driver.bytes();
    const text = backupOf({
      devotions: [
        aDevotionLog({ id: "other" }),
        aDevotionLog({ occasion: "evening" }),
      ],
      entries: [entry("By the river.", EARLIER), anEntry()],
      marks: [aMark()],
    });
    expect(
      await previewRestore(device, await readBackup(fileOf(text)))
    ).toEqual({
      changesSettings: false,
      counts: {
        entries: 1,
        earlierVersions: 1,
        drafts: 0,
        devotions: 1,
        marks: 1,
        noteDrafts: 0,
        positions: 0,
        lessons: 0,
        deletions: 0,
      },
    });
    expect(Buffer.compare(device.driver.bytes(), before)).toBe(0);
  });
});
