/// <reference path="./magvar.d.ts" />
import { MODEL_EPOCH, MODEL_VALID_UNTIL, magneticField } from "magvar";
import { toRadians, wholeBearing } from "./angles";
import { assertOnEarth, type Coordinates } from "./coordinates";

export interface EarthField {
  /** Degrees; true heading = magnetic heading + declination. */
  declination: number;
  /** Degrees below the horizontal. */
  inclination: number;
  /** µT */
  intensity: number;
}

/** The model's trend is followed this far past its end, then held: a wrong clock must not run wild. */
const EXTRAPOLATED_YEARS = 10;
/** µT. The World Magnetic Model's own caution zone, within which compasses are unreliable. */
const MIN_HORIZONTAL = 6;

/** The World Magnetic Model 2025. */
export function earthField({
  lat,
  lon,
  date,
  heightKm = 0,
}: Coordinates & { date: Date; heightKm?: number }): EarthField {
  assertOnEarth({ lat, lon });
  if (Number.isNaN(date.getTime())) {
    throw new RangeError("The Earth's field needs a valid date.");
  }
  const earliest = Date.UTC(MODEL_EPOCH - EXTRAPOLATED_YEARS, 0);
  const latest = Date.UTC(MODEL_VALID_UNTIL + EXTRAPOLATED_YEARS, 0);
  const when = new Date(Math.min(latest, Math.max(earliest, date.getTime())));
  const { declination, inclination, f } = magneticField(
    lat,
    lon,
    heightKm,
    when
  );
  return { declination, inclination, intensity: f / 1000 };
}

/** µT: the part of the field that a compass steers by. */
export const horizontalIntensity = ({ inclination, intensity }: EarthField) =>
  intensity * Math.cos(toRadians(inclination));

/** Near the magnetic poles too little of the field is horizontal to steer by. */
export const isTooWeak = (field: EarthField) =>
  horizontalIntensity(field) < MIN_HORIZONTAL;

/** The whole degrees to set on a compass that knows nothing of declination. */
export const magneticBearing = ({
  bearing,
  field,
}: {
  bearing: number;
  field: EarthField;
}) => wholeBearing(bearing - field.declination);
