import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from "expo-location";

export type PositionFailure = "refused" | "unavailable";

type PositionResult =
  | { tag: "found"; lat: number; lon: number }
  | { tag: PositionFailure };

const NETWORK_TIMEOUT_MS = 5000;
/** With no network to help it, GPS can take over a minute to find its satellites. */
const GPS_TIMEOUT_MS = 90_000;
/** Android ends each request by itself after about 30 s. */
const GPS_ATTEMPTS = 3;
/** An older fix may be from the last town. */
const LAST_FIX_MAX_AGE_MS = 300_000;

/** Null on failure or after `ms`, since expo-location has no timeout of its own. */
function within<Value>(
  ms: number,
  work: Promise<Value>
): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ms);
    work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

function requestFix(
  accuracy: Accuracy,
  attempts = 1
): ReturnType<typeof getCurrentPositionAsync> {
  // Without maximumAge, a browser would answer with a fix of any age.
  const options = { accuracy, mayShowUserSettingsDialog: false, maximumAge: 0 };
  const request = getCurrentPositionAsync(options);
  return attempts > 1
    ? request.catch(() => requestFix(accuracy, attempts - 1))
    : request;
}

/** With `ask` false there is no prompt, so it works only while permission is granted. */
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
  // A balanced fix comes from Wi-Fi and masts. Only high accuracy turns GPS on.
  const fix =
    (await within(NETWORK_TIMEOUT_MS, requestFix(Accuracy.Balanced))) ??
    (await getLastKnownPositionAsync({ maxAge: LAST_FIX_MAX_AGE_MS }).catch(
      () => null
    )) ??
    (await within(GPS_TIMEOUT_MS, requestFix(Accuracy.High, GPS_ATTEMPTS)));
  if (!fix) {
    return { tag: "unavailable" };
  }
  // About 100 m: enough for the sun and the Qiblih, and no one's address.
  const rounded = (degrees: number) => Number(degrees.toFixed(3));
  const { latitude, longitude } = fix.coords;
  return { tag: "found", lat: rounded(latitude), lon: rounded(longitude) };
}
