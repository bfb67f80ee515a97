import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  contentsOf,
  deviceWith,
  fileOf,
  recordsOf,
  restore,
  sqlite,
} from "../test/user-data";
import { openTestStorage } from "../testing";
import { createBackup, previewRestore, readBackup } from ".";

const RUNS = { seed: 183, numRuns: 40 };
const one = fc.constantFrom;

// Few keys and few instants, so that two devices often disagree.
const id = one("a", "b", "c", "d");
const instant = one(
  "2027-01-01T00:00:00.000Z",
  "2027-01-02T10:30:00.500Z",
  "2031-06-30T23:59:59.999Z"
);
// Before every edit, since a first wording and a finished draft are rightly dropped.
const createdAt = one("2026-12-31T00:00:00.000Z");
const localDate = one("2027-01-01", "2027-01-02", "2028-02-29");
const body = fc.oneof(
  one("a", "ab", "سلام 🌹", `% _ " ' <script>\r\n\\`),
  fc.string({ unit: "binary" }).map((text) => `.${text.replaceAll("\0", "")}`)
);
const record = (shape) => fc.record(shape, { noNullPrototype: true });
const rows = (shape, selector = (row) => row.id) =>
  fc.uniqueArray(record(shape), { selector, maxLength: 4 });
const writing = {
  id,
  localDate,
  questionDayIndex: fc.option(fc.nat(365)),
  updatedAt: instant,
  body,
};

const userData = record({
  settings: record({
    locationMode: one("manual"),
    lat: fc.double({ min: 0.001, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: -0.001, noNaN: true }),
    placeName: fc.option(body),
    textSize: fc.integer({ min: 16, max: 28 }),
    remindFeasts: fc.boolean(),
    journalLock: fc.boolean(),
  }),
  devotions: rows(
    {
      id: fc.uuid(),
      localDate,
      occasion: one("morning", "evening"),
      utcOffsetMinutes: one(-600, 0, 345),
      completedAt: instant,
    },
    (log) => log.localDate + log.occasion
  ),
  marks: rows(
    {
      id: fc.oneof(id, fc.uuid()),
      paragraphId: id,
      kind: one("note", "highlight"),
      colour: one(null, "blue"),
      noteText: body,
      citation: body,
      openingWords: body,
      createdAt,
      updatedAt: instant,
    },
    (mark) => mark.paragraphId + mark.kind
  ).filter(
    (marks) => new Set(marks.map((mark) => mark.id)).size === marks.length
  ),
  positions: rows(
    { bookId: id, paragraphId: id, updatedAt: instant },
    (position) => position.bookId
  ),
  lessons: rows(
    { courseId: id, lessonId: id, completedAt: instant },
    (lesson) => lesson.courseId + lesson.lessonId
  ),
  entries: rows({ ...writing, createdAt }),
  drafts: rows(writing),
  noteDrafts: rows({ paragraphId: id, body }, (draft) => draft.paragraphId),
});

const textsOf = ({ entries, drafts, marks, noteDrafts }) => [
  ...[...entries, ...drafts].map((text) => text.body),
  ...[...marks, ...noteDrafts].flatMap((note) => [
    note.noteText ?? note.body,
    ...(note.otherVersions ?? []).map(({ text }) => text),
  ]),
];

describe("any user data from release 1", () => {
  it("arrives whole on a fresh install", () =>
    fc.assert(
      fc.asyncProperty(userData, async (data) => {
        const fresh = await openTestStorage(sqlite);
        await restore(fresh, await createBackup(await deviceWith(data)));
        const arrived = await contentsOf(fresh);
        const { settings, ...records } = data;
        expect(arrived.settings).toMatchObject(settings);
        for (const [kind, given] of Object.entries(records)) {
          expect(new Set(arrived[kind])).toEqual(
            new Set(given.map((row) => expect.objectContaining(row)))
          );
        }
      }),
      RUNS
    ));

  it("merges with any other, losing no text, and only once", () =>
    fc.assert(
      fc.asyncProperty(userData, userData, async (ours, theirs) => {
        const device = await deviceWith(ours);
        const text = await createBackup(await deviceWith(theirs));
        await restore(device, text);
        const merged = await recordsOf(device);
        for (const written of [...textsOf(ours), ...textsOf(theirs)]) {
          expect(textsOf(merged)).toContainEqual(
            expect.stringContaining(written)
          );
        }

        const { counts } = await previewRestore(
          device,
          await readBackup(fileOf(text))
        );
        expect(
          Object.values(counts).flatMap(Object.values).filter(Boolean)
        ).toEqual([]);
        await restore(device, text);
        expect(await recordsOf(device)).toEqual(merged);
      }),
      RUNS
    ));

  it("settles on the same entries and notes when two phones restore in turn", () =>
    fc.assert(
      fc.asyncProperty(userData, userData, async (ours, theirs) => {
        const [here, there] = [
          await deviceWith(ours),
          await deviceWith(theirs),
        ];
        const savedOn = async (device) => {
          const { entries, marks } = await recordsOf(device);
          return [
            entries
              .map(
                (entry) => `${entry.otherVersionOf ?? entry.id} ${entry.body}`
              )
              .sort(),
            marks.map((mark) => mark.noteText),
          ];
        };
        await restore(there, await createBackup(here));
        const settled = await savedOn(there);
        await restore(here, await createBackup(there));
        await restore(there, await createBackup(here));
        expect(await savedOn(here)).toEqual(settled);
        expect(await savedOn(there)).toEqual(settled);
      }),
      RUNS
    ));
});
