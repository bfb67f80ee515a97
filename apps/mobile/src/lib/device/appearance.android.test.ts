import { Appearance } from "react-native";
import { Uniwind } from "uniwind";
import { applyTheme } from "./appearance";

let mockScheme = "dark";
jest.mock("react-native/Libraries/Utilities/NativeAppearance", () => ({
  __esModule: true,
  default: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getColorScheme: () => mockScheme,
    setColorScheme: jest.fn(),
  },
}));

it("follows a system scheme that changed while only the widget was running", () => {
  expect(Appearance.getColorScheme()).toBe("dark");
  mockScheme = "light";
  // Uniwind takes "system" to be whatever React Native last read.
  Uniwind.setTheme.mockImplementationOnce(Appearance.getColorScheme);
  applyTheme("system");
  expect(Uniwind.setTheme).toHaveLastReturnedWith("light");
});
