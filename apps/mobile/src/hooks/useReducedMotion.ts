import { atom, useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";

// Shared, so that a sheet knows the answer as it opens: a browser's Modal that
// loses its animation midway never traps focus or answers Escape.
const isReducedAtom = atom(false);
isReducedAtom.onMount = (set) => {
  AccessibilityInfo.isReduceMotionEnabled().then(set, console.warn);
  const subscription = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    set
  );
  return () => subscription.remove();
};

/** Unlike Reanimated's hook, this follows a change and loads nothing at start-up. */
export const useReducedMotion = (): boolean => useAtomValue(isReducedAtom);
