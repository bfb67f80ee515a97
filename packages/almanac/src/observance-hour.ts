import {
  addDays,
  type CivilDate,
  civilYear,
  MS_PER_MINUTE,
} from "./civil-date";
import type { HolyDay, HolyDayId } from "./holy-days";
import { type Place, sunClocks } from "./sun";
import { clockIn } from "./zone";

/** These are kept by standard time, so summer time moves them on the clock. */
const STANDARD_TIMES: Partial<
  Record<HolyDayId, { time: string; custom: string }>
> = {
  "ridvan-first": { time: "15:00", custom: "three in the afternoon" },
  "ascension-of-bahaullah": { time: "03:00", custom: "three in the morning" },
  "martyrdom-of-the-bab": { time: "12:00", custom: "noon" },
  "ascension-of-abdul-baha": { time: "01:00", custom: "one in the morning" },
};

const DECLARATION_AFTER_SUNSET_MS = 120 * MS_PER_MINUTE;

/**
 * The zone's offset in whichever hemisphere's winter it is lower. Each winter
 * is sampled twice, so that Morocco's few weeks of Ramadan time do not count.
 */
function standardOffset(date: CivilDate, zone: string): number {
  const on = (day: string) =>
    clockIn({ instant: new Date(`${civilYear(date)}-${day}T12:00Z`), zone })
      .utcOffsetMinutes;
  return Math.min(
    Math.max(on("01-01"), on("02-20")),
    Math.max(on("06-10"), on("07-30"))
  );
}

export interface ObservanceHour {
  /** The rule in words: "noon, standard time". */
  custom: string;
  date: CivilDate;
  /** "HH:mm", or null where the hour follows a sunset that is not known. */
  time: string | null;
}

/**
 * When a Holy Day is customarily observed, on the clock of `zone`. Null for the
 * days that have no such hour. `place` is where the user is, if that is known.
 */
export function observanceHour({
  holyDay: { id, date },
  place,
  zone,
}: {
  holyDay: HolyDay;
  place: (Place & { name: string }) | null;
  zone: string;
}): ObservanceHour | null {
  if (id === "declaration-of-the-bab") {
    const eve = {
      custom: "two hours after sunset",
      date: addDays(date, -1),
      time: null,
    };
    const sunset = place && sunClocks({ date: eve.date, place }).sunset;
    if (!sunset) {
      return eve;
    }
    const instant = new Date(
      sunset.instant.getTime() + DECLARATION_AFTER_SUNSET_MS
    );
    const clock = clockIn({ instant, zone });
    // A city on another clock says nothing of the sunset where the user is.
    return clock.utcOffsetMinutes === sunset.utcOffsetMinutes
      ? { ...clock, custom: `${eve.custom} in ${place.name}` }
      : eve;
  }
  const standard = STANDARD_TIMES[id];
  if (!standard) {
    return null;
  }
  const instant = new Date(
    Date.parse(`${date}T${standard.time}Z`) -
      standardOffset(date, zone) * MS_PER_MINUTE
  );
  return {
    ...clockIn({ instant, zone }),
    custom: `${standard.custom}, standard time`,
  };
}
