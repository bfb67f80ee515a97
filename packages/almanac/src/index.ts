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
  MS_PER_DAY,
} from "./civil-date";
export {
  type HolyDay,
  type HolyDayId,
  holyDayOn,
  holyDaysOf,
} from "./holy-days";
export {
  civilParts,
  feastName,
  formatBadi,
  formatBadiDay,
  formatCivil,
  formatWithoutYear,
  monthOf,
} from "./names";
export { type ObservanceHour, observanceHour } from "./observance-hour";
export {
  feastOn,
  feastsOf,
  formatSeasonDay,
  type Observance,
  observancesFrom,
  type SeasonDay,
  seasonDayOf,
} from "./observances";
export { moonPosition, sunPosition } from "./sky-position";
export {
  CLOCK_DAY,
  type FastingHours,
  fastingHours,
  type Place,
  solarNoon,
  sunClocks,
  sunTimes,
  TEHRAN,
} from "./sun";
export { formatTime, type HourCycle, parseTime } from "./time-of-day";
export { type Clock, clockIn, fixedZone, instantAt, isKnownZone } from "./zone";
