import { atom, createStore, useAtom } from "jotai";
import { useEffect } from "react";
import { View } from "react-native";

const DOUBLE_TAP_MS = 400;
/** How far the second tap of a double tap may stray from the first. */
const SLOP = 24;

interface Point {
  pageX: number;
  pageY: number;
}

/** Where a control has just been tapped. `DoubleTapShield` clears it. */
const recentTapAtom = atom<Point | null>(null);
// Its own store, because the browser's confirm dialog is outside the app's Provider.
const store = createStore();

/** Whether a press is the second half of a double tap. */
export function isSecondTap(tap?: Point): boolean {
  const first = store.get(recentTapAtom);
  return Boolean(
    first &&
      tap &&
      Math.abs(tap.pageX - first.pageX) < SLOP &&
      Math.abs(tap.pageY - first.pageY) < SLOP
  );
}

export function recordTap(tap?: Point): void {
  // A press by keyboard or screen reader has no position.
  if (tap?.pageX) {
    store.set(recentTapAtom, { pageX: tap.pageX, pageY: tap.pageY });
  }
}

/**
 * Covers the spot just tapped, so that a double tap neither undoes its first tap nor
 * presses whatever took the control's place. Each window needs one, as its last child.
 */
export function DoubleTapShield() {
  const [tap, setTap] = useAtom(recentTapAtom, { store });
  useEffect(() => {
    if (tap) {
      const timer = setTimeout(() => setTap(null), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [tap, setTap]);
  return tap ? (
    <View
      aria-hidden
      className="absolute web:select-none"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        left: tap.pageX - SLOP,
        top: tap.pageY - SLOP,
        width: 2 * SLOP,
        height: 2 * SLOP,
      }}
    />
  ) : null;
}
