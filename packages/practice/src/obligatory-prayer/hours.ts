import {
  addDays,
  type CivilDate,
  clockIn,
  type FastingHours,
  fastingHours,
  instantAt,
  type Place,
  solarNoon,
} from "@devotional/almanac";

export type ObligatoryPrayer = "short" | "medium" | "long";
export type PrayerWindowName = "morning" | "noon" | "evening";

export interface PrayerWindow extends FastingHours {
  /** The day that it belongs to, though it may begin or end on the next. */
  date: CivilDate;
  name: PrayerWindowName;
}

/** The long prayer may be said at any hour. */
export const WINDOW_NAMES: Record<ObligatoryPrayer, PrayerWindowName[]> = {
  short: ["noon"],
  medium: ["morning", "noon", "evening"],
  long: [],
};

const MS_PER_MINUTE = 60_000;
const EVENING_MS = 120 * MS_PER_MINUTE;
const CLOCK_NOON = "12:00";

interface PrayerAtPlace {
  place: Place;
  prayer: ObligatoryPrayer;
}

/** When a prayer may be said on a date: sunrise to noon, noon to sunset, and the two hours after. */
export function prayerWindows({
  prayer,
  place,
  date,
}: PrayerAtPlace & { date: CivilDate }): PrayerWindow[] {
  const { zone } = place;
  const boundaryAt = (ms: number) => {
    const instant = new Date(Math.round(ms / MS_PER_MINUTE) * MS_PER_MINUTE);
    return { ...clockIn({ instant, zone }), instant };
  };
  // Prayer and fasting share their sunrise and sunset, and the provision for high latitudes.
  const {
    begins: sunrise,
    ends: sunset,
    byClock,
  } = fastingHours({ date, place });
  const midday = byClock
    ? instantAt({ date, time: CLOCK_NOON, zone })
    : solarNoon({ ...place, date });
  const noon = boundaryAt(midday.getTime());
  const spans = {
    morning: { begins: sunrise, ends: noon },
    noon: { begins: noon, ends: sunset },
    evening: {
      begins: sunset,
      ends: boundaryAt(sunset.instant.getTime() + EVENING_MS),
    },
  };
  return WINDOW_NAMES[prayer].map((name) => ({
    name,
    date,
    byClock,
    ...spans[name],
  }));
}

export interface PresentWindow extends PrayerWindow {
  status: "open" | "later" | "tomorrow";
}

/** The window that is open at an instant or, failing that, the next. Null for the long prayer. */
export function presentWindow({
  instant,
  ...at
}: PrayerAtPlace & { instant: Date }): PresentWindow | null {
  const { date } = clockIn({ instant, zone: at.place.zone });
  // In a northern summer, yesterday's evening runs past midnight.
  const next = [-1, 0, 1]
    .flatMap((days) => prayerWindows({ ...at, date: addDays(date, days) }))
    .find(({ ends }) => instant < ends.instant);
  if (!next) {
    return null;
  }
  if (next.begins.instant <= instant) {
    return { ...next, status: "open" };
  }
  return { ...next, status: next.begins.date > date ? "tomorrow" : "later" };
}
