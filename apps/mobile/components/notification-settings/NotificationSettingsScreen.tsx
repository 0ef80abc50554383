import type { AlertSettings } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { GraceNotice } from "@/components/premium/GraceNotice";
import { Banner, QueryContent, Screen } from "@/components/ui";
import { useAlertSettings, usePendingAlertChanges } from "@/hooks/useAlertSettings";
import { usePlanStatus } from "@/hooks/useEntitlements";
import { useSubscription } from "@/hooks/useSubscription";
import { MailSection } from "./MailSection";
import { PermissionDeniedBanner, PermissionRequestBanner } from "./PermissionBanners";
import { PushSection } from "./PushSection";
import { ReminderSection } from "./ReminderSection";

function LapseBanner() {
  const { t } = useTranslation();
  const planStatus = usePlanStatus();
  if (planStatus !== "expired" && planStatus !== "revoked") return null;
  return (
    <Banner
      tone="warning"
      title={t(`notifications.lapse.${planStatus}`)}
      message={t("notifications.lapse.message")}
    />
  );
}

function SettingsSections({ savedSettings }: { savedSettings: AlertSettings }) {
  const settings = { ...savedSettings, ...usePendingAlertChanges() };
  return (
    <>
      <QueryContent query={useSubscription()}>
        {() => (
          <>
            <PushSection settings={settings} />
            <MailSection threshold={settings.largeMoveThreshold} />
          </>
        )}
      </QueryContent>
      <ReminderSection time={settings.reminderTime} />
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("notifications.title")}>
      <GraceNotice />
      <LapseBanner />
      <PermissionDeniedBanner />
      <PermissionRequestBanner />
      <QueryContent query={useAlertSettings()}>
        {(savedSettings) => <SettingsSections savedSettings={savedSettings} />}
      </QueryContent>
    </Screen>
  );
}
