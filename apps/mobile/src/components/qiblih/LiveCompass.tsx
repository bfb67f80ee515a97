import type { SkyCheck } from "@devotional/qiblih";
import Compass from "lucide-react-native/icons/compass";
import FigureOfEight from "lucide-react-native/icons/infinity";
import { useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { AdviceText } from "./AdviceText";
import { compassAdvice } from "./advice";
import { DrawingFrame } from "./DrawingFrame";
import { SIDE } from "./dial/layout";
import { Drawings } from "./drawings";
import { NoNeedle } from "./NoNeedle";
import { PrayerButton } from "./PrayerButton";
import { type CompassOptions, useCompass } from "./useCompass";
import { useSpokenAdvice } from "./useSpokenAdvice";

const GUTTERS = 32;
/** The bar above and the advice below, which must stay in view on a screen turned sideways. */
const RESERVED_HEIGHT = 140;
const MIN_DIAL = 180;

export function LiveCompass({
  sky,
  ...options
}: CompassOptions & { sky: SkyCheck }) {
  const { state, headingAtom, unlock } = useCompass(options);
  const liveRegion = useSpokenAdvice(state);
  const { width, height } = useWindowDimensions();

  if (state.kind === "outage") {
    return (
      <NoNeedle icon={Compass} {...compassAdvice(state)}>
        {state.outage === "locked" && (
          <Button label="Allow the compass" onPress={unlock} />
        )}
      </NoNeedle>
    );
  }
  const size = Math.max(
    MIN_DIAL,
    Math.min(SIDE, width - GUTTERS, height - RESERVED_HEIGHT)
  );
  return (
    <View className="gap-2">
      <DrawingFrame label="Compass dial" size={size}>
        <Drawings.Dial
          bearing={options.bearing}
          headingAtom={headingAtom}
          progress={state.kind === "slow-turn" ? state.progress : 0}
          sighting={"azimuth" in sky ? sky : null}
          size={size}
          status={state.kind}
        />
        {state.kind === "doubt" && state.doubt === "no-reading" ? (
          <View className="absolute inset-0 items-center justify-center">
            <Icon icon={FigureOfEight} size={size / 3} tone="dawn" />
          </View>
        ) : null}
      </DrawingFrame>
      <AdviceText liveRegion={liveRegion} state={state} />
      <PrayerButton isFacing={state.kind === "facing"} />
    </View>
  );
}
