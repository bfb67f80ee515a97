import { isCivilDate, parseTime } from "@devotional/almanac";
import {
  REMINDER_KINDS,
  type Reminder,
  type ReminderPermission,
  type ReminderTarget,
} from "@devotional/practice/reminders";
import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";
import type { DeviceReminders } from "./reminders-interface";

const CHANNELS = new Set(REMINDER_KINDS.map(({ channel }) => channel));

// Without a handler, a reminder that falls due while the app is open is lost.
// It stays silent then, since the user may be at prayer.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

let channels: Promise<unknown> | undefined;

/** Once a run. A failure is not remembered. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== "android") {
    return;
  }
  channels ??= Promise.all(
    [...CHANNELS].map(({ id, name }) =>
      setNotificationChannelAsync(id, {
        name,
        importance: AndroidImportance.DEFAULT,
        showBadge: false,
      })
    )
  ).catch((error: unknown) => {
    channels = undefined;
    throw error;
  });
  await channels;
}

let hasAsked = false;

async function permissionStatus(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === "granted") {
    return "granted";
  }
  // Android 13 says "denied" before anyone has been asked. It says so with
  // `granted` true once notifications are switched off in the system settings.
  return canAskAgain && !granted && !hasAsked ? "undetermined" : "denied";
}

function triggerFor(reminder: Reminder): NotificationTriggerInput {
  const { channelId, fireAt } = reminder;
  const day = new Date(reminder.date);
  const atTime = { channelId, ...parseTime(reminder.time) };
  if (reminder.isWeekly) {
    return {
      ...atTime,
      type: SchedulableTriggerInputTypes.WEEKLY,
      weekday: day.getUTCDay() + 1,
    };
  }
  // With no zone, a calendar trigger follows the local clock. Android has none.
  return Platform.OS === "ios"
    ? {
        ...atTime,
        type: SchedulableTriggerInputTypes.CALENDAR,
        year: day.getUTCFullYear(),
        month: day.getUTCMonth() + 1,
        day: day.getUTCDate(),
      }
    : { channelId, type: SchedulableTriggerInputTypes.DATE, date: fireAt };
}

const pendingIds = async () =>
  (await getAllScheduledNotificationsAsync()).map(
    ({ identifier }) => identifier
  );

function targetOf({
  notification,
}: NotificationResponse): ReminderTarget | null {
  const { occasion, date } = notification.request.content.data ?? {};
  if (occasion === "morning" || occasion === "evening") {
    return { occasion };
  }
  return typeof date === "string" && isCivilDate(date) ? { date } : null;
}

export const deviceReminders: DeviceReminders = {
  permissionStatus,
  pendingIds,

  async cancelAll(options) {
    await Promise.all(
      (await pendingIds())
        .filter((id) => !options?.except.includes(id))
        .map((id) => cancelScheduledNotificationAsync(id))
    );
  },

  async dismiss(occasion) {
    await Promise.all(
      (await getPresentedNotificationsAsync())
        .map(({ request }) => request)
        .filter(
          ({ content }) => !occasion || content.data?.occasion === occasion
        )
        .map(({ identifier }) => dismissNotificationAsync(identifier))
    );
  },

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannels();
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    hasAsked = true;
    return permissionStatus();
  },

  async schedule(reminder) {
    if ((await permissionStatus()) !== "granted") {
      return;
    }
    const { id, title, body, target } = reminder;
    // Older Android grants permission unasked, so the channel may not exist yet.
    await createChannels();
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: triggerFor(reminder),
    });
  },

  onOpen(listener) {
    const open = (response: NotificationResponse | null) => {
      const target = response && targetOf(response);
      if (target) {
        clearLastNotificationResponse();
        listener(target);
      }
    };
    open(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
