import { type EntrySummary, searchDrafts } from "@devotional/storage/journal";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import Share from "lucide-react-native/icons/share";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { AnimatedList } from "@/components/ui/animated-list";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { Loading } from "@/components/ui/query-state";
import { TabTopBar } from "@/components/ui/top-bar";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { useDrafts, useEntries } from "@/lib/db/journal";
import { EntryCard } from "./EntryCard";
import { JournalHeader } from "./JournalHeader";
import { ReadFailure } from "./ReadFailure";
import { useExportJournal } from "./useExportJournal";

const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 };
// New entries and new results arrive at the top, and should be seen there.
const UNANCHORED = { disabled: true };

const renderEntry = ({ item }: { item: EntrySummary }) => (
  <View className="pb-3">
    <EntryCard
      entry={item}
      tag={item.isEarlierVersion ? "Earlier version" : undefined}
    />
  </View>
);

export function EntryList() {
  const [query, setQuery] = useState("");
  const sought = query.trim();
  const entries = useEntries(sought);
  const drafts = useDrafts();
  const exporting = useExportJournal();
  const { onScroll, titleOpacity } = useTitleOnScroll();
  const rows = useMemo(
    () => entries.data?.pages.flatMap((page) => page.entries) ?? [],
    [entries.data]
  );
  const draftRows = useMemo(
    () => searchDrafts(drafts.data ?? [], sought),
    [drafts.data, sought]
  );
  const isEmpty = rows.length + draftRows.length === 0 && !sought;

  const failed = [entries, drafts].find(({ isError }) => isError);

  function whenEmpty() {
    if (failed || draftRows.length > 0) {
      return null;
    }
    // Until a cleared search is answered, its empty result stands in.
    if (
      entries.isPending ||
      drafts.isPending ||
      (entries.isPlaceholderData && !sought)
    ) {
      return <Loading />;
    }
    if (sought) {
      return (
        <EmptyState
          icon={SearchX}
          message="Try fewer words, or another spelling."
          title="No entries found"
        />
      );
    }
    return (
      <EmptyState
        icon={NotebookPen}
        message="Answer today’s question, or write freely. Your words stay on this device."
        title="Write your first reflection"
      />
    );
  }

  return (
    <Page>
      <TabTopBar
        actions={
          <IconButton
            disabled={exporting.isPending || isEmpty}
            icon={Share}
            label="Export"
            onPress={() => exporting.write()}
          />
        }
        title="Journal"
        titleOpacity={titleOpacity}
      />
      <View className="w-full max-w-page flex-1 self-center">
        <AnimatedList
          contentContainerStyle={PADDING}
          data={rows}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          keyExtractor={({ id }) => id}
          ListEmptyComponent={whenEmpty()}
          ListFooterComponent={
            failed && <ReadFailure query={failed} what="your entries" />
          }
          ListHeaderComponent={
            <JournalHeader
              drafts={draftRows}
              entries={rows}
              onSearch={setQuery}
              query={query}
            />
          }
          maintainVisibleContentPosition={UNANCHORED}
          onEndReached={() => entries.fetchNextPage({ cancelRefetch: false })}
          onScroll={onScroll}
          renderItem={renderEntry}
        />
      </View>
    </Page>
  );
}
