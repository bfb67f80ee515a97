import type { ContentDatabase } from "@devotional/library";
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

/** Each query has its own key, so a slow answer can never replace a newer one. */
export const useSearch = (query: Query | null) =>
  useQuery({
    queryKey: ["library", "search", query],
    queryFn: query
      ? ({ signal }) => searchLibrary(until(signal), query)
      : skipToken,
    placeholderData: query ? keepPreviousData : undefined,
    gcTime: 0,
  });
