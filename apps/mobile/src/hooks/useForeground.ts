import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs `onReturn` each time the app comes back to the front. */
export function useForeground(onReturn: () => void): void {
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        handleReturn();
      }
    });
    return () => subscription.remove();
  }, []);
}
