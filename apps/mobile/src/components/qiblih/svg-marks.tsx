import { Circle, G, Path } from "react-native-svg";
import { useColor } from "@/lib/theme/colors";
import { star, sunRays } from "./shapes";

interface Position {
  x: number;
  y: number;
}

export function QiblihMark({ x, y }: Position) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle
        fill={useColor("action")}
        r={10}
        stroke={useColor("surface")}
        strokeWidth={1.5}
      />
      <Path d={star(6.5)} fill={useColor("on-fill")} />
    </G>
  );
}

export function SunMark({ x, y }: Position) {
  const dawn = useColor("dawn");
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle fill={useColor("dawn-wash")} r={11} />
      <Circle fill={dawn} r={3.2} />
      <Path
        d={sunRays(7.5)}
        stroke={dawn}
        strokeLinecap="round"
        strokeWidth={1.2}
      />
    </G>
  );
}
