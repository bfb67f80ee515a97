import type { CivilDate } from "@devotional/almanac";
import { kindsAbout, REMINDER_KINDS } from "@devotional/practice/reminders";
import { ReminderSwitches } from "./ReminderSwitches";

export function ReminderSettings() {
  return <ReminderSwitches kinds={REMINDER_KINDS} />;
}

export function DailyReminderSwitches() {
  return (
    <ReminderSwitches
      kinds={REMINDER_KINDS.filter(({ occasion }) => occasion)}
    />
  );
}

/** The switches for whatever a day is kept as. */
export function DayReminderSwitches({ date }: { date: CivilDate }) {
  const kinds = kindsAbout(date);
  return kinds.length > 0 ? (
    <ReminderSwitches
      kinds={kinds}
      note="This sets the reminder for every day of this kind, as in Settings."
    />
  ) : null;
}
