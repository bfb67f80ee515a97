import { expect, it } from "vitest";
import { formatTime } from "./time-of-day";

it.each([
  [12, "en-US"],
  [24, "en-GB"],
])("writes every minute on a %i-hour clock as %s does", (hourCycle, locale) => {
  const intl = new Intl.DateTimeFormat(locale, {
    timeStyle: "short",
    timeZone: "UTC",
  });
  for (let minute = 0; minute < 24 * 60; minute += 1) {
    const instant = new Date(minute * 60_000);
    expect(formatTime(instant.toISOString().slice(11, 16), hourCycle)).toBe(
      intl.format(instant).replace(/\s/, "\u00a0")
    );
  }
});
