import { openLastNight } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useRecentDevotions } from "@/lib/db/devotions";
import { readMoment } from "@/lib/device/clock";
import { deviceReminders } from "@/lib/device/reminders";

/** Opens the devotion or the day that a tapped reminder is about. */
export function useOpenFromReminder(): void {
  const navigation = useNavigation();
  const logs = useRecentDevotions();
  const latestLogs = useEffectEvent(() => logs);
  useEffect(
    () =>
      deviceReminders.onOpen((target) => {
        if ("date" in target) {
          navigation.navigate("Day", target);
          return;
        }
        // The tap can arrive before the screens learn that the date has turned.
        const clock = readMoment();
        const lastNight =
          target.occasion === "evening"
            ? openLastNight({ logs: latestLogs(), clock })
            : null;
        navigation.navigate("Devotion", {
          ...target,
          date: lastNight ?? clock.date,
        });
      }),
    [navigation]
  );
}
