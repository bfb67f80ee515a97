import { addDays, formatBadiDay, toBadi } from "@devotional/almanac";
import { Text } from "@/components/ui/text";
import type { Day } from "./useDay";

function describe({ moment, nightfall, showTime, where }: Day): string {
  const next = formatBadiDay(toBadi(addDays(moment.date, 1)));
  if (nightfall.sunset === null) {
    return `No sunset today; ${next} is tomorrow`;
  }
  const sunset = `${showTime(nightfall.sunset)} ${where}`;
  return nightfall.hasSet
    ? `${next} has begun, at sunset (${sunset})`
    : `${next} from sunset, ${sunset}`;
}

export const NightfallLine = (day: Day) => (
  <Text tone="ink" variant="caption">
    {describe(day)}
  </Text>
);
