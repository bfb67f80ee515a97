import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Unlike Reanimated's hook, this follows a change and loads nothing at start-up. */
export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced, console.warn);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsReduced
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}
