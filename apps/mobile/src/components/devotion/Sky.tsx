import type { Occasion } from "@devotional/practice";
import { useId } from "react";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";
import { useColor } from "@/lib/theme/colors";

// The horizon is y = 0, and each light is drawn about x = 0.
const VIEW = { left: -120, top: -84, width: 240, height: 112 };
const GLOW = 84;
const SUN = "M-28 0a28 28 0 0 1 56 0z";
const RAYS = Array.from({ length: 9 }, (_, ray) => {
  const angle = ((ray - 4) * 19 * Math.PI) / 180;
  const at = (radius: number) =>
    `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  return `M${at(37)}L${at(ray % 2 ? 44 : 51)}`;
}).join("");
const MOON = "M-3-56a19 19 0 1 0 21.5 23.5A16.5 16.5 0 0 1-3-56z";
const STARS = [
  [-62, -30, 1.1],
  [-41, -58, 1.5],
  [36, -66, 1.1],
  [47, -24, 1],
  [68, -48, 1.5],
] as const;
const REFLECTION = "M-22 8h44M-14 15.5h28M-6 23h12";

function Glow({ color }: { color: string }) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          cx={0}
          cy={0}
          gradientUnits="userSpaceOnUse"
          id={id}
          r={GLOW}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.34} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.1} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect
        fill={`url(#${id})`}
        height={GLOW}
        width={GLOW * 2}
        x={-GLOW}
        y={-GLOW}
      />
    </>
  );
}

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

function Light({ occasion, x }: { occasion: Occasion; x: number }) {
  const isSun = occasion === "morning";
  const color = useColor(isSun ? "sun" : "moon");
  return (
    <G transform={`translate(${x} 0)`}>
      <Glow color={color} />
      <Path d={isSun ? SUN : MOON} fill={color} />
      <G stroke={color} strokeLinecap="round" strokeWidth={1.75}>
        {isSun ? <Path d={RAYS} /> : null}
        <Path d={REFLECTION} strokeOpacity={0.55} />
      </G>
      {isSun
        ? null
        : STARS.filter(([across]) => x === 0 || Math.abs(across) < 50).map(
            ([cx, cy, r]) => (
              <Circle cx={cx} cy={cy} fill={color} key={cx} r={r} />
            )
          )}
    </G>
  );
}

/** The sun or the moon over still water; with no occasion, both. */
export function Sky({ occasion }: { occasion?: Occasion }) {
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
        <Light occasion={occasion} x={0} />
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
