import { useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo, Platform, type ViewProps } from "react-native";
import { spokenAdvice, TURN_WORKED } from "./advice";
import type { CompassState } from "./session";

/** Speech is slower than turning, so a change waits this long and only the latest is said. */
const PAUSE_MS = 1500;
const MIN_CHANGE_DEGREES = 5;

const turnWorked = (state: CompassState) =>
  "turnWorked" in state && state.turnWorked;

function differs(state: CompassState, said: CompassState) {
  return state.kind === "turn" && said.kind === "turn"
    ? Math.abs(state.turn - said.turn) >= MIN_CHANGE_DEGREES
    : spokenAdvice(state) !== spokenAdvice(said);
}

/** Announces the advice to a screen reader. Returns props for the view that shows the advice. */
export function useSpokenAdvice(state: CompassState): ViewProps {
  const [said, setSaid] = useState(state);
  const hasChanged = differs(state, said);
  const isUrgent = state.kind === "facing";

  const say = useEffectEvent(() => {
    setSaid(state);
    if (Platform.OS !== "web") {
      const verdict =
        turnWorked(state) && !turnWorked(said) ? `${TURN_WORKED} ` : "";
      AccessibilityInfo.announceForAccessibilityWithOptions(
        verdict + spokenAdvice(state),
        { queue: true }
      );
    }
  });
  useEffect(() => {
    if (hasChanged) {
      const pause = setTimeout(say, isUrgent ? 0 : PAUSE_MS);
      return () => clearTimeout(pause);
    }
  }, [hasChanged, isUrgent]);

  // A browser has no announcements, but holds back a live region while it is busy.
  return Platform.OS === "web"
    ? { role: "status", "aria-live": "polite", "aria-busy": hasChanged }
    : {};
}
