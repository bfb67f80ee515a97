import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Goes with `aria-live`, which iOS ignores: there, each new text is announced. */
export function useSpokenChange(text: string | null | undefined): void {
  const last = useRef(text);
  useEffect(() => {
    if (text && text !== last.current && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibility(text);
    }
    last.current = text;
  }, [text]);
}
