import { type ContentDatabase, readPrayers } from "@devotional/library";
import { type Query, searchLibrary } from "@devotional/library/search";
import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";
import { content } from "./content";

/** A search that the user has typed past gives up its remaining statements. */
const until = (signal: AbortSignal): ContentDatabase => ({
  all: (sql, params) =>
    signal.aborted
      ? Promise.reject(new Error("A newer search replaced this one."))
      : content.all(sql, params),
});

/** With the prayers that the query names, which are listed as the prayer book lists them. */
async function search(db: ContentDatabase, query: Query) {
  const result = await searchLibrary(db, query);
  const named = result.hits.filter(({ isNamed }) => isNamed);
  const ids = named.map(({ paragraphId }) => paragraphId);
  return {
    ...result,
    prayers: ids.length > 0 ? await readPrayers(db, ids) : [],
  };
}

/** Each query has its own key, so a slow answer can never replace a newer one. */
export const useSearch = (query: Query | null) =>
  useQuery({
    queryKey: ["library", "search", query],
    queryFn: query ? ({ signal }) => search(until(signal), query) : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    gcTime: 0,
  });
