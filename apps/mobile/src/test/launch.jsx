import { randomUUID } from "node:crypto";
import { openStorage, saveSettings } from "@devotional/storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import { App } from "@/App";
import { phone } from "./phone";

export const LONDON = {
  locationMode: "manual",
  lat: 51.5074,
  lon: -0.1278,
  tz: "Europe/London",
  placeName: "London",
  placeUtcOffsetMinutes: 0,
};

const appStateListeners = new Set();

/** Lets time pass, with every timer and read that falls due. */
export const wait = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function setAppState(state) {
  AppState.currentState = state;
  await act(() => {
    for (const listener of [...appStateListeners]) {
      listener(state);
    }
    return jest.advanceTimersByTimeAsync(0);
  });
  await wait(0);
}

/** Backgrounds the app and brings it back at another time, perhaps in another zone. */
export async function resume({ at, zone = phone.zone }) {
  await setAppState("background");
  jest.setSystemTime(new Date(at));
  phone.zone = zone;
  await setAppState("active");
  await wait(100);
}

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await wait(100);
}

/** Two taps on one spot, 200 ms apart. The second lands on `second`, which is there by then. */
export async function doubleTap(name, { role = "button", second = name } = {}) {
  const event = { nativeEvent: { pageX: 200, pageY: 400 } };
  for (const target of [name, second]) {
    fireEvent.press(await screen.findByRole(role, { name: target }), event);
    await wait(200);
  }
}

/**
 * Starts the whole app on the stand-in phone, past onboarding unless `settings`
 * says otherwise. A second call in one test is a relaunch on the same data.
 */
export async function launch({
  at = "2027-01-06T07:00:00Z",
  zone = phone.zone,
  settings = {},
  prepare,
  link,
} = {}) {
  if (appStateListeners.size > 0) {
    screen.unmount();
  }
  jest.useFakeTimers({ now: new Date(at) });
  phone.zone = zone;
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  Linking.getInitialURL.mockResolvedValue(link ? `devotional://${link}` : null);

  const driver = phone.userFile;
  const now = () => new Date();
  const storage = await openStorage({ driver, now, newId: randomUUID });
  await saveSettings(storage, { onboarded: true, ...settings });
  await prepare?.(storage);

  render(<App />);
  // Start-up, the first screen's reads, then the background tasks.
  for (const ms of [0, 50, 300, 50]) {
    await wait(ms);
  }
  return { storage, driver };
}
