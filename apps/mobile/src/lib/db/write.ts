import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { notifyFailure } from "@/lib/notify";

interface Options<Input> {
  /** Completes "Could not …", such as "save that setting". */
  action: string;
  /** Writes, then updates or invalidates the queries that it outdates. */
  run: (input: Input) => Promise<unknown>;
  /** An autosave reports only the first of a run of failures, and background work none. */
  toast?: "each" | "first" | "none";
}

/**
 * The one way to write. `write` never rejects: it resolves to whether it worked,
 * and a failure becomes a toast while the screen keeps its state.
 */
export function useWrite<Input = void>({
  action,
  run,
  toast = "each",
}: Options<Input>) {
  const failures = useRef(0);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess() {
      failures.current = 0;
    },
    onError(error) {
      failures.current += 1;
      console.warn(`Could not ${action}`, error);
      if (toast === "each" || (toast === "first" && failures.current === 1)) {
        notifyFailure(
          `Could not ${action}. Check that this device has free space, then try again.`
        );
      }
    },
    // The input may be journal text, which must not stay in the cache.
    gcTime: 0,
  });
  const write = useCallback(
    (input: Input) =>
      mutateAsync(input).then(
        () => true,
        () => false
      ),
    [mutateAsync]
  );
  return { write, isPending };
}
