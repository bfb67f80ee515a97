import { atom } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { readHourCycle, readMoment } from "@/lib/device/clock";

/** The time as screens see it: renewed each minute and on coming to the front. */
export const momentAtom = atomWithLazy(readMoment);

export const hourCycleAtom = atomWithLazy(readHourCycle);

export const todayAtom = atom((get) => get(momentAtom).date);
export const zoneAtom = atom((get) => get(momentAtom).zone);
export const utcOffsetAtom = atom((get) => get(momentAtom).utcOffsetMinutes);
