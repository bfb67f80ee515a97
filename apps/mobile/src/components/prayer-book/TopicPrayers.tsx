import BookDashed from "lucide-react-native/icons/book-dashed";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { usePrayerTopic } from "@/lib/db/prayers";
import { PrayerRow } from "./PrayerRow";

export function TopicPrayers({ topicId }: { topicId: string }) {
  const query = usePrayerTopic(topicId);
  return (
    <Screen title={query.data?.title ?? "Prayers"}>
      <QueryState query={query} what="these prayers">
        {(topic) =>
          topic?.prayers.length ? (
            <View>
              {topic.prayers.map((prayer) => (
                <PrayerRow
                  key={prayer.id}
                  label={prayer.name}
                  prayer={prayer}
                  topicId={topicId}
                />
              ))}
            </View>
          ) : (
            <EmptyState
              icon={BookDashed}
              message="The library on this device has no prayers under this topic. Go back to choose another."
              title="Not in this edition"
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
