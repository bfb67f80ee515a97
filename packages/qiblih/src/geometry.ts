import { toBearing, toDegrees, toRadians } from "./angles";
import { assertOnEarth, type Coordinates } from "./coordinates";

/** The Shrine of Bahá’u’lláh at Bahjí. */
export const QIBLIH: Coordinates = { lat: 32.943_611, lon: 35.091_944 };

const EARTH_RADIUS_KM = 6371.0088;
const HALF_WAY_ROUND_KM = Math.PI * EARTH_RADIUS_KM;
/** Within a metre of the Shrine or its antipode, the arithmetic has no bearing to give. */
const SAME_SPOT_KM = 0.001;
/** Published positions of the Shrine differ, so nearer than this a bearing means little. */
const AT_THE_SHRINE_KM = 0.3;
/** Here the sphere and the real Earth disagree on the shortest way by tens of degrees. */
const AT_THE_ANTIPODE_KM = 100;
/** A town's centre, or a rough fix, is a few km out: 5° and more at this range. */
const CLOSE_BY_KM = 50;

/** The great circle's initial bearing and its length by haversine. */
export function qiblihFrom(place: Coordinates): {
  bearing: number | null;
  distanceKm: number;
} {
  assertOnEarth(place);
  const from = toRadians(place.lat);
  const to = toRadians(QIBLIH.lat);
  const eastward = toRadians(QIBLIH.lon - place.lon);
  const haversine =
    Math.sin((to - from) / 2) ** 2 +
    Math.cos(from) * Math.cos(to) * Math.sin(eastward / 2) ** 2;
  const distanceKm =
    2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
  if (Math.min(distanceKm, HALF_WAY_ROUND_KM - distanceKm) < SAME_SPOT_KM) {
    return { bearing: null, distanceKm };
  }
  const east = Math.sin(eastward) * Math.cos(to);
  const north =
    Math.cos(from) * Math.sin(to) -
    Math.sin(from) * Math.cos(to) * Math.cos(eastward);
  return { bearing: toBearing(toDegrees(Math.atan2(east, north))), distanceKm };
}

export type Way =
  | { kind: "at-shrine" | "antipode"; distanceKm: number }
  | {
      kind: "bearing";
      bearing: number;
      distanceKm: number;
      isCloseBy: boolean;
    };

/** The way to the Qiblih, or the reason why no bearing would be honest. */
export function wayFrom(place: Coordinates): Way {
  const { bearing, distanceKm } = qiblihFrom(place);
  if (distanceKm <= AT_THE_SHRINE_KM) {
    return { kind: "at-shrine", distanceKm };
  }
  if (
    bearing === null ||
    HALF_WAY_ROUND_KM - distanceKm <= AT_THE_ANTIPODE_KM
  ) {
    return { kind: "antipode", distanceKm };
  }
  return {
    kind: "bearing",
    bearing,
    distanceKm,
    isCloseBy: distanceKm < CLOSE_BY_KM,
  };
}
