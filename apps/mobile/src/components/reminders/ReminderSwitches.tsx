import { useAtom } from "jotai";
import { Linking } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useTimeFormat } from "@/hooks/useTimeFormat";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { deviceReminders } from "@/lib/device/reminders";
import { notifyFailure } from "@/lib/notify";
import { reminderPermissionAtom } from "./permission";
import type { ReminderSwitch } from "./switches";

const NEEDS_A_PHONE =
  "Reminders need the phone app. A browser cannot deliver them.";

interface Props {
  note?: string;
  switches: ReminderSwitch[];
}

/** Asks for permission only when a reminder is first switched on. */
export function ReminderSwitches({ switches, note }: Props) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const showTime = useTimeFormat();
  const [permission, setPermission] = useAtom(reminderPermissionAtom);

  async function isAllowed(): Promise<boolean> {
    try {
      const answer =
        permission === "granted"
          ? permission
          : await deviceReminders.requestPermission();
      setPermission(answer);
      return answer === "granted";
    } catch (error) {
      console.warn("Could not ask to send reminders", error);
      notifyFailure("Could not ask for permission to remind you. Try again.");
      return false;
    }
  }

  async function change({ setting }: ReminderSwitch, isOn: boolean) {
    if (!isOn || (await isAllowed())) {
      await saveSettings({ [setting]: isOn });
    }
  }

  return (
    <Group
      note={[note, permission === "unavailable" && NEEDS_A_PHONE]
        .filter(Boolean)
        .join(" ")}
      title="Reminders"
    >
      {switches.map((reminder) => (
        <SwitchRow
          caption={`At ${showTime(reminder.time)}${reminder.detail ?? ""}`}
          disabled={permission === "denied" || permission === "unavailable"}
          key={reminder.setting}
          onChange={(isOn) => change(reminder, isOn)}
          title={reminder.title}
          // A restored backup can ask for reminders that this phone does not allow.
          value={settings[reminder.setting] && permission === "granted"}
        />
      ))}
      {permission === "denied" && (
        <Row
          caption="Notifications are switched off for this app."
          onPress={() => Linking.openSettings()}
          role="link"
          title="Open system settings"
        />
      )}
    </Group>
  );
}
