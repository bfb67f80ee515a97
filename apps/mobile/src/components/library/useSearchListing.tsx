import {
  MAX_HITS,
  parseQuery,
  type SearchResult,
} from "@devotional/library/search";
import Search from "lucide-react-native/icons/search";
import { useMemo } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { useEdition } from "@/lib/db/library";
import { useSearch } from "@/lib/db/search";
import { HitRow } from "./HitRow";
import { type Listing, unready } from "./listing";

const PROBLEMS = {
  "too-short": "Type at least two letters or digits to search.",
  "too-long": "That is too long to search for. One paragraph is enough.",
};

const NOTHING_FOUND =
  "Try fewer words, a reference such as “Gleanings 27”, or a need such as “prayer for healing”.";
const ONLY_THREE_BOOKS =
  "Only the starter edition’s three books were searched: The Hidden Words, Gleanings, and Prayers and Meditations.";

function summaryOf(result: SearchResult): string {
  const { hits, corrections, isCapped, isApproximate } = result;
  if (hits.length === 0) {
    return "";
  }
  const count = hits.length === 1 ? "1 result" : `${hits.length} results`;
  return [
    ...corrections.map(
      ({ typed, meant }) => `Searched for “${meant}” instead of “${typed}”.`
    ),
    ...(isApproximate
      ? ["No passage has those exact words; these come closest."]
      : []),
    isCapped
      ? `Showing the first ${MAX_HITS}. Add a word to refine your search.`
      : count,
  ].join(" ");
}

export function useSearchListing(typed: string): Listing | null {
  const isStarter = useEdition().data === "starter";
  const parsed = useMemo(() => parseQuery(typed), [typed]);
  const search = useSearch(typeof parsed === "string" ? null : parsed);
  if (typed.trim() === "") {
    return null;
  }
  if (typeof parsed === "string") {
    return { rows: [], status: PROBLEMS[parsed] };
  }
  if (!search.data) {
    return unready(search, "the library");
  }
  const { hits, prayers, query } = search.data;
  return {
    status: summaryOf(search.data),
    rows: hits.map((hit) => (
      <HitRow
        hit={hit}
        key={hit.paragraphId}
        prayer={prayers.find(
          ({ firstParagraphId }) => firstParagraphId === hit.paragraphId
        )}
        query={query}
      />
    )),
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
