import type { Devotion } from "@devotional/library";
import type { Occasion } from "@devotional/practice";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PieceView } from "@/components/scripture/PieceView";
import { regionNamed } from "@/components/ui/region";
import { Text } from "@/components/ui/text";
import { type ColorToken, useColor } from "@/lib/theme/colors";
import { OCCASIONS, PARTS } from "./occasions";
import { circle, repeat } from "./shapes";
import type { ReadingProgress } from "./useReadingProgress";

/** One, two or three beads on a thread. */
function PartMark({ count, color }: { count: number; color: ColorToken }) {
  const beads = repeat(count, (bead) =>
    circle((bead - (count - 1) / 2) * 11, 0, 4)
  );
  return (
    <Svg aria-hidden height={10} viewBox="-56 -5 112 10" width={112}>
      <Path d="M-56 0H56" stroke={useColor("hairline")} />
      <Path d={beads} fill={useColor(color)} />
    </Svg>
  );
}

interface Props extends Pick<ReadingProgress, "onPartLayout"> {
  occasion: Occasion;
  texts: Devotion;
}

export function DevotionText({ texts, occasion, onPartLayout }: Props) {
  const { accent, light } = OCCASIONS[occasion];
  return PARTS.map(({ part, label }, index) => (
    <View
      className={index === 0 ? "gap-5" : "gap-5 pt-10"}
      key={part}
      onLayout={({ nativeEvent }) => onPartLayout(part, nativeEvent.layout)}
      {...regionNamed(label)}
    >
      <View className="items-center gap-2.5">
        <PartMark color={light} count={index + 1} />
        <Text level={2} tone={accent} variant="label">
          {label}
        </Text>
      </View>
      <PieceView isQuote={part === "quote"} piece={texts[part]} />
    </View>
  ));
}
