import { AYYAM_I_HA, fromBadi, MONTH_OF_FASTING, toBadi } from "../badi";
import { type CivilDate, daysBetween } from "../civil-date";
import { formatWithoutYear } from "../names";
import { observancesFrom } from "../observances";

const LEAST_DAYS = 5;
const SEASON_STARTS = [
  { month: AYYAM_I_HA, name: "First day of Ayyám-i-Há" },
  { month: MONTH_OF_FASTING, name: "First day of the Fast" },
];

interface ComingDay {
  caption: string;
  date: CivilDate;
  title: string;
}

/** The next five days of note from today on, or more to reach the next Holy Day. */
export function comingUp(today: CivilDate): ComingDay[] {
  const observances = observancesFrom(today);
  const { year } = toBadi(today);
  const seasons = SEASON_STARTS.map(({ month, name }) => ({
    name,
    date: fromBadi({ year, month, day: 1 }),
  }));
  const named = [
    ...observances,
    ...seasons.filter(({ date }) => date >= today),
  ];
  const nextHolyDay =
    observances.find(({ kind }) => kind === "holyDay")?.date ?? today;
  return [...new Set(named.map(({ date }) => date))]
    .sort()
    .filter((date, at) => at < LEAST_DAYS || date <= nextHolyDay)
    .map((date) => {
      const days = daysBetween(today, date);
      const when = `${["Today", "Tomorrow"][days] ?? `In ${days} days`} · ${formatWithoutYear(date)}`;
      const isDayOff = observances.some(
        (day) => day.date === date && day.workSuspended
      );
      return {
        date,
        title: named
          .filter((day) => day.date === date)
          .map(({ name }) => name)
          .join(" · "),
        caption: isDayOff ? `${when}\nWork is suspended` : when,
      };
    });
}
