import {
  createRebuilder,
  kindsSwitchedOn,
} from "@devotional/practice/reminders";
import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useForeground } from "@/hooks/useForeground";
import { useToday } from "@/hooks/useMoment";
import { useHourCycle } from "@/hooks/useTimeFormat";
import { useRecentDevotions } from "@/lib/db/devotions";
import { useRecordReminders } from "@/lib/db/reminders";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { now } from "@/lib/device/clock";
import { deviceReminders } from "@/lib/device/reminders";
import { notifyFailure } from "@/lib/notify";
import { placeOf } from "@/lib/place";
import { zoneAtom } from "@/lib/store/moment";
import { useReminderPermission } from "./permission";

/** Whether the last attempt left any reminder unscheduled. */
export const schedulingFailedAtom = atom(false);

const log = (error: unknown) =>
  console.warn("Could not schedule reminders", error);

/** Rebuilds the reminders at launch, on each new day, and when what they depend on changes. */
export function useReminderSync(): void {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const today = useToday();
  const { permission } = useReminderPermission();
  const [hadFailed, setFailed] = useAtom(schedulingFailedAtom);
  const context = {
    zone: useAtomValue(zoneAtom),
    hourCycle: useHourCycle(),
    place: placeOf(settings),
    logs: useRecentDevotions(),
  };
  const kinds = kindsSwitchedOn(settings);
  const previousKinds = useRef(kinds);

  const record = useRecordReminders();
  const rebuild = useMemo(
    () => createRebuilder({ scheduler: deviceReminders, record, log }),
    [record]
  );

  async function sync() {
    const wereOn = previousKinds.current;
    previousKinds.current = kinds;
    const { hasFailed, unscheduled } = await rebuild(() => ({
      ...context,
      settings,
      now: now(),
    }));
    setFailed(hasFailed);
    const justSwitchedOn = unscheduled.filter((kind) => !wereOn.includes(kind));
    if (justSwitchedOn.length > 0) {
      notifyFailure(
        "Could not schedule that reminder, so it is off. Try again."
      );
      await saveSettings(
        Object.fromEntries(
          justSwitchedOn.map(({ setting }) => [setting, false])
        )
      );
    } else if (unscheduled.length > 0 && !hadFailed) {
      notifyFailure(
        "Could not schedule your reminders. The app will try again when you next open it."
      );
    }
  }

  // Compared by value, so that an unrelated setting costs no rebuild.
  const inputs = JSON.stringify([
    context,
    kinds,
    settings.morningTime,
    settings.eveningTime,
    today,
  ]);
  const onChange = useEffectEvent(sync);
  // biome-ignore lint/correctness/useExhaustiveDependencies: `inputs` stands for all that `sync` reads
  useEffect(() => {
    if (permission !== null) {
      onChange();
    }
  }, [permission, inputs]);
  useForeground(() => hadFailed && sync());
}
