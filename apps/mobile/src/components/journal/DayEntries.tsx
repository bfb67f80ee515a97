import { useFocusEffect } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import { useCallback } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Group } from "@/components/ui/card";
import { ErrorState } from "@/components/ui/query-state";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useJournalLock } from "@/hooks/useJournalLock";
import { useToday } from "@/hooks/useMoment";
import { useEntries } from "@/lib/db/journal";
import { lockDevice } from "@/lib/device/lock";
import { EntryCard } from "./EntryCard";

function UnlockedEntries({
  date,
  hasLock,
}: {
  date: string;
  hasLock: boolean;
}) {
  const entries = useEntries({ date });
  const cards =
    entries.data?.pages.flatMap((page) => [...page.drafts, ...page.entries]) ??
    [];
  const isPrivate = hasLock && cards.length > 0;
  useFocusEffect(
    useCallback(
      () => (isPrivate ? lockDevice.hideFromSwitcher() : undefined),
      [isPrivate]
    )
  );

  if (entries.isError) {
    return (
      <ErrorState onRetry={() => entries.refetch()} what="this day’s entries" />
    );
  }
  return cards.length === 0 ? null : (
    <View className="gap-2">
      <Text className="px-1 pt-3" level={2} variant="label">
        Journal
      </Text>
      {cards.map((entry) => (
        <EntryCard entry={entry} key={entry.id} />
      ))}
      {entries.hasNextPage ? (
        <Button
          label="Show more"
          onPress={() => entries.fetchNextPage()}
          variant="plain"
        />
      ) : null}
    </View>
  );
}

/** One date's entries. While locked it reads nothing, not even whether there are any, and prompts only when tapped. */
export function DayEntries({ date }: { date: string }) {
  const { access, isOn, unlock } = useJournalLock();
  const today = useToday();
  if (access === "open") {
    return <UnlockedEntries date={date} hasLock={isOn} key={date} />;
  }
  return access === "checking" || date > today ? null : (
    <Group title="Journal">
      <Row
        caption="Unlock it to see this day’s entries"
        icon={Lock}
        onPress={unlock}
        title="Your journal is locked"
      />
    </Group>
  );
}
