import { fastingHours } from "@devotional/almanac";
import { earthField, qiblihFrom } from "@devotional/qiblih";
import { simulate } from "@devotional/qiblih/simulator";
import { act, screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";
import { LONDON, launch, press, setAppState, wait } from "@/test/launch";
import { emitSample, listenerCount } from "@/test/sensors";
import { Drawings } from "./drawings";

jest.mock("expo-sensors", () => require("@/test/sensors"));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(),
}));
// A one-time permission that has lapsed.
jest.mock("expo-location", () => ({
  PermissionStatus: { GRANTED: "granted" },
  getForegroundPermissionsAsync: () =>
    Promise.resolve({ status: "undetermined", canAskAgain: true }),
}));
// The browser tests check what is drawn.
jest.mock("./drawings", () => ({
  Drawings: { Dial: jest.fn(() => null), Globe: () => null },
}));

const field = earthField({ ...LONDON, date: new Date("2027-01-06") });
const { bearing } = qiblihFrom(LONDON);

const open = (place = {}, rest = {}) =>
  launch({ settings: { ...LONDON, ...place }, link: "qiblih", ...rest });

/** Returns a function that plays the scene's next seconds through the phone's sensors. */
function stage(scene) {
  const samples = simulate({ field, seconds: 20, ...scene });
  return async (seconds) => {
    for (const sample of samples.splice(0, seconds * 50)) {
      await act(async () => {
        emitSample(sample);
        await jest.advanceTimersByTimeAsync(20);
      });
    }
  };
}

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();
const dial = () => screen.queryByRole("img", { name: "Compass dial" });

