import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { usePrayerTopics } from "@/lib/db/prayers";
import { TopicGrid } from "./TopicGrid";

export function PrayerTopics() {
  return (
    <Screen title="Prayers">
      <QueryState query={usePrayerTopics()} what="the prayer book">
        {(topics) => <TopicGrid topics={topics} />}
      </QueryState>
    </Screen>
  );
}
