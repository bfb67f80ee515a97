import { readSettings } from "@devotional/storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import {
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { launch, press, wait } from "@/test/launch";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: "granted" },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: async () => ({ status: "granted" }),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
}));

async function askForPosition({ status, fix }) {
  requestForegroundPermissionsAsync.mockResolvedValue({ status });
  getCurrentPositionAsync.mockReturnValue(fix);
  const { storage } = await launch({ settings: { onboarded: false } });
  await press("Continue");
  await press("Coordinates", "radio");
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press(/Use my location/);
  return storage;
}

async function chooseLondon() {
  fireEvent.changeText(screen.getByLabelText("Search cities"), "london");
  await wait(100);
  const [first] = await screen.findAllByText(/United Kingdom/);
  fireEvent.press(first);
  await wait(100);
}

async function keepFirstMorning(storage) {
  await press("Begin");
  expect(await readSettings(storage)).toMatchObject({
    onboarded: true,
    placeName: "London",
  });
  expect(await screen.findByLabelText("Streak: 0 days")).toBeOnTheScreen();
  await press(/^Morning,/);
  await press("Mark complete");
  expect(screen.getByText("Morning devotion complete")).toBeOnTheScreen();
  await press("Back to Today");
  expect(screen.getByLabelText("Streak: 1 day")).toBeOnTheScreen();
  expect(impactAsync.mock.calls).toEqual([["light"]]);
}

describe("a newcomer reaches a streak of 1", () => {
  it("with the device's position", async () => {
    const coords = { latitude: 51.508_53, longitude: -0.125_74 };
    const fix = Promise.resolve({ coords });
    await keepFirstMorning(await askForPosition({ status: "granted", fix }));
  });

  it("by the city list when location is refused", async () => {
    const storage = await askForPosition({ status: "denied" });
    expect(screen.getByText("Location is not allowed")).toBeOnTheScreen();
    await chooseLondon();
    await keepFirstMorning(storage);
  });

  it("by the city list when no position comes", async () => {
    const fix = new Promise(() => undefined);
    const storage = await askForPosition({ status: "granted", fix });
    expect(screen.getByText("Finding your position…")).toBeOnTheScreen();
    await wait(95_000);
    expect(screen.getByText(/could not be found/)).toBeOnTheScreen();
    await chooseLondon();
    await keepFirstMorning(storage);
  });
});
