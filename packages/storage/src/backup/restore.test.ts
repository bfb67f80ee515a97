import { describe, expect, it } from "vitest";
import { completeDevotion } from "../devotions";
import { listEntries } from "../journal";
import { saveSettings } from "../settings";
import {
  aPhone,
  backupOf,
  deviceWith,
  fileOf,
  recordsOf,
  restore,
  sqlite,
} from "../test/user-data";
import {
  aDevotionLog,
  aMark,
  anEntry,
  openTestStorage,
  seed,
} from "../testing";
import { createBackup, previewRestore, readBackup } from ".";

const EARLIER = "2027-01-05T21:00:00.000Z";
const LATER = "2027-01-06T08:00:00.000Z";
const entry = (body, updatedAt) =>
  anEntry({
    id: "one",
    body,
    createdAt: "2027-01-05T20:30:00.000Z",
    updatedAt,
  });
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

describe("texts from release 1, which kept no ancestry,", () => {
  const older = { entries: [entry("By the river.", EARLIER)] };
  const newer = { entries: [entry("By the sea.", LATER)] };

  it.each([
    ["here", newer, older],
    ["in the backup", older, newer],
  ])(
    "are both kept when both were edited, and the newer is %s",
    async (_, ours, theirs) => {
      expect(bodiesById((await merged(ours, theirs)).entries)).toEqual({
        one: "By the sea.",
        [`one~${Date.parse(EARLIER)}`]: "By the river.",
      });
    }
  );

  it("put the whole text before a salvaged part of it", async () => {
    const part = { entries: [entry("By […]r.", EARLIER)] };
    expect(bodiesById((await merged(part, older)).entries).one).toBe(
      "By the river."
    );
  });

  it("are one when the newer only adds to the older", async () => {
    const longer = { entries: [entry("By the river. Cold.", LATER)] };
    expect((await merged(older, longer)).entries).toEqual(longer.entries);
  });

  it("let a shortened note stand, with the longer beside it", async () => {
    const note = (noteText, updatedAt) => ({
      marks: [aMark({ kind: "note", noteText, updatedAt })],
    });
    expect(
      (await merged(note("true", LATER), note("not true", EARLIER))).marks
    ).toMatchObject([
      { noteText: "true", otherVersions: [{ text: "not true" }] },
    ]);
  });

  it("are not reviewed as new when an earlier version holds them", async () => {
    const device = await openTestStorage(sqlite);
    const copy = { ...older.entries[0], id: `one~${Date.parse(EARLIER)}` };
    await seed(device, { entries: [...newer.entries, copy] });
    const { counts } = await previewRestore(
      device,
      await readBackup(fileOf(backupOf(older)))
    );
    expect(counts.otherVersions).toEqual({ added: 0, replaced: 0, removed: 0 });
  });

  it("keep the label of an earlier version, and do not gain a second", async () => {
    const copy = { ...older.entries[0], id: `one~${Date.parse(EARLIER)}` };
    const device = await deviceWith({ entries: [...newer.entries, copy] });
    await restore(device, backupOf(older));
    expect(
      (await listEntries(device)).entries.map(({ status }) => status).sort()
    ).toEqual(["other-version", "saved"]);
  });

  it("do not bring back a draft that was finished", async () => {
    const drafts = [entry("By the la", "2027-01-05T20:00:00.000Z")];
    expect((await merged(older, { drafts })).drafts).toEqual([]);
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
  const old = { theme: "dark", morningTime: "05:15", remindFast: true };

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
    ["none", "device", "Kampala"],
    ["manual", "device", "Kampala"],
    ["device", "device", "Leeds"],
  ])(
    "follow the position again, from this phone's own if it has one (here: %s)",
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
  it("counts what will be added, replaced and removed, and changes nothing", async () => {
    const [here, there] = [
      await aPhone(),
      await aPhone("2027-01-06T13:00:00Z"),
    ];
    for (const id of ["same", "edited", "deleted", "contested"]) {
      await here.save("First", id);
    }
    await there.take(here);
    await here.save("Mine", "contested");
    await there.save("Theirs", "contested");
    await there.save("Second", "edited");
    await there.save("New", "new");
    await there.writer.remove("deleted");
    await completeDevotion(here, aDevotionLog());
    await completeDevotion(there, aDevotionLog());

    const before = here.driver.bytes();
    const { counts, changesSettings } = await previewRestore(
      here,
      await readBackup(fileOf(await createBackup(there)))
    );
    expect(changesSettings).toBe(false);
    expect(counts).toMatchObject({
      entries: { added: 1, replaced: 2, removed: 1 },
      otherVersions: { added: 1, replaced: 0, removed: 0 },
      devotions: { added: 0, replaced: 0, removed: 0 },
    });
    expect(Buffer.compare(here.driver.bytes(), before)).toBe(0);
  });

  it("reads no large table from end to end", async () => {
    const { driver, ...storage } = await openTestStorage(sqlite);
    const backup = await readBackup(fileOf(await createBackup(storage)));
    driver.statements.length = 0;
    await previewRestore(storage, backup);
    const plans = await Promise.all(
      driver.statements.map((sql) =>
        driver.run(`explain query plan ${sql}`, [])
      )
    );
    const steps = plans.flat().join("\n");
    expect(steps).toMatch(/SEARCH journal_entry USING INDEX/);
    expect(steps).not.toMatch(
      /SCAN (journal_entry|annotation|devotion_log)(?! USING COVERING INDEX)/
    );
  });
});
