import CalendarX from "lucide-react-native/icons/calendar-x";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

/** Where a link leads when it names a day or a year that does not exist. */
export function NotInCalendar({ what }: { what: "day" | "year" }) {
  return (
    <Screen title="Calendar">
      <EmptyState
        icon={CalendarX}
        message="Go back and choose one in the Calendar tab."
        title={`The calendar has no such ${what}`}
      />
    </Screen>
  );
}
