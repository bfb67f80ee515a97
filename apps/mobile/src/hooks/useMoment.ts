import type { CivilDate } from "@devotional/almanac";
import type { Moment } from "@devotional/practice";
import { useAtomValue } from "jotai";
import { momentAtom, todayAtom } from "@/lib/store/moment";

export const useMoment = (): Moment => useAtomValue(momentAtom);

/** Renders again only when the date turns over. */
export const useToday = (): CivilDate => useAtomValue(todayAtom);
