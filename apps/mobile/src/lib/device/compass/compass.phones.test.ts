import type { SensorSample } from "@devotional/qiblih";
import { Dimensions, Platform } from "react-native";
import {
  Accelerometer,
  CompassMotion,
  DeviceMotion,
  emitSample,
  listenerCount,
  Magnetometer,
} from "@/test/sensors";
import { compass } from "./compass";
import { listenToSamples } from "./samples";

jest.mock("expo-sensors", () => require("@/test/sensors"));
let mockModules = {};
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: (name) => mockModules[name] ?? null,
}));
afterEach(() => {
  mockModules = {};
});

const field = { declination: 0, inclination: 63.43, intensity: 44.72 };
const FLAT = { accel: [0, 0, 9.81], mag: [0, 20, -40] };

const resize = (width, height) =>
  Dimensions.set({
    screen: { width, height, scale: 2, fontScale: 1 },
    window: { width, height, scale: 2, fontScale: 1 },
  });

beforeEach(() => resize(390, 844));

function watch() {
  jest.useFakeTimers();
  const heard: unknown[] = [];
  const hear = (signal) => heard.push(signal);
  return {
    heard,
    stop: compass.watch({ field, onOutage: hear, onReading: hear }),
  };
}

it.each([
  ["flat, north", [0, 20, -40], [0, 0, 1], 0],
  ["flat, east", [-20, 0, -40], [0, 0, 1], 90],
  ["east, top raised 30°", [-20, -20, -34.64], [0, 0.5, 0.866], 90],
  [
    "south-west, pitched and rolled",
    [5.92, -36.55, -25.09],
    [0.262, 0.643, 0.72],
    225,
  ],
])("reads a phone held %s", (_pose, mag, up, heading) => {
  const { heard, stop } = watch();
  const event = ([x, y, z], timestamp) => ({ x, y, z, timestamp });
  const reported = Platform.OS === "ios" ? up.map((part) => -part) : up;
  for (let step = 0; step < 10; step += 1) {
    Magnetometer.emit(event(mag, step / 5));
    Accelerometer.emit(event(reported, step / 5));
  }
  stop();
  expect(heard.at(-1)).toMatchObject({
    heading: expect.closeTo(heading, 0),
    doubt: null,
  });
  expect(listenerCount()).toBe(0);
});

it.each([
  ["a tablet turned anticlockwise", [1280, 800], 90, 90],
  ["a wide tablet held upright", [800, 1280], -90, 270],
  ["a tablet upside down", [800, 1280], 180, 180],
  ["a phone's split screen, turned", [844, 390], 90, 90],
])(
  "follows the top of the page on %s",
  (_device, size, orientation, heading) => {
    const { heard, stop } = watch();
    expect(listenerCount()).toBe(3);
    resize(...size);
    DeviceMotion.emit({ orientation });
    emitSample({ ...FLAT, t: 0 });
    stop();
    // An iPhone reports how it is held, but its page never turns.
    expect(heard.at(-1).heading).toBeCloseTo(
      Platform.OS === "ios" ? 0 : heading
    );
    expect(listenerCount()).toBe(0);
  }
);

it("asks for an interval that lets every sample of a 50 Hz sensor through", () => {
  const ask = jest.spyOn(Magnetometer, "setUpdateInterval");
  watch().stop();
  expect(ask.mock.lastCall[0]).toBeLessThan(19);
});

it("gives the unbiased rate of turn in rad/s about x, y and z, and drops what has gone stale", () => {
  const samples: SensorSample[] = [];
  const stop = listenToSamples((sample) => samples.push(sample));
  emitSample({ ...FLAT, t: 10, gyro: [0.1, 0.2, 0.3] });
  emitSample({ t: 11, accel: FLAT.accel });
  stop();
  expect(samples[0].gyro).toEqual(
    [0.1, 0.2, 0.3].map((rate) => expect.closeTo(rate, 9))
  );
  expect(samples[0].accel[2]).toBeCloseTo(9.81);
  expect(samples[1]).toMatchObject({ mag: [0, 0, 0], gyro: undefined });
});

it("listens to one motion manager where the app's own module is built in", () => {
  mockModules = { CompassMotion };
  const samples: SensorSample[] = [];
  const stop = listenToSamples((sample) => samples.push(sample));
  expect(listenerCount()).toBe(1);
  const sent = {
    t: 10,
    accel: [1, 2, 9],
    mag: [4, 5, -40],
    gyro: [0.1, 0.2, 0.3],
  };
  emitSample(sent);
  stop();
  expect(samples).toEqual([
    { ...sent, accel: sent.accel.map((part) => expect.closeTo(part, 9)) },
  ]);
  expect(listenerCount()).toBe(0);
});

it("reports a phone with no magnetometer, and one whose sensors fall silent", () => {
  const { heard, stop } = watch();
  emitSample({ t: 0, accel: FLAT.accel });
  jest.advanceTimersByTime(5000);
  emitSample({ ...FLAT, t: 5 });
  jest.advanceTimersByTime(5000);
  stop();
  expect(heard).toEqual([
    { heading: null, doubt: "settling" },
    "no-sensor",
    expect.objectContaining({ heading: 0 }),
    { heading: null, doubt: "settling" },
    "no-sensor",
  ]);
});
