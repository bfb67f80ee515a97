import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { JournalHousekeeping } from "@/components/journal/JournalHousekeeping";
import { ReminderKeeper } from "@/components/reminders/ReminderKeeper";
import { Toaster } from "@/components/ui/toaster";
import { WidgetSync } from "@/components/widgets/WidgetSync";
import { useFollowPosition } from "@/hooks/useFollowPosition";
import { useToday } from "@/hooks/useMoment";
import { useSettings } from "@/hooks/useSettings";
import { dayPlanQuery } from "@/lib/db/day-plan";

/** Long enough for the first screen to paint. */
const DELAY_MS = 250;

function FollowPosition() {
  useFollowPosition();
  return null;
}

/** What runs beside the screens, begun once Today has its passage. */
export function Background() {
  const hasPassage = useQuery(dayPlanQuery(useToday())).isFetched;
  const { onboarded } = useSettings();
  const [hasBegun, setHasBegun] = useState(false);

  useEffect(() => {
    if (hasPassage) {
      const timer = setTimeout(() => setHasBegun(true), DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [hasPassage]);

  if (!hasBegun) {
    return null;
  }
  const tasks = {
    Toaster,
    JournalHousekeeping,
    WidgetSync,
    ...(onboarded && { FollowPosition, ReminderKeeper }),
  };
  return Object.entries(tasks).map(([name, Task]) => (
    <ErrorBoundary fallback={null} key={name}>
      <Task />
    </ErrorBoundary>
  ));
}
