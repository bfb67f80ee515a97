// The real expo-notifications runs here; only its native modules are stand-ins.
const mockNative = {};

jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  __esModule: true,
  default: mockNative,
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  __esModule: true,
  default: mockNative,
}));
jest.mock("expo-notifications/build/NotificationPresenterModule", () => ({
  __esModule: true,
  default: mockNative,
}));
// jest-expo poses as Expo Go, where importing the library warns about push.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));

const FRESH_IOS = { status: "undetermined", granted: false, canAskAgain: true };
const FRESH_ANDROID = { status: "denied", granted: false, canAskAgain: true };
const ALLOWED = { status: "granted", granted: true, canAskAgain: true };

const FEAST = {
  id: "feast-2027-01-19",
  channelId: "feast",
  target: { date: "2027-01-19" },
  title: "Feast",
  body: "From sunset",
  date: "2027-01-18",
  time: "18:00",
  fireAt: new Date("2027-01-19T00:00Z"),
};
const SUNDAY_MORNING = {
  id: "morning-Sunday",
  channelId: "daily",
  target: { occasion: "morning" },
  title: "Morning",
  body: "",
  date: "2027-01-10",
  time: "05:45",
  isWeekly: true,
};

function mockPhone(permission, { os = "ios", lastTap = null } = {}) {
  jest.resetModules();
  const channels = jest.fn(() => Promise.resolve(null));
  let tap = lastTap;
  Object.assign(mockNative, {
    getPermissionsAsync: () => Promise.resolve(permission),
    requestPermissionsAsync: jest.fn(() => Promise.resolve(permission)),
    scheduleNotificationAsync: jest.fn(() => Promise.resolve("")),
  });
  jest.doMock("expo-notifications", () => ({
    ...jest.requireActual("expo-notifications"),
    setNotificationChannelAsync: channels,
    getLastNotificationResponse: () => tap,
    clearLastNotificationResponse: () => {
      tap = null;
    },
  }));
  require("react-native").Platform.OS = os;
  return { channels, ...jest.requireActual("./reminders").deviceReminders };
}

describe("permission", () => {
  it.each([
    ["a fresh iPhone", FRESH_IOS, "undetermined"],
    ["a fresh Android 13, which says denied", FRESH_ANDROID, "undetermined"],
    ["a final refusal", { ...FRESH_ANDROID, canAskAgain: false }, "denied"],
    [
      "Android switched off after a grant",
      { ...ALLOWED, status: "denied" },
      "denied",
    ],
    ["a grant", ALLOWED, "granted"],
  ])("on %s", async (_, reported, expected) => {
    expect(await mockPhone(reported).permissionStatus()).toBe(expected);
  });

  it("is asked for on Android after its channels exist, and a refusal is then denied", async () => {
    const phone = mockPhone(FRESH_ANDROID, { os: "android" });
    expect(await phone.requestPermission()).toBe("denied");
    expect(await phone.permissionStatus()).toBe("denied");
    expect(phone.channels.mock.invocationCallOrder.at(-1)).toBeLessThan(
      mockNative.requestPermissionsAsync.mock.invocationCallOrder[0]
    );
  });
});

describe("scheduling", () => {
  it("gives Android an instant for a Feast and a clock time for a devotion", async () => {
    const phone = mockPhone(ALLOWED, { os: "android" });
    await phone.schedule(FEAST);
    await phone.schedule(SUNDAY_MORNING);
    expect(mockNative.scheduleNotificationAsync.mock.calls).toMatchObject([
      [
        FEAST.id,
        { data: { date: "2027-01-19" } },
        { type: "date", timestamp: FEAST.fireAt.getTime(), channelId: "feast" },
      ],
      [
        SUNDAY_MORNING.id,
        { data: { occasion: "morning" } },
        { type: "weekly", weekday: 1, hour: 5, minute: 45, channelId: "daily" },
      ],
    ]);
    expect(phone.channels.mock.calls.map(([id]) => id)).toEqual([
      "daily",
      "holyDay",
      "feast",
      "fast",
    ]);
  });

  it("gives iOS a date and time with no zone, so that it follows the local clock", async () => {
    await mockPhone(ALLOWED).schedule(FEAST);
    expect(mockNative.scheduleNotificationAsync.mock.calls[0][2]).toEqual({
      type: "calendar",
      repeats: false,
      year: 2027,
      month: 1,
      day: 18,
      hour: 18,
      minute: 0,
      channelId: "feast",
    });
  });

  it.each([
    ["morning", [SUNDAY_MORNING]],
    ["evening", []],
    [undefined, [FEAST, SUNDAY_MORNING]],
  ])("clears what is shown for %s", async (occasion, cleared) => {
    const phone = mockPhone(ALLOWED);
    mockNative.getPresentedNotificationsAsync = async () =>
      [FEAST, SUNDAY_MORNING].map(({ id, target }) => ({
        request: {
          identifier: id,
          content: { dataString: JSON.stringify(target) },
        },
      }));
    mockNative.dismissNotificationAsync = jest.fn();
    await phone.dismiss(occasion);
    expect(mockNative.dismissNotificationAsync.mock.calls).toEqual(
      cleared.map(({ id }) => [id])
    );
  });

  it("cancels only what has left the plan", async () => {
    const phone = mockPhone(ALLOWED);
    mockNative.getAllScheduledNotificationsAsync = async () =>
      [FEAST, SUNDAY_MORNING].map(({ id }) => ({
        identifier: id,
        content: {},
      }));
    mockNative.cancelScheduledNotificationAsync = jest.fn();
    await phone.cancelAll({ except: [SUNDAY_MORNING.id] });
    expect(mockNative.cancelScheduledNotificationAsync.mock.calls).toEqual([
      [FEAST.id],
    ]);
  });

  it("does nothing without permission", async () => {
    await mockPhone(FRESH_IOS).schedule(FEAST);
    expect(mockNative.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe("the tap that launched the app", () => {
  it.each([
    [{ occasion: "evening" }, [[{ occasion: "evening" }]]],
    [{ date: "2027-01-19" }, [[{ date: "2027-01-19" }]]],
    [{ date: "soon" }, []],
    [undefined, []],
  ])("with %j is reported at most once", (data, calls) => {
    const lastTap = { notification: { request: { content: { data } } } };
    const phone = mockPhone(ALLOWED, { lastTap });
    const listener = jest.fn();
    phone.onOpen(listener)();
    phone.onOpen(listener)();
    expect(listener.mock.calls).toEqual(calls);
  });
});
