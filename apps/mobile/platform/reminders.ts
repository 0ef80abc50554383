import * as Notifications from "expo-notifications";
import {
  REMINDER_CHANNEL_ID,
  type Reminder,
  type ReminderScheduler,
} from "@/lib/notification-services";

async function rescheduleReminders(newReminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, fireAt } of newReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: REMINDER_CHANNEL_ID,
      },
    });
  }
}

let latestReplacement = Promise.resolve();

export const reminders: ReminderScheduler = {
  replaceReminders(newReminders) {
    const startReplacement = () => rescheduleReminders(newReminders);
    latestReplacement = latestReplacement.then(startReplacement, startReplacement);
    return latestReplacement;
  },
};
