import initSqlite from "@sqlite.org/sqlite-wasm";
import { describe, expect, it } from "vitest";
import {
  completeDevotion,
  readDevotionLogsOn,
  undoDevotion,
} from "./devotions";
import { listScheduledReminders, replaceScheduledReminders } from "./reminders";
import { DEFAULT_SETTINGS, readSettings, saveSettings } from "./settings";
import { openTestStorage } from "./testing";

const sqlite = await initSqlite();
const morning = {
  localDate: "2027-01-06",
  occasion: "morning",
  utcOffsetMinutes: -360,
};

describe("settings", () => {
  it("gives the defaults without writing", async () => {
    const storage = await openTestStorage(sqlite);
    const before = storage.driver.bytes();
    expect(await readSettings(storage)).toEqual(DEFAULT_SETTINGS);
    expect(Buffer.compare(storage.driver.bytes(), before)).toBe(0);
  });

  it("keeps both of two overlapping changes", async () => {
    const storage = await openTestStorage(sqlite);
    await Promise.all([
      saveSettings(storage, { theme: "dark", lat: 51.5 }),
      saveSettings(storage, { onboarded: true, theme: undefined }),
    ]);
    expect(await readSettings(storage)).toEqual({
      ...DEFAULT_SETTINGS,
      theme: "dark",
      lat: 51.5,
      onboarded: true,
    });
  });

  it("refuses a text size out of range, and carries on", async () => {
    const storage = await openTestStorage(sqlite);
    await expect(saveSettings(storage, { textSize: 29 })).rejects.toThrow(
      "settings_text_size"
    );
    expect((await saveSettings(storage, { textSize: 28 })).textSize).toBe(28);
  });

  it("keeps what was being written out of an error", async () => {
    const storage = await openTestStorage(sqlite);
    storage.driver.failNextWrite();
    await expect(saveSettings(storage, { placeName: "Leeds" })).rejects.toThrow(
      /^database or disk is full$/
    );
  });
});

describe("devotions", () => {
  it("rejects the second of a double tap", async () => {
    const storage = await openTestStorage(sqlite);
    expect(
      await Promise.all([
        completeDevotion(storage, morning),
        completeDevotion(storage, morning),
      ])
    ).toEqual(["completed", "already-completed"]);
    expect(await readDevotionLogsOn(storage, "2027-01-06")).toEqual([
      {
        ...morning,
        id: expect.any(String),
        completedAt: "2027-01-06T12:00:00.000Z",
        texts: null,
        version: expect.any(String),
      },
    ]);
  });

  it("keeps what was prayed, and can be undone and completed again", async () => {
    const storage = await openTestStorage(sqlite);
    const logs = () => readDevotionLogsOn(storage, morning.localDate);
    const texts = {
      passage: "a.1.1",
      quote: "a.2.1",
      reading: "a.3.1-2",
      prayer: "b.1",
    };
    await completeDevotion(storage, morning);
    await undoDevotion(storage, morning);
    expect(await logs()).toEqual([]);
    await completeDevotion(storage, { ...morning, texts });
    expect(await logs()).toMatchObject([{ texts }]);
  });
});

describe("scheduled reminders", () => {
  it("are replaced whole and listed soonest first", async () => {
    const storage = await openTestStorage(sqlite);
    const feastOn = (targetDate) => ({
      id: targetDate,
      kind: "feast",
      targetDate,
      fireAt: `${targetDate}T18:00:00.000Z`,
    });
    await replaceScheduledReminders(storage, [feastOn("2027-01-18")]);
    await replaceScheduledReminders(storage, [
      feastOn("2027-03-02"),
      feastOn("2027-02-06"),
    ]);
    expect(await listScheduledReminders(storage)).toEqual([
      feastOn("2027-02-06"),
      feastOn("2027-03-02"),
    ]);
    await replaceScheduledReminders(storage, []);
    expect(await listScheduledReminders(storage)).toEqual([]);
  });
});
