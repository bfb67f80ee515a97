import { type Edition, PLAN_SLOTS, type PlanSlot } from "@devotional/library";
import type { Day } from "./days";
import { MAY_BORROW } from "./rules";
import type { Selection } from "./selections";
import { OCCASIONS, ROLES, type Role } from "./tags";

/** One place in the plan, and what the scheduler has put there so far. */
export interface Slot {
  candidates: Selection[];
  chosen: Selection | null;
  /** The other two pieces of its devotion; none for a passage. */
  companions: Slot[];
  day: Day;
  name: PlanSlot;
  role: Role;
}

export function roleOf(name: PlanSlot): Role {
  return ROLES.find((role) => name.endsWith(role)) ?? "passage";
}

const occasionOf = (name: PlanSlot) =>
  OCCASIONS.find((occasion) => name.startsWith(occasion));

export interface Stock {
  edition: Edition;
  selections: Selection[];
}

function candidatesFor(
  name: PlanSlot,
  day: Day,
  { edition, selections }: Stock
) {
  const role = roleOf(name);
  const occasion = occasionOf(name);
  const takesOrdinary =
    day.seasons.length === 0 ||
    (!day.holyDay && MAY_BORROW[edition].includes(role));
  return selections.filter(
    ({ roles, occasions, seasons }) =>
      roles.includes(role) &&
      (!occasion || occasions.includes(occasion)) &&
      (seasons.length === 0
        ? takesOrdinary
        : seasons.some((season) => day.seasons.includes(season)))
  );
}

export function createSlots(day: Day, stock: Stock): Slot[] {
  const slots: Slot[] = PLAN_SLOTS.map((name) => ({
    name,
    day,
    role: roleOf(name),
    candidates: candidatesFor(name, day, stock),
    chosen: null,
    companions: [],
  }));
  for (const slot of slots) {
    slot.companions = slots.filter(
      (other) =>
        other !== slot && occasionOf(other.name) === occasionOf(slot.name)
    );
  }
  return slots;
}
