import { BROKEN_RULE, dayCost, devotionCost, repeatCost } from "./costs";
import { findEchoes } from "./echoes";
import { GAPS } from "./rules";
import { findSameTexts } from "./same-text";
import type { Selection } from "./selections";
import type { Slot, Stock } from "./slots";

/** Fills one slot at a time with the text that costs least, given the rest. */
export function createChooser({ edition, selections }: Stock) {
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
