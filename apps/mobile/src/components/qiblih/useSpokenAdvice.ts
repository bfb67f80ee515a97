import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";
import type { CompassState } from "./session";
import { compassAdvice } from "./words";

/** Speech is slower than turning, so news waits this long and only the latest is said. */
const PAUSE_MS = 1500;
const WORTH_SAYING_DEGREES = 5;

function isNews(state: CompassState, said: CompassState) {
  return state.kind === "turn" && said.kind === "turn"
    ? Math.abs(state.turn - said.turn) >= WORTH_SAYING_DEGREES
    : compassAdvice(state).title !== compassAdvice(said).title;
}

/** Keeps a screen reader politely informed. Returns props for the view that shows the advice. */
export function useSpokenAdvice(state: CompassState): ViewProps {
  const [said, setSaid] = useState(state);
  const hasNews = isNews(state, said);
  const isUrgent = state.kind === "facing";

  const say = useEffectEvent(() => {
    setSaid(state);
    if (Platform.OS !== "web") {
      const { title, message } = compassAdvice(state);
      const needsHelp = state.kind === "doubt" || state.kind === "outage";
      AccessibilityInfo.announceForAccessibilityWithOptions(
        needsHelp ? `${title}. ${message}` : title,
        { queue: true }
      );
    }
  });
  useEffect(() => {
    if (hasNews) {
      const pause = setTimeout(say, isUrgent ? 0 : PAUSE_MS);
      return () => clearTimeout(pause);
    }
  }, [hasNews, isUrgent]);

  // A browser has no announcements, but holds back a live region while it is busy.
  return Platform.OS === "web"
    ? { role: "status", "aria-live": "polite", "aria-busy": hasNews }
    : {};
}
