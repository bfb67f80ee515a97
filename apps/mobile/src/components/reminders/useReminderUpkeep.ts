import {
  createRebuilder,
  type DatedReminder,
} from "@devotional/practice/reminders";
import {
  listScheduledReminders,
  replaceScheduledReminders,
  type Storage,
} from "@devotional/storage";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useMemo } from "react";
import { useForeground } from "@/hooks/useForeground";
import { usePlace } from "@/hooks/usePlace";
import { useSettings } from "@/lib/db/settings";
import { useStorage } from "@/lib/db/storage";
import { now } from "@/lib/device/clock";
import { deviceReminders } from "@/lib/device/reminders";
import { zoneAtom } from "@/lib/store/moment";
import { useReminderPermission } from "./permission";

const log = (error: unknown) =>
  console.warn("Could not schedule reminders", error);

async function record(storage: Storage, pending: DatedReminder[]) {
  // With reminders off, opening the app writes nothing.
  if (
    pending.length === 0 &&
    (await listScheduledReminders(storage)).length === 0
  ) {
    return;
  }
  await replaceScheduledReminders(
    storage,
    pending.map(({ id, kind, targetDate, fireAt }) => ({
      id,
      kind,
      targetDate,
      fireAt: fireAt.toISOString(),
    }))
  );
}

/** Rebuilds the reminders at launch, on each return, and when what they depend on changes. */
export function useReminderUpkeep(): void {
  const storage = useStorage();
  const place = usePlace();
  const zone = useAtomValue(zoneAtom);
  const { permission } = useReminderPermission();
  const settings = useSettings();

  const rebuild = useMemo(
    () =>
      createRebuilder({
        scheduler: deviceReminders,
        record: (pending) => record(storage, pending),
        log,
      }),
    [storage]
  );

  const refresh = useCallback(() => {
    rebuild(() => ({ now: now(), zone, place, settings }));
  }, [rebuild, zone, place, settings]);

  useEffect(() => {
    if (permission !== null) {
      refresh();
    }
  }, [permission, refresh]);
  useForeground(refresh);
}
