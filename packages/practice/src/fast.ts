import {
  addDays,
  type CivilDate,
  fastingHours,
  isFastDay,
  type Place,
  TEHRAN,
  toBadi,
} from "@devotional/almanac";
import { isOwnSun, type MomentAtPlace } from "./nightfall";

export interface FastEvent {
  /** True where the sun does not both rise and set, so the clock rules. */
  byClock: boolean;
  date: CivilDate;
  /** The day of the Fast that it begins or ends, 1 to 19. */
  day: number;
  /** That day's date, which near the poles can differ from the event's. */
  fastDate: CivilDate;
  instant: Date;
  kind: "sunrise" | "sunset";
  time: string;
}

export interface FastOutlook {
  /** The event after `next`, given where it is not known whether `next` has passed. */
  following: FastEvent | null;
  /** Counted only to the user's own sun. */
  minutesLeft: number | null;
  next: FastEvent;
}

const MS_PER_MINUTE = 60_000;

function eventsOn(date: CivilDate, place: Place): FastEvent[] {
  if (!isFastDay(date)) {
    return [];
  }
  const { begins, ends, byClock } = fastingHours({ date, place });
  const shared = { byClock, day: toBadi(date).day, fastDate: date };
  return [
    { ...begins, ...shared, kind: "sunrise" },
    { ...ends, ...shared, kind: "sunset" },
  ];
}

/** What comes next in the Fast, from its eve to its last sunset; otherwise null. */
export function fastOutlookAt(at: MomentAtPlace): FastOutlook | null {
  const { date, time, instant } = at.moment;
  const eventsIn = (days: number) =>
    eventsOn(addDays(date, days), at.place ?? TEHRAN);

  if (!isOwnSun(at)) {
    const todays = eventsIn(0).slice(time < "12:00" ? 0 : 1);
    const [first, following = null] = [...todays, ...eventsIn(1)];
    return first ? { next: first, following, minutesLeft: null } : null;
  }

  // From yesterday, whose sunset can fall after midnight near the poles.
  const next = [-1, 0, 1]
    .flatMap(eventsIn)
    .find((event) => event.instant > instant);
  if (!next) {
    return null;
  }
  const msLeft = next.instant.getTime() - instant.getTime();
  const minutesLeft = Math.ceil(msLeft / MS_PER_MINUTE);
  return { next, following: null, minutesLeft };
}
