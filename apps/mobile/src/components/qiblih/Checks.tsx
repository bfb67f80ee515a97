import {
  type EarthField,
  isTooWeak,
  magneticBearing,
  type SunCheck,
} from "@devotional/qiblih";
import Compass from "lucide-react-native/icons/compass";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColor } from "@/lib/theme/colors";
import { arc, polar, spokes } from "./shapes";
import { QiblihMark, SunMark } from "./svg-marks";
import { declinationNote, sunAdviceFor } from "./words";

const RING = 36;

/** Seen from above, with the sun straight ahead. */
function SunDiagram({ turn }: { turn: number }) {
  const action = useColor("action");
  return (
    <View aria-hidden>
      <Svg height={96} viewBox="-48 -48 96 96" width={96}>
        <Circle fill="none" r={RING} stroke={useColor("hairline")} />
        <Path
          d={`${arc(15, turn)}L0 0Z`}
          fill={useColor("action-wash")}
          stroke={action}
          strokeWidth={0.6}
        />
        <Path
          d={spokes({ angles: [0], from: 0, to: RING })}
          stroke={useColor("dawn")}
          strokeWidth={1.5}
        />
        <Path
          d={spokes({ angles: [turn], from: 0, to: RING })}
          stroke={action}
          strokeWidth={2}
        />
        <Circle fill={useColor("ink")} r={3.5} />
        <SunMark {...polar(RING, 0)} />
        <QiblihMark {...polar(RING, turn)} />
      </Svg>
    </View>
  );
}

interface Props {
  bearing: number;
  field: EarthField;
  sun: SunCheck;
}

/** Ways to find the Qiblih that owe nothing to the phone's sensors. */
export function Checks({ bearing, field, sun }: Props) {
  const { title, message } = sunAdviceFor(sun);
  return (
    <Group title="Check it yourself">
      {sun.kind === "up" ? (
        <View className="flex-row flex-wrap items-center gap-3 p-4">
          <SunDiagram turn={sun.turn} />
          <View className="grow basis-36 gap-1">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{message}</Text>
          </View>
        </View>
      ) : (
        <Row accent="dawn" caption={message} icon={Sun} title={title} />
      )}
      {isTooWeak(field) ? null : (
        <Row
          caption={declinationNote(field.declination)}
          icon={Compass}
          title={`Set a hand compass to ${magneticBearing({ bearing, field })}°`}
        />
      )}
    </Group>
  );
}
