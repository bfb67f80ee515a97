import { BROKEN_RULE, dayCost, devotionCost, repeatCost } from "./costs";
import { GAPS } from "./rules";
import { findSameTexts } from "./same-text";
import type { Selection } from "./selections";
import { findSimilarities } from "./similarity";
import type { PlanInput, Slot } from "./slots";

/** Beside a prayer of the hour, which cannot move either, a clash could not be repaired. */
const canKeepRequired = ({ day, companions }: Slot) =>
  day.isInEveryYear && !companions.some((slot) => slot.isForHourPrayer);

/** Fills one slot at a time with the text that costs least, given the rest. */
export function createChooser({ edition, required, selections }: PlanInput) {
  const gaps = GAPS[edition];
  const sameTexts = findSameTexts(selections);
  const similarities = findSimilarities(selections);
  /** For each text, the slots that now show it or any of its words. */
  const slotsShowing = new Map(
    selections.map((text) => [text, new Set<Slot>()])
  );
  /** Grows each time a choice breaks a rule, so that repairs cannot circle. */
  const penalties = new Map<Slot, Map<Selection, number>>();
  const needs = required.map(({ holders, times }) => ({
    holders,
    times,
    metBy: new Set<Slot>(),
  }));
  const needsMetBy = new Map(
    selections.map((text) => [
      text,
      needs.filter(({ holders }) => holders.has(text)),
    ])
  );
  const needsOf = (selection: Selection | null, slot: Slot) =>
    (selection && canKeepRequired(slot) && needsMetBy.get(selection)) || [];

  /** A slot keeps a required text that would otherwise come too seldom. */
  const isFree = (slot: Slot) =>
    needsOf(slot.chosen, slot).every(({ metBy, times }) => metBy.size > times);

  function costOf(
    selection: Selection,
    slot: Slot,
    limit = Number.POSITIVE_INFINITY
  ): number {
    let cost = dayCost(selection, slot);
    for (const other of slotsShowing.get(selection) ?? []) {
      if (cost >= limit) {
        return cost;
      }
      if (other !== slot) {
        cost += repeatCost(selection, slot, other, gaps);
      }
    }
    if (cost < limit) {
      cost += devotionCost(selection, slot, similarities);
    }
    const penalty =
      cost < BROKEN_RULE ? 0 : penalties.get(slot)?.get(selection);
    return cost + (penalty ?? 0) * BROKEN_RULE;
  }

  function empty(slot: Slot) {
    for (const text of (slot.chosen && sameTexts.get(slot.chosen)) ?? []) {
      slotsShowing.get(text)?.delete(slot);
    }
    for (const { metBy } of needsOf(slot.chosen, slot)) {
      metBy.delete(slot);
    }
    slot.chosen = null;
  }

  function place(slot: Slot, selection: Selection) {
    empty(slot);
    slot.chosen = selection;
    for (const { metBy } of needsOf(selection, slot)) {
      metBy.add(slot);
    }
    for (const text of sameTexts.get(selection) ?? []) {
      slotsShowing.get(text)?.add(slot);
    }
  }

  function choose(slot: Slot) {
    if (!isFree(slot)) {
      return;
    }
    let best = slot.chosen;
    let lowest = best ? costOf(best, slot) : Number.POSITIVE_INFINITY;
    for (const candidate of slot.candidates) {
      const cost = costOf(candidate, slot, lowest);
      if (cost < lowest) {
        best = candidate;
        lowest = cost;
      }
    }
    if (!best) {
      throw new Error(
        `The pools hold nothing for the ${slot.name} of ${slot.day.seasons[0] ?? "an ordinary day"}.`
      );
    }
    if (lowest >= BROKEN_RULE) {
      const tally = penalties.get(slot) ?? new Map<Selection, number>();
      penalties.set(slot, tally.set(best, (tally.get(best) ?? 0) + 1));
    }
    place(slot, best);
  }

  /** Frees a slot from its companions' themes and lengths; they then follow it. */
  function chooseDevotion(slot: Slot) {
    slot.companions.filter(isFree).forEach(empty);
    [slot, ...slot.companions].forEach(choose);
  }

  function cheapestPlaceFor(texts: Set<Selection>, slots: Slot[]) {
    const [cheapest] = slots
      .filter((slot) => canKeepRequired(slot) && isFree(slot))
      .flatMap((slot) =>
        [...texts]
          .filter((text) => slot.candidates.includes(text))
          .map((text) => ({ slot, text, cost: costOf(text, slot) }))
      )
      .sort((one, other) => one.cost - other.cost);
    return cheapest;
  }

  /** Puts each required text that is still missing where it fits best. */
  function placeRequired(slots: Slot[]) {
    for (const { holders, metBy, times } of needs) {
      for (let shown = metBy.size; shown < times; shown += 1) {
        const found = cheapestPlaceFor(holders, slots);
        if (found) {
          place(found.slot, found.text);
        }
      }
    }
  }

  const breaksRule = (slot: Slot) =>
    !slot.chosen || costOf(slot.chosen, slot, BROKEN_RULE) >= BROKEN_RULE;

  return { choose, chooseDevotion, placeRequired, breaksRule };
}
