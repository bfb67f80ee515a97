import { BackupSection } from "@/components/backup/BackupSection";
import { DevotionTimes } from "@/components/devotion/DevotionTimes";
import { JournalLockSection } from "@/components/journal/JournalLockSection";
import { PlaceSettings } from "@/components/place/PlaceSettings";
import { ReminderSettings } from "@/components/reminders/ReminderSettings";
import { AppearanceSettings } from "@/components/settings/AppearanceSettings";
import { EraseSection } from "@/components/settings/EraseSection";
import { Group } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { useScroller } from "@/hooks/useScroller";
import type { ScreenProps } from "@/lib/routes";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { scrollRef, scrollTo } = useScroller();
  return (
    <Screen scrollRef={scrollRef} title="Settings">
      <PlaceSettings />
      <DevotionTimes title="Devotions" />
      <ReminderSettings />
      <AppearanceSettings />
      <JournalLockSection />
      <BackupSection scrollTo={scrollTo} />
      <Group title="This app">
        <Row
          caption="Texts, privacy and credits"
          onPress={() => navigation.navigate("About")}
          title="About"
        />
      </Group>
      <EraseSection />
    </Screen>
  );
}
