import { createTestDriver } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { StudyScreen } from "@/screens/StudyScreen";
import { launch, press } from "@/test/launch";
import { phone } from "@/test/phone";

jest.mock("@/screens/StudyScreen", () => ({ StudyScreen: jest.fn() }));

beforeEach(() => {
  jest.spyOn(console, "warn").mockReturnValue();
});

it("explains a database that a full disk keeps from opening, and opens on another try", async () => {
  await launch({
    prepare() {
      phone.userFile = createTestDriver(globalThis.sqlite);
      phone.userFile.setFull(true);
    },
  });
  expect(screen.getByText("Your saved data would not open")).toBeOnTheScreen();
  phone.userFile.setFull(false);
  await press("Try again");
  expect(await screen.findByText("Works offline")).toBeOnTheScreen();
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
