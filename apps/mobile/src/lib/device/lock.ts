import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";
import type { LockDevice } from "./lock-device";

const FLAG = "journal-lock";
const FULL_BLUR = 1;

// Only a clear "none" counts, since it opens a locked journal.
const lacksPasscode = () =>
  getEnrolledLevelAsync().then(
    (level) => level === SecurityLevel.NONE,
    () => false
  );

// Android has no blur: it blanks the picture by forbidding screenshots.
function setHidden(isHidden: boolean) {
  const [hide, show] =
    Platform.OS === "ios"
      ? [
          () => enableAppSwitcherProtectionAsync(FULL_BLUR),
          disableAppSwitcherProtectionAsync,
        ]
      : [preventScreenCaptureAsync, allowScreenCaptureAsync];
  (isHidden ? hide() : show()).catch((error: unknown) =>
    console.warn("Could not set the app switcher's cover", error)
  );
}

let screensHidden = 0;

export const lockDevice: LockDevice = {
  availability: async () =>
    (await lacksPasscode()) ? "no-passcode" : "available",

  async prompt(reason) {
    if (await lacksPasscode()) {
      return "no-passcode";
    }
    const result = await authenticateAsync({ promptMessage: reason }).catch(
      () => null
    );
    return result?.success ? "passed" : "refused";
  },

  readFlag: () =>
    getItemAsync(FLAG).then(
      (flag) => flag === "on",
      () => true
    ),

  writeFlag: (isOn) =>
    isOn ? setItemAsync(FLAG, "on") : deleteItemAsync(FLAG),

  hideFromSwitcher() {
    screensHidden += 1;
    if (screensHidden === 1) {
      setHidden(true);
    }
    return () => {
      screensHidden -= 1;
      if (screensHidden === 0) {
        setHidden(false);
      }
    };
  },
};
