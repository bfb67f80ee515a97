import {
  formatQuery,
  MAX_HITS,
  MAX_QUERY_LENGTH,
  parseQuery,
  type SearchResult,
} from "@devotional/library/search";
import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import { Keyboard } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { useSearch } from "@/lib/db/search";
import { HitRow } from "./HitRow";
import { type Listing, unready } from "./listing";

const PROBLEMS = {
  "too-short": "Type at least two letters or digits to search.",
  "too-long": `That is more than ${MAX_QUERY_LENGTH} characters. A few words are enough.`,
};

function summaryOf({ hits, isCapped, isApproximate }: SearchResult): string {
  if (hits.length === 0) {
    return "";
  }
  const count = hits.length === 1 ? "1 result" : `${hits.length} results`;
  const summary = isCapped
    ? `Showing the first ${MAX_HITS}. Add a word to refine your search.`
    : count;
  return isApproximate
    ? `No passage has those exact words; these come closest. ${summary}`
    : summary;
}

export function useSearchListing(typed: string): Listing | null {
  const navigation = useNavigation();
  const parsed = parseQuery(typed);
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
  const { hits, query } = search.data;
  return {
    status: summaryOf(search.data),
    rows: hits.map((hit) => (
      <HitRow
        hit={hit}
        key={hit.paragraphId}
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate("Reader", {
            paragraphId: hit.paragraphId,
            search: formatQuery(query),
          });
        }}
        query={query}
      />
    )),
    empty: (
      <EmptyState
        icon={Search}
        message="Try fewer words, or another spelling. Accents and apostrophes do not matter."
        title="Nothing found"
      />
    ),
  };
}
