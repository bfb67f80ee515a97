import {
  addDays,
  type CivilDate,
  daysInMonth,
  toBadi,
} from "@devotional/almanac";
import type { Completion } from "./occasion";

export interface PracticeDay {
  date: CivilDate;
  state: "open" | "kept" | "full";
}

/** The current Badí‘ month day by day, and every day ever kept. */
export function monthOfPractice({
  logs,
  today,
}: {
  logs: Completion[];
  today: CivilDate;
}): { days: PracticeDay[]; totalKept: number } {
  const tomorrow = addDays(today, 1);
  const states = new Map<CivilDate, PracticeDay["state"]>();
  for (const { localDate } of logs) {
    // As in the streak, a log from a wrong clock waits for its date.
    if (localDate <= tomorrow) {
      states.set(localDate, states.has(localDate) ? "full" : "kept");
    }
  }
  const badi = toBadi(today);
  const days = Array.from({ length: daysInMonth(badi) }, (_, index) => {
    const date = addDays(today, index + 1 - badi.day);
    return { date, state: states.get(date) ?? "open" };
  });
  return { days, totalKept: states.size };
}
