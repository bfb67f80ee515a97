import type { PlanSlot } from "@devotional/library";
import { type Gaps, requiredGap } from "../rules";
import { findSameTexts } from "../same-text";
import type { Selection } from "../selections";
import { roleOf } from "../slots";
import type { Role } from "../tags";
import type { ShownDay } from "./shown-days";

interface Showing {
  /** Counts civil dates, so an evening has one less than its day. */
  dateNumber: number;
  day: ShownDay;
  role: Role;
  slot: PlanSlot;
  text: Selection;
}

function isTooSoon(earlier: Showing, later: Showing, gaps: Gaps): boolean {
  // A Birthday comes round in as few as 354 days; that is no repeat.
  if (earlier.day.key === later.day.key && earlier.slot === later.slot) {
    return false;
  }
  const gap =
    earlier.day === later.day ? 0 : later.dateNumber - earlier.dateNumber;
  return gap < requiredGap(gaps, earlier, later);
}

/** Walks consecutive dates and names each text that returns too soon, once. */
export function findRepeats(days: ShownDay[], gaps: Gaps): string[] {
  const sameTexts = findSameTexts([
    ...new Set(days.flatMap(({ pieces }) => [...pieces.values()])),
  ]);
  const lastShown = new Map<Selection, Map<Role, Showing>>();
  const faults = new Map<string, string>();

  const show = (now: Showing) => {
    const earlier = [...(sameTexts.get(now.text) ?? [])].flatMap((text) => [
      ...(lastShown.get(text)?.values() ?? []),
    ]);
    for (const then of earlier.filter((one) => isTooSoon(one, now, gaps))) {
      const pair = [then.day.key, then.slot, now.day.key, now.slot].join();
      faults.set(
        pair,
        faults.get(pair) ??
          `${now.day.date}: the ${now.slot} ${now.text.reference} repeats the ${then.slot} ${then.text.reference} of ${then.day.date}`
      );
    }
    const byRole = lastShown.get(now.text) ?? new Map<Role, Showing>();
    lastShown.set(now.text, byRole.set(now.role, now));
  };

  for (const [dayNumber, day] of days.entries()) {
    for (const [slot, text] of day.pieces) {
      const dateNumber = dayNumber - Number(slot.startsWith("evening"));
      show({ day, dateNumber, slot, text, role: roleOf(slot) });
    }
  }
  return [...faults.values()];
}
