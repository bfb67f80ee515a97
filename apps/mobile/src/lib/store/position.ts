import { atom } from "jotai";

/** Whether the stored device position is where the user is now. Every launch begins not knowing. */
export type PositionStatus =
  | { tag: "checking" | "old" }
  | { tag: "located" | "confirmed"; at: number };

export const positionStatusAtom = atom<PositionStatus>({ tag: "checking" });

export const isPositionVerifiedAtom = atom(
  (get) => "at" in get(positionStatusAtom)
);
