import Svg, { Circle, G, Line, Path } from "react-native-svg";
import { useColor } from "@/lib/theme/colors";

const RAY_ANGLES = [-72, -48, -24, 0, 24, 48, 72];

const STARS = [
  [52, 122, 1.6],
  [78, 146, 1.2],
  [166, 118, 1.2],
  [148, 142, 1.8],
];

/** The app's emblem: one disc, the sun above the horizon and the moon below. */
export function DawnAndDusk() {
  const dawn = useColor("dawn");
  const dusk = useColor("dusk");
  return (
    <Svg aria-hidden height={136} viewBox="0 20 220 136" width={220}>
      <G fill="none" stroke={dawn} strokeLinecap="round" strokeWidth={2}>
        <Path d="M74 90a36 36 0 0 1 72 0" />
        {RAY_ANGLES.map((angle) => (
          <Line
            key={angle}
            transform={`rotate(${angle} 110 94)`}
            x1={110}
            x2={110}
            y1={42}
            y2={28}
          />
        ))}
      </G>
      <Path
        d="M14 96h192"
        stroke={useColor("edge")}
        strokeLinecap="round"
        strokeWidth={1}
      />
      <Path d="M74 102a36 36 0 0 0 72 0a41 41 0 0 1-72 0z" fill={dusk} />
      {STARS.map(([x, y, radius]) => (
        <Circle cx={x} cy={y} fill={dusk} key={x} r={radius} />
      ))}
    </Svg>
  );
}
