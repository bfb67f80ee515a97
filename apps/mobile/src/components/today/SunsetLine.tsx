import { Text } from "@/components/ui/text";
import type { Day } from "./useDay";
import { describeSunset } from "./words";

export const SunsetLine = (day: Day) => (
  <Text tone="ink" variant="caption">
    {describeSunset(day)}
  </Text>
);
