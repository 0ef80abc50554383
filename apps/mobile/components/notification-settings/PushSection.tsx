import { composeTransactionPush, type AlertSettings } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SwitchRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { useLanguage } from "@/hooks/useLanguage";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { AlertSection } from "./AlertSection";
import { NotificationPreview, type NotificationPreviewProps } from "./NotificationPreview";
import { PushAccountsRow } from "./PushAccountsRow";
import { QuietHoursRows } from "./QuietHoursRows";
import { SendTestButton } from "./SendTestButton";

const EXAMPLE_AMOUNT = -3480;

function usePushPreview({ showDetails }: { showDetails: boolean }): NotificationPreviewProps {
  const { t } = useTranslation();
  const language = useLanguage();
  const example = {
    amount: EXAMPLE_AMOUNT,
    accountName: t("notifications.example.accountName"),
    description: t("notifications.example.merchant"),
    categoryName: t("notifications.example.categoryName"),
  };
  return { icon: "notifications", ...composeTransactionPush(example, { language, showDetails }) };
}

export function PushSection({ settings }: { settings: AlertSettings }) {
  const { t } = useTranslation();
  const saveSettings = useSaveAlertSettings();
  const { requestPermission } = useNotificationPermission();
  const preview = usePushPreview(settings);
  const lockedPreview = usePushPreview({ showDetails: true });

  function setPush(newTxPush: boolean) {
    saveSettings({ newTxPush });
    if (newTxPush) requestPermission();
  }

  return (
    <AlertSection
      medium="push"
      isOn={settings.newTxPush}
      onChange={setPush}
      lockedPreview={lockedPreview}
      footnote={t("notifications.push.footnote")}
    >
      <View>
        <SwitchRow
          title={t("notifications.details.title")}
          subtitle={t("notifications.details.subtitle")}
          isOn={settings.showDetails}
          onChange={(showDetails) => saveSettings({ showDetails })}
        />
        <NotificationPreview {...preview} />
      </View>
      <PushAccountsRow mutedAccountIds={settings.mutedAccountIds} />
      <QuietHoursRows quietHours={settings.quietHours} />
      <SendTestButton medium="push" />
    </AlertSection>
  );
}
