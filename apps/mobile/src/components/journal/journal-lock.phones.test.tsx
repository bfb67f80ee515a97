import { readSettings } from "@devotional/storage";
import { createBackup } from "@devotional/storage/backup";
import { anEntry, seed } from "@devotional/storage/testing";
import { QueryCache } from "@tanstack/react-query";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  choosesFile,
  filesGivenOut,
  mockCalls,
  mockPhone,
} from "@/test/journal-phone";
import { launch, press, setAppState, wait } from "@/test/launch";

const {
  authenticateAsync,
  getEnrolledLevelAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
  getItemAsync,
  shareAsync,
} = mockCalls;

const SECRET = "A quiet confidence";
const LOCKED = "Your journal is locked";
const SWITCH = /Lock the journal/;

const launchWithEntry = (options) =>
  launch({
    settings: { journalLock: true },
    prepare: (storage) =>
      seed(storage, { entries: [anEntry({ id: "one", body: SECRET })] }),
    ...options,
  });

/** Hidden screens and the values of fields count too. */
function expectNoSecret() {
  const anywhere = { includeHiddenElements: true };
  expect(screen.queryByText(/confidence/, anywhere)).toBeNull();
  expect(screen.queryByDisplayValue(/confidence/, anywhere)).toBeNull();
}

async function unlock() {
  mockPhone.passesPrompt = true;
  await press("Unlock");
  mockPhone.passesPrompt = false;
}

async function leaveAndReturn() {
  await setAppState("background");
  await setAppState("active");
}

