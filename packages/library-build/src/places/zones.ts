import { find } from "geo-tz/all";
import type { Place } from "./gazetteer";

/** Each place's IANA zone. Where two overlap, the one that its country uses most. */
export function withZones(places: Place[]): (Place & { zone: string })[] {
  const located = places.map((place) => ({
    place,
    zones: find(place.lat, place.lon),
  }));
  const uses = new Map<string, number>();
  for (const { place, zones } of located) {
    const key = `${place.country} ${zones.join()}`;
    uses.set(key, (uses.get(key) ?? 0) + 1);
  }
  return located.map(({ place, zones }) => {
    const usesOf = (name: string) => uses.get(`${place.country} ${name}`) ?? 0;
    const zone = zones.reduce((a, b) => (usesOf(b) > usesOf(a) ? b : a));
    return { ...place, zone };
  });
}

/** Fixed, so that a build does not depend on the day it runs. */
const WINTER_AND_SUMMER = [Date.UTC(2026, 0, 15), Date.UTC(2026, 6, 15)];
const OFFSET = /GMT([+-])(\d\d):(\d\d)/;
const standardOffsets = new Map<string, number>();

/** The zone's offset without summer time, in minutes east of UTC. */
export function standardOffset(timeZone: string): number {
  let offset = standardOffsets.get(timeZone);
  if (offset === undefined) {
    const { format } = new Intl.DateTimeFormat("en-US", {
      timeZone,
      timeZoneName: "longOffset",
    });
    offset = Math.min(
      ...WINTER_AND_SUMMER.map((instant) => {
        const [, sign, hours = 0, minutes = 0] =
          OFFSET.exec(format(instant)) ?? [];
        return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
      })
    );
    standardOffsets.set(timeZone, offset);
  }
  return offset;
}
