import { readSettings, saveSettings } from "@devotional/storage";
import { createBackup } from "@devotional/storage/backup";
import { createJournalWriter, listEntries } from "@devotional/storage/journal";
import {
  anEntry,
  createTestDriver,
  openTestStorage,
  seed,
} from "@devotional/storage/testing";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { Alert, Linking } from "react-native";
import { setUserFileAside } from "@/lib/device/user-file";
import { choosesFile, mockCalls, mockPhone } from "@/test/journal-phone";
import { launch, press, setAppState, wait } from "@/test/launch";
import { phone } from "@/test/phone";
import { deviceReminders } from "@/test/reminders";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));
jest.mock("@/lib/device/user-file", () => ({
  ...jest.requireActual("@/lib/device/user-file"),
  setUserFileAside: jest.fn(),
}));

const { shareAsync } = mockCalls;

const ENTRY = anEntry({ id: "one", body: "By the river" });
const prepare = (storage) => seed(storage, { entries: [ENTRY] });
const stored = (storage) => createJournalWriter(storage).open("one");

async function type(text) {
  fireEvent.changeText(await screen.findByLabelText("Your reflection"), text);
  await wait(50);
}

async function followLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(() => listener({ url: `devotional://${path}` }));
}

beforeEach(() =>
  jest.spyOn(console, "warn").mockImplementation(() => undefined)
);

describe("the editor", () => {
  it("changes nothing when left before the entry has been read", async () => {
    const { storage, driver } = await launch({ link: "journal", prepare });
    const { run } = driver;
    driver.run = async (...query) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return run(...query);
    };
    await press(/By the river/);
    expect(screen.queryByLabelText("Your reflection")).toBeNull();
    await press("Back");
    driver.run = run;
    await wait(5000);
    expect(await stored(storage)).toEqual({ entry: ENTRY, draft: null });
  });

  it("keeps the text and says so when the disk is full on save", async () => {
    const { storage, driver } = await launch({ link: "entry/one", prepare });
    await type("By the sea");
    driver.failNextWrite();
    await press("Save");
    expect(
      await screen.findByText(/Could not save your entry/)
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue("By the sea")).toBeOnTheScreen();
    await press("Save");
    expect(await stored(storage)).toMatchObject({
      entry: { body: "By the sea" },
      draft: null,
    });
  });

  it("holds text that could not be stored while the lock closes over it", async () => {
    mockPhone.passesPrompt = true;
    const { driver } = await launch({
      link: "entry",
      settings: { journalLock: true },
    });
    driver.setFull(true);
    await type("Not on the disk");
    expect(screen.getByText(/latest words are not stored/)).toBeOnTheScreen();
    await setAppState("background");
    await setAppState("active");
    await press("Unlock");
    expect(
      await screen.findByDisplayValue("Not on the disk")
    ).toBeOnTheScreen();
    expect(screen.getByText(/latest words are not stored/)).toBeOnTheScreen();
  });

  it("stores such text on a return with room, without another keystroke", async () => {
    const { storage, driver } = await launch({ link: "entry/one" });
    driver.setFull(true);
    await type("Not on the disk");
    await setAppState("background");
    driver.setFull(false);
    await setAppState("active");
    expect(await screen.findByText("Draft kept")).toBeOnTheScreen();
    expect((await stored(storage)).draft.body).toBe("Not on the disk");
  });

  it("makes two entries of two written in a row, whatever is tapped twice", async () => {
    const { storage } = await launch({ link: "journal" });
    for (const text of ["First", "Second"]) {
      await press("New entry");
      expect(await screen.findByDisplayValue("")).toBeOnTheScreen();
      await type(text);
      fireEvent.press(screen.getByRole("button", { name: "Save" }));
      await press("Save");
    }
    const { entries } = await listEntries(storage);
    expect(entries.map(({ excerpt }) => excerpt)).toEqual(["Second", "First"]);
    expect(screen.queryByText("Draft")).toBeNull();
  });

  it("shows what a restore brought while it lay under Settings", async () => {
    const other = await openTestStorage(globalThis.sqlite);
    const body = "By the river, and then home";
    const updatedAt = "2027-01-06T06:00:00.000Z";
    await seed(other, { entries: [{ ...ENTRY, body, updatedAt }] });
    await launch({ link: "entry/one", prepare });
    await screen.findByDisplayValue(ENTRY.body);

    await followLink("settings");
    choosesFile("backup.json", await createBackup(other));
    await press(/Restore from a backup/);
    await press("Restore");
    await press("Back");
    expect(await screen.findByDisplayValue(body)).toBeOnTheScreen();
  });

  it("does not delete by a confirmation that outlasted the unlock", async () => {
    const alert = jest.spyOn(Alert, "alert");
    mockPhone.passesPrompt = true;
    const { storage } = await launch({
      link: "entry/one",
      settings: { journalLock: true },
      prepare,
    });
    await press("Delete entry");
    mockPhone.passesPrompt = false;
    await setAppState("background");
    await setAppState("active");
    alert.mock.lastCall[2].find(({ text }) => text === "Delete").onPress();
    await wait();
    expect((await stored(storage)).entry).toEqual(ENTRY);
  });

  it("keeps the date and question that it opened with past midnight", async () => {
    const { storage } = await launch({
      at: "2027-01-06T23:59:00Z",
      link: "entry/one?answer=true",
    });
    await wait(120_000);
    await type("Late");
    await press("Save");
    expect((await stored(storage)).entry).toMatchObject({
      localDate: "2027-01-06",
      questionDayIndex: 291,
    });
  });
});

