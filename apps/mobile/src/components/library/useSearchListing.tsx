import type { Prayer } from "@devotional/library";
import {
  MAX_HITS,
  parseQuery,
  type SearchResult,
} from "@devotional/library/search";
import Search from "lucide-react-native/icons/search";
import { useMemo } from "react";
import type { OpenMarks } from "@/components/marks/useMarksSheet";
import { EmptyState } from "@/components/ui/empty-state";
import { useEdition } from "@/lib/db/library";
import { useNoteSearch } from "@/lib/db/marks";
import { useSearch } from "@/lib/db/search";
import { FoundNotes } from "./FoundNotes";
import { HitRow } from "./HitRow";
import { type Listing, loadingOrError } from "./listing";

const PROBLEMS = {
  "too-short": "Type at least two letters or digits to search.",
  "too-long": "That is too long to search for. One paragraph is enough.",
};

const NOTHING_FOUND =
  "Try fewer words, a reference such as “Gleanings 27”, or a need such as “prayer for healing”.";
const ONLY_THREE_BOOKS =
  "Only the starter edition’s three books were searched: The Hidden Words, Gleanings, and Prayers and Meditations.";

function summaryOf(
  result: SearchResult & { prayers: Prayer[] },
  noteCount: number
): string {
  const { hits, prayers, corrections, isCapped, isApproximate } = result;
  const total = hits.length + noteCount;
  if (total === 0) {
    return "";
  }
  const count = total === 1 ? "1 result" : `${total} results`;
  const sentences = [
    ...corrections.map(
      ({ typed, meant }) =>
        `Searched the library for “${meant}” instead of “${typed}”.`
    ),
    ...(isApproximate
      ? ["No passage has those exact words; these come closest."]
      : []),
    ...(prayers.length > 1 ? ["Prayers on this topic come first."] : []),
    isCapped
      ? `Showing the first ${MAX_HITS}. Add a word to refine your search.`
      : `${count}.`,
  ];
  return sentences.length === 1 && !isCapped ? count : sentences.join(" ");
}

export function useSearchListing(
  typed: string,
  openMarks: OpenMarks
): Listing | null {
  const isStarter = useEdition().data === "starter";
  const parsed = useMemo(() => parseQuery(typed), [typed]);
  const search = useSearch(typeof parsed === "string" ? null : parsed);
  const noteSearch = useNoteSearch(typeof parsed === "string" ? "" : typed);
  if (typed.trim() === "") {
    return null;
  }
  if (typeof parsed === "string") {
    return { rows: [], status: PROBLEMS[parsed] };
  }
  if (!search.data) {
    return loadingOrError(search, "the library");
  }
  const { hits, prayers, query } = search.data;
  const notes = noteSearch.data ?? [];
  if (
    hits.length + notes.length === 0 &&
    (noteSearch.isFetching || noteSearch.isError)
  ) {
    return loadingOrError(noteSearch, "your notes");
  }
  const rows = hits.map((hit) => (
    <HitRow
      hit={hit}
      key={hit.paragraphId}
      prayer={prayers.find(
        ({ firstParagraphId }) => firstParagraphId === hit.paragraphId
      )}
      query={query}
    />
  ));
  if (notes.length > 0) {
    const namedCount = hits.filter(({ isNamed }) => isNamed).length;
    rows.splice(
      namedCount,
      0,
      <FoundNotes
        hasHitsBelow={hits.length > namedCount}
        key="notes"
        notes={notes}
        openMarks={openMarks}
      />
    );
  }
  return {
    status: summaryOf(search.data, notes.length),
    rows,
    empty: (
      <EmptyState
        icon={Search}
        message={
          isStarter ? `${ONLY_THREE_BOOKS} ${NOTHING_FOUND}` : NOTHING_FOUND
        }
        title="Nothing found"
      />
    ),
  };
}
