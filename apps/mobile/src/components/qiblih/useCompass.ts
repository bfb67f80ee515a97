import type { EarthField, Heading } from "@devotional/qiblih";
import { useIsFocused } from "@react-navigation/native";
import { atom, useSetAtom } from "jotai";
import { useEffect, useRef, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { compass } from "@/lib/device/compass/compass";
import { tickForAlignment } from "@/lib/device/haptics";
import { type CompassState, startCompass } from "./session";

const SETTLING: CompassState = { kind: "doubt", doubt: "settling" };

function onAppStateChange(notify: () => void) {
  const subscription = AppState.addEventListener("change", notify);
  return () => subscription.remove();
}

// "inactive" is a system prompt or the app switcher, behind which the dial still shows.
const isAppInFront = () => AppState.currentState !== "background";

export interface CompassOptions {
  bearing: number;
  field: EarthField;
  /** The name of the bearing's place, while the user may no longer be there. */
  unconfirmedPlace: string | null;
}

/** Runs the sensors while the screen is in front. Headings go to an atom, and render nothing. */
export function useCompass({
  bearing,
  field,
  unconfirmedPlace,
}: CompassOptions) {
  const [headingAtom] = useState(() => atom<Heading | null>(null));
  const setHeading = useSetAtom(headingAtom);
  const [sensed, setSensed] = useState(SETTLING);
  const isTickDue = useRef(false);
  const [isUnlocking, setIsUnlocking] = useState(false);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(onAppStateChange, isAppInFront);
  const isRunning = isFocused && isInFront && !isUnlocking;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const stop = startCompass({
      bearing,
      field,
      onArrival: () => {
        isTickDue.current = true;
      },
      onHeading: setHeading,
      onState: setSensed,
    });
    return () => {
      stop();
      setHeading(null);
      // What was true before the pause is not known to be true after it.
      setSensed((last) =>
        last.kind === "outage" && last.outage === "no-sensor" ? last : SETTLING
      );
    };
  }, [isRunning, bearing, field, setHeading]);

  const state: CompassState =
    sensed.kind === "facing" && unconfirmedPlace !== null
      ? { kind: "unconfirmed", placeName: unconfirmedPlace }
      : sensed;
  useEffect(() => {
    if (state.kind === "facing" && isTickDue.current) {
      isTickDue.current = false;
      tickForAlignment();
    }
  }, [state.kind]);

  const unlock = async () => {
    setIsUnlocking(true);
    await compass.unlock();
    setIsUnlocking(false);
  };
  return { state, headingAtom, unlock };
}
