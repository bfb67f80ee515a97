import type { ContentDatabase } from "../content-database";
import type { Piece } from "../texts";
import type { PlanSlot } from "./schema";

export interface Devotion {
  prayer: Piece;
  quote: Piece;
  reading: Piece;
}

export interface DayPlan {
  evening: Devotion;
  morning: Devotion;
  passage: Piece;
}

export interface PlanDay {
  dayIndex: number;
  holyDayId: string | null;
}

/** A Holy Day's own texts take the place of those of the day it falls on. */
export const planKeyOf = ({ dayIndex, holyDayId }: PlanDay): string =>
  holyDayId ?? String(dayIndex);

/** A civil date: the Badí‘ day of its daylight, and the one that its sunset begins. */
type PlanDate = PlanDay & { evening: PlanDay };

export const slotKeyOf = (date: PlanDate, slot: PlanSlot): string =>
  planKeyOf(slot.startsWith("evening") ? date.evening : date);

export async function readDayPlan(
  db: ContentDatabase,
  date: PlanDate
): Promise<DayPlan> {
  const rows = await db.all<{ day: string; slot: PlanSlot; piece: string }>(
    `select day, slot, piece from plan_slot
     join plan_piece on plan_piece.id = piece_id
     where day in (?, ?)`,
    [planKeyOf(date), planKeyOf(date.evening)]
  );

  const pieceIn = (slot: PlanSlot): Piece => {
    const key = slotKeyOf(date, slot);
    const row = rows.find((one) => one.day === key && one.slot === slot);
    if (!row) {
      throw new Error(`The library has no ${slot} for day "${key}".`);
    }
    return JSON.parse(row.piece);
  };
  const devotionOf = (occasion: "morning" | "evening"): Devotion => ({
    quote: pieceIn(`${occasion}.quote`),
    reading: pieceIn(`${occasion}.reading`),
    prayer: pieceIn(`${occasion}.prayer`),
  });

  return {
    passage: pieceIn("passage"),
    morning: devotionOf("morning"),
    evening: devotionOf("evening"),
  };
}
