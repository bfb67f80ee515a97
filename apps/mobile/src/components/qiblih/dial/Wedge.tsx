import {
  BlendColor,
  Circle,
  Group,
  SweepGradient,
} from "@shopify/react-native-skia";
import { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { FACE_RADIUS } from "./layout";

const CENTRE = { x: 0, y: 0 };
/** Only their opacity counts: the tint replaces the colour. */
const FADE = ["transparent", "black", "black", "transparent"];
/** A sweep starts and ends at three o'clock, which this turns to the tail. */
const MIDDLE_UP = [{ rotate: Math.PI / 2 }];
/** Each edge fades over this fraction of the margin, either side of it. */
const SOFTNESS = 0.3;

/** Where the Qiblih may really lie: `margin` degrees either side of the needle, which is up. */
export function Wedge({
  margin,
  tint,
}: {
  margin: DerivedValue<number>;
  tint: DerivedValue<string>;
}) {
  const positions = useDerivedValue(() => {
    const solid = ((1 - SOFTNESS) * margin.get()) / 360;
    const clear = Math.min(0.5, ((1 + SOFTNESS) * margin.get()) / 360);
    return [0.5 - clear, 0.5 - solid, 0.5 + solid, 0.5 + clear];
  });
  return (
    <Group opacity={0.18} transform={MIDDLE_UP}>
      <Circle c={CENTRE} r={FACE_RADIUS}>
        <SweepGradient c={CENTRE} colors={FADE} positions={positions} />
        <BlendColor color={tint} mode="srcIn" />
      </Circle>
    </Group>
  );
}
