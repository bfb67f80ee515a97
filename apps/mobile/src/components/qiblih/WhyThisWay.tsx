import { compassPointOf } from "@devotional/qiblih";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { NamedPlace } from "@/lib/place";
import { DrawingFrame } from "./DrawingFrame";
import { Drawings } from "./drawings";

const GLOBE_SIZE = 256;

export function WhyThisWay({
  place,
  bearing,
}: {
  place: NamedPlace;
  bearing: number;
}) {
  return (
    <Group title="Why this way">
      <View className="gap-2 p-4">
        <DrawingFrame
          label={`A globe with the shortest way from ${place.name} to Bahjí`}
          size={GLOBE_SIZE}
        >
          <Drawings.Globe lat={place.lat} lon={place.lon} />
        </DrawingFrame>
        <Text variant="strong">The way sets out {compassPointOf(bearing)}</Text>
        <Text variant="caption">
          It is the shortest, the line of a thread pulled tight across a globe.
          A flat map bends that line, so the direction can be a surprise.
        </Text>
      </View>
    </Group>
  );
}
