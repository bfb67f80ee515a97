import { turnBetween } from "@devotional/qiblih";
import { useStore } from "jotai";
import { useEffect } from "react";
import {
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { DialProps } from "./measures";

/** Critically damped, so the needle never overshoots; it trails by less than a tenth of a second. */
const SPRING = { mass: 1, stiffness: 625, damping: 50 };
const FADE_MS = 200;

/** Follows the heading on the UI thread, with no render for a sample. */
export function useDialMotion({ bearing, headingAtom, mood }: DialProps) {
  const store = useStore();
  const reduceMotion = useReducedMotion();
  /** Bearing minus heading, in degrees, unwound so that it never jumps at north. */
  const needle = useSharedValue(0);
  const presence = useSharedValue(0);
  const facing = useSharedValue(0);
  const doubt = useSharedValue(1);
  const duration = reduceMotion ? 0 : FADE_MS;

  useEffect(() => {
    let last: number | null = null;
    const follow = () => {
      const heading = store.get(headingAtom);
      if (heading === null) {
        last = null;
        presence.set(0);
        return;
      }
      const from = last ?? 0;
      const angle = from + turnBetween({ from, to: bearing - heading });
      needle.set(
        last === null || reduceMotion ? angle : withSpring(angle, SPRING)
      );
      if (last === null) {
        presence.set(withTiming(1, { duration }));
      }
      last = angle;
    };
    follow();
    return store.sub(headingAtom, follow);
  }, [store, headingAtom, bearing, reduceMotion, duration, needle, presence]);

  useEffect(() => {
    facing.set(withTiming(Number(mood === "facing"), { duration }));
    doubt.set(withTiming(Number(mood === "doubt"), { duration }));
  }, [mood, duration, facing, doubt]);

  return { needle, presence, facing, doubt };
}
