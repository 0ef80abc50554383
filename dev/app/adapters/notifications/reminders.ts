/** Scheduled reminders survive a reload and fire by the dev clock, as they do outside a phone app. */
import type { Reminder, ReminderScheduler } from "@/lib/notification-services";
import { clock } from "../clock";
import { showBanner } from "./system";

const REMINDERS_KEY = "tsuzuri.dev.reminders";
const POLL_INTERVAL_MS = 500;

/** Earliest first. */
export function loadReminders(): Reminder[] {
  const stored = JSON.parse(localStorage.getItem(REMINDERS_KEY) ?? "[]") as Reminder[];
  return stored.map((reminder) => ({ ...reminder, fireAt: new Date(reminder.fireAt) }));
}

function saveReminders(scheduled: Reminder[]): void {
  localStorage.setItem(REMINDERS_KEY, JSON.stringify(scheduled));
}

/** After a jump of several days, only the latest reminder is shown. */
function fireDueReminder(): void {
  const now = clock.now();
  const scheduled = loadReminders();
  const dueReminder = scheduled.findLast(({ fireAt }) => fireAt <= now);
  if (!dueReminder) return;
  saveReminders(scheduled.filter(({ fireAt }) => fireAt > now));
  showBanner({ ...dueReminder, data: {} });
}

setInterval(fireDueReminder, POLL_INTERVAL_MS);

export const reminders: ReminderScheduler = {
  replaceReminders(newReminders) {
    // The clock may have jumped past a reminder since the last poll.
    fireDueReminder();
    saveReminders(newReminders);
    return Promise.resolve();
  },
};
