import { useQuery } from "@tanstack/react-query";
import { toLedgerDate } from "@tsuzuri/shared";
import { isSameDay } from "date-fns/isSameDay";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useApi, useServices } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";
import { listReminders } from "@/lib/reminder-schedule";
import { useAppSelector } from "@/store";
import { useAlertSettings } from "./useAlertSettings";
import { useForegroundCount } from "./useForegroundCount";

/** The dates of the manual and receipt entries among the newest rows, from any device. */
function useRecentEntryDates(isEnabled: boolean): string[] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listTransactions", "entryDates"),
    async queryFn() {
      const { items } = await api.listTransactions({ query: {} });
      return items.filter(({ source }) => source !== "synced").map(({ date }) => date);
    },
    enabled: isEnabled,
  }).data;
}

/** Rebuilds the device's reminders when the time or an entry changes them, and in the foreground. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { clock, reminders } = useServices();
  const time = useAlertSettings().data?.reminderTime;
  const lastEntryAt = useAppSelector((state) => state.notifications.lastEntryAt);
  const entryDates = useRecentEntryDates(Boolean(time));
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    // Until the settings have loaded, the reminders from the last run stay.
    if (time === undefined) return;
    const now = clock.now();
    const hasLocalEntryToday = lastEntryAt !== null && isSameDay(lastEntryAt, now);
    const hasEntryToday = hasLocalEntryToday || (entryDates ?? []).includes(toLedgerDate(now));
    const text = {
      title: t("notifications.reminder.notificationTitle"),
      body: t("notifications.reminder.notificationBody"),
    };
    const newReminders = time ? listReminders({ time, hasEntryToday, text, now }) : [];
    reminders.replaceReminders(newReminders).catch(() => {
      // The system can refuse, as without permission. The next return to the foreground retries.
    });
  }, [time, lastEntryAt, entryDates, foregroundCount, t, clock, reminders]);
}
