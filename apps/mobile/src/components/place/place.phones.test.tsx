import { readSettings } from "@devotional/storage";
import { fireEvent, screen } from "@testing-library/react-native";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { launch, press, resume, wait } from "@/test/launch";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: "granted" },
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
}));

const following = (placeName, lat, lon, tz) => ({
  zone: tz,
  settings: {
    locationMode: "device",
    placeName,
    lat,
    lon,
    tz,
    placeUtcOffsetMinutes: 60,
  },
});
const WARSAW = following("Warsaw", 52.23, 21.012, "Europe/Warsaw");
const BERLIN = following("Berlin", 52.52, 13.405, "Europe/Berlin");
const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude } });
const IN_MADRID = fixAt(40.4189, -3.7047);
const IN_COLOGNE = fixAt(50.9375, 6.9603);
const BY_THE_DOOR_IN_BERLIN = fixAt(52.5207, 13.4055);

const never = () => new Promise(() => undefined);
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const shows = (text) => expect(screen.queryAllByText(text)).not.toEqual([]);
const lacks = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);
const lapsePermission = () =>
  getForegroundPermissionsAsync.mockResolvedValue({ status: "undetermined" });

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  getCurrentPositionAsync.mockResolvedValue(IN_MADRID);
});

describe("a position that could not be refreshed", () => {
  it("is questioned on the compass, and one tap updates it", async () => {
    lapsePermission();
    await launch({ ...WARSAW, zone: "Europe/Madrid", link: "qiblih" });
    shows("Still in Warsaw?");
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await press("Update");
    shows("91°");
    shows(/Madrid/);
    lacks(/Warsaw/);
  });

  it("claims no sunset until it is confirmed, and that wears off", async () => {
    lapsePermission();
    await launch({ ...BERLIN, at: "2027-03-06T17:00:00Z" });
    shows("Still in Berlin?");
    lacks(/has set|has begun|has ended/);
    await press("Still here");
    await resume({ at: "2027-03-06T17:05:00Z" });
    shows(/has begun/);
    lacks("Still in Berlin?");
    await resume({ at: "2027-03-06T19:00:00Z" });
    shows("Still in Berlin?");
  });

  it("gives the new place's sunset once updated", async () => {
    lapsePermission();
    getCurrentPositionAsync.mockResolvedValue(IN_COLOGNE);
    await launch({ ...BERLIN, at: "2027-03-06T17:00:00Z" });
    await press("Update");
    shows("Until sunset, 18:22 in Köln");
    lacks(/17:54/);
  });

  it("leads to the city list when permission is refused", async () => {
    lapsePermission();
    requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
    await launch(BERLIN);
    await press("Update");
    shows(/^Location is not allowed/);
    await press("Change place");
    expect(screen.getByLabelText("Search cities")).toBeOnTheScreen();
  });

  it("stays old if the new one cannot be saved", async () => {
    lapsePermission();
    const { driver } = await launch(BERLIN);
    await wait();
    driver.failNextWrite();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    await press("Update");
    shows("Still in Berlin?");
  });
});

describe("following the device", () => {
  it("turns to GPS with no network, and outlasts Android's own timeout", async () => {
    let gpsRequests = 0;
    getCurrentPositionAsync.mockImplementation(async ({ accuracy }) => {
      await (accuracy === Accuracy.High ? after(30_000) : never());
      gpsRequests += 1;
      if (gpsRequests === 1) {
        throw new Error("Current location is unavailable");
      }
      return IN_MADRID;
    });
    const { storage } = await launch(WARSAW);
    lacks("Still in Warsaw?");
    await wait(3000);
    shows("Still in Warsaw?");
    await wait(65_000);
    lacks("Still in Warsaw?");
    expect(await readSettings(storage)).toMatchObject({
      placeName: "Madrid",
      lat: 40.419,
      lon: -3.705,
    });
  });

  it("lets a city chosen meanwhile beat a late fix", async () => {
    getCurrentPositionAsync.mockImplementation(() =>
      after(4000).then(() => IN_MADRID)
    );
    const { storage } = await launch({ ...WARSAW, link: "settings/place" });
    await press(/^Łódź/);
    await wait(5000);
    expect(await readSettings(storage)).toMatchObject({
      locationMode: "manual",
      placeName: "Łódź",
    });
  });

  it("keeps the stored position while the user stays put", async () => {
    getCurrentPositionAsync.mockResolvedValue(BY_THE_DOOR_IN_BERLIN);
    const { storage } = await launch(BERLIN);
    await wait(3000);
    lacks("Still in Berlin?");
    expect(await readSettings(storage)).toMatchObject(BERLIN.settings);
  });
});

describe("typed coordinates", () => {
  async function enter(coordinates, options) {
    const { storage } = await launch({ ...options, link: "settings/place" });
    await press("Coordinates", "radio");
    fireEvent.changeText(
      screen.getByLabelText("Latitude and longitude"),
      coordinates
    );
    await press("Use these coordinates");
    return async () => (await readSettings(storage)).tz;
  }

  it.each([
    ["36.91, -111.46", "2027-01-15", "America/Phoenix", "America/Phoenix"],
    [
      "-28.07, 145.68",
      "2027-07-15",
      "Australia/Brisbane",
      "Australia/Brisbane",
    ],
    ["28.55, 77.26", "2027-07-15", "Asia/Calcutta", "Asia/Kolkata"],
  ])(
    "at %s take the zone that phone and town agree on",
    async (coordinates, at, zone, expected) => {
      const savedZone = await enter(coordinates, { at, zone });
      expect(await savedZone()).toBe(expected);
    }
  );

  it.each([
    ["36.1, -111.4", "2027-01-15", "America/Phoenix"],
    ["-28.95, 147.9", "2027-07-15", "Australia/Brisbane"],
  ])(
    "at %s ask, though the clocks agree that day",
    async (coordinates, at, zone) => {
      const savedZone = await enter(coordinates, { at, zone });
      expect(await savedZone()).toBeNull();
      shows(/^As in .*, with summer time$/);
      await press(/This device’s clock, the same all year/);
      expect(await savedZone()).toBe(zone);
    }
  );
});
