import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { saveSettings } from "@devotional/storage";
import { anEntry, openTestStorage, seed } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { Alert } from "react-native";
import { Directory, File, Paths } from "@/test/disk";
import { launch, press, wait } from "@/test/launch";
import { deviceReminders } from "@/test/reminders";
import { databaseFolder } from "@/test/sqlite-on-disk";
import { clearWidgets } from "@/widgets/useWidgetSync";

const mockKeychain = new Map();
const mockAuthenticate = jest.fn();
jest.mock("expo-file-system", () => require("@/test/disk"));
jest.mock("expo-sqlite", () => require("@/test/sqlite-on-disk"));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  reloadAppAsync: jest.fn(),
}));
jest.mock("@/widgets/useWidgetSync", () => ({
  useWidgetSync: jest.fn(),
  clearWidgets: jest.fn(),
}));
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: () => mockAuthenticate(),
}));
jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const DAMAGED = "Your saved data was damaged";
const sharedFiles = new Directory(Paths.cache, "Shared");
const ENTRY = anEntry();
const fileNames = () =>
  databaseFolder
    .list()
    .map(({ name }) => name)
    .sort();

/** Puts a used database on the disk, with the first block of `damaged` zeroed. */
async function install({ damaged, name = "user.db", settings } = {}) {
  const storage = await openTestStorage(globalThis.sqlite);
  await saveSettings(storage, { onboarded: true, ...settings });
  await seed(storage, { entries: [ENTRY] });
  const bytes = storage.driver.bytes();
  if (damaged) {
    // The schema does not list itself, and is at 0.
    const start = Number(
      await storage.driver.run(
        "select (rootpage - 1) * page_size from sqlite_schema, pragma_page_size where name = ?",
        [damaged]
      )
    );
    bytes.fill(0, start, start + 4096);
  }
  mkdirSync(databaseFolder.path, { recursive: true });
  writeFileSync(new File(databaseFolder, name).path, bytes);
  return bytes;
}

beforeEach(() => {
  mockKeychain.clear();
  mockAuthenticate.mockResolvedValue({ success: false });
  jest.spyOn(Alert, "alert").mockReturnValue();
});

describe("a damaged database", () => {
  it("is salvaged by the read that meets it, and kept as it was", async () => {
    const bytes = await install({ damaged: "journal_entry_by_date" });
    await launch({ link: "journal" });
    expect(await screen.findByText(/nothing was lost/)).toBeOnTheScreen();
    await press("Continue");
    expect(await screen.findByText(ENTRY.body)).toBeOnTheScreen();

    const [kept, ...others] = fileNames();
    expect(kept).toMatch(/^user-damaged-\d+\.db$/);
    expect(others).toEqual(["user.db"]);
    expect(
      Buffer.compare(readFileSync(new File(databaseFolder, kept).path), bytes)
    ).toBe(0);
  });

  it("is looked for only once the user pauses", async () => {
    await install({ damaged: "journal_entry" });
    await launch();
    await wait(8000);
    await press(/^Morning,/);
    await wait(8000);
    expect(screen.queryByText(DAMAGED)).toBeNull();
    await wait(3000);
    expect(screen.getByText(DAMAGED)).toBeOnTheScreen();
  });

  it("is found soon after launch where no screen reads it, and the loss is told", async () => {
    await install({ damaged: "journal_entry" });
    await launch();
    await wait(11_000);
    expect(
      await screen.findByText("0 saved, 1 could not be read")
    ).toBeOnTheScreen();
  });

  it("starts empty if nothing is readable, and stays locked", async () => {
    mockKeychain.set("journal-lock", "on");
    await install({ damaged: "sqlite_schema" });
    await launch();
    expect(await screen.findByText(DAMAGED)).toBeOnTheScreen();
    expect(fileNames()).toHaveLength(2);
    expect(mockKeychain.size).toBe(1);
  });

  it("loses nothing to a kill between setting it aside and renaming its copy", async () => {
    await install({ name: "user-fresh.db" });
    await launch({ link: "journal" });
    expect(await screen.findByText(ENTRY.body)).toBeOnTheScreen();
  });
});

it("begins a reinstall unlocked, although the Keychain has kept the lock's flag", async () => {
  mockKeychain.set("journal-lock", "on");
  await launch();
  expect(mockKeychain.size).toBe(0);
});

describe("Erase everything", () => {
  async function erase(answer) {
    await press("Erase everything");
    Alert.alert.mock.lastCall[2].find(({ text }) => text === answer).onPress();
    await wait();
  }

  it("needs a confirmation and the lock, and then leaves nothing", async () => {
    mockKeychain.set("journal-lock", "on");
    deviceReminders.permission = "granted";
    await install({ name: "user-damaged-1.db" });
    await install({ settings: { journalLock: true, remindFeasts: true } });
    await launch({ link: "settings" });
    mkdirSync(sharedFiles.path);

    await erase("Cancel");
    await erase("Erase");
    expect(mockAuthenticate).toHaveBeenCalledTimes(1);
    expect(fileNames()).toHaveLength(2);
    expect(deviceReminders.pending).not.toEqual([]);

    mockAuthenticate.mockResolvedValue({ success: true });
    await erase("Erase");
    expect(fileNames()).toEqual([]);
    expect(sharedFiles.exists).toBe(false);
    expect(deviceReminders.pending).toEqual([]);
    expect(clearWidgets).toHaveBeenCalled();
    expect(mockKeychain.size).toBe(0);
    expect(reloadAppAsync).toHaveBeenCalled();
  });

  it("erases the rest when one part fails, and says so", async () => {
    jest.spyOn(console, "warn").mockReturnValueOnce();
    clearWidgets.mockRejectedValueOnce(new Error("No app group"));
    await install();
    await launch({ link: "settings" });
    await erase("Erase");
    expect(fileNames()).toEqual([]);
    expect(await screen.findByText(/^Could not erase/)).toBeOnTheScreen();
  });
});
