import type { Atom } from "jotai";

/** The dial is drawn on a square of this side, about its centre, and scaled to fit. */
export const SIDE = 320;
export const FACE_RADIUS = 122;
/** The ring on which the star and the sun travel. */
export const ORBIT_RADIUS = 141;
export const MARK_RADIUS = 14;

export interface DialProps {
  bearing: number;
  headingAtom: Atom<number | null>;
  mood: "turn" | "facing" | "doubt";
  size: number;
  sunAzimuth: number | null;
}
