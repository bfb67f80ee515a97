import { readFileSync } from "node:fs";
import { AppRegistry, NativeModules, TurboModuleRegistry } from "react-native";

jest.mock("expo-file-system", () => require("@/test/disk"));
// Required at once, since it registers hooks.
const disk = jest.requireActual("@/test/disk");

const SIZE = {
  widgetName: "TodayWidget",
  widgetId: 7,
  width: 320,
  height: 160,
};
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [SIZE],
};
const { registerWidgets } = require("./register-widgets");
const { androidStore, writeWidgets } = require("./write-widgets");

const ENTRIES = [10, 11, 12].map((day) => ({
  date: `2027-02-${day}`,
  startsAt: Date.parse(`2027-02-${day}T00:00Z`),
  time: "00:00",
  badiDate: `${day - 5} Mulk`,
  streak: 1,
  quote: `Words for day ${day}.`,
  source: "A Gardener",
}));

const drawn = () => JSON.stringify(drawWidgetById.mock.lastCall[0].light);

async function periodicUpdate(at) {
  jest.useFakeTimers({ now: new Date(at) });
  const register = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => undefined);
  registerWidgets();
  await register.mock.lastCall[1]()({ ...SIZE, widgetAction: "WIDGET_UPDATE" });
  return drawn();
}

it("never loads the library where its native module is missing", async () => {
  const get = jest.spyOn(TurboModuleRegistry, "get").mockReturnValue(null);
  expect(androidStore()).toBeNull();
  registerWidgets();
  await writeWidgets(ENTRIES);
  expect(drawWidgetById).not.toHaveBeenCalled();
  get.mockRestore();
});

it("gives its picture to the launcher alone", () => {
  const sourceOf = (file) =>
    readFileSync(
      require.resolve(`react-native-android-widget/android/src/main/${file}`),
      "utf8"
    );
  expect(sourceOf("AndroidManifestNew.xml")).toContain('exported="false"');
  expect(
    sourceOf("java/com/reactnativeandroidwidget/RNWidget.java")
  ).not.toContain("setImageViewUri");
});

it("redraws at once, turns over with the app closed, and keeps the last entry when stale", async () => {
  jest.useFakeTimers({ now: new Date("2027-02-10T20:00Z") });
  await writeWidgets(ENTRIES);
  await jest.runAllTimersAsync();
  expect(drawn()).toContain("Words for day 10.");
  expect(await periodicUpdate("2027-02-11T00:20Z")).toContain(
    "Words for day 11."
  );
  expect(await periodicUpdate("2027-06-01T08:00Z")).toContain(
    "Words for day 12."
  );
});

it("asks for the app to be opened when the store is missing or cut short", async () => {
  expect(await periodicUpdate("2027-02-10T08:00Z")).toContain("Open the app");
  new disk.File(disk.Paths.document, "widget-entries.json").write('[{"date":');
  expect(await periodicUpdate("2027-02-10T08:00Z")).toContain("Open the app");
});
