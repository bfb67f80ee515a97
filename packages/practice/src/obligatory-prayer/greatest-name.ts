export const GREATEST_NAME_REPETITIONS = 95;

/** Long enough for any interruption, and over before the next day's recitation. */
const RESUME_WITHIN_MS = 12 * 3_600_000;

/** Where a count that was left off takes up again. A stale one starts afresh. */
export function countToResume(
  saved: { count: number; updatedAt: string } | null,
  now: Date
): number {
  if (!saved) {
    return 0;
  }
  const age = Math.abs(now.getTime() - Date.parse(saved.updatedAt));
  return age <= RESUME_WITHIN_MS ? saved.count : 0;
}
