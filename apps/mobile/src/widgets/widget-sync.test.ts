import { completeDevotion } from "@devotional/storage";
import { screen } from "@testing-library/react-native";
import { launch, press, resume, wait } from "@/test/launch";

const mockUpdateTimeline = jest.fn();
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: mockUpdateTimeline }),
}));

const written = () => mockUpdateTimeline.mock.lastCall[0];
const streaks = () =>
  written()
    .slice(0, 3)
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
    "Streak: 0 days",
  ]);
  expect(written()[1].date).toEqual(new Date("2027-02-11T00:00:00Z"));
  expect(new Set(written().map(({ props }) => props.day.quote)).size).toBe(31);
});

it("writes again after a completion", async () => {
  await launch({ link: "devotion/morning" });
  await press("Mark complete");
  await wait();
  expect(streaks()).toEqual([
    "Streak: 1 day",
    "Streak: 1 day",
    "Streak: 0 days",
  ]);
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
