import type { HolyDay } from "@devotional/almanac";
import type { Programme } from "@devotional/library";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Group } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useProgramme } from "@/lib/db/programmes";

const ONLY_IN_FULL = "In the full library";

function Sections({ programme }: { programme: Programme }) {
  const navigation = useNavigation();
  const opening = (paragraphId?: string | null) =>
    paragraphId
      ? () => navigation.navigate("Reader", { paragraphId })
      : undefined;
  const { customaryTime, history, readings, reflection, sources } = programme;
  return (
    <>
      {customaryTime ? (
        <Group title="Customary time">
          <Text className="p-4">{customaryTime}</Text>
        </Group>
      ) : null}
      <Group title="History">
        <View className="gap-3 p-4">
          {history.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </View>
      </Group>
      <Group title="Readings">
        {readings.map(({ title, author, citation, start }) => (
          <Row
            caption={[author, citation, ...(start ? [] : [ONLY_IN_FULL])].join(
              "\n"
            )}
            key={`${title} ${citation}`}
            onPress={opening(start?.paragraphId)}
            title={title}
          />
        ))}
      </Group>
      <Group title="Reflection">
        <Text className="p-4">{reflection}</Text>
      </Group>
      <Group
        note="The history and the reflection are this app’s own words, not the Writings."
        title="Sources of the history"
      >
        {sources.map(({ citation, paragraphId }) => (
          <Row
            caption={paragraphId ? undefined : ONLY_IN_FULL}
            key={citation}
            onPress={opening(paragraphId)}
            title={citation}
          />
        ))}
      </Group>
    </>
  );
}

export function ProgrammeView({ holyDay }: { holyDay: HolyDay }) {
  const query = useProgramme(holyDay.id);
  return (
    <QueryState query={query} what="this day’s programme">
      {(programme) => <Sections programme={programme} />}
    </QueryState>
  );
}
