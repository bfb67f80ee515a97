import { createOrientationReader, type Orientation } from "@devotional/qiblih";
import { type CompassDevice, type Outage, SILENCE_MS } from "./types";

type OrientationEvent = DeviceOrientationEvent & {
  webkitCompassAccuracy?: number;
  webkitCompassHeading?: number;
};

type Gated =
  | { requestPermission?: (absolute: boolean) => Promise<PermissionState> }
  | undefined;

const EVENTS = ["deviceorientationabsolute", "deviceorientation"] as const;

const OUTAGES: Record<PermissionState, Outage> = {
  granted: "no-sensor",
  denied: "refused",
  prompt: "locked",
};

/** Outside a tap this only reports an earlier answer, and rejects if there was none. */
async function requestAccess(): Promise<PermissionState> {
  const gate = window.DeviceOrientationEvent as Gated;
  return (
    (await gate?.requestPermission?.(true).catch(() => "prompt" as const)) ??
    "granted"
  );
}

/** A relative event's alpha starts from wherever the phone happened to point. */
const isAbsolute = (event: OrientationEvent) =>
  event.absolute || event.type === "deviceorientationabsolute";

function northOf(event: OrientationEvent): Orientation["north"] | null {
  if (typeof event.webkitCompassHeading === "number") {
    return {
      compassHeading: event.webkitCompassHeading,
      accuracy: event.webkitCompassAccuracy ?? 0,
    };
  }
  return isAbsolute(event) && event.alpha !== null
    ? { alpha: event.alpha }
    : null;
}

export const compass: CompassDevice = {
  unlock: requestAccess,

  // A browser sends events only when the phone moves, so silence matters only at the start.
  watch({ field, onOutage, onReading }) {
    const listening = new AbortController();
    const { signal } = listening;
    const read = createOrientationReader(field);
    let latest: Pick<Orientation, "north" | "beta" | "gamma"> | undefined;
    let relativeAlpha: number | undefined;

    const report = () => {
      if (latest) {
        const screenAngle = window.screen.orientation?.angle ?? 0;
        const t = performance.now() / 1000;
        onReading(read({ ...latest, relativeAlpha, screenAngle, t }));
      }
    };
    const onEvent = (event: OrientationEvent) => {
      const north = northOf(event);
      if (north) {
        latest = { north, beta: event.beta ?? 0, gamma: event.gamma ?? 0 };
      }
      if (!isAbsolute(event)) {
        relativeAlpha = event.alpha ?? relativeAlpha;
      }
      report();
    };
    for (const name of EVENTS) {
      window.addEventListener(name, onEvent, { signal });
    }
    window.screen.orientation?.addEventListener("change", report, { signal });

    requestAccess().then((state) => {
      const giveUp = () => latest || signal.aborted || onOutage(OUTAGES[state]);
      setTimeout(giveUp, state === "granted" ? SILENCE_MS : 0);
    });
    return () => listening.abort();
  },
};
