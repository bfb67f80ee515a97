import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { EmptyState } from "./empty-state";

export function Loading() {
  return (
    <View aria-label="Loading" className="gap-3 py-4" role="progressbar">
      <View className="h-4 rounded-full bg-well" />
      <View className="h-4 w-11/12 rounded-full bg-well" />
      <View className="h-4 w-2/3 rounded-full bg-well" />
    </View>
  );
}

interface ErrorProps {
  onRetry: () => void;
  /** Completes "Could not open …". */
  what: string;
}

export function ErrorState({ what, onRetry }: ErrorProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      message="Nothing that you saved has been changed."
      title={`Could not open ${what}`}
    >
      <Button label="Try again" onPress={onRetry} variant="outline" />
    </EmptyState>
  );
}

interface Props<Data> {
  children: (data: Data) => ReactNode;
  query: UseQueryResult<Data>;
  what: string;
}

/** Shows a query's loading and error states, and hands its data on. */
export function QueryState<Data>({ query, what, children }: Props<Data>) {
  if (query.isPending) {
    return <Loading />;
  }
  if (query.isError) {
    return <ErrorState onRetry={() => query.refetch()} what={what} />;
  }
  return children(query.data);
}
