import {
  createGuide,
  type EarthField,
  type Guidance,
  type Heading,
} from "@devotional/qiblih";
import { Throttler } from "@tanstack/pacer/throttler";
import { compass } from "@/lib/device/compass/compass";
import type { Outage } from "@/lib/device/compass/types";

export type CompassState =
  | Guidance
  | { kind: "outage"; outage: Outage }
  /** Facing the bearing of a place where the user may no longer be. */
  | { kind: "unconfirmed"; placeName: string };

/** Numbers that changed faster could not be read, and would render for every sample. */
const READOUT_MS = 250;

interface Session {
  bearing: number;
  field: EarthField;
  /** Called once for each coming to face the bearing, before `onState`. */
  onArrival: () => void;
  /** Called for every sample. */
  onHeading: (heading: Heading | null) => void;
  /** Called at once for new advice, and a few times a second for new numbers. */
  onState: (state: CompassState) => void;
}

/** Runs the sensors until the returned function is called. */
export function startCompass({
  bearing,
  field,
  onArrival,
  onHeading,
  onState,
}: Session): () => void {
  const guide = createGuide(bearing);
  const readout = new Throttler(onState, { wait: READOUT_MS });
  let latest: CompassState | null = null;

  function show(state: CompassState) {
    if (JSON.stringify(state) !== JSON.stringify(latest)) {
      readout.maybeExecute(state);
    }
    if (state.kind === "doubt" || state.kind !== latest?.kind) {
      readout.flush();
    }
    latest = state;
  }

  const stop = compass.watch({
    field,
    onOutage(outage) {
      onHeading(null);
      show({ kind: "outage", outage });
    },
    onReading(reading) {
      const { guidance, tick } = guide(reading, performance.now() / 1000);
      onHeading(reading.heading === null ? null : reading);
      if (tick) {
        onArrival();
      }
      show(guidance);
    },
  });
  return () => {
    readout.cancel();
    stop();
  };
}
