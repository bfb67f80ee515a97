import { DeviceMotion } from "expo-sensors";
import { Dimensions, Platform } from "react-native";

const INTERVAL_MS = 250;
/** From this width, Android 16 ignores an app's wish to stay in portrait. */
const LARGE_SCREEN = 600;

function mayBeTurned() {
  const { width, height } = Dimensions.get("screen");
  return Platform.OS === "android" && (width >= LARGE_SCREEN || width > height);
}

/**
 * Sensors keep the device's own axes, which are not the page's on a tablet, an unfolded
 * phone or a split screen. Only DeviceMotion tells the difference, and an upright phone is
 * spared it: once used, its sensors restart whenever the app returns to the front.
 */
export function listenToScreenAngle(onAngle: (degrees: number) => void) {
  let motion: { remove: () => void } | undefined;
  const listenIfNeeded = () => {
    if (!motion && mayBeTurned()) {
      DeviceMotion.setUpdateInterval(INTERVAL_MS);
      motion = DeviceMotion.addListener(({ orientation }) =>
        onAngle(orientation)
      );
    }
  };
  listenIfNeeded();
  const resizing = Dimensions.addEventListener("change", listenIfNeeded);
  return {
    remove() {
      resizing.remove();
      motion?.remove();
    },
  };
}
