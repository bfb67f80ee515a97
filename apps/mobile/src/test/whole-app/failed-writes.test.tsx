// Each write that a user can ask for, on a full disk and then with room. Completions,
// saved entries, drafts, restores and erasing are failed in their own screens' tests.
import {
  listScheduledReminders,
  readSectionMarks,
  readSettings,
} from "@devotional/storage";
import { createJournalWriter } from "@devotional/storage/journal";
import {
  aDevotionLog,
  aMark,
  anEntry,
  seed,
} from "@devotional/storage/testing";
import { fireEvent, screen } from "@testing-library/react-native";
import { Alert } from "react-native";
import { toast } from "sonner-native";
import { mockCalls, mockPhone } from "@/test/journal-phone";
import { LONDON, launch, press, resume, wait } from "@/test/launch";
import { phone } from "@/test/phone";
import { deviceReminders } from "@/test/reminders";

jest.mock("@/lib/device/position", () => ({
  readPosition: async () => ({ tag: "found", lat: 53.8, lon: -1.55 }),
}));

const { deleteItemAsync, setItemAsync, shareAsync } = mockCalls;

const NOTE = aMark({ kind: "note" });
const ENTRY = anEntry({ id: "one" });
const READER = `read?paragraphId=${NOTE.paragraphId}`;
const LOCK = /Lock the journal/;

async function prepare(storage) {
  await seed(storage, { entries: [ENTRY], marks: [NOTE, aMark()] });
  await createJournalWriter(storage).keepDraft({ ...ENTRY, body: "Changed" });
}

const pressing =
  (...names) =>
  async () => {
    for (const name of names) {
      await press(name);
    }
  };

const confirming = (name) => async () => {
  await press(name);
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.at(-1).onPress();
  await wait(100);
};

async function typeNote(text) {
  fireEvent.changeText(await screen.findByLabelText("Your note"), text);
  await wait(100);
}

const openMarks = pressing(/highlighted yellow/);
const openNote = pressing(/Your note/);

const WRITES = {
  "the end of onboarding": {
    settings: { onboarded: false },
    arrive: pressing("Continue", "Skip"),
    act: pressing("Begin"),
  },
  "a skipped place": {
    settings: { ...LONDON, onboarded: false },
    arrive: pressing("Continue"),
    act: pressing("Skip"),
  },
  "a devotion's undoing": {
    link: "devotion/morning",
    arrive: pressing("Mark complete"),
    act: pressing("Undo"),
    says: /^Could not undo/,
  },
  "a past day's devotion": {
    link: "calendar/2027-01-03",
    arrive: pressing(/^Evening,/),
    act: pressing("Mark complete"),
  },
  "an answer about yesterday": {
    prepare: (storage) =>
      seed(storage, { logs: [aDevotionLog({ localDate: "2027-01-04" })] }),
    act: pressing("Dismiss"),
  },
  "a kept passage": { act: pressing("Keep") },
  "a kept passage's removal": {
    arrive: pressing("Keep"),
    act: pressing("Stop keeping"),
  },
  "the choice of obligatory prayer": {
    link: "qiblih/prayers",
    act: () => press("Long", "radio"),
  },
  "the count of 95": {
    link: "greatest-name",
    async act() {
      await press(/Count one/);
      await wait(300);
    },
    says: /^Could not keep the count/,
  },
  "a lesson's undoing": {
    link: "study/pilgrimage/setting-out",
    arrive: pressing("Mark complete"),
    act: pressing("Undo"),
  },
  "a place": {
    link: "settings/place",
    arrive: async () =>
      fireEvent.changeText(await screen.findByRole("searchbox"), "Leeds"),
    act: async () => {
      await wait(500);
      fireEvent.press(
        (await screen.findAllByRole("button", { name: /^Leeds/ }))[0]
      );
      await wait(100);
    },
  },
  "a setting": { link: "settings", act: pressing("Larger text") },
  "a reminder": { link: "settings", act: () => press(/Feast/, "switch") },
  "the lock": { link: "settings", act: () => press(LOCK, "switch") },
  "the lock's removal": {
    link: "settings",
    settings: { journalLock: true },
    act: () => press(LOCK, "switch"),
  },
  "the date of a backup": {
    link: "settings",
    act: pressing(/Make a backup/),
    says: /^Could not make a backup/,
  },
  "a highlight": {
    link: READER,
    arrive: openMarks,
    act: pressing("Highlight blue"),
  },
  "a highlight's removal": {
    link: READER,
    arrive: openMarks,
    act: pressing("Remove highlight"),
  },
  "a bookmark": { link: READER, arrive: openMarks, act: pressing("Bookmark") },
  "a note": {
    link: READER,
    arrive: async () => {
      await openNote();
      await typeNote("Changed");
    },
    act: pressing("Save note"),
  },
  "a note's deletion": {
    link: READER,
    arrive: openNote,
    act: confirming("Delete note"),
  },
  "the deletion of a note's other version": {
    link: "library",
    prepare: (storage) =>
      seed(storage, {
        marks: [
          {
            ...NOTE,
            otherVersions: [
              { text: "Another", updatedAt: NOTE.updatedAt, version: null },
            ],
          },
        ],
      }),
    async arrive() {
      await press("Notes", "radio");
      await press("Compare the versions");
    },
    act: confirming("Delete version"),
  },
  "a draft's discarding": {
    link: "entry/one",
    act: confirming("Discard draft"),
  },
  "an entry's deletion": { link: "entry/one", act: confirming("Delete entry") },
};

