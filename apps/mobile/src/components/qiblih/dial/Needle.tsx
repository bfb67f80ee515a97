import { Circle, Group, Path } from "@shopify/react-native-skia";
import type { DerivedValue } from "react-native-reanimated";
import { petals, star } from "../shapes";
import { FACE_RADIUS, MARK_RADIUS, ORBIT_RADIUS } from "./layout";
import type { DialColors } from "./useDialColors";

const TIP = -(FACE_RADIUS - 4);
const BLADE = `M0 ${TIP}L8.5 0L-8.5 0Z`;
const BLADE_FACET = `M0 ${TIP}L0 0L-8.5 0Z`;
const TAIL = "M0 44L8.5 0L-8.5 0Z";
const TAIL_FACET = "M0 44L0 0L-8.5 0Z";
const OUTER_PETALS = petals({ radius: 76, offset: 0 });
const INNER_PETALS = petals({ radius: 54, offset: 20 });
const STAR = star(9.5);

/** The needle, its rosette and the star that it points at. The Qiblih is up. */
export function Needle({
  colors,
  tint,
}: {
  colors: DialColors;
  tint: DerivedValue<string>;
}) {
  return (
    <>
      {[OUTER_PETALS, INNER_PETALS].map((path) => (
        <Group color={tint} key={path}>
          <Path opacity={0.05} path={path} />
          <Path
            opacity={0.3}
            path={path}
            strokeJoin="round"
            strokeWidth={0.7}
            style="stroke"
          />
        </Group>
      ))}
      <Path color={colors.edge} path={TAIL} />
      <Path color={colors.surface} opacity={0.4} path={TAIL_FACET} />
      <Path color={tint} path={BLADE} />
      <Path color={colors.surface} opacity={0.28} path={BLADE_FACET} />
      <Circle color={tint} cx={0} cy={0} r={10} />
      <Circle color={colors.surface} cx={0} cy={0} r={7.5} />
      <Circle color={tint} cx={0} cy={0} r={2.5} />
      <Group transform={[{ translateY: -ORBIT_RADIUS }]}>
        <Circle color={tint} cx={0} cy={0} r={MARK_RADIUS} />
        <Path color={colors.onFill} path={STAR} />
      </Group>
    </>
  );
}
