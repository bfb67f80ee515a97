import { MS_PER_DAY } from "@devotional/almanac";
import { desc, gt, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** A later instant than this came from a wrong clock, and counts as the oldest. */
export const latestPlausible = (now: Date): string =>
  new Date(now.getTime() + MS_PER_DAY).toISOString();

/** For `orderBy`: the latest first, and a wrong clock's last. */
export const latestFirst = (instant: SQLiteColumn, now: Date): SQL[] => [
  gt(instant, latestPlausible(now)),
  desc(instant),
];
