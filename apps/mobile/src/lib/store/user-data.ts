import { type Completion, countStreak, keptDaysOf } from "@devotional/practice";
import {
  DEFAULT_SETTINGS,
  listDevotionDays,
  readSettings,
  type Settings,
  type Storage,
} from "@devotional/storage";
import { atom } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { recallSettings } from "@/lib/device/last-settings";
import { todayAtom, utcOffsetAtom } from "./moment";

export const storageAtom = atom<Storage | null>(null);
export const settingsAtom = atomWithLazy<Settings>(
  () => recallSettings() ?? DEFAULT_SETTINGS
);
export const logsAtom = atom<Completion[]>([]);
export const keptDaysAtom = atom((get) => keptDaysOf(get(logsAtom)));

export const streakAtom = atom((get) =>
  countStreak(get(keptDaysAtom), {
    today: get(todayAtom),
    utcOffsetMinutes: get(utcOffsetAtom),
  })
);

/** Reads what every screen shares: at launch, and again after a restore. */
export const loadUserDataAtom = atom(
  null,
  async (_get, set, storage: Storage) => {
    const [settings, logs] = await Promise.all([
      readSettings(storage),
      listDevotionDays(storage),
    ]);
    set(settingsAtom, settings);
    set(logsAtom, logs);
    set(storageAtom, storage);
  }
);
