import { readSettings, saveSettings } from "@devotional/storage";
import { createBackup } from "@devotional/storage/backup";
import { listEntries } from "@devotional/storage/journal";
import { anEntry, openTestStorage, seed } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { readPosition } from "@/lib/device/position";
import {
  choosesFile,
  filesGivenOut,
  mockCalls,
  mockPhone,
} from "@/test/journal-phone";
import { expectWarning, type } from "@/test/journal-steps";
import { LONDON, launch, press, resume, wait } from "@/test/launch";
import { deviceReminders } from "@/test/reminders";

jest.mock("@/lib/device/position", () => ({
  readPosition: jest.fn(() => new Promise(() => undefined)),
}));

const { shareAsync, writeFile } = mockCalls;

const MAKE = /Make a backup/;
const prepare = (storage) =>
  seed(storage, { entries: [anEntry({ id: "one", body: "By the river" })] });
const excerpts = async (storage) =>
  (await listEntries(storage)).entries.map(({ excerpt }) => excerpt);

async function oldPhonesFile(settings = {}) {
  const old = await openTestStorage(globalThis.sqlite);
  await prepare(old);
  await saveSettings(old, settings);
  return createBackup(old);
}

async function review(text) {
  choosesFile("backup.json", text);
  await press(/Restore from a backup/);
}

describe("making a backup", () => {
  it("is recorded once the file has been read back, and overwrites no other", async () => {
    await launch({ link: "settings", prepare });
    await press(MAKE);
    expect(
      screen.getByText("Last made on Wednesday 6 January 2027")
    ).toBeOnTheScreen();
    await press(MAKE);
    expect(Object.fromEntries(filesGivenOut())).toEqual({
      "file:///chosen/devotional-backup-2027-01-06.json":
        expect.stringContaining("By the river"),
      "file:///chosen/devotional-backup-2027-01-06-2.json":
        expect.stringContaining("By the river"),
    });
  });

  it("is not claimed after a cancel, a short write, a share or a restore", async () => {
    await launch({ link: "settings", prepare });
    writeFile.mockImplementationOnce((uri, text) =>
      mockPhone.files.set(uri, text.slice(0, -9))
    );
    await expectWarning("Could not make a backup", () => press(MAKE));
    mockPhone.pickedFolder = null;
    await press(MAKE);
    expect(filesGivenOut().size).toBe(0);
    await press(/Share a backup/);
    expect(shareAsync).toHaveBeenCalledTimes(1);
    await review(await oldPhonesFile());
    await press("Restore");
    expect(screen.getByText("None made yet")).toBeOnTheScreen();
  });

  it("keeps a shared file while the user is away, and clears it soon after", async () => {
    await launch({ link: "settings", prepare });
    shareAsync.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 50_000))
    );
    await press(/Share a backup/);
    await wait(45_000);
    expect(filesGivenOut().size).toBe(1);
    await wait(6000);
    expect(filesGivenOut().size).toBe(Platform.OS === "android" ? 1 : 0);
    await wait(30_000);
    expect(filesGivenOut().size).toBe(0);
  });

  it("is offered in the Journal once writing is 30 days old and in none", async () => {
    await launch({ link: "journal" });
    await press("New entry");
    await type("Words");
    await press("Save");
    expect(screen.queryByText(/in no backup/)).toBeNull();
    await resume({ at: "2027-02-06T07:00:00Z" });
    await press(/in no backup/);
    expect([...filesGivenOut().values()].join()).toContain("Words");
    expect(screen.queryByText(/in no backup/)).toBeNull();
  });
});

describe("restoring", () => {
  it("asks a new phone to allow the reminders that it brings, and leaves no copy of the file", async () => {
    await launch({ link: "settings" });
    await review(await oldPhonesFile({ remindFeasts: true }));
    await press("Restore");
    expect(
      await screen.findByRole("switch", { name: /Feast/, checked: true })
    ).toBeOnTheScreen();
    await wait();
    expect(deviceReminders.pending).not.toEqual([]);
    expect([...filesGivenOut().keys()]).toEqual([mockPhone.pickedFile.uri]);
  });

  it("from Welcome ends onboarding, and asks to follow the position again", async () => {
    const { storage } = await launch({ settings: { onboarded: false } });
    choosesFile(
      "backup.json",
      await oldPhonesFile({ ...LONDON, locationMode: "device" })
    );
    await press("Restore a backup");
    await press("Restore");
    expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
    expect(await excerpts(storage)).toEqual(["By the river"]);
    expect((await readSettings(storage)).locationMode).toBe("device");
    expect(readPosition).toHaveBeenCalledWith(
      expect.objectContaining({ ask: true })
    );
  });

  it("says that the lock will come on, with or without the settings, and works at a second try", async () => {
    const { storage, driver } = await launch({ link: "settings" });
    await review(await oldPhonesFile({ journalLock: true, theme: "dark" }));
    await press(/Use its settings/, "switch");
    expect(screen.getByText("1 journal entry")).toBeOnTheScreen();
    expect(screen.getByText(/lock will be switched on/)).toBeOnTheScreen();

    driver.failNextWrite({ after: 1 });
    await expectWarning("Could not restore the backup", () => press("Restore"));
    expect(await screen.findByText(/^Could not restore/)).toBeOnTheScreen();
    expect(await excerpts(storage)).toEqual([]);
    await press("Restore");
    expect(await excerpts(storage)).toEqual(["By the river"]);
    expect(await readSettings(storage)).toMatchObject({
      journalLock: true,
      theme: "system",
    });
    expect(mockPhone.keychain.get("journal-lock")).toBe("on");
  });

  it("says that a phone with no passcode will not lock", async () => {
    mockPhone.securityLevel = 0;
    const { storage } = await launch({ link: "settings" });
    await review(await oldPhonesFile({ journalLock: true }));
    expect(screen.getByText(/will not be locked here/)).toBeOnTheScreen();
    await press("Restore");
    expect((await readSettings(storage)).journalLock).toBe(false);
  });

  it("refuses a changed file, and then adds what it holds if asked", async () => {
    const { storage } = await launch({ link: "settings" });
    await review((await oldPhonesFile()).replace("river", "rXXer"));
    expect(screen.getByText(/“backup.json” is damaged/)).toBeOnTheScreen();
    await press("Add what it still holds");
    expect(await excerpts(storage)).toEqual([]);
    await press("Add");
    expect(await excerpts(storage)).toEqual(["By the rXXer"]);
  });
});
