import type { ReminderKind } from "@devotional/practice/reminders";
import { useAtomValue } from "jotai";
import { Linking } from "react-native";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { usePlace } from "@/hooks/usePlace";
import { useHourCycle } from "@/hooks/useTimeFormat";
import { useSaveSettings, useSettings } from "@/lib/db/settings";
import { useReminderPermission } from "./permission";
import { schedulingFailedAtom } from "./useReminderSync";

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
  const place = usePlace();
  const hasFailed = useAtomValue(schedulingFailedAtom);
  const { permission, ask } = useReminderPermission();
  const isBlocked = permission === "denied" || permission === "unavailable";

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
      {kinds.map((kind) => {
        const lacksPlace = kind.needsPlace === true && place === null;
        const caption = kind.caption(hourCycle, settings);
        return (
          <SwitchRow
            caption={lacksPlace ? `${caption}. Set your place first` : caption}
            disabled={isBlocked || lacksPlace}
            key={kind.setting}
            onChange={(isOn) => change(kind, isOn)}
            title={kind.title}
            // A restored backup can ask for reminders that this phone does not allow.
            value={
              settings[kind.setting] && permission === "granted" && !lacksPlace
            }
          />
        );
      })}
      {hasFailed ? (
        <Text className="p-4" tone="danger" variant="caption">
          Some reminders could not be scheduled. The app tries again each time
          you open it.
        </Text>
      ) : null}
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
