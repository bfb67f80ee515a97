import { useCallback, useEffect } from "react";
import { useForeground } from "@/hooks/useForeground";
import { useUpdatePosition } from "@/hooks/useUpdatePosition";

const REFRESH_INTERVAL_MS = 10 * 60_000;

/** Keeps a device position current, so that a traveller's times and bearing follow. */
export function useFollowPosition(): void {
  const updatePosition = useUpdatePosition();
  const follow = useCallback(
    () => updatePosition({ ask: false }),
    [updatePosition]
  );

  useEffect(() => {
    follow();
    const timer = setInterval(follow, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [follow]);
  useForeground(follow);
}
