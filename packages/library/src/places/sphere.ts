// Cities are stored as vectors, so that SQL compares distances without
// trigonometry, and the poles and the date line need no special case.

export interface Point {
  lat: number;
  lon: number;
}

/** Whole metres from the Earth's centre. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

const EARTH_RADIUS_M = 6_371_009;
const RADIANS = Math.PI / 180;

export function toVector({ lat, lon }: Point): Vector {
  const fromAxis = EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  return {
    x: Math.round(fromAxis * Math.cos(lon * RADIANS)),
    y: Math.round(fromAxis * Math.sin(lon * RADIANS)),
    z: Math.round(EARTH_RADIUS_M * Math.sin(lat * RADIANS)),
  };
}

const degrees = (radians: number) => Number((radians / RADIANS).toFixed(5));

export const toPoint = ({ x, y, z }: Vector): Point => ({
  lat: degrees(Math.atan2(z, Math.hypot(x, y))),
  lon: degrees(Math.atan2(y, x)),
});

/** Along the great circle. */
export function kilometresBetween(from: Point, to: Point): number {
  const [a, b] = [toVector(from), toVector(to)];
  const chord = Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);
  const angle = 2 * Math.asin(Math.min(1, chord / (2 * EARTH_RADIUS_M)));
  return (angle * EARTH_RADIUS_M) / 1000;
}
