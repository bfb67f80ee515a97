import { openLastNight } from "@devotional/practice";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect } from "react";
import { readMoment } from "@/lib/device/clock";
import { deviceReminders } from "@/lib/device/reminders";
import { logsAtom } from "@/lib/store/user-data";

/** Opens the devotion or the day that a tapped reminder is about. */
export function useOpenFromReminder(): void {
  const navigation = useNavigation();
  const store = useStore();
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
            ? openLastNight({ logs: store.get(logsAtom), clock })
            : null;
        navigation.navigate("Devotion", {
          ...target,
          date: lastNight ?? clock.date,
        });
      }),
    [navigation, store]
  );
}
