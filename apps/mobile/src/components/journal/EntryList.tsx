import type { EntrySummary } from "@devotional/storage/journal";
import type { FlashListRef } from "@shopify/flash-list";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import Share from "lucide-react-native/icons/share";
import { useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { AnimatedList } from "@/components/ui/animated-list";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { ErrorState, Loading } from "@/components/ui/query-state";
import { Text } from "@/components/ui/text";
import { TabTopBar } from "@/components/ui/top-bar";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { useEntries } from "@/lib/db/journal";
import { EntryCard } from "./EntryCard";
import { JournalHeader } from "./JournalHeader";
import { formatMonth, MonthPicker } from "./MonthPicker";
import { useExportJournal } from "./useExportJournal";

const PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 };
// New entries and new results arrive at the top, and should be seen there.
const UNANCHORED = { disabled: true };

/** An entry, or the heading of a month ("YYYY-MM"). */
type Item = EntrySummary | string;

const monthOf = (entry?: EntrySummary) => entry?.localDate.slice(0, 7) ?? "";

const withMonths = (entries: EntrySummary[]): Item[] =>
  entries.flatMap((entry, at) =>
    monthOf(entry) === monthOf(entries[at - 1])
      ? entry
      : [monthOf(entry), entry]
  );

const renderItem = ({ item }: { item: Item }) =>
  typeof item === "string" ? (
    <Text className="px-1 pt-3 pb-2" level={2} variant="label">
      {formatMonth(item)}
    </Text>
  ) : (
    <View className="pb-3">
      <EntryCard entry={item} />
    </View>
  );

export function EntryList() {
  const [query, setQuery] = useState("");
  const [fromMonth, setFromMonth] = useState<string>();
  const sought = query.trim();
  const entries = useEntries({ query: sought, fromMonth });
  const exporting = useExportJournal();
  const list = useRef<FlashListRef<Item>>(null);
  const { onScroll, titleOpacity } = useTitleOnScroll();
  const rows = useMemo(
    () => entries.data?.pages.flatMap((page) => page.entries) ?? [],
    [entries.data]
  );
  const items = useMemo(() => withMonths(rows), [rows]);
  const drafts = entries.data?.pages[0]?.drafts ?? [];
  const isEmpty = rows.length + drafts.length === 0 && !sought && !fromMonth;

  function jumpTo(month?: string) {
    setFromMonth(month);
    setQuery("");
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** A search covers every month. */
  function search(typed: string) {
    setQuery(typed);
    setFromMonth(undefined);
  }

  function whenEmpty() {
    if (entries.isError || drafts.length > 0 || fromMonth) {
      return null;
    }
    // Until a cleared search is answered, its empty result stands in.
    if (entries.isPending || (entries.isPlaceholderData && !sought)) {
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
          <>
            {rows.length > 0 ? (
              <MonthPicker current={monthOf(rows[0])} onChoose={jumpTo} />
            ) : null}
            <IconButton
              disabled={exporting.isPending || isEmpty}
              icon={Share}
              label="Export"
              onPress={() => exporting.write()}
            />
          </>
        }
        title="Journal"
        titleOpacity={titleOpacity}
      />
      <View className="w-full max-w-page flex-1 self-center">
        <AnimatedList
          contentContainerStyle={PADDING}
          data={items}
          getItemType={(item) => typeof item}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          keyExtractor={(item, at) =>
            typeof item === "string" ? `${item} ${at}` : item.id
          }
          ListEmptyComponent={whenEmpty()}
          ListFooterComponent={
            entries.isError ? (
              <ErrorState
                onRetry={() => entries.refetch()}
                what="your entries"
              />
            ) : null
          }
          ListHeaderComponent={
            <JournalHeader
              drafts={drafts}
              entries={rows}
              onSearch={search}
              onShowLatest={fromMonth ? () => jumpTo() : undefined}
              query={query}
            />
          }
          maintainVisibleContentPosition={UNANCHORED}
          onEndReached={() => entries.fetchNextPage({ cancelRefetch: false })}
          onScroll={onScroll}
          ref={list}
          renderItem={renderItem}
        />
      </View>
    </Page>
  );
}
