import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "@/components/ui";
import { useStoppedAccountCount } from "@/hooks/useAccounts";

/** Says when the totals are ageing because an account waits for the user. */
export function StoppedAccountsBanner() {
  const { t } = useTranslation();
  const count = useStoppedAccountCount();

  if (count === 0) return null;
  return (
    <LinkBanner
      tone="warning"
      message={t("home.stoppedAccounts", { count })}
      onPress={() => router.navigate("/accounts")}
    />
  );
}
