import { usePrefetchQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { JournalHousekeeping } from "@/components/journal/JournalHousekeeping";
import { useFollowPosition } from "@/components/place/useFollowPosition";
import { ReminderKeeper } from "@/components/reminders/ReminderKeeper";
import { Toaster } from "@/components/ui/toaster";
import { useToday } from "@/hooks/useMoment";
import { dayPlanQuery } from "@/lib/db/day-plan";
import { useSettings } from "@/lib/db/settings";
import { askToKeepUserFile } from "@/lib/device/user-file";
import { useWidgetSync } from "@/widgets/useWidgetSync";
import { useDamageCheck } from "./useDamageCheck";

/** Long enough for the first screen to paint. */
const DELAY_MS = 250;

function FollowPosition() {
  useFollowPosition();
  return null;
}

function WidgetSync() {
  useWidgetSync();
  return null;
}

function KeepUserFile() {
  useEffect(() => {
    askToKeepUserFile().catch(console.warn);
  }, []);
  return null;
}

function DamageCheck() {
  useDamageCheck();
  return null;
}

/** Opens the library, so that a devotion is ready by the time it is tapped. */
function DevotionPrefetch() {
  usePrefetchQuery(dayPlanQuery(useToday()));
  return null;
}

/** What runs beside the screens, begun once the first has painted. */
export function Background() {
  const { onboarded } = useSettings();
  const [hasBegun, setHasBegun] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasBegun(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasBegun) {
    return null;
  }
  const tasks = {
    DamageCheck,
    DevotionPrefetch,
    Toaster,
    JournalHousekeeping,
    WidgetSync,
    ...(onboarded && { FollowPosition, KeepUserFile, ReminderKeeper }),
  };
  return Object.entries(tasks).map(([name, Task]) => (
    <ErrorBoundary fallback={null} key={name}>
      <Task />
    </ErrorBoundary>
  ));
}
