import { fromBadi, MONTH_OF_FASTING } from "../badi";
import { addDays } from "../civil-date";
import { formatBadiDay } from "../names";
import { fastingHours, type Place } from "../sun";
import { formatTime, type HourCycle } from "../time-of-day";
import { type CalendarMonth, calendarYear } from "./months";
import {
  cautionFor,
  clockRule,
  FAST_EXEMPTIONS,
  formatShort,
  formatSpan,
  NO_SUN,
  shortParts,
} from "./wording";

export interface SheetTable {
  columns: string[];
  notes: string[];
  rows: string[][];
  title: string;
}

/** Everything on the printed year. The preview and the HTML both draw from it. */
export interface YearSheet {
  caution: string | null;
  fast: SheetTable;
  feasts: SheetTable;
  holyDays: SheetTable;
  months: CalendarMonth[];
  span: string;
  title: string;
}

interface SheetRequest {
  hourCycle: HourCycle;
  place: Place;
  placeName: string;
  year: number;
}

const daysOf = (months: CalendarMonth[]) => months.flatMap(({ days }) => days);

const holyDayTable = (months: CalendarMonth[]): SheetTable => ({
  title: "Holy Days",
  columns: ["Holy Day", "Badí‘ date", "Date"],
  rows: daysOf(months).flatMap(({ holyDay, badi, date }) =>
    holyDay
      ? [
          [
            `${holyDay.name}${holyDay.workSuspended ? "" : "*"}`,
            formatBadiDay(badi),
            formatShort(date),
          ],
        ]
      : []
  ),
  notes: [
    "Each begins at sunset the day before. Work is suspended, except on those marked *.",
  ],
});

const feastTable = (months: CalendarMonth[]): SheetTable => ({
  title: "Nineteen Day Feasts",
  columns: ["Feast", "From sunset", "Until sunset"],
  rows: months
    .filter(({ days }) => days.some((day) => day.isFeast))
    .map(({ name, first }) => [
      name,
      formatShort(addDays(first, -1)),
      formatShort(first),
    ]),
  notes: [],
});

function fastTable(
  months: CalendarMonth[],
  { place, placeName, hourCycle }: SheetRequest
): SheetTable {
  const days = daysOf(
    months.filter(({ month }) => month === MONTH_OF_FASTING)
  ).map((day) => ({
    ...day,
    ...fastingHours({ date: day.date, place }),
  }));
  return {
    title: `The Fast: times for ${placeName}`,
    columns: ["Day", "Date", "Sunrise", "Sunset"],
    rows: days.map(({ badi, date, begins, ends, byClock }) => [
      formatBadiDay(badi),
      formatShort(date),
      ...[begins, ends].map((event) =>
        [
          formatTime(event.time, hourCycle),
          event.date !== date && shortParts(event.date).weekday,
          byClock && "†",
        ]
          .filter(Boolean)
          .join(" ")
      ),
    ]),
    notes: [
      "Fast times are by the local clock. Sunrise is rounded down and sunset up.",
      `Prayers for the Fast: Bahá’í Prayers, The Fast. Exemptions from fasting: ${FAST_EXEMPTIONS.citation}.`,
      ...(days.some((day) => day.byClock)
        ? [`† ${NO_SUN}. ${clockRule(hourCycle)}`]
        : []),
    ],
  };
}

export function yearSheet(request: SheetRequest): YearSheet {
  const { year } = request;
  const months = calendarYear(year);
  return {
    title: `Badí‘ Calendar ${year} B.E.`,
    span: formatSpan({
      first: fromBadi({ year, month: 1, day: 1 }),
      last: fromBadi({ year, month: MONTH_OF_FASTING, day: 19 }),
    }),
    caution: cautionFor(year),
    months,
    holyDays: holyDayTable(months),
    feasts: feastTable(months),
    fast: fastTable(months, request),
  };
}
