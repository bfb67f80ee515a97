import { type Sighting, toRadians } from "@devotional/qiblih";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Circle, Group, Path, Text, useFont } from "@shopify/react-native-skia";
import { evenAngles, SKY_MARKS, spokes } from "../shapes";
import { FACE_RADIUS, MARK_RADIUS, ORBIT_RADIUS } from "./layout";
import type { DialColors } from "./useDialColors";

const RIM = FACE_RADIUS - 6;
const FINE_TICKS = spokes({ angles: evenAngles(72), from: RIM - 5, to: RIM });
const BOLD_TICKS = spokes({ angles: evenAngles(12), from: RIM - 10, to: RIM });
const LABEL_RADIUS = RIM - 23;
const LETTERS: Record<number, string | undefined> = {
  0: "N",
  90: "E",
  180: "S",
  270: "W",
};
/** Inter's capitals and digits stand this high, as a share of its size. */
const CAP_HEIGHT = 0.73;

function SightingMark({
  colors,
  kind,
  azimuth,
}: Sighting & { colors: DialColors }) {
  const { accent, path } = SKY_MARKS[kind];
  return (
    <Group
      color={colors[accent]}
      transform={[
        { rotate: toRadians(azimuth) },
        { translateY: -ORBIT_RADIUS },
      ]}
    >
      <Circle color={colors[`${accent}Wash`]} cx={0} cy={0} r={MARK_RADIUS} />
      <Path path={path} />
      <Path
        path={path}
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={1.4}
        style="stroke"
      />
    </Group>
  );
}

/** What is fixed to the Earth: the degrees, the four points and the sun or moon. North is up. */
export function CompassCard({
  colors,
  sighting,
}: {
  colors: DialColors;
  sighting: Sighting | null;
}) {
  const letterFont = useFont(Inter_600SemiBold, 17);
  const digitFont = useFont(Inter_500Medium, 10);
  return (
    <>
      <Path
        color={colors.edge}
        path={FINE_TICKS}
        strokeWidth={0.8}
        style="stroke"
      />
      <Path
        color={colors.inkSoft}
        path={BOLD_TICKS}
        strokeCap="round"
        strokeWidth={1.6}
        style="stroke"
      />
      {evenAngles(12).map((angle) => {
        const letter = LETTERS[angle];
        const font = letter ? letterFont : digitFont;
        if (!font) {
          return null;
        }
        const text = letter ?? String(angle);
        const width = font
          .getGlyphWidths(font.getGlyphIDs(text))
          .reduce((sum, glyph) => sum + glyph, 0);
        return (
          <Group key={angle} transform={[{ rotate: toRadians(angle) }]}>
            <Text
              color={letter ? colors.ink : colors.inkSoft}
              font={font}
              text={text}
              x={-width / 2}
              y={(font.getSize() * CAP_HEIGHT) / 2 - LABEL_RADIUS}
            />
          </Group>
        );
      })}
      {sighting ? <SightingMark colors={colors} {...sighting} /> : null}
    </>
  );
}
