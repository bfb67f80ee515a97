import type { MarkKind } from "@devotional/storage";
import { useState } from "react";
import { Platform, View } from "react-native";
import { useMarkListing } from "@/components/library/useMarkListing";
import { useSearchListing } from "@/components/library/useSearchListing";
import { useShelfListing } from "@/components/library/useShelfListing";
import { useMarksSheet } from "@/components/marks/useMarksSheet";
import { AnimatedList } from "@/components/ui/animated-list";
import { Page } from "@/components/ui/page";
import { LargeTitle } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { TabTopBar } from "@/components/ui/top-bar";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { useShelves } from "@/lib/db/library";

const FILTERS = [
  { value: "book", label: "Books" },
  { value: "highlight", label: "Highlights" },
  { value: "note", label: "Notes" },
  { value: "bookmark", label: "Bookmarks" },
] as const;

// A browser dismisses on every scroll, even one caused by typing.
const DISMISS = Platform.OS === "web" ? "none" : "on-drag";

export function LibraryScreen() {
  const [typed, setTyped] = useState("");
  const [filter, setFilter] = useState<MarkKind | "book">("book");
  const { onScroll, titleOpacity } = useTitleOnScroll();
  const isStarter = useShelves().data?.edition === "starter";
  const { open, sheet } = useMarksSheet();

  const results = useSearchListing(typed, open);
  const marks = useMarkListing(filter === "book" ? null : filter, open);
  const shelves = useShelfListing();
  const { rows, status, empty, footer, onEndReached } =
    results ?? marks ?? shelves;

  return (
    <Page>
      <TabTopBar title="Library" titleOpacity={titleOpacity} />
      <View className="w-full max-w-page flex-1 self-center">
        <AnimatedList
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
          data={rows}
          keyboardDismissMode={DISMISS}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={empty}
          ListFooterComponent={footer}
          ListHeaderComponent={
            <View className="gap-3 pt-1 pb-3">
              <LargeTitle
                subtitle={isStarter ? "Starter edition" : undefined}
                title="Library"
              />
              <SearchField
                label="Search the library"
                onChangeText={setTyped}
                value={typed}
              />
              {results ? (
                <Text
                  aria-live="polite"
                  className="px-1"
                  role="status"
                  variant="caption"
                >
                  {status}
                </Text>
              ) : (
                <Segmented
                  label="Show"
                  onChange={setFilter}
                  options={FILTERS}
                  value={filter}
                />
              )}
            </View>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          onScroll={onScroll}
          renderItem={({ item }) => item}
        />
      </View>
      {sheet}
    </Page>
  );
}
