import { pushDataSchema } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/context/runtime";
import { useDeviceRegistration } from "./useDeviceRegistration";
import { useForegroundCount } from "./useForegroundCount";
import { useNotificationPermission } from "./useNotificationPermission";
import { useRefreshLedger } from "./useRefreshLedger";
import { useReminderSchedule } from "./useReminderSchedule";

/** The reminder is the only notification without push data. */
function getNotificationPath(data: unknown): string {
  const pushData = pushDataSchema.safeParse(data).data;
  if (!pushData) return "/entry/new";
  if (pushData.transactionId) return `/transactions/${pushData.transactionId}`;
  return pushData.accountId ? `/accounts/${pushData.accountId}` : "/notices";
}

/** Connects the signed-in app to the device's notifications. Mount it once. */
export function useNotifications(): void {
  const { t } = useTranslation();
  const { notificationCenter, push } = useServices();
  const { refreshPermission } = useNotificationPermission();
  const refreshLedger = useRefreshLedger();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    const channelNames = {
      transactions: t("notifications.channels.transactions"),
      "account-status": t("notifications.channels.accountStatus"),
      reminder: t("notifications.channels.reminder"),
    };
    notificationCenter.configureChannels(channelNames).catch(() => {
      // Existing channels keep working, and the next launch retries.
    });
  }, [notificationCenter, t]);

  // The user may be returning from the system settings.
  useEffect(() => void refreshPermission(), [foregroundCount, refreshPermission]);

  useEffect(() => push.onReceive(() => void refreshLedger()), [push, refreshLedger]);

  useEffect(
    () =>
      notificationCenter.onOpen((data) => {
        void refreshLedger();
        router.push(getNotificationPath(data));
      }),
    [notificationCenter, refreshLedger],
  );

  useDeviceRegistration();
  useReminderSchedule();
}
