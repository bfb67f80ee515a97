import { Circle, G, Path } from "react-native-svg";
import { useColor } from "@/lib/theme/colors";
import { SKY_MARKS, star } from "./shapes";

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

export function SkyMark({
  kind,
  x,
  y,
}: Position & { kind: keyof typeof SKY_MARKS }) {
  const { accent, path } = SKY_MARKS[kind];
  const color = useColor(accent);
  return (
    <G transform={`translate(${x} ${y}) scale(0.8)`}>
      <Circle fill={useColor(`${accent}-wash`)} r={14} />
      <Path
        d={path}
        fill={color}
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={1.4}
      />
    </G>
  );
}
