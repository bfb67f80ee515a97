import type { DayState } from "@devotional/practice";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { circle } from "@/components/devotion/shapes";
import { useColor } from "@/lib/theme/colors";

const WIDTH = 360;
const HEIGHT = 54;
const PITCH = 17.5;
/** The thread hangs as a parabola from y = TOP at each edge. */
const TOP = 6;
const SAG = 28;

interface Props {
  /** Undefined for a day that is not kept. */
  days: (DayState | undefined)[];
  todayIndex: number;
}

/** A bead for each day: small and pale, amber once kept, and large and violet when full. */
export function BeadString({ days, todayIndex }: Props) {
  const beads = days.map((state, index) => {
    const x = (index - (days.length - 1) / 2) * PITCH;
    const y = TOP + SAG * (1 - ((2 * x) / WIDTH) ** 2);
    const r = state ? { kept: 6.75, full: 8.5 }[state] : 5.5;
    return { x, y, r, state, isToday: index === todayIndex };
  });
  const pathOf = (wanted?: DayState) =>
    beads
      .map(({ x, y, r, state }) => (state === wanted ? circle(x, y, r) : ""))
      .join("");
  const glints = beads.map(({ x, y, r, state }) =>
    state ? circle(x - r / 3, y - r / 3, r / 3.6) : ""
  );
  const pointer = beads.map(({ x, y, r, isToday }) =>
    isToday ? `M${x} ${y + r + 4}l3.5 5h-7z` : ""
  );
  const edge = useColor("edge");
  return (
    <View style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg
        aria-hidden
        height="100%"
        viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
        width="100%"
      >
        <Path
          d={`M${-WIDTH / 2} ${TOP}q${WIDTH / 2} ${2 * SAG} ${WIDTH} 0`}
          fill="none"
          stroke={edge}
          strokeOpacity={0.5}
        />
        <Path
          d={pathOf()}
          fill={useColor("well")}
          stroke={edge}
          strokeOpacity={0.45}
        />
        <Path d={pathOf("kept")} fill={useColor("sun")} />
        <Path d={pathOf("full")} fill={useColor("moon")} />
        <Path d={glints.join("")} fill={useColor("cloud")} fillOpacity={0.6} />
        <Path d={pointer.join("")} fill={useColor("ink-soft")} />
      </Svg>
    </View>
  );
}
