import fc from "fast-check";
import { expect, it } from "vitest";
import { removeMark, saveMark, saveNoteDraft } from "../marks";
import {
  aPhone,
  fileOf,
  PARAGRAPH,
  recordsOf,
  restore,
} from "../test/user-data";
import { aMark } from "../testing";
import { createBackup, previewRestore, readBackup } from ".";

const HOUR = 3_600_000;
const YEAR = 8766 * HOUR;

const allTexts = async (phone) =>
  Object.values(await phone.texts())
    .flat()
    .sort();

/** The id of a text that is on the phone, other versions included, or else a new one. */
async function idAt(phone, pick) {
  const { entries, drafts } = await recordsOf(phone);
  const ids = ["one", ...[...entries, ...drafts].map(({ id }) => id)];
  return ids[pick % ids.length];
}

async function otherVersionAt(phone, pick) {
  const { marks, noteDrafts } = await recordsOf(phone);
  const others = [...marks, ...noteDrafts].flatMap((row) => row.otherVersions);
  return others[pick % others.length]?.text;
}

const EDITS = {
  write: async (phone, text, pick) => phone.save(text, await idAt(phone, pick)),
  type: async (phone, text, pick) => phone.type(text, await idAt(phone, pick)),
  remove: (phone) => phone.writer.remove("one"),
  discard: (phone) => phone.writer.discardDraft("one"),
  note: (phone, text) => phone.note(text),
  typeNote: (phone, body) =>
    saveNoteDraft(phone, { paragraphId: PARAGRAPH, body }),
  removeNote: (phone) =>
    removeMark(phone, { paragraphId: PARAGRAPH, kind: "note" }),
  chooseVersion: (phone, noteText) =>
    noteText &&
    saveMark(phone, aMark({ paragraphId: PARAGRAPH }), {
      kind: "note",
      noteText,
      keepsPresent: true,
    }),
};

const steps = fc.array(
  fc.record({
    on: fc.nat(1),
    pick: fc.nat(9),
    action: fc.constantFrom(
      ...Object.keys(EDITS),
      "take",
      "take",
      "old file",
      "clock",
      "restart"
    ),
    shift: fc.constantFrom(10 * YEAR, -10 * YEAR, HOUR, -HOUR),
  }),
  { minLength: 4, maxLength: 30, size: "max" }
);

/** Restores, and checks that the review foretold how many texts there would be. */
async function restoreAsReviewed(phone, file) {
  const { counts } = await previewRestore(
    phone,
    await readBackup(fileOf(file))
  );
  const foretold = Object.values(counts).reduce(
    (sum, { added, removed }) => sum + added - removed,
    (await allTexts(phone)).length
  );
  await restore(phone, file);
  expect(await allTexts(phone)).toHaveLength(foretold);
}

/** Plays the steps, and gives the texts that no user has edited away or deleted. */
async function play(phones, given) {
  const wanted = new Set();
  const chosen = new Set();
  const files = [await createBackup(phones[0])];
  for (const [at, { on, pick, action, shift }] of given.entries()) {
    const phone = phones[on];
    if (action === "clock") {
      phone.clock.time += shift;
    } else if (action === "restart") {
      phones[on] = await aPhone(phone.now().toISOString(), {
        file: phone.driver.bytes(),
      });
    } else if (action === "take") {
      files.push(await createBackup(phones[1 - on]));
      await restoreAsReviewed(phone, files.at(-1));
    } else if (action === "old file") {
      await restoreAsReviewed(phone, files[pick % files.length]);
    } else {
      // Each text is a shortening of all those before it.
      let text = "a".repeat(given.length - at);
      if (action === "chooseVersion") {
        text = await otherVersionAt(phone, pick);
        chosen.add(text);
      }
      const before = await allTexts(phone);
      await EDITS[action](phone, text, pick);
      const after = await allTexts(phone);
      for (const gone of before.filter((one) => !after.includes(one))) {
        wanted.delete(gone);
      }
      if (after.includes(text)) {
        wanted.add(text);
      }
    }
  }
  return { wanted: [...wanted].sort(), chosen, files };
}

it("leaves both phones with just the texts that neither edited away or deleted, whatever their clocks say", () =>
  fc.assert(
    fc.asyncProperty(steps, async (given) => {
      const phones = [await aPhone(), await aPhone()];
      const { wanted, chosen, files } = await play(phones, given);
      const [a, b] = phones;
      await a.take(b);
      await b.take(a);
      const left = await allTexts(a);
      // Choosing a version is a new edit, which outlives a deletion that never saw it.
      expect(
        left.filter((text) => wanted.includes(text) || !chosen.has(text))
      ).toEqual(wanted);
      expect(await allTexts(b)).toEqual(left);

      const settled = await a.texts();
      for (const file of files) {
        await restore(a, file);
      }
      expect(await a.texts()).toEqual(settled);
      a.driver.close();
      b.driver.close();
    }),
    { seed: 184, numRuns: 60 }
  ));