it("is one tap from Today, and with a manual place shows a bearing and a distance", async () => {
  await launch({ settings: LONDON });
  await press(/Qiblih/);
  shows("112°");
  shows("3,506 km to Bahjí");
  shows("East-south-east");
  shows("From London");
  lacks("Have you travelled?");
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it.each([true, false])(
  "guides a turn, speaks it and ticks once (gyroscope: %s)",
  async (gyroscope) => {
    await open();
    const offset = (t) => Math.min(40, Math.max(0, 40 - (t - 3) * 20));
    const play = stage({
      gyroscope,
      noise: 0.2,
      pose: (t) => ({ heading: bearing + offset(t), pitch: 30 }),
    });
    await play(3);
    shows("Turn left 40°");
    expect(selectionAsync).not.toHaveBeenCalled();

    Drawings.Dial.mockClear();
    await play(4);
    shows("Facing the Qiblih");
    expect(selectionAsync).toHaveBeenCalledTimes(1);
    // 200 samples: the readout renders four times a second at most.
    expect(Drawings.Dial.mock.calls.length).toBeLessThan(17);
    const spoken =
      AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls;
    expect(spoken.at(0)).toEqual(["Turn left 40°", { queue: true }]);
    expect(spoken.at(-1)).toEqual(["Facing the Qiblih", { queue: true }]);
    expect(spoken.length).toBeLessThan(5);
  }
);

it("warns of a field of 140 µT, with no tick until it clears", async () => {
  await open();
  const play = stage({
    pose: () => ({ heading: bearing }),
    disturbance: (t) => (t < 4 ? [0.8, 36.2, -83.4] : null),
  });
  await play(4);
  shows("Magnetic interference");
  shows(/turn once, slowly/);
  lacks("Facing the Qiblih");
  expect(selectionAsync).not.toHaveBeenCalled();

  await play(3);
  lacks("Magnetic interference");
  shows("Facing the Qiblih");
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

const slowTurn = (t) => ({
  heading: bearing + 45 * Math.min(8, Math.max(0, t - 2)),
});
const announcements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([words]) => words
  );

it("learns a magnetic case in one slow turn, and says that it worked", async () => {
  await open();
  const play = stage({ pose: slowTurn, offset: () => [-20, -12, 0] });
  await play(2);
  shows("Magnetic interference");
  await play(9);
  shows(/The turn worked/);
  shows("Facing the Qiblih");
  expect(
    announcements().filter((words) => words.startsWith("The turn worked."))
  ).toHaveLength(1);
});

it("shows and speaks the turn's progress, and blames the room if it does not help", async () => {
  await open();
  const play = stage({ pose: slowTurn, disturbance: () => [20, 10, 10] });
  await play(6);
  expect(Drawings.Dial.mock.lastCall[0]).toMatchObject({
    status: "slow-turn",
    progress: 0.5,
  });
  await play(6);
  shows("The room is at fault");
  expect(announcements()).toContain("Half-way round");
  expect(announcements().at(-1)).toMatch(/^The room is at fault/);
  expect(selectionAsync).not.toHaveBeenCalled();
});

it("offers the prayer on facing, and withdraws that when the sensors stall", async () => {
  await open();
  const play = stage({ pose: () => ({ heading: bearing }) });
  await play(1);
  await wait(1000);
  lacks("Facing the Qiblih");
  lacks("Begin the prayer");
  await play(1);
  await press("Begin the prayer");
  expect(
    await screen.findByRole("radio", { name: /Medium/ })
  ).toBeOnTheScreen();
});

it("checks by the moon once the sun is down", async () => {
  await open({}, { at: "2027-01-22T00:00:00Z" });
  // A full moon at midnight stands a little west of south.
  shows(/The Qiblih is 7\d° to the left of the moon/);
  lacks("The sun is down");
});

it("does not call the sun down before the minute that ends the Fast", async () => {
  const place = { ...LONDON, zone: LONDON.tz };
  const { ends } = fastingHours({ date: "2027-03-06", place });
  await open({}, { at: new Date(ends.instant - 20_000).toISOString() });
  shows(/of the sun$/);
});

it("asks for calibration when the field stays all zeros", async () => {
  await open();
  const zerosAt = (t) =>
    act(() => emitSample({ t, accel: [0, 0, 9.8], mag: [0, 0, 0] }));
  await zerosAt(500);
  await zerosAt(500.4);
  shows("Finding north…");
  await zerosAt(501.1);
  shows("Calibration needed");
});

it("runs the sensors only while it is in front, and forgets what it knew", async () => {
  await open();
  await stage({ pose: () => ({ heading: bearing }) })(1);
  shows("Facing the Qiblih");
  await setAppState("background");
  expect(listenerCount()).toBe(0);
  await setAppState("active");
  expect(listenerCount()).toBeGreaterThan(0);
  lacks("Facing the Qiblih");
  await press(/Obligatory Prayers/);
  expect(listenerCount()).toBe(0);
});

it("with no sensor keeps the bearing, the sun and the hand compass", async () => {
  await open({}, { at: "2027-01-06T12:06:00Z" });
  expect(dial()).not.toBeNull();
  await wait(2000);
  shows("No compass on this device");
  expect(dial()).toBeNull();
  shows("112°");
  shows("The Qiblih is 68° to the left of the sun");
  shows("Set a hand compass to 111°");
});

it.each([
  ["You are at Bahjí", { lat: 32.944, lon: 35.093 }],
  ["Every way leads to Bahjí", { lat: -32.9, lon: -144.9 }],
  ["Too near a magnetic pole", { lat: 74.7, lon: -94.83 }],
  ["The compass needs your place", { locationMode: "none" }],
])("says “%s” in place of a needle", async (title, place) => {
  await open(place);
  shows(title);
  expect(dial()).toBeNull();
  lacks(/hand compass to/);
  expect(listenerCount()).toBe(0);
  shows("Obligatory Prayers");
});

it.each([
  ["Have you travelled?", "I am still there", {}, { zone: "America/New_York" }],
  ["Still in London?", "Still here", { locationMode: "device" }, {}],
])(
  "gives no tick and no sunset until “%s” is answered",
  async (question, answer, place, phone) => {
    await open(place, { ...phone, at: "2027-01-06T16:30:00Z" });
    await stage({ pose: () => ({ heading: bearing }) })(3);
    shows(question);
    shows("Place not yet confirmed");
    lacks("Facing the Qiblih");
    lacks("Begin the prayer");
    lacks("The sun is down");
    expect(selectionAsync).not.toHaveBeenCalled();

    await press(answer);
    lacks(question);
    shows("The sun is down");
    shows("Facing the Qiblih");
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  }
);
