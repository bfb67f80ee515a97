// What the calendar screens need, kept out of the start-up path.
export {
  type CalendarDay,
  type CalendarMonth,
  calendarDay,
  calendarMonth,
  calendarYear,
  shiftMonth,
} from "./months";
export { sheetHtml } from "./sheet-html";
export {
  CLOCK_RULE,
  cautionFor,
  feastName,
  formatSpan,
  formatWithoutYear,
  gregorianYearsOf,
  NO_SUN,
  observancesOf,
  shortParts,
} from "./wording";
export { type SheetTable, type YearSheet, yearSheet } from "./year-sheet";
