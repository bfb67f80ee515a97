import { useSettings } from "@/lib/db/settings";
import { ReminderSwitches } from "./ReminderSwitches";
import { FEAST_SWITCH, HOLY_DAY_SWITCH } from "./switches";

export function ReminderSettings() {
  const { morningTime, eveningTime } = useSettings();
  return (
    <ReminderSwitches
      switches={[
        {
          setting: "remindMorning",
          title: "Every morning",
          time: morningTime,
        },
        {
          setting: "remindEvening",
          title: "Every evening",
          time: eveningTime,
        },
        HOLY_DAY_SWITCH,
        FEAST_SWITCH,
      ]}
    />
  );
}
