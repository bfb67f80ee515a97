import { describe, expect, it } from "vitest";
import { exportJournal } from "../journal";
import { backupOf, deviceWith, fileOf } from "../test/user-data";
import { aMark, anEntry } from "../testing";
import { BackupRefusedError, createBackup, readBackup } from ".";

const device = await deviceWith({
  entries: [anEntry({ body: "سلام\r\nBahá\n🌹" })],
});
const original = await createBackup(device);
const edited = (changes) =>
  JSON.stringify({ ...JSON.parse(original), ...changes });

describe("a backup that was mailed or saved again", () => {
  it.each([
    ["a byte-order mark", `\ufeff${original}`],
    ["CRLF", original.replaceAll("\n", "\r\n")],
    ["other indents", JSON.stringify(JSON.parse(original), null, "\t")],
    ["one line", edited({})],
    [
      "its keys reordered",
      JSON.stringify(
        Object.fromEntries(Object.entries(JSON.parse(original)).reverse())
      ),
    ],
    ["escaped letters", original.replace("á", "\\u00e1")],
  ])("reads like the original with %s", async (_, text) => {
    expect(await readBackup(fileOf(text))).toEqual(
      await readBackup(fileOf(original))
    );
  });
});

it("reads an instant in any zone", async () => {
  const text = backupOf({ createdAt: "2027-01-06T15:30:00+03:30" });
  expect((await readBackup(fileOf(text))).createdAt).toBe(
    "2027-01-06T12:00:00.000Z"
  );
});

describe("a file that cannot be restored", async () => {
  it.each([
    ["is empty", ""],
    [
      "is the journal’s text export",
      await exportJournal(device, { drafts: [], questionOf: async () => "" }),
    ],
    ["is not a backup from this app", "%PDF-1.7"],
    ["is not a backup from this app", '{"version": 1}'],
    ["is not a backup from this app", "null"],
    [
      "was made by a newer version of this app (backup version 3)",
      edited({ version: 3, entries: "changed" }),
    ],
    [
      "was saved again in an encoding other than UTF-8",
      Buffer.from(original).toString("latin1"),
    ],
    [
      "was saved again in an encoding other than UTF-8",
      Buffer.from(`\ufeff${original}`, "utf16le").toString(),
    ],
    ["holds a backup with other text around it", `Here it is:\n${original}`],
    ["holds a backup with other text around it", `{\\rtf1 ${original}}`],
    ["is not a backup from this app", "{\\rtf1 A letter}"],
    [
      "is damaged: a value is missing or wrong at marks",
      backupOf({ marks: undefined }),
    ],
    ["is damaged: its contents have changed", edited({ checksum: undefined })],
    ["is damaged: its contents have changed", edited({ version: 1 })],
    ["is damaged: its contents have changed", edited({ entries: [] })],
    [
      "is damaged: a value is missing or wrong at entries, item 2, localDate",
      backupOf({
        entries: [anEntry(), { ...anEntry(), localDate: "2027-02-30" }],
      }),
    ],
    [
      "is damaged: a value is missing or wrong at marks, item 1, noteText",
      backupOf({ marks: [aMark({ kind: "note", noteText: null })] }),
    ],
    [
      "is damaged: a value is missing or wrong at entries, item 1, body",
      backupOf({ entries: [anEntry({ body: "a".repeat(20_001) })] }),
    ],
  ])("is refused by name: %s", async (cause, text) => {
    await expect(readBackup(fileOf(text, "mine.json"))).rejects.toThrow(
      `“mine.json” ${cause}`
    );
  });

  it("is refused wherever it was cut", async () => {
    for (let length = 1; length < original.trim().length; length += 1) {
      await expect(
        readBackup(fileOf(original.slice(0, length)))
      ).rejects.toThrow("cut short");
    }
  });

  it("is refused whichever letter or digit was overwritten", async () => {
    for (const { 0: found, index } of original.matchAll(/[\p{L}\d]/gu)) {
      const text = `${original.slice(0, index)}${found === "1" ? 0 : 1}${original.slice(index + 1)}`;
      await expect(readBackup(fileOf(text))).rejects.toThrow(
        BackupRefusedError
      );
    }
  });

  const long = await createBackup(
    await deviceWith({
      entries: ["a", "b", "c"].map((id) =>
        anEntry({ id, body: `Text of ${id}` })
      ),
    })
  );
  it.each([
    ["zeroed bytes", long.replace("Text of b", "\0".repeat(9)), "a,c"],
    ["a stray quote", long.replace("Text of b", 'Te"t of b'), "a,c"],
    ["no end", long.slice(0, long.indexOf("Text of c")), "a,b"],
    ["no start", "\0".repeat(200) + long.slice(200), "a,b,c"],
    [
      "CRLF and no last line",
      long.replaceAll("\n", "\r\n").slice(0, -4),
      "a,b,c",
    ],
  ])("still offers its whole rows when it has %s", async (_, text, ids) => {
    const { message, readable } = await readBackup(fileOf(text)).catch(
      (error) => error
    );
    expect(message).toContain("is cut short or damaged");
    expect(readable.isDamaged).toBe(true);
    expect(readable.entries.map(({ id }) => id).join()).toBe(ids);
  });

  it("is refused unread when over 100 MB", async () => {
    const text = () => Promise.reject(new Error("It was read"));
    await expect(
      readBackup({ name: "film.mp4", size: 100_000_001, text })
    ).rejects.toThrow("“film.mp4” is larger than 100 MB");
  });
});
