import { describe, expect, it } from "vitest";
import {
  completeDevotion,
  completeLesson,
  removeMark,
  removeOtherVersion,
  saveMark,
  saveNoteDraft,
  saveReadingPosition,
  undoDevotion,
  undoLesson,
} from "..";
import { listEntries } from "../journal";
import {
  aPhone,
  fileOf,
  PARAGRAPH,
  recordsOf,
  restore,
} from "../test/user-data";
import { aDevotionLog, aMark } from "../testing";
import { createBackup, readBackup, restoreBackup } from ".";

const typeNote = (phone, body) =>
  saveNoteDraft(phone, { paragraphId: PARAGRAPH, body });
const KINDS = [
  {
    list: "entries",
    drafts: "drafts",
    save: (phone, text) => phone.save(text),
    type: (phone, text) => phone.type(text),
    remove: (phone) => phone.writer.remove("one"),
  },
  {
    list: "notes",
    drafts: "noteDrafts",
    save: (phone, text) => phone.note(text),
    type: typeNote,
    remove: (phone) => removeMark(phone, aMark({ kind: "note" })),
  },
];

/** B's clock is an hour ahead, so its edits are the later. */
const twoPhones = async () => [
  await aPhone(),
  await aPhone("2027-01-06T13:00:00Z"),
];

async function exchange(a, b) {
  await b.take(a);
  await a.take(b);
  expect(await a.texts()).toEqual(await b.texts());
  return a.texts();
}

describe.each(KINDS)("$list", ({ list, drafts, save, type, remove }) => {
  async function sharing(text) {
    const [a, b] = await twoPhones();
    await save(a, text);
    await b.take(a);
    return [a, b];
  }

  it.each([
    ["Pray for her. She is ill.", "Pray for her."],
    ["not true", "true"],
  ])(
    "stay shortened from “%s” to “%s”, even if the clock went back",
    async (before, after) => {
      const phone = await aPhone();
      await save(phone, before);
      const backup = await createBackup(phone);
      phone.clock.time -= 3_600_000;
      await save(phone, after);
      await restore(phone, backup);
      expect((await phone.texts())[list]).toEqual([after]);
    }
  );

  it("are one after a typo is mended on one phone", async () => {
    const [a, b] = await sharing("Secnod");
    await save(a, "Second");
    expect((await exchange(a, b))[list]).toEqual(["Second"]);
  });

  it("keep the earlier beside the later when both phones changed them", async () => {
    const [a, b] = await sharing("First");
    await save(a, "Earlier");
    await save(b, "Later");
    expect((await exchange(a, b))[list]).toEqual(["Later", "Earlier"]);
  });

  it("hold only the latest from a phone that never takes a backup back", async () => {
    const [a, b] = await sharing("First");
    await save(b, "B");
    for (const text of ["A1", "A2", "A3"]) {
      await save(a, text);
      await b.take(a);
    }
    expect((await b.texts())[list]).toEqual(["B", "A3"]);
  });

  it("stay deleted, and leave none of their text in the backup", async () => {
    const [a, b] = await sharing("A confidence");
    await remove(a);
    expect((await exchange(a, b))[list]).toEqual([]);
    expect(await createBackup(b)).not.toContain("confidence");
  });

  it("outlive a deletion that never saw their latest words", async () => {
    const [a, b] = await sharing("First");
    await save(a, "More");
    await remove(b);
    expect((await exchange(a, b))[list]).toEqual(["More"]);
  });

  it("stay deleted when each phone deleted a different wording", async () => {
    const [a, b] = await sharing("First");
    await save(a, "More");
    const backup = await createBackup(a);
    await remove(a);
    await remove(b);
    await exchange(b, a);
    await restore(b, backup);
    expect((await b.texts())[list]).toEqual([]);
  });

  it("do not get back the draft that they were finished from", async () => {
    const phone = await aPhone();
    await type(phone, "A thoguht not yet");
    const backup = await createBackup(phone);
    await save(phone, "A thought.");
    await restore(phone, backup);
    expect(await phone.texts()).toMatchObject({
      [list]: ["A thought."],
      [drafts]: [],
    });
  });

  it("come back from a backup after damage has lost their rows", async () => {
    const phone = await aPhone();
    await save(phone, "Saved");
    await type(phone, "Half");
    const backup = await createBackup(phone);
    await phone.driver.exec(
      "delete from annotation; delete from journal_entry"
    );
    await restore(phone, backup);
    expect(Object.values(await phone.texts()).flat()).toEqual([
      "Saved",
      "Half",
    ]);
  });

  it("are not overwritten by a draft that was begun from another text", async () => {
    const [a, b] = await sharing("First");
    await type(a, "Half");
    await save(b, "Theirs");
    const texts = await exchange(a, b);
    expect([...texts[list], ...texts[drafts]]).toEqual(["Theirs", "Half"]);
    expect([(await a.writer.open("one")).draft, texts.noteDrafts]).toEqual([
      null,
      [],
    ]);
  });
});

