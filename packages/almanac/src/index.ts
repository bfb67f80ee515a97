export {
  AYYAM_I_HA,
  type BadiDate,
  type BadiMonth,
  daysInMonth,
  fromBadi,
  isFastDay,
  isFeastDay,
  MONTH_OF_FASTING,
  toBadi,
} from "./badi";
export {
  addDays,
  type CivilDate,
  dayNumber,
  daysBetween,
  isCivilDate,
} from "./civil-date";
export {
  type HolyDay,
  type HolyDayId,
  holyDayOn,
  holyDaysOf,
} from "./holy-days";
export { formatBadi, formatBadiDay, formatCivil, monthOf } from "./names";
export {
  type FastTimes,
  fastTimes,
  type Place,
  sunClocks,
  sunTimes,
  TEHRAN,
} from "./sun";
export { sunPosition } from "./sun-position";
export { formatTime, type HourCycle } from "./time-of-day";
export { type Clock, clockIn, fixedZone, instantAt, isKnownZone } from "./zone";
