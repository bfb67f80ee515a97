import type { DailyReminder } from "./reminder";

/** Anyone may see a lock screen, so the words say nothing of faith. */
export function dailyReminder(
  occasion: DailyReminder["occasion"],
  time: string
): DailyReminder {
  return {
    id: `daily-${occasion}`,
    kind: "daily",
    occasion,
    title: occasion === "morning" ? "Morning" : "Evening",
    body: "A quiet moment, when you are ready.",
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
}
