import { kilometresBetween } from "@devotional/library";
import { useStore } from "jotai";
import { useCallback } from "react";
import { findPlaceName } from "@/lib/db/cities";
import { useLatestSettings, useSaveSettings } from "@/lib/db/settings";
import { now, readMoment } from "@/lib/device/clock";
import { type PositionFailure, readPosition } from "@/lib/device/position";
import {
  type PlaceSettings,
  placeOf,
  type StoredPlace,
  settingsFor,
} from "@/lib/place";
import { type PositionStatus, positionStatusAtom } from "@/lib/store/position";

/** How long a fix, or the user's word, holds while the next fix is awaited. */
const TRUSTED_FOR_MS = 15 * 60_000;
/** A fix that comes sooner than this never shows the notice. */
const NOTICE_DELAY_MS = 2000;
/** Smaller moves are jitter, and saving them would replan the reminders on every return. */
const MIN_MOVE_KM = 0.2;

type Fix = Pick<StoredPlace, "lat" | "lon">;

/** A fix as settings: named from the bundled list, on the phone's clock. */
export const settingsForFix = async (fix: Fix): Promise<PlaceSettings> =>
  settingsFor("device", {
    ...fix,
    ...readMoment(),
    name: await findPlaceName(fix),
  });

const isUnchanged = (place: StoredPlace, fix: Fix) =>
  kilometresBetween(place, fix) < MIN_MOVE_KM &&
  place.zone === readMoment().zone;

function statusWhileLocating(
  status: PositionStatus,
  ask: boolean
): PositionStatus {
  const isRecent =
    "at" in status && Math.abs(now().getTime() - status.at) < TRUSTED_FOR_MS;
  return status.tag === "old" || (isRecent && !ask)
    ? status
    : { tag: "checking" };
}

/**
 * Brings a device position up to date, or marks it old and resolves to why. It
 * leaves a chosen place alone. With `ask` false it never prompts for permission.
 */
export function useUpdatePosition() {
  const store = useStore();
  const latestSettings = useLatestSettings();
  const save = useSaveSettings({ toast: "none" });

  return useCallback(
    async ({ ask = true } = {}): Promise<PositionFailure | null> => {
      if ((await latestSettings()).locationMode !== "device") {
        return null;
      }
      const status = statusWhileLocating(store.get(positionStatusAtom), ask);
      store.set(positionStatusAtom, status);
      const markOld = () => {
        if (
          store.get(positionStatusAtom) === status &&
          status.tag !== "confirmed"
        ) {
          store.set(positionStatusAtom, { tag: "old" });
        }
      };
      if (status.tag === "checking") {
        setTimeout(markOld, NOTICE_DELAY_MS);
      }

      const position = await readPosition({ ask });
      // A fix can take a minute, and a city may have been chosen meanwhile.
      const place = placeOf(await latestSettings());
      if (place?.mode !== "device") {
        return null;
      }
      if (
        position.tag === "found" &&
        (isUnchanged(place, position) ||
          (await save(await settingsForFix(position))))
      ) {
        store.set(positionStatusAtom, { tag: "located", at: now().getTime() });
        return null;
      }
      markOld();
      return position.tag === "refused" ? "refused" : "unavailable";
    },
    [store, latestSettings, save]
  );
}
