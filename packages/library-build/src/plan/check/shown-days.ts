import {
  AYYAM_I_HA,
  addDays,
  type BadiDate,
  type CivilDate,
  type HolyDay,
  holyDaysOf,
  MONTH_OF_FASTING,
  seasonDayOf,
  toBadi,
} from "@devotional/almanac";
import { PLAN_SLOTS, type PlanSlot, slotKeyOf } from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import type { Plan } from "../schedule";
import type { Selection } from "../selections";
import type { Season } from "../tags";
import { datesOfYear } from "../year-dates";

/** A real Badí‘ day and what the app shows in it, from the Evening of its eve on. */
export interface ShownDay {
  /** The civil date of its daylight. */
  date: CivilDate;
  /** The same for days that show the same texts. */
  key: string;
  month: number;
  /** In the order they are met. */
  pieces: Map<PlanSlot, Selection>;
  seasons: Season[];
}

const isEvening = (slot: PlanSlot) => slot.startsWith("evening");
const SLOTS_FROM_SUNSET = PLAN_SLOTS.toSorted(
  (one, other) => Number(isEvening(other)) - Number(isEvening(one))
);

/** Taken from the almanac, so that a slip in the scheduler's own calendar shows. */
function seasonsOn(
  date: CivilDate,
  { month, day }: BadiDate,
  holyDays: HolyDay[]
): Season[] {
  const holyDay = holyDays.find((one) => one.date === date);
  if (holyDay) {
    return [holyDay.id];
  }
  if (month === AYYAM_I_HA) {
    return [`ayyam-i-ha-${day}`, "ayyam-i-ha"];
  }
  const fast: Season[] =
    month === MONTH_OF_FASTING ? [`fast-${day}`, "fast"] : [];
  if (day === 1) {
    return [`feast-${month}`, ...fast];
  }
  return seasonDayOf(date)?.id === "ridvan" ? ["ridvan"] : fast;
}

export function showYear(plan: Plan, year: number): ShownDay[] {
  const holyDays = holyDaysOf(year);
  let previous: ReturnType<typeof devotionDayOf> | undefined;
  return datesOfYear(year).map((date) => {
    const eve = previous ?? devotionDayOf(addDays(date, -1));
    const daylight = devotionDayOf(date);
    previous = daylight;
    const keyOf = (slot: PlanSlot) =>
      slotKeyOf(isEvening(slot) ? eve : daylight, slot);

    const pieces = new Map<PlanSlot, Selection>();
    for (const slot of SLOTS_FROM_SUNSET) {
      const text = plan.get(keyOf(slot))?.get(slot);
      if (text) {
        pieces.set(slot, text);
      }
    }
    const badi = toBadi(date);
    return {
      date,
      month: badi.month,
      key: `${keyOf("evening.prayer")} ${keyOf("passage")}`,
      pieces,
      seasons: seasonsOn(date, badi, holyDays),
    };
  });
}
