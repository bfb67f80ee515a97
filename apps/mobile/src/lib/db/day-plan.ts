import type { CivilDate } from "@devotional/almanac";
import {
  type DayOutline,
  type DevotionPreview,
  type Piece,
  type PlanSlot,
  readCitedText,
  readDayPlan,
  slotKeyOf,
} from "@devotional/library";
import { devotionDayOf, type Occasion } from "@devotional/practice";
import { queryOptions } from "@tanstack/react-query";
// `npm run library` writes this file.
import outlines from "../../../assets/library/passages.json";
import { content } from "./content";

export const dayPlanQuery = (date: CivilDate) =>
  queryOptions({
    queryKey: ["day-plan", date],
    queryFn: () => readDayPlan(content, devotionDayOf(date)),
  });

export const citedTextQuery = (reference: string) =>
  queryOptions({
    queryKey: ["cited-text", reference],
    queryFn: () => readCitedText(content, reference),
  });

/** From the bundle, so it never waits for the library. */
function outlineFor(date: CivilDate, slot: PlanSlot): DayOutline {
  const key = slotKeyOf(devotionDayOf(date), slot);
  const outline = (outlines as Record<string, DayOutline>)[key];
  if (!outline) {
    throw new Error(`The library has no day "${key}".`);
  }
  return outline;
}

export const passageOn = (date: CivilDate): Piece =>
  outlineFor(date, "passage").passage;

export const previewOf = (
  date: CivilDate,
  occasion: Occasion
): DevotionPreview => outlineFor(date, `${occasion}.prayer`)[occasion];
