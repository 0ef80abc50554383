import { composeTransactionPush, type AlertSettings } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListCard, Section, SwitchRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { useLanguage } from "@/hooks/useLanguage";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { usePremiumUnlock } from "@/hooks/usePremiumUnlock";
import { LockedAlertSection } from "./LockedAlertSection";
import { NotificationPreview, type NotificationPreviewProps } from "./NotificationPreview";
import { PushAccountsRow } from "./PushAccountsRow";
import { QuietHoursRows } from "./QuietHoursRows";
import { SendTestButton } from "./SendTestButton";

const EXAMPLE_AMOUNT = -3480;

function usePushPreview(showDetails: boolean): NotificationPreviewProps {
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

interface PushSectionProps {
  settings: AlertSettings;
  isLocked: boolean;
}

export function PushSection({ settings, isLocked }: PushSectionProps) {
  const { t } = useTranslation();
  const saveSettings = useSaveAlertSettings();
  const unlockPremium = usePremiumUnlock();
  const { requestPermission } = useNotificationPermission();
  const preview = usePushPreview(isLocked || settings.showDetails);
  const section = {
    title: t("notifications.push.section"),
    footnote: t("notifications.push.footnote"),
  };
  const row = { title: t("notifications.push.title"), subtitle: t("notifications.push.subtitle") };
  const isOn = settings.newTxPush;

  function setPush(newTxPush: boolean) {
    saveSettings({ newTxPush });
    if (newTxPush) requestPermission();
  }

  if (isLocked) {
    const unlockAction = {
      label: t("notifications.push.unlock"),
      onPress: () => unlockPremium("push", () => setPush(true)),
    };
    return (
      <LockedAlertSection
        section={section}
        row={row}
        preview={preview}
        unlockAction={unlockAction}
      />
    );
  }
  return (
    <Section {...section}>
      <ListCard>
        <SwitchRow {...row} isOn={isOn} onChange={setPush} />
        {isOn && (
          <View>
            <SwitchRow
              title={t("notifications.details.title")}
              subtitle={t("notifications.details.subtitle")}
              isOn={settings.showDetails}
              onChange={(showDetails) => saveSettings({ showDetails })}
            />
            <NotificationPreview {...preview} />
          </View>
        )}
        {isOn && <PushAccountsRow mutedAccountIds={settings.mutedAccountIds} />}
        {isOn && <QuietHoursRows quietHours={settings.quietHours} />}
        {isOn && <SendTestButton medium="push" />}
      </ListCard>
    </Section>
  );
}
