import {
  AYYAM_I_HA,
  type CivilDate,
  fromBadi,
  holyDayOn,
  MONTH_OF_FASTING,
  toBadi,
} from "@devotional/almanac";
import { type PlanSlot, planKeyOf } from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import type { Plan } from "../schedule";
import type { Selection } from "../selections";
import type { Season } from "../tags";
import { datesOfYear } from "../year-dates";

/** A real date and what the app shows on it. */
export interface ShownDay {
  date: CivilDate;
  isHolyDay: boolean;
  key: string;
  month: number;
  pieces: Map<PlanSlot, Selection>;
  seasons: Season[];
}

/** Taken from the almanac, so that a slip in the scheduler's own calendar shows. */
function seasonsOn(date: CivilDate): Season[] {
  const holyDay = holyDayOn(date);
  const { year, month, day } = toBadi(date);
  if (holyDay) {
    return [holyDay.id];
  }
  if (month === MONTH_OF_FASTING) {
    return day === 1 ? ["fast", "fast-first-day"] : ["fast"];
  }
  if (month === AYYAM_I_HA) {
    return day === 1 ? ["ayyam-i-ha", "ayyam-i-ha-first-day"] : ["ayyam-i-ha"];
  }
  const isInRidvan =
    date >= fromBadi({ year, month: 2, day: 13 }) &&
    date <= fromBadi({ year, month: 3, day: 5 });
  return isInRidvan ? ["ridvan"] : [];
}

export function showYears(plan: Plan, years: number[]): ShownDay[] {
  return years.flatMap(datesOfYear).map((date) => {
    const day = devotionDayOf(date);
    const key = planKeyOf(day);
    return {
      date,
      key,
      isHolyDay: day.holyDayId !== null,
      month: toBadi(date).month,
      pieces: plan.get(key) ?? new Map(),
      seasons: seasonsOn(date),
    };
  });
}
