import { birthOfTheBab, fromBadi, toBadi } from "./badi";
import { addDays, type CivilDate } from "./civil-date";

const fixed = (month: number, day: number) => (year: number) =>
  fromBadi({ year, month, day });

export const firstDayOfRidvan = fixed(2, 13);

const FESTIVAL = { workSuspended: true, solemn: false };

/** In the order of the year, which the moving Birthdays never disturb. */
const HOLY_DAYS = [
  { id: "naw-ruz", name: "Naw-Rúz", dateIn: fixed(1, 1), ...FESTIVAL },
  {
    id: "ridvan-first",
    name: "First Day of Riḍván",
    dateIn: firstDayOfRidvan,
    ...FESTIVAL,
  },
  {
    id: "ridvan-ninth",
    name: "Ninth Day of Riḍván",
    dateIn: fixed(3, 2),
    ...FESTIVAL,
  },
  {
    id: "ridvan-twelfth",
    name: "Twelfth Day of Riḍván",
    dateIn: fixed(3, 5),
    ...FESTIVAL,
  },
  {
    id: "declaration-of-the-bab",
    name: "Declaration of the Báb",
    dateIn: fixed(4, 8),
    ...FESTIVAL,
  },
  {
    id: "ascension-of-bahaullah",
    name: "Ascension of Bahá’u’lláh",
    dateIn: fixed(4, 13),
    workSuspended: true,
    solemn: true,
  },
  {
    id: "martyrdom-of-the-bab",
    name: "Martyrdom of the Báb",
    dateIn: fixed(6, 17),
    workSuspended: true,
    solemn: true,
  },
  {
    id: "birth-of-the-bab",
    name: "Birth of the Báb",
    dateIn: birthOfTheBab,
    ...FESTIVAL,
  },
  {
    id: "birth-of-bahaullah",
    name: "Birth of Bahá’u’lláh",
    dateIn: (year: number) => addDays(birthOfTheBab(year), 1),
    ...FESTIVAL,
  },
  {
    id: "day-of-the-covenant",
    name: "Day of the Covenant",
    dateIn: fixed(14, 4),
    workSuspended: false,
    solemn: false,
  },
  {
    id: "ascension-of-abdul-baha",
    name: "Ascension of ‘Abdu’l-Bahá",
    dateIn: fixed(14, 6),
    workSuspended: false,
    solemn: true,
  },
] as const;

export type HolyDayId = (typeof HOLY_DAYS)[number]["id"];

export interface HolyDay {
  date: CivilDate;
  id: HolyDayId;
  name: string;
  /** A commemoration, kept with no greeting or celebration. */
  solemn: boolean;
  workSuspended: boolean;
}

export const holyDaysOf = (badiYear: number): HolyDay[] =>
  HOLY_DAYS.map(({ id, name, dateIn, workSuspended, solemn }) => ({
    id,
    name,
    date: dateIn(badiYear),
    workSuspended,
    solemn,
  }));

export const holyDayOn = (date: CivilDate): HolyDay | null =>
  holyDaysOf(toBadi(date).year).find((day) => day.date === date) ?? null;
