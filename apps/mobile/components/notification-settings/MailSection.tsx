import { composeLargeMoveSubject, formatSignedYen, formatYen } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ListCard, ListRow, Section, SwitchRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useLanguage } from "@/hooks/useLanguage";
import { usePremiumUnlock } from "@/hooks/usePremiumUnlock";
import { LockedAlertSection } from "./LockedAlertSection";
import type { NotificationPreviewProps } from "./NotificationPreview";
import { SendTestButton } from "./SendTestButton";
import { ThresholdSheet } from "./ThresholdSheet";

const DEFAULT_THRESHOLD = 100_000;
const EXAMPLE_AMOUNT = -150_000;

function useMailPreview(): NotificationPreviewProps {
  const { t } = useTranslation();
  return {
    icon: "mail",
    title: composeLargeMoveSubject(useLanguage(), EXAMPLE_AMOUNT),
    body: `${formatSignedYen(EXAMPLE_AMOUNT)} · ${t("notifications.example.accountName")}`,
  };
}

interface MailSectionProps {
  threshold: number | null;
  isLocked: boolean;
}

export function MailSection({ threshold, isLocked }: MailSectionProps) {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  const saveSettings = useSaveAlertSettings();
  const unlockPremium = usePremiumUnlock();
  const preview = useMailPreview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const section = {
    title: t("notifications.mail.section"),
    footnote: user?.emailConfirmed
      ? t("notifications.mail.recipient", { email: user.email })
      : t("notifications.mail.footnote"),
  };
  const row = { title: t("notifications.mail.title"), subtitle: t("notifications.mail.subtitle") };
  const isOn = threshold !== null;

  function setMail(isEnabled: boolean) {
    saveSettings({ largeMoveThreshold: isEnabled ? (threshold ?? DEFAULT_THRESHOLD) : null });
  }

  if (isLocked) {
    const unlockAction = {
      label: t("notifications.mail.unlock"),
      onPress: () => unlockPremium("mail", () => setMail(true)),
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
        <SwitchRow {...row} isOn={isOn} onChange={setMail} />
        {isOn && (
          <ListRow
            title={t("notifications.threshold.title")}
            value={t("notifications.threshold.value", { amount: formatYen(threshold) })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {isOn && user?.emailConfirmed && <SendTestButton medium="mail" />}
      </ListCard>
      {isOn && user?.emailConfirmed === false && (
        <Banner
          tone="warning"
          message={t("notifications.mail.unconfirmed", { email: user.email })}
          action={{
            label: t("notifications.mail.confirm"),
            onPress: () => router.navigate("/confirm-email"),
          }}
        />
      )}
      {isOn && isSheetOpen && (
        <ThresholdSheet threshold={threshold} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
