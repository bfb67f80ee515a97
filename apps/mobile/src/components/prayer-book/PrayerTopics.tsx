import { StackActions, useNavigation } from "@react-navigation/native";
import { Loading, QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useKeptPrayers } from "@/lib/db/marks";
import { usePrayerTopics } from "@/lib/db/prayers";
import { KEPT, LatestKeptPrayers } from "./KeptPrayers";
import { TopicGrid } from "./TopicGrid";

export function PrayerTopics() {
  const navigation = useNavigation();
  const topics = usePrayerTopics();
  const kept = useKeptPrayers();
  const open = (topic: string) =>
    navigation.dispatch(StackActions.push("PrayerBook", { topic }));
  return (
    <Screen title="Prayer book">
      <QueryState query={topics} what="the prayer book">
        {(all) =>
          // Kept prayers that came late would move the topics from under a thumb.
          kept.isPending ? (
            <Loading />
          ) : (
            <>
              <QueryState query={kept} what="your kept prayers">
                {(prayers) =>
                  prayers.length > 0 && (
                    <LatestKeptPrayers
                      onShowAll={() => open(KEPT)}
                      prayers={prayers}
                    />
                  )
                }
              </QueryState>
              <TopicGrid onOpen={open} topics={all} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
