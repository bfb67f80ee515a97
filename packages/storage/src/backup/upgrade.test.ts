// People arrive with release 1's database, and with backups that it made.
import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import {
  readSettings,
  removeMark,
  saveNoteDraft,
  saveReadingPosition,
  undoDevotion,
  undoLesson,
} from "..";
import {
  aPhone,
  fileOf,
  recordsOf,
  release1File,
  restore,
} from "../test/user-data";
import { aDevotionLog, aMark } from "../testing";
import { createBackup, isBackupDue, readBackup, restoreBackup } from ".";

const BACKUP = readFileSync("fixtures/backup-v1.json", "utf8");
const NOTE = aMark({ kind: "note" });

const upgraded = async (script) =>
  aPhone("2027-03-01T12:00:00Z", { file: await release1File(script) });

const changed = (table, column, where) =>
  `update ${table} set ${column} = 'Reworded', updated_at = '2027-01-08T09:00:00.000Z' where ${where};`;

describe.each([
  ["as it was backed up", undefined],
  [
    "reworded since its backup",
    changed("annotation", "note_text", "kind = 'note'") +
      changed("journal_entry", "body", "id = 'entry-1'") +
      "update journal_draft set body = body || ' whole', updated_at = '2027-01-08T10:00:00.000Z'",
  ],
])("release 1's data, %s,", (_, script) => {
  it.each([
    ["a note shortened", (phone) => phone.note("Read this again")],
    ["a note mended", (phone) => phone.note("Read this again in Spring.")],
    ["a note deleted", (phone) => removeMark(phone, NOTE)],
    ["an entry shortened", (phone) => phone.save("Planned", "entry-1")],
    ["an entry deleted", (phone) => phone.writer.remove("entry-1")],
    ["a draft finished", (phone) => phone.save("An idea.", "entry-3")],
    ["a draft discarded", (phone) => phone.writer.discardDraft("entry-3")],
    [
      "a draft finished and then deleted",
      async (phone) => {
        await phone.save("An idea.", "entry-3");
        await phone.writer.remove("entry-3");
      },
    ],
    ["a devotion undone", (phone) => undoDevotion(phone, aDevotionLog())],
    [
      "a lesson undone",
      (phone) =>
        undoLesson(phone, { courseId: "fire-tablet", lessonId: "first" }),
    ],
    ["a highlight removed", (phone) => removeMark(phone, aMark())],
  ])("keeps %s through the old backup and an exchange", async (__, change) => {
    const [phone, other] = [await upgraded(script), await upgraded()];
    await change(phone);
    const wanted = await recordsOf(phone);
    await restore(phone, BACKUP);
    expect(await recordsOf(phone)).toEqual(wanted);
    await other.take(phone);
    await phone.take(other);
    expect(await recordsOf(other)).toEqual(wanted);
    expect(await recordsOf(phone)).toEqual(wanted);
  });
});

it.each([
  [
    "joined copy of a note",
    "update annotation set note_text = note_text || ' Theirs.' where kind = 'note'",
  ],
  ["own draft of a note", "update note_draft set body = 'Theirs.'"],
])(
  "keeps another phone's %s from release 1 when ours is edited",
  async (_, script) => {
    const [phone, other] = [await upgraded(), await upgraded(script)];
    await phone.note("Ours.");
    await saveNoteDraft(phone, {
      paragraphId: "gleanings.5.1",
      body: "Ours, too.",
    });
    await phone.take(other);
    expect(await createBackup(phone)).toContain("Theirs.");
  }
);

describe("a deleted note", () => {
  async function notesAfter(script) {
    const [phone, other] = [await upgraded(), await upgraded(script)];
    await removeMark(phone, NOTE);
    await phone.take(other);
    return (await phone.texts()).notes;
  }
  const reworded = changed("annotation", "note_text", "kind = 'note'");

  it("stays deleted in any wording that release 1 gave it", async () => {
    expect(await notesAfter(reworded)).toEqual([]);
  });

  it("does not take with it a separate note on the same paragraph", async () => {
    expect(
      await notesAfter(
        `${reworded} update annotation set created_at = updated_at`
      )
    ).toEqual(["Reworded"]);
  });
});

it("leaves no deleted text in a backup or in the database", async () => {
  const phone = await upgraded();
  await removeMark(phone, NOTE);
  await removeMark(phone, { ...NOTE, paragraphId: "gleanings.5.1" });
  await phone.writer.remove("entry-1");
  await phone.writer.discardDraft("entry-3");
  await restore(phone, BACKUP);
  const deleted = /in spring|note half|planned for|thought not/i;
  expect(await createBackup(phone)).not.toMatch(deleted);
  expect(deleted.test(Buffer.from(phone.driver.bytes()).toString())).toBe(
    false
  );
});

it("lets later reading beat a position that release 1 saved in 2037", async () => {
  const wrong = await upgraded(
    "update reading_position set updated_at = '2037-01-05T11:20:00.000Z'"
  );
  const backup = await createBackup(wrong);
  const position = { bookId: "gleanings", paragraphId: "gleanings.9.1" };
  for (const phone of [wrong, await upgraded()]) {
    await saveReadingPosition(phone, position);
    await restore(phone, backup);
    expect((await recordsOf(phone)).positions).toMatchObject([position]);
  }
});

it.each(["ÃÂ¿½ÃÂ¿½ÃÂ", "AAAAAAAA", "zzzzzzzz"])(
  "keeps an entry in its place when the old backup, which has no checksum, is garbled with %s",
  async (bytes) => {
    const phone = await upgraded();
    const { entry } = await phone.writer.open("entry-1");
    await restore(phone, BACKUP.replace("Planned ", bytes));
    expect((await phone.writer.open("entry-1")).entry).toEqual(entry);
  }
);

it("claims no backup on release 1's word, since a cancelled share gave it a date too", async () => {
  const phone = await upgraded(
    "update settings set last_backup_at = '2027-02-28T12:00:00.000Z'"
  );
  expect((await readSettings(phone)).lastBackupAt).toBeNull();
  expect(await isBackupDue(phone)).toBe(true);
});

it("keeps its drafts as they are when a damaged file brings their saved texts", async () => {
  const [phone, other] = [await upgraded(), await upgraded()];
  await other.save("An idea.", "entry-3");
  await other.driver.exec(
    "update annotation set paragraph_id = 'gleanings.5.1' where kind = 'note'; delete from note_draft"
  );
  const text = (await createBackup(other)).replace("An idea.", "XXXXXXXX");
  const { readable } = await readBackup(fileOf(text)).catch((error) => error);
  const { drafts, noteDrafts } = await recordsOf(phone);
  await restoreBackup(phone, { backup: readable });
  expect(await recordsOf(phone)).toMatchObject({ drafts, noteDrafts });
  expect((await phone.texts()).entries).toContain("XXXXXXXX");
});
