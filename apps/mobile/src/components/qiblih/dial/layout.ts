import type { Guidance, Heading, Sighting } from "@devotional/qiblih";
import type { Atom } from "jotai";

/** The dial is drawn on a square of this side, about its centre, and scaled to fit. */
export const SIDE = 320;
export const FACE_RADIUS = 122;
/** The ring on which the star, the sun and the moon travel. */
export const ORBIT_RADIUS = 141;
export const MARK_RADIUS = 14;

export interface DialProps {
  bearing: number;
  headingAtom: Atom<Heading | null>;
  /** How much of the slow turn is done, from 0 to 1. */
  progress: number;
  sighting: Sighting | null;
  size: number;
  status: Guidance["kind"] | "unconfirmed";
}
