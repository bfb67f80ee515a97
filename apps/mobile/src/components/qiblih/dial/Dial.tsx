import {
  BlurMask,
  Canvas,
  Circle,
  Group,
  Path,
} from "@shopify/react-native-skia";
import { memo } from "react";
import { interpolateColor, useDerivedValue } from "react-native-reanimated";
import { arc, spokes } from "../shapes";
import { CompassCard } from "./CompassCard";
import {
  type DialProps,
  FACE_RADIUS,
  MARK_RADIUS,
  ORBIT_RADIUS,
  SIDE,
} from "./layout";
import { Needle } from "./Needle";
import { useDialColors } from "./useDialColors";
import { useDialMotion } from "./useDialMotion";
import { Wedge } from "./Wedge";

const RADIAN = Math.PI / 180;
const HALF_ORBIT = arc(ORBIT_RADIUS, 180);
const ORBIT = `${HALF_ORBIT}A${ORBIT_RADIUS} ${ORBIT_RADIUS} 0 0 1 0 ${-ORBIT_RADIUS}`;
const SOCKET_RADIUS = MARK_RADIUS + 3.5;
const AHEAD = "M-4.5 2.5L0 -2.5L4.5 2.5";
const LUBBER_LINE = spokes({
  angles: [0],
  from: FACE_RADIUS - 18,
  to: FACE_RADIUS + 1,
});

/** Turning brings the star round its orbit and into the socket at the top. */
export const Dial = memo(function SkiaDial(props: DialProps) {
  const { bearing, size, sighting } = props;
  const colors = useDialColors();
  const { needle, presence, facing, doubt, margin, ring, ringEnd } =
    useDialMotion(props);
  const { action, good, edge } = colors;

  const tint = useDerivedValue(() => {
    const sure = interpolateColor(facing.get(), [0, 1], [action, good]);
    return interpolateColor(doubt.get(), [0, 1], [sure, edge]);
  });
  const needleTurn = useDerivedValue(() => [{ rotate: needle.get() * RADIAN }]);
  const cardTurn = useDerivedValue(() => [
    { rotate: (needle.get() - bearing) * RADIAN },
  ]);
  // What is left to turn, in half turns; to the right when positive.
  const remaining = useDerivedValue(
    () => (needle.get() - 360 * Math.round(needle.get() / 360)) / 180
  );
  const arcSide = useDerivedValue(() => [
    { scaleX: remaining.get() < 0 ? -1 : 1 },
  ]);
  const arcEnd = useDerivedValue(() => Math.abs(remaining.get()));
  const arcOpacity = useDerivedValue(() => presence.get() * (1 - doubt.get()));
  const glow = useDerivedValue(() => 0.45 * facing.get());

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group
        transform={[
          { scale: size / SIDE },
          { translateX: SIDE / 2 },
          { translateY: SIDE / 2 },
        ]}
      >
        <Circle color={good} cx={0} cy={0} opacity={glow} r={FACE_RADIUS + 3}>
          <BlurMask blur={11} style="normal" />
        </Circle>
        <Circle color={colors.surface} cx={0} cy={0} r={FACE_RADIUS} />
        <Group color={colors.hairline} strokeWidth={1} style="stroke">
          <Circle cx={0} cy={0} r={FACE_RADIUS} />
          <Circle cx={0} cy={0} r={ORBIT_RADIUS} />
        </Group>
        <Group opacity={ring} strokeCap="round" strokeWidth={6} style="stroke">
          <Circle color={colors.hairline} cx={0} cy={0} r={ORBIT_RADIUS} />
          <Path color={colors.dawn} end={ringEnd} path={ORBIT} />
        </Group>
        <Group opacity={arcOpacity} transform={arcSide}>
          <Path
            color={tint}
            end={arcEnd}
            path={HALF_ORBIT}
            strokeWidth={2.5}
            style="stroke"
          />
        </Group>
        <Path
          color={tint}
          path={LUBBER_LINE}
          strokeCap="round"
          strokeWidth={2}
          style="stroke"
        />
        <Group transform={[{ translateY: -ORBIT_RADIUS }]}>
          <Circle color={colors.page} cx={0} cy={0} r={SOCKET_RADIUS} />
          <Group
            color={tint}
            strokeCap="round"
            strokeJoin="round"
            strokeWidth={1.5}
            style="stroke"
          >
            <Circle cx={0} cy={0} r={SOCKET_RADIUS} />
            <Path path={AHEAD} />
          </Group>
        </Group>
        <Group opacity={presence}>
          <Group transform={needleTurn}>
            <Wedge margin={margin} tint={tint} />
          </Group>
          <Group transform={cardTurn}>
            <CompassCard colors={colors} sighting={sighting} />
          </Group>
          <Group transform={needleTurn}>
            <Needle colors={colors} tint={tint} />
          </Group>
        </Group>
      </Group>
    </Canvas>
  );
});
