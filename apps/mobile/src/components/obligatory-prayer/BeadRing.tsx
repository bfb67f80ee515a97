import { GREATEST_NAME_REPETITIONS } from "@devotional/practice/obligatory-prayer";
import Svg, { Path } from "react-native-svg";
import { useColor } from "@/lib/theme/colors";

const RADIUS = 140;
/** Prayer beads mark each nineteenth. */
const SET = 19;

const BEADS = Array.from({ length: GREATEST_NAME_REPETITIONS }, (_, index) => {
  const angle = (2 * Math.PI * (index + 1)) / GREATEST_NAME_REPETITIONS;
  const r = (index + 1) % SET === 0 ? 5 : 3;
  const [x, y] = [RADIUS * Math.sin(angle) - r, -RADIUS * Math.cos(angle)];
  const half = `a${r} ${r} 0 1 0`;
  return `M${x.toFixed(2)} ${y.toFixed(2)}${half} ${2 * r} 0${half} ${-2 * r} 0z`;
});

export function BeadRing({ count }: { count: number }) {
  const [waiting, counted] = [useColor("hairline"), useColor("dawn")];
  return (
    <Svg height="100%" viewBox="-150 -150 300 300" width="100%">
      <Path d={BEADS.slice(count).join("")} fill={waiting} />
      <Path d={BEADS.slice(0, count).join("")} fill={counted} />
    </Svg>
  );
}
