import { Debouncer } from "@tanstack/pacer/debouncer";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStorage } from "@/lib/db/storage";

const QUIET_MS = 10_000;

/** Looks once for damage that raises no error. It waits for a lull, since it holds up other reads and writes. */
export function useDamageCheck(): void {
  const storage = useStorage();
  const client = useQueryClient();
  useEffect(() => {
    const check = new Debouncer(
      () => {
        unsubscribe();
        storage.repair().catch(console.warn);
      },
      { wait: QUIET_MS }
    );
    const unsubscribe = client.getQueryCache().subscribe(({ type }) => {
      if (type === "updated") {
        check.maybeExecute();
      }
    });
    check.maybeExecute();
    return () => {
      unsubscribe();
      check.cancel();
    };
  }, [client, storage]);
}
