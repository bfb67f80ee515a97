import { mkdirSync } from "node:fs";
import { createTestDriver } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { Alert } from "react-native";
import { StudyScreen } from "@/screens/StudyScreen";
import { launch, press, wait } from "@/test/launch";
import { phone } from "@/test/phone";

jest.mock("expo-file-system", () => require("@/test/disk"));
jest.mock("@/screens/StudyScreen", () => ({ StudyScreen: jest.fn() }));

const UNREADABLE = "Your saved data would not open";
const DAMAGED = "This is no database. ".repeat(100);

const folder = new Directory(Paths.document, "SQLite");
const filesKept = async () =>
  Object.fromEntries(
    await Promise.all(
      folder.list().map(async (file) => [file.name, await file.text()])
    )
  );

/** The stand-in SQLite is in memory, so the damage is put both there and on disk. */
function damage() {
  mkdirSync(folder.path);
  new File(folder, "user.db").write(DAMAGED);
  new File(folder, "user.db-journal").write("its journal");
  const bytes = Uint8Array.from(Buffer.from(DAMAGED));
  phone.userFile = createTestDriver(globalThis.sqlite, bytes);
}

const UNTOUCHED = { "user.db": DAMAGED, "user.db-journal": "its journal" };

async function answer(text) {
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.find((button) => button.text === text).onPress();
  await wait(300);
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockReturnValue();
  jest.spyOn(Alert, "alert").mockReturnValue();
});

describe("a user database that will not open", () => {
  it("is explained and kept, however often it is tried", async () => {
    await launch({ prepare: damage });
    expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
    await press("Try again");
    await press(/Set it aside/);
    await answer("Cancel");
    expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
    expect(await filesKept()).toEqual(UNTOUCHED);
    expect(new Set(phone.userFile.statements)).not.toContainEqual(
      expect.stringMatching(/create|drop|insert|delete/i)
    );
  });

  it("opens on another try once the fault has passed", async () => {
    const { driver } = await launch({ prepare: damage });
    phone.userFile = driver;
    await press("Try again");
    expect(await screen.findByLabelText(/^Streak/)).toBeOnTheScreen();
  });

  it("is moved with its journal when set aside, and the app starts empty", async () => {
    await launch({ prepare: damage });
    await press(/Set it aside/);
    phone.userFile = createTestDriver(globalThis.sqlite);
    await answer("Set aside");

    const kept = await filesKept();
    const [name] = Object.keys(kept).sort();
    expect(name).toMatch(/^user-damaged-\d+\.db$/);
    expect(kept).toEqual({
      [name]: DAMAGED,
      [`${name}-journal`]: "its journal",
    });
    expect(await screen.findByText("Works offline")).toBeOnTheScreen();
  });
});

it("refuses a newer version's database, and leaves it as it was", async () => {
  let before: Uint8Array | undefined;
  const { driver } = await launch({
    prepare: async () => {
      await phone.userFile.exec("PRAGMA user_version = 9999");
      before = phone.userFile.bytes();
    },
  });
  expect(screen.getByText("This app needs updating")).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
  expect(Buffer.compare(driver.bytes(), before)).toBe(0);
});

it("leaves the other tabs usable when one screen crashes", async () => {
  const logError = jest.spyOn(console, "error").mockReturnValue();
  StudyScreen.mockImplementation(() => {
    throw new Error("A fault in one screen");
  });
  await launch();
  await press("Study", "tab");
  expect(screen.getByText("Could not open this screen")).toBeOnTheScreen();

  await press("Today", "tab");
  await press(/^Morning,/);
  await press("Mark complete");
  await press("Back to Today");
  expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();

  StudyScreen.mockImplementation(() => null);
  await press("Study", "tab");
  await press("Try again");
  expect(screen.queryByText("Could not open this screen")).toBeNull();
  logError.mockRestore();
});
