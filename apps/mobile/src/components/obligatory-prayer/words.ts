import type {
  PrayerWindow,
  PrayerWindowName,
  PresentWindow,
} from "@devotional/practice/obligatory-prayer";

const EDGES: Record<PrayerWindowName, { begins: string; ends: string }> = {
  morning: { begins: "sunrise", ends: "solar noon" },
  noon: { begins: "solar noon", ends: "sunset" },
  evening: { begins: "sunset", ends: "two hours after sunset" },
};

export const WINDOW_TITLES: Record<PrayerWindowName, string> = {
  morning: "Sunrise to noon",
  noon: "Noon to sunset",
  evening: "After sunset",
};

/** A prayer's hours where no time can be given. */
export const HOURS = {
  short: "Once, between noon and sunset",
  medium: "Morning, noon and evening",
  long: "Once in twenty-four hours",
};

type ShowTime = (time: string) => string;

export const describeSpan = (
  { begins, ends }: PrayerWindow,
  showTime: ShowTime
) => `${showTime(begins.time)} – ${showTime(ends.time)}`;

/** Such as "Until sunset, 16:38" or "Tomorrow from sunrise, 07:17". */
export function describeWindow(
  present: PresentWindow,
  showTime: ShowTime
): string {
  const edge = present.status === "open" ? "ends" : "begins";
  const lead = { open: "Until", later: "From", tomorrow: "Tomorrow from" }[
    present.status
  ];
  const time = showTime(present[edge].time);
  return present.byClock
    ? `${lead} ${time} by the clock`
    : `${lead} ${EDGES[present.name][edge]}, ${time}`;
}
