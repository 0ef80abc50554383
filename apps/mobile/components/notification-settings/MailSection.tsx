import { composeLargeMoveSubject, formatSignedYen, formatYen } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ListRow } from "@/components/ui";
import { useSaveAlertSettings } from "@/hooks/useAlertSettings";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useLanguage } from "@/hooks/useLanguage";
import { AlertSection } from "./AlertSection";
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

function ThresholdRow({ threshold }: { threshold: number }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t("notifications.threshold.title")}
        value={t("notifications.threshold.value", { amount: formatYen(threshold) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ThresholdSheet threshold={threshold} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function UnconfirmedAddressBanner({ email }: { email: string }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t("notifications.mail.unconfirmed", { email })}
      action={{
        label: t("notifications.mail.confirm"),
        onPress: () => router.navigate("/confirm-email"),
      }}
    />
  );
}

export function MailSection({ threshold }: { threshold: number | null }) {
  const { t } = useTranslation();
  const user = useCurrentUser().data;
  const saveSettings = useSaveAlertSettings();
  const lockedPreview = useMailPreview();
  const footnote = user?.emailConfirmed
    ? t("notifications.mail.recipient", { email: user.email })
    : t("notifications.mail.footnote");

  function setMail(isOn: boolean) {
    saveSettings({ largeMoveThreshold: isOn ? (threshold ?? DEFAULT_THRESHOLD) : null });
  }

  return (
    <AlertSection
      medium="mail"
      isOn={threshold !== null}
      onChange={setMail}
      lockedPreview={lockedPreview}
      footnote={footnote}
      banner={user?.emailConfirmed === false && <UnconfirmedAddressBanner email={user.email} />}
    >
      {threshold !== null && <ThresholdRow threshold={threshold} />}
      {user?.emailConfirmed && <SendTestButton medium="mail" />}
    </AlertSection>
  );
}
