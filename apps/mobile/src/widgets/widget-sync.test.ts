import { completeDevotion } from "@devotional/storage";
import { screen } from "@testing-library/react-native";
import { launch, press, resume, wait } from "@/test/launch";
import { clearWidgets } from "./useWidgetSync";

const mockUpdateTimeline = jest.fn();
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: mockUpdateTimeline }),
}));

let mockNativeModule = {};
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name) =>
    name === "ExpoWidgets" ? mockNativeModule : null,
}));
afterEach(() => {
  mockNativeModule = {};
});

const written = () => mockUpdateTimeline.mock.lastCall[0];
const streaks = () =>
  written()
    .slice(0, 4)
    .map(({ props }) => props.day.streak);

it("writes a month of entries at launch, each with its own quote and the streak as it will stand", async () => {
  await launch({
    at: "2027-02-10T20:00:00Z",
    prepare: async (storage) => {
      for (const day of ["06", "07", "08", "09", "10"]) {
        await completeDevotion(storage, {
          localDate: `2027-02-${day}`,
          occasion: "morning",
          utcOffsetMinutes: 0,
        });
      }
    },
  });
  await wait();

  expect(streaks()).toEqual([
    "Streak: 5 days",
    "Streak: 5 days",
    "Streak: 5 days",
    "Streak: 0 days",
  ]);
  expect(written()[1].date).toEqual(new Date("2027-02-11T00:00:00Z"));
  expect(written()[3].date).toEqual(new Date("2027-02-12T03:00:00Z"));
  expect(new Set(written().map(({ props }) => props.day.quote)).size).toBe(31);
});

it("writes again after a completion, and after its undoing", async () => {
  await launch({ link: "devotion/morning" });
  await press("Mark complete");
  await wait();
  expect(streaks()).toEqual([
    "Streak: 1 day",
    "Streak: 1 day",
    "Streak: 1 day",
    "Streak: 0 days",
  ]);
  await press("Undo");
  expect(streaks()[0]).toBe("Streak: 0 days");
});

it("writes nothing on a return, unless the date has turned", async () => {
  await launch({ at: "2027-02-10T08:00Z" });
  await resume({ at: "2027-02-10T21:00Z" });
  expect(mockUpdateTimeline).toHaveBeenCalledTimes(1);
  await resume({ at: "2027-02-11T08:00Z" });
  expect(mockUpdateTimeline).toHaveBeenCalledTimes(2);
});

it("drops the streak as soon as it is hidden", async () => {
  await launch({ link: "settings" });
  await press(/Show the streak/, "switch");
  expect(JSON.stringify(written())).not.toContain("Streak");
});

it("holds nothing once cleared, or before onboarding ends", async () => {
  const blank = [{ date: expect.any(Date), props: {} }];
  await launch();
  await clearWidgets();
  expect(written()).toEqual(blank);
  await launch({ settings: { onboarded: false } });
  expect(written()).toEqual(blank);
});

it("leaves the library alone where its native module is missing", async () => {
  mockNativeModule = null;
  await launch();
  expect(mockUpdateTimeline).not.toHaveBeenCalled();
});

it("carries on after a failed write, and writes on the next return", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  mockUpdateTimeline.mockImplementationOnce(() => {
    throw new Error("No app group");
  });
  await launch({ at: "2027-02-10T08:00:00Z" });
  await wait();
  expect(warn).toHaveBeenCalledWith(
    "The widgets were not updated",
    expect.any(Error)
  );
  expect(screen.getByLabelText("Streak: 0 days")).toBeTruthy();

  await resume({ at: "2027-02-10T09:00:00Z" });
  expect(mockUpdateTimeline).toHaveBeenCalledTimes(2);
});
