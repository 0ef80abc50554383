import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useServices } from "@/context/runtime";
import { useAlertSettings } from "@/hooks/useAlertSettings";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

export function PermissionDeniedBanner() {
  const { t } = useTranslation();
  const { notificationCenter } = useServices();
  const showError = useErrorToast();
  if (useNotificationPermission().permission !== "denied") return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t("notifications.denied.title")}
      message={t("notifications.denied.message")}
      action={{
        label: t("notifications.denied.action"),
        onPress: () => void notificationCenter.openSystemSettings().catch(showError),
      }}
    />
  );
}

/** For a device that has not been asked, because notifications were turned on from another. */
export function PermissionRequestBanner() {
  const { t } = useTranslation();
  const settings = useAlertSettings().data;
  const canReceiveAlerts = useEntitlements()?.canReceiveAlerts;
  const { permission, isRequesting, requestPermission } = useNotificationPermission();
  const needsPermission = (canReceiveAlerts && settings?.newTxPush) || settings?.reminderTime;
  if (!needsPermission || permission !== "undetermined" || isRequesting) return null;
  return (
    <Banner
      icon="notifications"
      message={t("notifications.request.message")}
      action={{ label: t("notifications.request.action"), onPress: requestPermission }}
    />
  );
}
