import type { EarthField, Reading } from "@devotional/qiblih";

/** Why a device gives no readings at all. Only a browser is ever locked or refused. */
export type Outage = "no-sensor" | "locked" | "refused";

/** Listens until the returned function is called. A reading ends any outage. */
export type WatchCompass = (listener: {
  field: EarthField;
  onOutage: (outage: Outage) => void;
  onReading: (reading: Reading) => void;
}) => () => void;

export interface CompassDevice {
  /** Asks for access, and must be called inside a tap. */
  unlock: () => Promise<unknown>;
  watch: WatchCompass;
}

/** A sensor that has said nothing for this long is taken to be missing. */
export const SILENCE_MS = 2000;
