/**
 * A repeating trigger cannot skip a day, so each day gets its own notification. The system then
 * shows or skips the reminder without the app running.
 */
import type { PushText } from "@tsuzuri/shared";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import type { Reminder } from "./notification-services";

/** iOS keeps 64 scheduled notifications for an app. */
const SCHEDULED_DAY_COUNT = 60;

interface ReminderPlan {
  /** `HH:mm` in the device's time zone. */
  time: string;
  hasEntryToday: boolean;
  text: PushText;
  now: Date;
}

export function listReminders({ time, hasEntryToday, text, now }: ReminderPlan): Reminder[] {
  const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayOffset) =>
    formatISO(addDays(now, dayOffset), { representation: "date" }),
  );
  return dates
    .slice(hasEntryToday ? 1 : 0)
    .map((date) => ({ ...text, id: `reminder-${date}`, fireAt: parseISO(`${date}T${time}`) }))
    .filter(({ fireAt }) => fireAt > now);
}
