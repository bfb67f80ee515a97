import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";

export type PositionResult =
  | { tag: "found"; lat: number; lon: number }
  | { tag: "refused" }
  | { tag: "unavailable" };

const FIX_TIME_OUT_MS = 15_000;
/** An older fix may be from before a flight. */
const LAST_FIX_MAX_AGE_MS = 3_600_000;

/** expo-location has no time-out of its own. */
function withinTimeOut<Value>(work: Promise<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIME_OUT_MS);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** With `ask` false, nothing is shown: it works only where permission stands. */
export async function readPosition({
  ask,
}: {
  ask: boolean;
}): Promise<PositionResult> {
  const permission = await (ask
    ? requestForegroundPermissionsAsync()
    : getForegroundPermissionsAsync()
  ).catch(() => null);
  if (!permission) {
    return { tag: "unavailable" };
  }
  if (permission.status !== PermissionStatus.GRANTED) {
    return { tag: "refused" };
  }
  // A browser would otherwise answer with a fix of any age.
  const options = {
    accuracy: Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    maximumAge: 60_000,
  };
  const fix =
    (await withinTimeOut(getCurrentPositionAsync(options))) ??
    (await getLastKnownPositionAsync({ maxAge: LAST_FIX_MAX_AGE_MS }).catch(
      () => null
    ));
  return fix
    ? { tag: "found", lat: fix.coords.latitude, lon: fix.coords.longitude }
    : { tag: "unavailable" };
}
