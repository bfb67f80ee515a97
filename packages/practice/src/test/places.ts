import { clockIn } from "@devotional/almanac";
import type { MomentAtPlace } from "../nightfall";

export const LONDON = { lat: 51.5074, lon: -0.1278, zone: "Europe/London" };
export const CHICAGO = { lat: 41.85, lon: -87.65, zone: "America/Chicago" };
export const TROMSO = { lat: 69.6489, lon: 18.9551, zone: "Europe/Oslo" };

/** An instant at a place, on a phone that keeps the place's clock unless `zone` is given. */
export function at(
  iso: string,
  place: MomentAtPlace["place"],
  zone = place?.zone ?? "UTC"
): MomentAtPlace {
  const instant = new Date(iso);
  return { place, moment: { instant, zone, ...clockIn({ instant, zone }) } };
}
