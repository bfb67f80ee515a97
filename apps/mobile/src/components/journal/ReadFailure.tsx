import { isDamage } from "@devotional/storage";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/query-state";
import { storageErrorHint } from "@/lib/notify";

interface Props {
  query: { error: unknown; refetch: () => void };
  what: string;
}

/** Trying again does not mend a damaged file, so that is named instead. */
export function ReadFailure({ query: { error, refetch }, what }: Props) {
  return isDamage(error) ? (
    <EmptyState
      icon={CircleAlert}
      message={storageErrorHint(error)}
      title={`Could not open ${what}`}
    />
  ) : (
    <ErrorState onRetry={() => refetch()} what={what} />
  );
}
