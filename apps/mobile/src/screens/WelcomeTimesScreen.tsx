import { View } from "react-native";
import { DevotionTimes } from "@/components/devotion/DevotionTimes";
import { DailyReminderSwitches } from "@/components/reminders/ReminderSettings";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSaveSettings } from "@/lib/db/settings";

export function WelcomeTimesScreen() {
  const save = useSaveSettings();
  return (
    <Screen title="Your times">
      <Text className="pb-1" tone="ink-soft">
        Each devotion is a quote, a reading and a prayer, and stays open all
        day. Either one keeps the day, and both make it a full one.
      </Text>
      <DevotionTimes />
      <DailyReminderSwitches />
      <View className="grow" />
      <Button label="Begin" onPress={() => save({ onboarded: true })} />
    </Screen>
  );
}
