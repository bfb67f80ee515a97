// What the calendar screens need, kept out of the start-up path.
export { comingUp } from "./coming-up";
export { eventsOf } from "./day-events";
export {
  type CalendarDay,
  type CalendarMonth,
  calendarDay,
  calendarMonth,
  isCalendarDate,
  isCalendarYear,
  shiftMonth,
} from "./months";
export { sheetHtml } from "./sheet-html";
export {
  cautionFor,
  clockRule,
  FAST_EXEMPTIONS,
  formatSpan,
  gregorianYearsOf,
  observancesOf,
  shortParts,
} from "./wording";
export { type SheetTable, type YearSheet, yearSheet } from "./year-sheet";