beforeEach(() => {
  jest.spyOn(console, "warn").mockReturnValue();
  jest.spyOn(Alert, "alert").mockReturnValue();
  mockPhone.passesPrompt = true;
  toast.dismiss();
});

it.each(Object.entries(WRITES))(
  "says that %s was not saved, changes nothing, and takes a second try",
  async (_, { arrive, act, says = /^Could not save/, ...options }) => {
    const { driver } = await launch({ prepare, ...options });
    await arrive?.();
    const before = driver.bytes();
    const isChanged = () => Buffer.compare(driver.bytes(), before) !== 0;

    driver.setFull(true);
    await act();
    expect(await screen.findByText(says)).toBeOnTheScreen();
    expect(isChanged()).toBe(false);
    driver.setFull(false);
    await act();
    expect(isChanged()).toBe(true);
  }
);

it("keeps a note's draft on screen, and stores it with the next keystroke", async () => {
  const { storage, driver } = await launch({ prepare, link: READER });
  await openNote();
  driver.setFull(true);
  await typeNote("Hal");
  await typeNote("Half");
  expect(await screen.findAllByText(/^Could not save your draft/)).toHaveLength(
    1
  );
  expect(screen.getByDisplayValue("Half")).toBeOnTheScreen();
  driver.setFull(false);
  await typeNote("Half a");
  expect(await readSectionMarks(storage, "gleanings.5")).toMatchObject({
    [NOTE.paragraphId]: { note: NOTE.noteText, draft: "Half a" },
  });
});

it("opens a book although the place in it cannot be saved", async () => {
  const { driver } = await launch({ prepare, link: "library/gleanings" });
  driver.setFull(true);
  fireEvent.press((await screen.findAllByRole("button"))[1]);
  expect(
    await screen.findByText(/^Could not save your place/)
  ).toBeOnTheScreen();
  expect(screen.getByTestId("paragraph-gleanings.1.1")).toBeOnTheScreen();
});

it("says that an export could not be offered", async () => {
  await launch({ prepare, link: "journal" });
  shareAsync.mockRejectedValueOnce(new Error("No space left"));
  await press("Export");
  expect(await screen.findByText(/^Could not export/)).toBeOnTheScreen();
});

it("carries on when a new position and the reminders' record cannot be saved, and tries again on return", async () => {
  deviceReminders.permission = "granted";
  const { storage, driver } = await launch({
    settings: { ...LONDON, locationMode: "device", remindFeasts: true },
    prepare: () => phone.userFile.setFull(true),
  });
  const stored = async () => [
    (await readSettings(storage)).lat,
    (await listScheduledReminders(storage)).length > 0,
  ];
  await wait();
  expect(deviceReminders.pending).not.toEqual([]);
  expect(await stored()).toEqual([LONDON.lat, false]);

  driver.setFull(false);
  await resume({ at: "2027-01-06T08:00:00Z" });
  await wait();
  expect(await stored()).toEqual([53.8, true]);
});

describe("when the secure store refuses the lock's flag", () => {
  it.each([
    ["on", false],
    ["off", true],
  ])("switching it %s leaves the journal locked", async (_, journalLock) => {
    const { storage } = await launch({
      link: "settings",
      settings: { journalLock },
    });
    (journalLock ? deleteItemAsync : setItemAsync).mockRejectedValueOnce(
      new Error("Unavailable")
    );
    await press(LOCK, "switch");
    expect(screen.getByRole("switch", { name: LOCK })).toBeChecked();
    expect((await readSettings(storage)).journalLock).toBe(true);
    // Only a switch that did not move is a failure.
    expect(screen.queryByText(/^Could not save/) !== null).toBe(journalLock);
  });
});
