import { View } from "react-native";
import Animated, { clamp, useAnimatedStyle } from "react-native-reanimated";
import { type ColorToken, useColor } from "@/lib/theme/colors";
import { PARTS } from "./occasions";
import type { ReadingProgress } from "./useReadingProgress";

interface Props extends Pick<ReadingProgress, "layouts" | "position"> {
  color: ColorToken;
}

function Segment({ part, layouts, position, color }: Props & { part: string }) {
  const fill = useAnimatedStyle(() => {
    const box = layouts.get()[part];
    const read = box?.height ? (position.get() - box.y) / box.height : 0;
    return { transform: [{ scaleX: clamp(read, 0, 1) }] };
  });
  const backgroundColor = useColor(color);
  return (
    <View className="flex-1 overflow-hidden rounded-full bg-well">
      <Animated.View
        style={[{ height: 3, backgroundColor, transformOrigin: "left" }, fill]}
      />
    </View>
  );
}

/** A line for each part of a devotion, which fills as that part is read. */
export function ProgressBar(props: Props) {
  return (
    <View
      aria-hidden
      className="w-full max-w-page flex-row gap-1.5 self-center px-6 pb-1.5"
    >
      {PARTS.map(({ part }) => (
        <Segment key={part} part={part} {...props} />
      ))}
    </View>
  );
}
