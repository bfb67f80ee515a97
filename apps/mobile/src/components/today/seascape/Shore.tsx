import { memo } from "react";
import { Path } from "react-native-svg";
import { circle, polar, repeat } from "@/components/devotion/shapes";
import { useColor } from "@/lib/theme/colors";
import { REACH, Strip } from "./Strip";

const SHORE = `M${-REACH} 1V-8H-300C-220-8-190-14-120-12S20-3 90-7S200-16 300-10H${REACH}V1z`;

type Shape = (x: number, y: number, radius: number) => string;

const ROSES: Parameters<Shape>[] = [
  [-204, -19, 7],
  [-184, -19, 8.5],
  [-164, -13, 6.5],
  [-144, -13, 4],
  [104, -9, 3.5],
  [124, -12, 5.5],
  [146, -15, 7.5],
  [168, -22, 9.5],
  [188, -15, 7],
  [190, -36, 5],
  [212, -21, 8],
];
const LEAF_ANGLES = [-70, 80, -130, 20];

const eachRose = (shape: Shape) => ROSES.map((rose) => shape(...rose)).join("");

const petals =
  (size: number, turn: number): Shape =>
  (x, y, radius) =>
    repeat(5, (petal) => {
      const [dx, dy] = polar(petal * 72 + turn + x, radius * size * 0.54);
      return circle(x + dx, y + dy, radius * size * 0.5);
    });

const leaves: Shape = (x, y, radius) =>
  repeat(radius > 7 ? 4 : 2, (leaf) => {
    const degrees = (x % 20) + (LEAF_ANGLES[leaf] ?? 0);
    const at = (turn: number, reach: number) => {
      const [dx, dy] = polar(degrees + turn, radius * reach);
      return [x + dx, y + dy];
    };
    return `M${x} ${y}Q${at(-32, 1.4)} ${at(0, 2.1)}Q${at(32, 1.4)} ${x} ${y}`;
  });

function Roses() {
  const rose = useColor("rose");
  return (
    <>
      <Path d={eachRose(leaves)} fill={useColor("leaf")} />
      <Path d={eachRose(petals(1, 0))} fill={rose} />
      <Path
        d={eachRose(petals(0.62, 36))}
        fill={useColor("cloud")}
        fillOpacity={0.4}
      />
      <Path d={eachRose((x, y, r) => circle(x, y, r * 0.24))} fill={rose} />
    </>
  );
}

/** Where the water meets the page. Roses bloom there on festivals. */
export const Shore = memo(({ hasRoses }: { hasRoses: boolean }) => (
  <Strip edge="bottom" height={48}>
    <Path d={SHORE} fill={useColor("page")} />
    {hasRoses ? <Roses /> : null}
  </Strip>
));
