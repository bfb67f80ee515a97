import { GREATEST_NAME_REPETITIONS as TOTAL } from "@devotional/practice/obligatory-prayer";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { pulseForEndOfCount, tapForCompletion } from "@/lib/device/haptics";
import { BeadRing } from "./BeadRing";

/** The figure has to stay inside the ring, and the screen cannot scroll. */
const LARGEST_TEXT = 1.5;

interface Props {
  count: number;
  onCount: (count: number) => void;
}

/** One button that fills the screen, so that it works with closed eyes. */
export function Counter({ count, onCount }: Props) {
  const isComplete = count === TOTAL;

  function countOne() {
    // A tap past the end repeats the pulse, for someone who missed it.
    const next = Math.min(count + 1, TOTAL);
    (next === TOTAL ? pulseForEndOfCount : tapForCompletion)();
    onCount(next);
  }

  return (
    <View className="flex-1 items-center justify-center gap-6 px-6 pt-4 pb-12">
      <View
        aria-hidden
        className="h-80 w-full max-w-80 shrink items-center justify-center"
      >
        <View className="absolute inset-0">
          <BeadRing count={count} />
        </View>
        <Text maxFontSizeMultiplier={LARGEST_TEXT} variant="figure">
          {count}
        </Text>
        <Text
          maxFontSizeMultiplier={LARGEST_TEXT}
          tone={isComplete ? "dawn" : "ink-soft"}
        >
          {isComplete ? "Complete" : `of ${TOTAL}`}
        </Text>
      </View>
      <Text
        className="max-w-72 text-center"
        maxFontSizeMultiplier={LARGEST_TEXT}
        variant="caption"
      >
        Tap anywhere for each Alláh-u-Abhá. The last one feels different.
      </Text>
      <Touchable
        aria-label={`${count} of ${TOTAL}. ${isComplete ? "Complete" : "Count one"}`}
        className="absolute inset-0"
        onPress={countOne}
        repeatable
      />
    </View>
  );
}
