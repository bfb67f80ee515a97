import { Body, Equator, Horizon, Observer } from "astronomy-engine";

/** Where the Sun appears, in degrees: clockwise from true north, and above the horizon. */
export function sunPosition({
  instant,
  lat,
  lon,
}: {
  instant: Date;
  lat: number;
  lon: number;
}): { altitude: number; azimuth: number } {
  const observer = new Observer(lat, lon, 0);
  const { ra, dec } = Equator(Body.Sun, instant, observer, true, true);
  const { altitude, azimuth } = Horizon(instant, observer, ra, dec, "normal");
  return { altitude, azimuth };
}