it("says so when the drafts cannot be read, rather than that there are none", async () => {
  const { driver } = await launch();
  const { run } = driver;
  driver.run = (sql, params) =>
    sql.includes("journal_draft")
      ? Promise.reject(new Error("I/O"))
      : run(sql, params);
  await press("Journal", "tab");
  expect(
    await screen.findByText("Could not open your entries")
  ).toBeOnTheScreen();
  expect(screen.queryByText("Write your first reflection")).toBeNull();
  driver.run = run;
  await press("Try again");
  expect(
    await screen.findByText("Write your first reflection")
  ).toBeOnTheScreen();
});

it("names damage that start-up did not meet, and offers a way to restore", async () => {
  const alert = jest.spyOn(Alert, "alert");
  const sound = await openTestStorage(globalThis.sqlite);
  await prepare(sound);
  const [[page, size]] = await sound.driver.run(
    "select rootpage, page_size from sqlite_schema, pragma_page_size where name = 'journal_entry'",
    []
  );
  const damaged = sound.driver
    .bytes()
    .fill(255, (page - 1) * size, page * size);
  phone.userFile = createTestDriver(globalThis.sqlite, damaged);
  await launch({ link: "journal" });
  expect(await screen.findByText(/device is damaged/)).toBeOnTheScreen();
  await followLink("settings");
  await press(/Make a backup/);
  expect(
    await screen.findByText(
      /^Could not make a backup. The data on this device is damaged/
    )
  ).toBeOnTheScreen();

  choosesFile("backup.json", await createBackup(sound));
  await press(/Restore from a backup/);
  expect(await screen.findByText(/The backup is sound/)).toBeOnTheScreen();
  await press(/Set the damaged data aside/);
  expect(setUserFileAside).not.toHaveBeenCalled();
  alert.mock.lastCall[2].at(-1).onPress();
  await wait();
  expect(setUserFileAside).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

describe("files on a phone", () => {
  it("shares the export, and clears it at the next launch", async () => {
    await launch({ link: "journal", prepare });
    await press("Export");
    const uri = "file:///cache/Shared/journal-2027-01-06.txt";
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: "text/plain" });
    expect(mockPhone.files.get(uri)).toContain("By the river");

    mockPhone.files.set("file:///cache/library.db", "");
    await launch();
    expect([...mockPhone.files.keys()]).toEqual(["file:///cache/library.db"]);
  });

  it("records a backup only once its file has been offered", async () => {
    await launch({ link: "settings", prepare });
    shareAsync.mockRejectedValueOnce(new Error("No share sheet"));
    await press(/Make a backup/);
    expect(
      await screen.findByText(/Could not make a backup/)
    ).toBeOnTheScreen();
    expect(screen.getByText("None made yet")).toBeOnTheScreen();
    await press(/Make a backup/);
    expect(
      screen.getByText("Last made on Wednesday 6 January 2027")
    ).toBeOnTheScreen();
  });

  it("puts text that the disk once refused in the backup", async () => {
    const { driver } = await launch({ link: "entry" });
    driver.setFull(true);
    await type("Not on the disk");
    await followLink("settings");
    driver.setFull(false);
    await press(/Make a backup/);
    const [uri] = shareAsync.mock.lastCall;
    expect(mockPhone.files.get(uri)).toContain("Not on the disk");
  });

  it("asks a new phone to allow the reminders that a backup brings", async () => {
    const old = await openTestStorage(globalThis.sqlite);
    await saveSettings(old, { remindFeasts: true });
    await launch({ link: "settings" });
    choosesFile("backup.json", await createBackup(old));
    await press(/Restore from a backup/);
    await press("Restore");
    expect(
      await screen.findByRole("switch", { name: /Feast/, checked: true })
    ).toBeOnTheScreen();
    await wait();
    expect(deviceReminders.pending).not.toEqual([]);
  });

  it("restores a locked journal as locked, at a second try if the first fails", async () => {
    const old = await openTestStorage(globalThis.sqlite);
    await prepare(old);
    await saveSettings(old, { journalLock: true, theme: "dark" });
    const { storage, driver } = await launch({ link: "settings" });
    choosesFile("backup.json", await createBackup(old));
    await press(/Restore from a backup/);
    expect(screen.getByText("1 journal entry")).toBeOnTheScreen();

    driver.failNextWrite({ after: 1 });
    await press("Restore");
    expect(await screen.findByText(/^Could not restore/)).toBeOnTheScreen();
    expect((await stored(storage)).entry).toBeNull();
    await press("Restore");
    expect((await stored(storage)).entry).toEqual(ENTRY);
    expect(await readSettings(storage)).toMatchObject({
      journalLock: true,
      theme: "dark",
    });
    expect(mockPhone.keychain.get("journal-lock")).toBe("on");
  });
});