describe("an other version", () => {
  async function contested(save) {
    const [a, b] = await twoPhones();
    await save(a, "Earlier");
    await save(b, "Later");
    await exchange(a, b);
    return [a, b];
  }
  const labelled = async (phone) =>
    (await listEntries(phone)).entries.filter(
      ({ status }) => status === "other-version"
    );

  it("of an entry is labelled until it is edited", async () => {
    const [a, b] = await contested(KINDS[0].save);
    const [other] = await labelled(a);
    expect(other.excerpt).toBe("Earlier");
    await a.save("Its own", other.id);
    expect((await exchange(a, b)).entries).toEqual(["Later", "Its own"]);
    expect(await labelled(b)).toEqual([]);
  });

  it("of a note stays removed", async () => {
    const [a, b] = await contested(KINDS[1].save);
    await removeOtherVersion(a, { paragraphId: PARAGRAPH, text: "Earlier" });
    expect((await exchange(b, a)).notes).toEqual(["Later"]);
  });

  it("is not lost with its entry when each phone deletes a different one", async () => {
    const [a, b] = await contested(KINDS[0].save);
    await a.writer.remove((await labelled(a))[0].id);
    await b.writer.remove("one");
    await a.take(b);
    expect((await a.texts()).entries).toEqual(["Later", "Earlier"]);
  });
});

const lesson = { courseId: "a", lessonId: "b" };
describe.each([
  [
    "devotions",
    (phone) => completeDevotion(phone, aDevotionLog()),
    (phone) => undoDevotion(phone, aDevotionLog()),
  ],
  [
    "lessons",
    (phone) => completeLesson(phone, lesson),
    (phone) => undoLesson(phone, lesson),
  ],
  [
    "marks",
    (phone) => saveMark(phone, aMark(), { kind: "bookmark" }),
    (phone) => removeMark(phone, aMark({ kind: "bookmark" })),
  ],
])("%s", (list, add, undo) => {
  const countOn = async (phone) => (await recordsOf(phone))[list].length;

  it("stay undone, and stay done again, while the clock runs backwards", async () => {
    const phone = await aPhone();
    await add(phone);
    for (const [change, left] of [
      [undo, 0],
      [add, 1],
    ]) {
      const backup = await createBackup(phone);
      phone.clock.time -= 3_600_000;
      await change(phone);
      await restore(phone, backup);
      expect(await countOn(phone)).toBe(left);
    }
  });

  it("go by the later change when two phones disagree", async () => {
    for (const [undoing, left] of [
      [0, 1],
      [1, 0],
    ]) {
      const phones = await twoPhones();
      await Promise.all(phones.map(add));
      await undo(phones[undoing]);
      await exchange(...phones);
      expect(await Promise.all(phones.map(countOn))).toEqual([left, left]);
    }
  });
});

it("lets later reading beat a position saved while the clock said 2037", async () => {
  const read = (phone, paragraphId) =>
    saveReadingPosition(phone, { bookId: "a", paragraphId, depth: 0 });
  const [wrong, other] = [await aPhone("2037-01-06T12:00:00Z"), await aPhone()];
  await read(wrong, "a.1.1");
  const backup = await createBackup(wrong);
  wrong.clock.time = other.clock.time;
  for (const phone of [wrong, other]) {
    await read(phone, "a.9.1");
    await restore(phone, backup);
    expect((await recordsOf(phone)).positions).toMatchObject([
      { paragraphId: "a.9.1" },
    ]);
  }
});

it("adds what a damaged file holds, replacing and removing nothing", async () => {
  const [a, b] = await twoPhones();
  for (const id of ["garbled", "edited", "deleted"]) {
    await a.save(`${id} words`, id);
  }
  await b.take(a);
  await b.save("newer words", "edited");
  await b.save("new words", "new");
  await b.save("unreadable", "unreadable");
  await b.writer.remove("deleted");
  const text = (await createBackup(b))
    .replace("garbled words", "XXXXXXXXwords")
    .replace('"body": "unreadable"', '"bXXy": "unreadable"')
    .replace('"system"', '"dark"');
  const { readable } = await readBackup(fileOf(text)).catch((error) => error);

  for (const _ of ["once", "twice"]) {
    const settings = await restoreBackup(a, {
      backup: readable,
      withSettings: true,
      canLock: true,
    });
    expect(settings.theme).toBe("system");
    expect((await a.texts()).entries).toEqual([
      "deleted words",
      "edited words",
      "newer words",
      "garbled words",
      "new words",
    ]);
  }
});
