import {
  formatWithoutYear,
  type HolyDay,
  observanceHour,
} from "@devotional/almanac";
import type { Programme } from "@devotional/library";
import { useAtomValue } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { SourceRow } from "@/components/scripture/SourceRow";
import { Group } from "@/components/ui/card";
import { Part } from "@/components/ui/part";
import { QueryState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { usePlace } from "@/hooks/usePlace";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useProgramme } from "@/lib/db/programmes";
import { zoneAtom } from "@/lib/store/moment";
import { Readings } from "./Readings";

function CustomaryTime({ holyDay }: { holyDay: HolyDay }) {
  const showTime = useTimeFormat();
  const hour = observanceHour({
    holyDay,
    place: usePlace(),
    zone: useAtomValue(zoneAtom),
  });
  if (!hour) {
    return null;
  }
  const day = formatWithoutYear(hour.date);
  return (
    <Group title="Customary time">
      <Row
        caption={`Observed about ${hour.custom}`}
        icon={Clock}
        title={hour.time ? `${day}, about ${showTime(hour.time)}` : day}
      />
    </Group>
  );
}

function Sections({ history, readings, reflection, sources }: Programme) {
  return (
    <>
      <View className="gap-9 px-1 py-4">
        <Part label="History">
          {history.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Part>
        <Part label="Readings">
          <Readings readings={readings} />
        </Part>
        <Part label="Reflection">
          <Text>{reflection}</Text>
        </Part>
      </View>
      <Group
        note="The history and the reflection are this app’s own words, not the Writings."
        title="Sources of the history"
      >
        {sources.map(({ citation, paragraphId }) => (
          <SourceRow
            key={citation}
            paragraphId={paragraphId}
            title={citation}
          />
        ))}
      </Group>
    </>
  );
}

export function ProgrammeView({ holyDay }: { holyDay: HolyDay }) {
  return (
    <>
      <CustomaryTime holyDay={holyDay} />
      <QueryState query={useProgramme(holyDay.id)} what="this day’s programme">
        {(programme) => <Sections {...programme} />}
      </QueryState>
    </>
  );
}
