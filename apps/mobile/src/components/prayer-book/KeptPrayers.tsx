import type { Prayer } from "@devotional/library";
import { FlashList } from "@shopify/flash-list";
import Bookmark from "lucide-react-native/icons/bookmark";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Page } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useKeptPrayers } from "@/lib/db/marks";
import { PrayerRow } from "./PrayerRow";

/** The topic id of the user's own list. */
export const KEPT = "kept";
/** Few enough that the first topics stay on the first screen. */
const MAX_ABOVE_TOPICS = 2;

const keptRow = (prayer: Prayer) => (
  <PrayerRow key={prayer.id} label={prayer.citation} prayer={prayer} />
);

interface LatestProps {
  onShowAll: () => void;
  prayers: Prayer[];
}

export function LatestKeptPrayers({ prayers, onShowAll }: LatestProps) {
  return (
    <View>
      <Text className="px-1 pt-3 pb-2" level={2} variant="label">
        Kept
      </Text>
      {prayers.slice(0, MAX_ABOVE_TOPICS).map(keptRow)}
      {prayers.length > MAX_ABOVE_TOPICS && (
        <Button
          label={`All ${prayers.length} kept prayers`}
          onPress={onShowAll}
          variant="outline"
        />
      )}
    </View>
  );
}

export function KeptPrayers() {
  const kept = useKeptPrayers();
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <TopBar title="Kept prayers" />
      <View className="w-full max-w-page flex-1 self-center">
        <FlashList
          contentContainerStyle={{ padding: 16, paddingBottom: bottom + 16 }}
          data={kept.data}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <QueryState query={kept} what="your kept prayers">
              {() => (
                <EmptyState
                  icon={Bookmark}
                  message="Tap Keep beside any prayer to find it here."
                  title="No kept prayers"
                />
              )}
            </QueryState>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => keptRow(item)}
        />
      </View>
    </Page>
  );
}
