import {
  createGuide,
  type EarthField,
  type Guidance,
  isSameAdvice,
} from "@devotional/qiblih";
import { compass } from "@/lib/device/compass/compass";
import type { Outage } from "@/lib/device/compass/signal";
import { tickForAlignment } from "@/lib/device/haptics";

export type CompassState = Guidance | { kind: "outage"; outage: Outage };

/** Numbers that changed faster could not be read, and would render for every sample. */
const READOUT_MS = 250;

interface Session {
  bearing: number;
  field: EarthField;
  /** Called for every sample. */
  onHeading: (heading: number | null) => void;
  /** Called at once for new advice, and a few times a second for new numbers. */
  onState: (state: CompassState) => void;
}

/** Runs the sensors until the returned function is called. */
export function startCompass({
  bearing,
  field,
  onHeading,
  onState,
}: Session): () => void {
  const guide = createGuide(bearing);
  let shown: Guidance | null = null;
  let latest: Guidance | null = null;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function show() {
    clearTimeout(pause);
    pause = undefined;
    if (latest && latest !== shown) {
      shown = latest;
      onState(latest);
      pause = setTimeout(show, READOUT_MS);
    }
  }

  const stop = compass.watch({
    field,
    onOutage(outage) {
      latest = null;
      shown = null;
      onHeading(null);
      onState({ kind: "outage", outage });
    },
    onReading(reading) {
      const { guidance, tick } = guide(reading);
      latest = guidance;
      onHeading(reading.heading);
      if (tick) {
        tickForAlignment();
      }
      if (pause === undefined || !(shown && isSameAdvice(shown, guidance))) {
        show();
      }
    },
  });
  return () => {
    clearTimeout(pause);
    stop();
  };
}
