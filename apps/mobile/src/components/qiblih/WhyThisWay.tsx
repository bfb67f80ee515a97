import { compassPointOf } from "@devotional/qiblih";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { NamedPlace } from "@/lib/place";
import { DrawingFrame } from "./DrawingFrame";
import { Drawings } from "./drawings";

const GLOBE_SIZE = 256;
/** The globe lies below the fold, and projecting its coasts would hold up the dial and the first heading. */
const GLOBE_DELAY_MS = 800;

export function WhyThisWay({
  place,
  bearing,
}: {
  place: NamedPlace;
  bearing: number;
}) {
  const [showsGlobe, setShowsGlobe] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShowsGlobe(true), GLOBE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Group title="Why this way">
      <View className="gap-2 p-4">
        <DrawingFrame
          label={`A globe with the shortest way from ${place.name} to Bahjí`}
          size={GLOBE_SIZE}
        >
          {showsGlobe ? (
            <Drawings.Globe lat={place.lat} lon={place.lon} />
          ) : null}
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
