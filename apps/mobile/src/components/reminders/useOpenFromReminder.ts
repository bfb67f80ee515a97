import { devotionDateAt } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { readMoment } from "@/lib/device/clock";
import { deviceReminders } from "@/lib/device/reminders";

/** Opens the devotion or the day that a tapped reminder is about. */
export function useOpenFromReminder(): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      deviceReminders.onOpen((target) => {
        if ("date" in target) {
          navigation.navigate("Day", target);
          return;
        }
        // The tap can arrive before the screens learn that the date has turned.
        const date = devotionDateAt(target.occasion, readMoment());
        navigation.navigate("Devotion", { ...target, date });
      }),
    [navigation]
  );
}
