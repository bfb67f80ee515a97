import {
  type CivilDate,
  formatTime,
  type HourCycle,
} from "@devotional/almanac";
import type { Nightfall } from "@devotional/practice";
import type { NamedPlace } from "@/lib/place";

export interface Day {
  date: CivilDate;
  hourCycle: HourCycle;
  nightfall: Nightfall;
  place: NamedPlace | null;
}

/** A time that is not on the phone's clock always says whose it is. */
export function labelTime(time: string, day: Day): string {
  const shown = formatTime(time, day.hourCycle);
  return day.nightfall.isLocal
    ? shown
    : `${shown} ${day.place?.name ?? "Ṭihrán"} time`;
}
