import type { ProgrammeReading } from "@devotional/library";
import { View } from "react-native";
import { PieceView } from "@/components/scripture/PieceView";
import { IN_FULL_LIBRARY } from "@/components/scripture/SourceRow";
import { Divider } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useScreenAwake } from "@/hooks/useScreenAwake";

/** Each reading whole and in order, so that a gathering can read straight through. */
export function Readings({ readings }: { readings: ProgrammeReading[] }) {
  useScreenAwake();
  return readings.map(({ title, author, citation, piece }, at) => (
    <View className="gap-3" key={`${title} ${citation}`}>
      {at > 0 && <Divider className="mb-3" />}
      <Text level={3} variant="heading">
        {title}
      </Text>
      {piece ? (
        <PieceView piece={piece} />
      ) : (
        <Text variant="caption">
          {[author, citation, IN_FULL_LIBRARY].join("\n")}
        </Text>
      )}
    </View>
  ));
}
