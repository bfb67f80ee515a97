import { FAST_EXEMPTIONS } from "@devotional/almanac/calendar";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { SourceRow } from "@/components/scripture/SourceRow";
import { Group } from "@/components/ui/card";
import { QueryState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { citedTextQuery } from "@/lib/db/day-plan";

export function FastLinks() {
  const navigation = useNavigation();
  const query = useQuery(citedTextQuery(FAST_EXEMPTIONS.reference));
  return (
    <QueryState query={query} what="the texts for the Fast">
      {(exemptions) => (
        <Group title="For the Fast">
          <Row
            onPress={() =>
              navigation.navigate("PrayerBook", { topic: "the-fast" })
            }
            title="Prayers for the Fast"
          />
          <SourceRow
            caption={FAST_EXEMPTIONS.citation}
            paragraphId={exemptions?.piece?.paragraphs[0]?.id}
            title="Exemptions from fasting"
          />
        </Group>
      )}
    </QueryState>
  );
}
