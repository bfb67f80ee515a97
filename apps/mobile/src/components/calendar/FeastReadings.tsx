import { monthOf } from "@devotional/almanac";
import { View } from "react-native";
import { Part } from "@/components/ui/part";
import { QueryState } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { useFeastReadings } from "@/lib/db/programmes";
import { Readings } from "./Readings";

export function FeastReadings({ month }: { month: number }) {
  return (
    <QueryState query={useFeastReadings(month)} what="this Feast’s readings">
      {(readings) => (
        <View className="px-1 py-4">
          <Part accent="dusk" label="Readings for the Feast">
            <Text tone="ink-soft">
              For whoever hosts it: a few readings on {monthOf(month).meaning},
              the name of this month, and a prayer.
            </Text>
            <Readings readings={readings} />
          </Part>
        </View>
      )}
    </QueryState>
  );
}
