import { KEPT, KeptPrayers } from "@/components/prayer-book/KeptPrayers";
import { PrayerTopics } from "@/components/prayer-book/PrayerTopics";
import { TopicPrayers } from "@/components/prayer-book/TopicPrayers";
import type { ScreenProps } from "@/lib/routes";

export function PrayerBookScreen({ route }: ScreenProps<"PrayerBook">) {
  const topic = route.params?.topic;
  if (topic === KEPT) {
    return <KeptPrayers />;
  }
  return topic ? <TopicPrayers topicId={topic} /> : <PrayerTopics />;
}
