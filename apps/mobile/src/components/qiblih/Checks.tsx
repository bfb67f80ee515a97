import {
  type EarthField,
  isTooWeak,
  magneticBearing,
  type Sighting,
  type SkyCheck,
} from "@devotional/qiblih";
import Compass from "lucide-react-native/icons/compass";
import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useColor } from "@/lib/theme/colors";
import { declinationNote, skyAdvice } from "./advice";
import { arc, polar, SKY_MARKS, spokes } from "./shapes";
import { QiblihMark, SkyMark } from "./svg-marks";

const RING = 36;

/** Seen from above, with the sun or moon straight ahead. */
function SightingDiagram({ kind, turn }: Sighting) {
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
          stroke={useColor(SKY_MARKS[kind].accent)}
          strokeWidth={1.5}
        />
        <Path
          d={spokes({ angles: [turn], from: 0, to: RING })}
          stroke={action}
          strokeWidth={2}
        />
        <Circle fill={useColor("ink")} r={3.5} />
        <SkyMark kind={kind} {...polar(RING, 0)} />
        <QiblihMark {...polar(RING, turn)} />
      </Svg>
    </View>
  );
}

interface Props {
  bearing: number;
  field: EarthField;
  sky: SkyCheck;
}

/** Ways to find the Qiblih that owe nothing to the phone's sensors. */
export function Checks({ bearing, field, sky }: Props) {
  const { title, message } = skyAdvice(sky);
  return (
    <Group title="Check it yourself">
      {"azimuth" in sky ? (
        <View className="flex-row flex-wrap items-center gap-3 p-4">
          <SightingDiagram {...sky} />
          <View className="grow basis-36 gap-1">
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{message}</Text>
          </View>
        </View>
      ) : (
        <Row
          accent={sky.kind === "dark" ? "dusk" : "dawn"}
          caption={message}
          icon={sky.kind === "dark" ? Moon : Sun}
          title={title}
        />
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
