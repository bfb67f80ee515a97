import { type PlanSlot, planKeyOf } from "@devotional/library";
import { createChooser } from "./chooser";
import { DAY_COUNT, DAYS, type Day } from "./days";
import type { Selection } from "./selections";
import {
  createSlots,
  type PlanInput,
  type Slot,
  takesOnlyItsOwn,
} from "./slots";
import type { Role } from "./tags";

/** Keyed as the content database is: by day index, or by a Holy Day's id. */
export type Plan = Map<string, Map<PlanSlot, Selection>>;

const REPAIR_SWEEPS = 200;
/** About the golden section of a year, which scatters days evenly. */
const STRIDE = 139;
/** Prayers are scarcest, so they choose first. */
const ROLE_ORDER: Role[] = ["prayer", "reading", "quote", "passage"];

/** Holy Days and Feasts go first, then seasons; other days are scattered, so that no month gets only what is left. */
function inFillingOrder(slots: Slot[]): Slot[] {
  const turnOf = (day: Day) =>
    day.seasons.length > 0
      ? day.earliest - (takesOnlyItsOwn(day) ? 2 : 1) * DAY_COUNT
      : (day.earliest * STRIDE) % DAY_COUNT;
  return slots.toSorted(
    (one, other) =>
      turnOf(one.day) - turnOf(other.day) ||
      ROLE_ORDER.indexOf(one.role) - ROLE_ORDER.indexOf(other.role)
  );
}

function toPlan(slots: Slot[]): Plan {
  const plan: Plan = new Map();
  for (const { day, name, chosen } of slots) {
    const key = planKeyOf({ dayIndex: day.earliest, holyDayId: day.holyDay });
    if (chosen) {
      plan.set(key, (plan.get(key) ?? new Map()).set(name, chosen));
    }
  }
  return plan;
}

/**
 * Every slot chooses in turn, over three sweeps; then those that still break
 * a rule choose again. Nothing is random, so the same pools give the same plan.
 * `checkPlan` judges the result.
 */
export function schedule(input: PlanInput): Plan {
  const slots = DAYS.flatMap((day) => createSlots(day, input));
  const order = inFillingOrder(slots);
  const { choose, chooseDevotion, placeRequired, breaksRule } =
    createChooser(input);

  order.forEach(choose);
  order.forEach(choose);
  placeRequired(order);
  order.forEach(choose);
  for (let sweep = 0; sweep < REPAIR_SWEEPS; sweep += 1) {
    const broken = order.filter(breaksRule);
    if (broken.length === 0) {
      break;
    }
    // Turning the order about lets either side of a clash be the one to move.
    for (const slot of sweep % 4 < 2 ? broken : broken.toReversed()) {
      // An earlier repair may have mended this one too.
      if (breaksRule(slot)) {
        (sweep % 2 === 0 ? choose : chooseDevotion)(slot);
      }
    }
  }
  return toPlan(slots);
}
