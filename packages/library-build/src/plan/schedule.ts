import type { PlanSlot } from "@devotional/library";
import { BROKEN_RULE, dayCost, devotionCost, repeatCost } from "./costs";
import { DAY_COUNT, DAYS, type Day } from "./days";
import { findEchoes } from "./echoes";
import { GAPS } from "./rules";
import { findSameTexts } from "./same-text";
import type { Selection } from "./selections";
import { createSlots, type Slot, type Stock } from "./slots";
import type { Role } from "./tags";

/** Keyed as the content database is: by day index, or by a Holy Day's id. */
export type Plan = Map<string, Map<PlanSlot, Selection>>;

const REFINING_SWEEPS = 3;
const REPAIR_SWEEPS = 200;
/** Shares no factor with the number of days, so stepping by it visits them all. */
const STRIDE = 141;
/** Prayers are scarcest, so they choose first. */
const ROLE_ORDER: Role[] = ["prayer", "reading", "quote", "passage"];

/** Seasons go first; other days are scattered, so that no month gets the leavings. */
function inFillingOrder(slots: Slot[]): Slot[] {
  const turnOf = (day: Day) =>
    day.seasons.length > 0
      ? day.earliest - (day.holyDay ? 2 : 1) * DAY_COUNT
      : (day.earliest * STRIDE + 1) % (DAY_COUNT + 1);
  return slots.toSorted(
    (one, other) =>
      turnOf(one.day) - turnOf(other.day) ||
      ROLE_ORDER.indexOf(one.role) - ROLE_ORDER.indexOf(other.role)
  );
}

function createChooser({ edition, selections }: Stock) {
  const gaps = GAPS[edition];
  const sameTexts = findSameTexts(selections);
  const echoes = findEchoes(selections);
  /** For each text, the slots that now show it or any of its words. */
  const rivals = new Map(selections.map((text) => [text, new Set<Slot>()]));
  /** Grows each time a choice breaks a rule, so that repairs cannot circle. */
  const strikes = new Map<Slot, Map<Selection, number>>();

  function costOf(selection: Selection, slot: Slot, limit: number): number {
    let cost = dayCost(selection, slot);
    for (const rival of rivals.get(selection) ?? []) {
      if (cost >= limit) {
        return cost;
      }
      if (rival !== slot) {
        cost += repeatCost(selection, slot, rival, gaps);
      }
    }
    if (cost < limit) {
      cost += devotionCost(selection, slot, echoes);
    }
    const struck = cost < BROKEN_RULE ? 0 : strikes.get(slot)?.get(selection);
    return cost + (struck ?? 0) * BROKEN_RULE;
  }

  function empty(slot: Slot) {
    for (const text of (slot.chosen && sameTexts.get(slot.chosen)) ?? []) {
      rivals.get(text)?.delete(slot);
    }
    slot.chosen = null;
  }

  function place(slot: Slot, selection: Selection) {
    empty(slot);
    slot.chosen = selection;
    for (const text of sameTexts.get(selection) ?? []) {
      rivals.get(text)?.add(slot);
    }
  }

  function choose(slot: Slot) {
    let best: Selection | undefined;
    let lowest = Number.POSITIVE_INFINITY;
    for (const candidate of slot.candidates) {
      const cost = costOf(candidate, slot, lowest);
      if (cost < lowest) {
        best = candidate;
        lowest = cost;
      }
    }
    if (!best) {
      throw new Error(
        `The pools hold nothing for the ${slot.name} of ${slot.day.holyDay ?? "an ordinary day"}.`
      );
    }
    if (lowest >= BROKEN_RULE) {
      const tally = strikes.get(slot) ?? new Map<Selection, number>();
      strikes.set(slot, tally.set(best, (tally.get(best) ?? 0) + 1));
    }
    place(slot, best);
  }

  /** Frees a slot from its companions' themes and lengths; they then follow it. */
  function chooseDevotion(slot: Slot) {
    slot.companions.forEach(empty);
    [slot, ...slot.companions].forEach(choose);
  }

  const breaksRule = (slot: Slot) =>
    !slot.chosen || costOf(slot.chosen, slot, BROKEN_RULE) >= BROKEN_RULE;

  return { choose, chooseDevotion, breaksRule };
}

function toPlan(slots: Slot[]): Plan {
  const plan: Plan = new Map();
  for (const { day, name, chosen } of slots) {
    // A fixed Holy Day answers to its index as well as to its id.
    const index = day.earliest === day.latest ? String(day.earliest) : null;
    for (const key of [index, day.holyDay]) {
      if (key && chosen) {
        plan.set(key, (plan.get(key) ?? new Map()).set(name, chosen));
      }
    }
  }
  return plan;
}

/**
 * Each slot in turn takes the text that costs least given all the others, over
 * several sweeps; then slots that still break a rule choose again. Nothing is
 * random, so the same pools give the same plan. `checkPlan` judges the result.
 */
export function schedule(stock: Stock): Plan {
  const slots = DAYS.flatMap((day) => createSlots(day, stock));
  const order = inFillingOrder(slots);
  const { choose, chooseDevotion, breaksRule } = createChooser(stock);

  for (let sweep = 0; sweep <= REFINING_SWEEPS; sweep += 1) {
    order.forEach(choose);
  }
  for (let sweep = 0; sweep < REPAIR_SWEEPS; sweep += 1) {
    // Turning the order about lets either side of a clash be the one to move.
    const broken =
      sweep % 4 < 2
        ? order.filter(breaksRule)
        : order.filter(breaksRule).reverse();
    if (broken.length === 0) {
      break;
    }
    for (const slot of broken) {
      // An earlier repair may have mended this one too.
      if (breaksRule(slot)) {
        (sweep % 2 === 0 ? choose : chooseDevotion)(slot);
      }
    }
  }
  return toPlan(slots);
}
