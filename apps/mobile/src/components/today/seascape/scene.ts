import type { Mood, SkyState } from "@devotional/practice";

export interface Scene extends SkyState {
  mood: Mood;
}

/** The colour overhead. With "-low", it is the one at the horizon. */
export const skyColorOf = ({ phase, mood }: Scene) =>
  `sky-${mood === "solemn" ? "solemn" : phase}` as const;
