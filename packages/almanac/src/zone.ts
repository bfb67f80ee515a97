// All zone work stands on one question: what is this zone's offset at this
// instant? Hermes answers it reliably only through an all-numeric en-US
// formatter, and its Date keeps a stale zone after travel, so nothing here
// reads a zone name from Intl or a local getter from Date.
import {
  type CivilDate,
  dayNumber,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from "./civil-date";
import { parseTime } from "./time-of-day";

export interface Clock {
  date: CivilDate;
  /** "HH:mm" */
  time: string;
  /** East is positive. */
  utcOffsetMinutes: number;
}

/** Minutes east of UTC at an instant given in milliseconds. */
type OffsetRule = (instant: number) => number;

/** What older phones call a zone, or an older zone with the same clocks. */
const OLD_NAMES = new Map([
  ["Africa/Asmara", "Africa/Asmera"],
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "America/Punta_Arenas"],
  ["America/Nuuk", "America/Godthab"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Qostanay", "Asia/Almaty"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Atlantic/Faroe", "Atlantic/Faeroe"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Pacific/Chuuk", "Pacific/Truk"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
  ["Pacific/Pohnpei", "Pacific/Ponape"],
]);

const FIXED_OFFSET = /^([+-])(0\d|1[0-4]):([0-5]\d)$/;
const WIDEST_OFFSET = 14 * 60;
/** Every field differs, so a formatter that mislabels one is found out. */
const PROBE = Date.UTC(2021, 1, 23, 17, 44);

function fixedRule(zone: string): OffsetRule | null {
  const [, sign, hours, minutes] = FIXED_OFFSET.exec(zone) ?? [];
  if (!sign) {
    return null;
  }
  const size = Number(hours) * 60 + Number(minutes);
  return () => (sign === "-" ? 0 - size : size);
}

/** The zone whose clocks never change from this offset, such as "+03:30". */
export function fixedZone(utcOffsetMinutes: number): string {
  const size = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE);
  return `${utcOffsetMinutes < 0 ? "-" : "+"}${size.toISOString().slice(11, 16)}`;
}

function offsetShownBy(format: Intl.DateTimeFormat, instant: number): number {
  const wholeMinute = Math.floor(instant / MS_PER_MINUTE) * MS_PER_MINUTE;
  const parts = format.formatToParts(new Date(wholeMinute));
  const field = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  const wall = Date.UTC(
    field("year"),
    field("month") - 1,
    field("day"),
    field("hour") % 24,
    field("minute")
  );
  return (wall - wholeMinute) / MS_PER_MINUTE;
}

/** No zone changes its clocks and changes them back within this. */
const CACHE_SPAN = 6 * MS_PER_DAY;

/** Intl is slow, so it is asked about the ends of a span, and within it only if they differ. */
function withCache(rule: OffsetRule): OffsetRule {
  const offsets = new Map<number, number>();
  function atStartOf(span: number): number {
    const offset = offsets.get(span) ?? rule(span * CACHE_SPAN);
    offsets.set(span, offset);
    return offset;
  }
  return (instant) => {
    const span = Math.floor(instant / CACHE_SPAN);
    const offset = atStartOf(span);
    return offset === atStartOf(span + 1) ? offset : rule(instant);
  };
}

function namedRule(timeZone: string | undefined): OffsetRule | null {
  // Intl would take a missing name to mean the device's zone.
  if (!timeZone) {
    return null;
  }
  try {
    const format = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    const rule: OffsetRule = (instant) => offsetShownBy(format, instant);
    return Math.abs(rule(PROBE)) <= WIDEST_OFFSET ? withCache(rule) : null;
  } catch {
    return null;
  }
}

const rules = new Map<string, OffsetRule>();

function findRule(zone: string): OffsetRule | null {
  const rule =
    rules.get(zone) ??
    fixedRule(zone) ??
    namedRule(zone) ??
    namedRule(OLD_NAMES.get(zone));
  if (rule) {
    rules.set(zone, rule);
  }
  return rule;
}

function ruleOf(zone: string): OffsetRule {
  const rule = findRule(zone);
  if (!rule) {
    throw new RangeError(`This device does not know the time zone "${zone}"`);
  }
  return rule;
}

/** True for an IANA zone this device can use, and for an offset like "+03:30". */
export const isKnownZone = (zone: string) => findRule(zone) !== null;

/** What the clocks of a zone show at an instant. */
export function clockIn(at: { instant: Date; zone: string }): Clock {
  const instant = at.instant.getTime();
  const utcOffsetMinutes = ruleOf(at.zone)(instant);
  const wall = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE);
  const text = wall.toISOString();
  return {
    date: text.slice(0, 10),
    time: text.slice(11, 16),
    utcOffsetMinutes,
  };
}

interface WallTime {
  date: CivilDate;
  time: string;
  zone: string;
}

/** The clock reading as if it were UTC. */
function wallMs({ date, time }: WallTime): number {
  const { hour, minute } = parseTime(time);
  return dayNumber(date) * MS_PER_DAY + (hour * 60 + minute) * MS_PER_MINUTE;
}

/**
 * When the clocks of a zone show a time. A time that they show twice is the
 * first; one that they skip moves forward by the length of the gap.
 */
export function instantAt(at: WallTime): Date {
  const offsetAt = ruleOf(at.zone);
  const wall = wallMs(at);
  const before = offsetAt(wall - MS_PER_DAY);
  const after = offsetAt(wall + MS_PER_DAY);
  const holds = (offset: number) =>
    offsetAt(wall - offset * MS_PER_MINUTE) === offset;
  const hasChanged = before !== after && !holds(before) && holds(after);
  return new Date(wall - (hasChanged ? after : before) * MS_PER_MINUTE);
}
