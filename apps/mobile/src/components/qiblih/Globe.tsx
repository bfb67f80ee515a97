import type { Coordinates } from "@devotional/qiblih";
import { memo } from "react";
import { Circle, G, Path, Svg, Text } from "react-native-svg";
import { useColor } from "@/lib/theme/colors";
import { globePaths } from "./globe-paths";
import { QiblihMark } from "./svg-marks";

const RADIUS = 118;
const VIEW = "-136 -144 272 272";

export const Globe = memo(function GreatCircleGlobe({ lat, lon }: Coordinates) {
  const { land, graticule, way, north, northEnd, from, to } = globePaths({
    lat,
    lon,
    radius: RADIUS,
  });
  const action = useColor("action");
  const edge = useColor("edge");
  const ink = useColor("ink");
  const surface = useColor("surface");
  return (
    <Svg height="100%" viewBox={VIEW} width="100%">
      <Circle fill={useColor("action-wash")} r={RADIUS} />
      <Path
        d={land}
        fill={useColor("hairline")}
        stroke={edge}
        strokeLinejoin="round"
        strokeWidth={0.4}
      />
      <Path
        d={graticule}
        fill="none"
        stroke={edge}
        strokeOpacity={0.3}
        strokeWidth={0.5}
      />
      <Circle fill="none" r={RADIUS} stroke={edge} strokeWidth={0.6} />
      <Path
        d={north}
        fill="none"
        stroke={ink}
        strokeDasharray="1 3.5"
        strokeLinecap="round"
        strokeWidth={1.4}
      />
      <Path
        d={way}
        fill="none"
        stroke={action}
        strokeLinecap="round"
        strokeWidth={2.5}
      />
      <G
        fill={ink}
        fontFamily="Inter_600SemiBold"
        fontSize={12}
        textAnchor="middle"
      >
        {northEnd ? (
          <Text x={northEnd.x} y={northEnd.y - 5}>
            N
          </Text>
        ) : null}
        {/* On the side away from the line. */}
        <Text x={to.x} y={to.y + (from.y < to.y ? 23 : -14)}>
          Bahjí
        </Text>
      </G>
      <QiblihMark {...to} />
      <Circle
        cx={from.x}
        cy={from.y}
        fill={ink}
        r={4.5}
        stroke={surface}
        strokeWidth={1.5}
      />
    </Svg>
  );
});
