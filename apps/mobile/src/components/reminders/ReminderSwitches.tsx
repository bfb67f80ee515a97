import type { ReminderKind } from "@devotional/practice/reminders";
import { Linking } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useHourCycle } from "@/hooks/useTimeFormat";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { useReminderPermission } from "./permission";

const NEEDS_A_PHONE =
  "Reminders need the phone app. A browser cannot deliver them.";

interface Props {
  kinds: readonly ReminderKind[];
  note?: string;
}

/** Asks for permission only when a reminder is first switched on. */
export function ReminderSwitches({ kinds, note }: Props) {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const hourCycle = useHourCycle();
  const { permission, ask } = useReminderPermission();

  async function change({ setting }: ReminderKind, isOn: boolean) {
    if (!isOn || (await ask())) {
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
      {kinds.map((kind) => (
        <SwitchRow
          caption={kind.caption(hourCycle, settings)}
          disabled={permission === "denied" || permission === "unavailable"}
          key={kind.setting}
          onChange={(isOn) => change(kind, isOn)}
          title={kind.title}
          // A restored backup can ask for reminders that this phone does not allow.
          value={settings[kind.setting] && permission === "granted"}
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
