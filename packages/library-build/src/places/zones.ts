import { find } from "geo-tz/all";
import { groupBy, type Place } from "./gazetteer";

export interface ZonedPlace {
  place: Place;
  zone: string;
}

/** Node 20 has the property, and later versions the method. */
interface LocaleZones {
  getTimeZones?: () => string[] | undefined;
  timeZones?: string[];
}

function hasOneZone(region: string): boolean {
  const locale = new Intl.Locale("und", { region }) as LocaleZones;
  return (locale.getTimeZones?.() ?? locale.timeZones)?.length === 1;
}

const zonesAt = ({ lat, lon }: Place) => find(lat, lon);

function zoneCountry([country, places]: [string, Place[]]): ZonedPlace[] {
  // One look-up is quicker, and a village drawn just over the border keeps its country's clock.
  const shared = hasOneZone(country) && places.slice(0, 1).flatMap(zonesAt);
  const located = places.map((place) => ({
    place,
    zones: shared || zonesAt(place),
  }));
  const uses = groupBy(located, ({ zones }) => zones.join());
  const usesOf = (zone: string) => uses.get(zone)?.length ?? 0;
  return located.map(({ place, zones }) => ({
    place,
    zone: zones.reduce((a, b) => (usesOf(b) > usesOf(a) ? b : a)),
  }));
}

/** Each place's IANA zone, a country at a time. Where two overlap, the one that its country uses most. */
export const withZones = (places: Place[]): ZonedPlace[] =>
  [...groupBy(places, ({ country }) => country)].flatMap(zoneCountry);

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
