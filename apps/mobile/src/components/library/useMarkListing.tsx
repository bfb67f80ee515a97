import type { MarkKind } from "@devotional/storage";
import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import Highlighter from "lucide-react-native/icons/highlighter";
import PenLine from "lucide-react-native/icons/pen-line";
import { MarkRow } from "@/components/marks/MarkRow";
import type { OpenMarks } from "@/components/marks/useMarksSheet";
import { EmptyState } from "@/components/ui/empty-state";
import { useMarkList } from "@/lib/db/marks";
import { type Listing, loadingOrError } from "./listing";

const EMPTY = {
  highlight: {
    icon: Highlighter,
    title: "No highlights yet",
    verb: "highlight it",
  },
  note: { icon: PenLine, title: "No notes yet", verb: "add a note" },
  bookmark: { icon: Bookmark, title: "No bookmarks yet", verb: "bookmark it" },
};

export function useMarkListing(
  kind: MarkKind | null,
  openMarks: OpenMarks
): Listing | null {
  const navigation = useNavigation();
  const marks = useMarkList(kind);
  if (!kind) {
    return null;
  }
  if (marks.isError || !marks.data) {
    return loadingOrError(marks, "your marks");
  }
  const { icon, title, verb } = EMPTY[kind];
  return {
    rows: marks.data.map((mark) => (
      <MarkRow
        key={mark.id}
        mark={mark}
        onChange={() => openMarks(mark, kind === "note" ? "note" : "choices")}
        onRead={() =>
          navigation.navigate("Reader", { paragraphId: mark.paragraphId })
        }
      />
    )),
    empty: (
      <EmptyState
        icon={icon}
        message={`Long-press a paragraph in any book, or tap the dots beside it, to ${verb}.`}
        title={title}
      />
    ),
    onEndReached: () =>
      marks.hasNextPage && marks.fetchNextPage({ cancelRefetch: false }),
  };
}