describe("after a cancelled prompt", () => {
  it("shows no entries, and asks again only when told to (acceptance check 9)", async () => {
    await launchWithEntry();
    await press("Journal", "tab");
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expectNoSecret();
    await leaveAndReturn();
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    await unlock();
    expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  });

  it("reads no entry by a link, back, search, export, backup, restore or the switch", async () => {
    const { storage, driver } = await launchWithEntry({ link: "entry/one" });
    choosesFile("backup.json", await createBackup(storage));
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expectNoSecret();
    const reads = () =>
      driver.statements.filter((sql) => /from "journal_/.test(sql));
    // Only the test's own backup has read the entries and the drafts.
    expect(reads()).toHaveLength(2);

    await press("Back");
    await press("Journal", "tab");
    expect(screen.queryByRole("searchbox")).toBeNull();
    expect(screen.queryByRole("button", { name: "Export" })).toBeNull();
    await press("Today", "tab");
    await press("Settings");
    await press(/Make a backup/);
    await press(/Restore from a backup/);
    await press(SWITCH, "switch");

    expect(authenticateAsync).toHaveBeenCalledTimes(5);
    expect(screen.getByRole("switch", { name: SWITCH })).toBeChecked();
    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
    expect([...filesGivenOut().keys()]).toEqual([mockPhone.pickedFile.uri]);
    expect(reads()).toHaveLength(2);
    expectNoSecret();
  });

  it("keeps a draft whole through a relaunch", async () => {
    await launchWithEntry({ link: "entry" });
    await unlock();
    fireEvent.changeText(
      await screen.findByLabelText("Your reflection"),
      "Half a confidence"
    );
    await leaveAndReturn();
    await press("Unlock");
    expectNoSecret();

    await launch({ link: "journal" });
    await unlock();
    await press(/Half a confidence/);
    expect(screen.getByDisplayValue("Half a confidence")).toBeOnTheScreen();
  });
});

describe("an unlocked journal", () => {
  it("is covered in the app switcher, and leaves nothing cached in the background", async () => {
    const added = jest.spyOn(QueryCache.prototype, "add");
    const cached = () =>
      JSON.stringify(
        added.mock.contexts
          .at(-1)
          .getAll()
          .map(({ state }) => state.data)
      );
    const { driver } = await launchWithEntry({ link: "journal" });
    await unlock();
    await press(new RegExp(SECRET));
    expect(cached()).toContain(SECRET);
    expect(
      Platform.OS === "ios"
        ? enableAppSwitcherProtectionAsync
        : preventScreenCaptureAsync
    ).toHaveBeenCalled();

    await setAppState("inactive");
    expect(screen.queryByDisplayValue(SECRET)).toBeNull();
    await setAppState("active");
    expect(screen.getByDisplayValue(SECRET)).toBeOnTheScreen();

    driver.statements.length = 0;
    await setAppState("background");
    await wait();
    expect(driver.statements.join()).not.toContain('from "journal_');
    expectNoSecret();
    expect(cached()).not.toContain(SECRET);
  });

  it("opens through a passcode screen that backgrounds the app", async () => {
    await launchWithEntry({ link: "journal" });
    const prompt = {};
    authenticateAsync.mockReturnValueOnce(
      new Promise((resolve) => Object.assign(prompt, { resolve }))
    );
    await press("Unlock");
    await setAppState("background");
    prompt.resolve({ success: true });
    await wait(50);
    await setAppState("active");
    expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  });

  it.each([
    ["journal", "Export"],
    ["settings", /Make a backup/],
    ["settings", /Share a backup/],
  ])(
    "offers no file from %s that was finished after the lock closed",
    async (link, action) => {
      mockPhone.passesPrompt = true;
      const { driver } = await launchWithEntry({ link });
      const { run } = driver;
      driver.run = async (...query) => {
        await new Promise((resolve) => setTimeout(resolve, 200));
        return run(...query);
      };
      await press(action);
      mockPhone.passesPrompt = false;
      await setAppState("background");
      await wait(20_000);
      // Android would never answer a prompt asked for now.
      expect(authenticateAsync).toHaveBeenCalledTimes(1);
      await setAppState("active");
      expect(authenticateAsync).toHaveBeenCalledTimes(2);
      expect(shareAsync).not.toHaveBeenCalled();
      expect(filesGivenOut().size).toBe(0);
    }
  );

  it("opens with a notice once the phone has no passcode", async () => {
    mockPhone.securityLevel = 0;
    await launchWithEntry({ link: "journal" });
    expect(await screen.findByText(SECRET)).toBeOnTheScreen();
    expect(screen.getByText("Your journal is not locked")).toBeOnTheScreen();
  });
});

it("shows a day's entries only once asked to unlock, and hides them on leaving", async () => {
  mockPhone.passesPrompt = true;
  const { driver } = await launchWithEntry({ link: "calendar/2027-01-05" });
  await screen.findByText(LOCKED);
  expect(authenticateAsync).not.toHaveBeenCalled();
  expect(driver.statements.join()).not.toContain('from "journal_');
  await press(new RegExp(LOCKED));
  expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  await setAppState("inactive");
  expectNoSecret();
});

describe("the lock fails closed", () => {
  const broken = new Error("Unavailable");
  it.each([
    [
      "only the secure store says that it is on",
      false,
      () => mockPhone.keychain.set("journal-lock", "on"),
    ],
    [
      "the secure store cannot be read",
      false,
      () => getItemAsync.mockRejectedValueOnce(broken),
    ],
    [
      "the prompt throws",
      true,
      () => authenticateAsync.mockRejectedValueOnce(broken),
    ],
    [
      "the passcode cannot be checked",
      true,
      () => getEnrolledLevelAsync.mockRejectedValueOnce(broken),
    ],
  ])("when %s", async (_, journalLock, arrange) => {
    arrange();
    await launchWithEntry({ link: "journal", settings: { journalLock } });
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expectNoSecret();
  });
});

describe("the switch", () => {
  it("cannot be turned on without a passcode", async () => {
    mockPhone.securityLevel = 0;
    await launch({ link: "settings" });
    expect(
      screen.getByRole("switch", { name: /Set a passcode/ })
    ).toBeDisabled();
  });

  it("sets and clears both flags, each time behind a prompt", async () => {
    const { storage } = await launch({ link: "settings" });
    const flags = async () => [
      (await readSettings(storage)).journalLock,
      mockPhone.keychain.get("journal-lock"),
    ];
    await press(SWITCH, "switch");
    expect(await flags()).toEqual([false, undefined]);
    mockPhone.passesPrompt = true;
    await press(SWITCH, "switch");
    expect(await flags()).toEqual([true, "on"]);
    await press(SWITCH, "switch");
    expect(await flags()).toEqual([false, undefined]);
    expect(authenticateAsync).toHaveBeenCalledTimes(3);
  });
});
