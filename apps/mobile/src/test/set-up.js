import "react-native-gesture-handler/jestSetup";
import "./quiet-console";
import { NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";
import { toast } from "sonner-native";
import { resetPhone } from "./phone";
import { resetReminders } from "./reminders";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock")
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Class names and theme variables are Metro's work, and are checked in the browser.
jest.mock("uniwind", () => ({
  ScopedTheme: ({ children }) => children,
  Uniwind: { setTheme: jest.fn() },
  useUniwind: () => ({ theme: "light" }),
  useCSSVariable: () => "black",
}));

jest.mock("expo-sensors", () => require("./sensors"));
jest.mock("@/components/qiblih/drawings", () => ({
  Drawings: { Dial: () => null, Globe: () => null },
}));
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
}));
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(() => Promise.resolve()),
  impactAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ timeZone: require("./phone").phone.zone }],
  getLocales: () => [{ languageTag: "en-GB", measurementSystem: "metric" }],
}));

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async (_name, { useNewConnection }) => {
    const { userFile, connections } = require("./phone").phone;
    // Android would share the open one, and destroy it once its first holder is collected.
    if (connections.size > 0 && !useNewConnection) {
      throw new Error("java.lang.NullPointerException");
    }
    const driver = await userFile;
    const connection = {
      ...require("./phone").connectionTo(driver),
      closeAsync: async () => connections.delete(connection),
    };
    connections.add(connection);
    return connection;
  },
}));
jest.mock("@/lib/device/content/open-content", () => require("./library"));
jest.mock("@/lib/device/reminders", () => require("./reminders"));

setUpTests();

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
  resetReminders();
  // Toasts are held in a module, and would outlive their test.
  toast.dismiss();
});
