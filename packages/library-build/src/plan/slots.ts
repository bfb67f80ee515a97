import { type Edition, PLAN_SLOTS, type PlanSlot } from "@devotional/library";
import { DAYS, type Day } from "./days";
import type { RequiredText } from "./required";
import { MAY_BORROW, PRAYER_GAPS } from "./rules";
import type { Selection } from "./selections";
import { isPeriod, OCCASIONS, ROLES, type Role } from "./tags";

/** One place in the plan, and what the scheduler has put there so far. */
export interface Slot {
  candidates: Selection[];
  chosen: Selection | null;
  /** The other two pieces of its devotion; none for a passage. */
  companions: Slot[];
  day: Day;
  isEvening: boolean;
  /** Whether it is the week's turn for a prayer of the morning or the evening. */
  isForHourPrayer: boolean;
  name: PlanSlot;
  role: Role;
}

const WEEK = 7;

export function roleOf(name: PlanSlot): Role {
  return ROLES.find((role) => name.endsWith(role)) ?? "passage";
}

const occasionOf = (name: PlanSlot) =>
  OCCASIONS.find((occasion) => name.startsWith(occasion));

export interface PlanInput {
  edition: Edition;
  required: RequiredText[];
  selections: Selection[];
}

export const takesOnlyItsOwn = ({ seasons }: Day) =>
  seasons.length > 0 && !seasons.some(isPeriod);

/** In each week of the year, the first day that is free for a prayer of the hour. */
const HOUR_PRAYER_DAYS = DAYS.filter((_, index) => index % WEEK === 1).map(
  ({ earliest }) => DAYS.slice(earliest).find((day) => !takesOnlyItsOwn(day))
);

/** An hour's prayers take the weeks in turn; if they are too few, some weeks go without. */
function hourPrayerOn(day: Day, prayers: Selection[]): Selection | undefined {
  const fewestWeeks = Math.ceil(PRAYER_GAPS.ofTheHour / WEEK);
  const week = HOUR_PRAYER_DAYS.indexOf(day);
  return prayers[week % Math.max(prayers.length, fewestWeeks)];
}

/** The day's own texts if it has any; else its season's, and what that may borrow. */
function candidatesFor(
  { name, day, role }: Slot,
  { edition, selections }: PlanInput
) {
  const occasion = occasionOf(name);
  const ofTheRole = selections.filter(
    ({ roles, occasions }) =>
      roles.includes(role) && (!occasion || occasions.includes(occasion))
  );
  const hourPrayer = hourPrayerOn(
    day,
    ofTheRole.filter(({ isHourPrayer }) => isHourPrayer)
  );
  // With no rival, a repair changes the readings around it and not the prayer.
  if (hourPrayer && day.seasons.length === 0) {
    return [hourPrayer];
  }
  const fitting = ofTheRole.filter(
    (text) => !text.isHourPrayer || text === hourPrayer
  );
  const own = fitting.filter(({ seasons }) =>
    seasons.some((season) => day.seasons.includes(season) && !isPeriod(season))
  );
  if (own.length > 0 || takesOnlyItsOwn(day)) {
    return own;
  }
  const takesOrdinary =
    day.seasons.length === 0 || MAY_BORROW[edition].includes(role);
  return fitting.filter(({ seasons }) =>
    seasons.length === 0
      ? takesOrdinary
      : seasons.some((season) => day.seasons.includes(season))
  );
}

export function createSlots(day: Day, input: PlanInput): Slot[] {
  const slots: Slot[] = PLAN_SLOTS.map((name) => ({
    name,
    day,
    role: roleOf(name),
    isEvening: occasionOf(name) === "evening",
    isForHourPrayer:
      roleOf(name) === "prayer" && HOUR_PRAYER_DAYS.includes(day),
    candidates: [],
    chosen: null,
    companions: [],
  }));
  for (const slot of slots) {
    slot.candidates = candidatesFor(slot, input);
    slot.companions = slots.filter(
      (other) =>
        other !== slot && occasionOf(other.name) === occasionOf(slot.name)
    );
  }
  return slots;
}
