import { countStreak } from "@devotional/practice";
import Leaf from "lucide-react-native/icons/leaf";
import { Chip } from "@/components/ui/chip";
import { useMoment } from "@/hooks/useMoment";
import { countDays } from "@/lib/count-days";
import { useDevotionHistory } from "@/lib/db/devotions";

/** Neutral until today is kept, then warm. */
export function StreakCount() {
  const { logs, keptDays } = useDevotionHistory();
  const { date: today, utcOffsetMinutes } = useMoment();
  const days = countDays(countStreak(keptDays, { today, utcOffsetMinutes }));
  const isKept = logs.some((log) => log.localDate === today);
  return (
    <Chip
      accent={isKept ? "dawn" : undefined}
      accessible
      aria-label={`Streak: ${days}`}
      className="mr-1"
      icon={Leaf}
      label={days}
      role="img"
    />
  );
}
