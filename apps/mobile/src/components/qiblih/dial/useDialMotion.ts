import { turnBetween } from "@devotional/qiblih";
import { useStore } from "jotai";
import { useEffect } from "react";
import {
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import type { DialProps } from "./layout";

/** Critically damped, so the needle never overshoots; it trails by less than a tenth of a second. */
const SPRING = { mass: 1, stiffness: 625, damping: 50 };
const FADE_MS = 200;

/** Follows the heading on the UI thread, with no render for a sample. */
export function useDialMotion({
  bearing,
  headingAtom,
  progress,
  status,
}: DialProps) {
  const store = useStore();
  const reduceMotion = useReducedMotion();
  /** Bearing minus heading, in degrees, unwound so that it never jumps at north. */
  const needle = useSharedValue(0);
  const presence = useSharedValue(0);
  const facing = useSharedValue(0);
  const doubt = useSharedValue(1);
  const margin = useSharedValue(0);
  const ring = useSharedValue(0);
  const ringEnd = useSharedValue(0);
  const duration = reduceMotion ? 0 : FADE_MS;

  useEffect(() => {
    let last: number | null = null;
    const follow = () => {
      const reading = store.get(headingAtom);
      if (reading === null) {
        last = null;
        presence.set(0);
        return;
      }
      const from = last ?? 0;
      const angle = from + turnBetween({ from, to: bearing - reading.heading });
      const isInstant = last === null || reduceMotion;
      const towards = (value: number) =>
        isInstant ? value : withSpring(value, SPRING);
      needle.set(towards(angle));
      margin.set(towards(reading.margin));
      if (last === null) {
        presence.set(withTiming(1, { duration }));
      }
      last = angle;
    };
    follow();
    return store.sub(headingAtom, follow);
  }, [
    store,
    headingAtom,
    bearing,
    reduceMotion,
    duration,
    needle,
    margin,
    presence,
  ]);

  useEffect(() => {
    const fade = (isOn: boolean) => withTiming(Number(isOn), { duration });
    facing.set(fade(status === "facing"));
    doubt.set(fade(status === "doubt" || status === "slow-turn"));
    ring.set(fade(status === "slow-turn"));
  }, [status, duration, facing, doubt, ring]);

  useEffect(() => {
    ringEnd.set(withTiming(progress, { duration }));
  }, [progress, duration, ringEnd]);

  return { needle, presence, facing, doubt, margin, ring, ringEnd };
}
