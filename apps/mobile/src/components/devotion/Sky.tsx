import type { Occasion } from "@devotional/practice";
import { useId } from "react";
import Svg, {
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";
import { useColor } from "@/lib/theme/colors";
import { Glow } from "./Glow";
import { circle, crescent, dome, rays } from "./shapes";

// The horizon is y = 0, and each light is drawn about x = 0.
const VIEW = { left: -120, top: -84, width: 240, height: 112 };
const STARS = [
  [-62, -30, 1.1],
  [-41, -58, 1.5],
  [36, -66, 1.1],
  [47, -24, 1],
  [68, -48, 1.5],
] as const;
const REFLECTION = "M-22 8h44M-14 15.5h28M-6 23h12";

function Horizon() {
  const id = useId();
  const color = useColor("edge");
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} x2={1} y1={0} y2={0}>
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={0.5} stopColor={color} stopOpacity={1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${id})`} height={1} width={VIEW.width} x={VIEW.left} />
    </>
  );
}

interface Props {
  /** Drawn in grey, with no rays, stars or ripples. */
  isSolemn?: boolean;
  occasion?: Occasion;
}

function Light({ occasion, isSolemn, x }: Props & { x: number }) {
  const isSun = occasion === "morning";
  const light = isSun ? "sun" : "moon";
  const color = useColor(isSolemn ? "edge" : light);
  const stars = STARS.filter(([across]) => x === 0 || Math.abs(across) < 50)
    .map(([cx, cy, r]) => circle(cx, cy, r))
    .join("");
  return (
    <G transform={`translate(${x} 0)`}>
      <Glow color={color} endsAtHorizon opacity={0.34} radius={84} />
      <Path d={isSun ? dome(28) : crescent(-37)} fill={color} />
      {isSolemn ? null : (
        <G stroke={color} strokeLinecap="round" strokeWidth={1.75}>
          {isSun ? (
            <Path d={rays(9, 37)} />
          ) : (
            <Path d={stars} fill={color} stroke="none" />
          )}
          <Path d={REFLECTION} strokeOpacity={0.55} />
        </G>
      )}
    </G>
  );
}

/** The sun or the moon over still water; with no occasion, both. */
export function Sky({ occasion, isSolemn }: Props) {
  const { left, top, height } = VIEW;
  const margin = occasion ? 0 : 16;
  const width = VIEW.width + 2 * margin;
  return (
    <Svg
      aria-hidden
      height={height}
      viewBox={`${left - margin} ${top} ${width} ${height}`}
      width={width}
    >
      {occasion ? (
        <Light isSolemn={isSolemn} occasion={occasion} x={0} />
      ) : (
        <>
          <Light occasion="morning" x={-44} />
          <Light occasion="evening" x={52} />
        </>
      )}
      <Horizon />
    </Svg>
  );
}
