import type { EarthField } from "@devotional/qiblih";
import { useIsFocused } from "@react-navigation/native";
import { atom, useSetAtom } from "jotai";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { compass } from "@/lib/device/compass/compass";
import { type CompassState, startCompass } from "./session";

const SETTLING: CompassState = { kind: "doubt", doubt: "settling" };

function onAppStateChange(notify: () => void) {
  const subscription = AppState.addEventListener("change", notify);
  return () => subscription.remove();
}

// "inactive" is a system prompt or the app switcher, behind which the dial still shows.
const isAppInFront = () => AppState.currentState !== "background";

/** Runs the sensors while the screen is in front. Headings go to an atom, and render nothing. */
export function useCompass({
  bearing,
  field,
}: {
  bearing: number;
  field: EarthField;
}) {
  const [headingAtom] = useState(() => atom<number | null>(null));
  const setHeading = useSetAtom(headingAtom);
  const [state, setState] = useState(SETTLING);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, isAppInFront);
  const runs = isFocused && isInFront && !isUnlocking;

  useEffect(() => {
    if (!runs) {
      return;
    }
    const stop = startCompass({
      bearing,
      field,
      onHeading: setHeading,
      onState: setState,
    });
    return () => {
      stop();
      setHeading(null);
      // What was true before the pause is not known to be true after it.
      setState((last) =>
        last.kind === "outage" && last.outage === "no-sensor" ? last : SETTLING
      );
    };
  }, [runs, bearing, field, setHeading]);

  const unlock = async () => {
    setIsUnlocking(true);
    await compass.unlock();
    setIsUnlocking(false);
  };
  return { state, headingAtom, unlock };
}
