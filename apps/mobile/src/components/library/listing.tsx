import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ErrorState, Loading } from "@/components/ui/query-state";

/**
 * What the Library's list shows. Books, marks and results share one list, so
 * that the search field in its header keeps the keyboard as they change.
 */
export interface Listing {
  empty?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  /** Elements are cheap to make; only those on screen are rendered. */
  rows: ReactElement[];
  /** A line above the rows, which screen readers announce. */
  status?: string;
}

export const loadingOrError = (
  query: Pick<UseQueryResult, "isError"> & { refetch: () => unknown },
  what: string
): Listing => ({
  rows: [],
  empty: query.isError ? (
    <ErrorState onRetry={() => query.refetch()} what={what} />
  ) : (
    <Loading />
  ),
});
