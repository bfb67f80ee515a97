export type HourCycle = 12 | 24;

const CLOCK_TIME = /^([01]\d|2[0-3]):([0-5]\d)$/;

export function parseTime(time: string): { hour: number; minute: number } {
  const [, hour, minute] = CLOCK_TIME.exec(time) ?? [];
  if (!hour) {
    throw new RangeError(`"${time}" is not a time in the form HH:mm`);
  }
  return { hour: Number(hour), minute: Number(minute) };
}

/** An "HH:mm" time as that kind of clock shows it: "16:25", or "4:25 PM" on one line. */
export function formatTime(time: string, hourCycle: HourCycle): string {
  if (hourCycle === 24) {
    return time;
  }
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? "AM" : "PM"}`;
}
