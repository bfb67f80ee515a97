import type { EarthField, SunCheck } from "@devotional/qiblih";
import Check from "lucide-react-native/icons/check";
import Compass from "lucide-react-native/icons/compass";
import FigureOfEight from "lucide-react-native/icons/infinity";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { DrawingFrame } from "./DrawingFrame";
import { SIDE } from "./dial/measures";
import { Drawings } from "./drawings";
import { NoNeedle } from "./NoNeedle";
import { useCompass } from "./useCompass";
import { useSpokenAdvice } from "./useSpokenAdvice";
import { compassAdvice } from "./words";

const GUTTERS = 32;
/** The bar above and the advice below, which must stay in view on a screen turned sideways. */
const SURROUNDINGS = 140;
const SMALLEST_DIAL = 180;

interface Props {
  bearing: number;
  field: EarthField;
  sun: SunCheck;
}

export function LiveCompass({ bearing, field, sun }: Props) {
  const { state, headingAtom, unlock } = useCompass({ bearing, field });
  const spoken = useSpokenAdvice(state);
  const { width, height } = useWindowDimensions();
  const advice = compassAdvice(state);

  if (state.kind === "outage") {
    return (
      <NoNeedle icon={Compass} {...advice}>
        {state.outage === "locked" && (
          <Button label="Allow the compass" onPress={unlock} />
        )}
      </NoNeedle>
    );
  }
  const size = Math.max(
    SMALLEST_DIAL,
    Math.min(SIDE, width - GUTTERS, height - SURROUNDINGS)
  );
  const isFacing = state.kind === "facing";
  const isWarning = state.kind === "doubt" && state.doubt !== "settling";
  const tone = isFacing ? "good" : "ink";
  return (
    <View className="gap-2 pb-1">
      <DrawingFrame label="Compass dial" size={size}>
        <Drawings.Dial
          bearing={bearing}
          headingAtom={headingAtom}
          mood={state.kind}
          size={size}
          sunAzimuth={sun.kind === "up" ? sun.azimuth : null}
        />
        {state.kind === "doubt" && state.doubt === "no-reading" ? (
          <View className="absolute inset-0 items-center justify-center">
            <Icon icon={FigureOfEight} size={size / 3} tone="dawn" />
          </View>
        ) : null}
      </DrawingFrame>
      <View className="items-center gap-0.5">
        <View className="max-w-full flex-row items-center gap-2" {...spoken}>
          {isFacing ? <Icon icon={Check} size={24} tone="good" /> : null}
          {isWarning ? (
            <Icon icon={TriangleAlert} size={22} tone="dawn" />
          ) : null}
          <Text
            className="shrink text-center tabular-nums"
            tone={isWarning ? "dawn" : tone}
            variant="title"
          >
            {advice.title}
          </Text>
        </View>
        <Text className="max-w-88 text-center tabular-nums" variant="caption">
          {advice.message}
        </Text>
      </View>
    </View>
  );
}
