import { useAtomValue } from "jotai";
import Leaf from "lucide-react-native/icons/leaf";
import { Chip } from "@/components/ui/chip";
import { useToday } from "@/hooks/useMoment";
import { countDays } from "@/lib/count-days";
import { logsAtom, streakAtom } from "@/lib/store/user-data";

/** Neutral until today is kept, then warm. */
export function StreakChip() {
  const days = countDays(useAtomValue(streakAtom));
  const today = useToday();
  const isKept = useAtomValue(logsAtom).some((log) => log.localDate === today);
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
