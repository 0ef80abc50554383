import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";

/** Says when the totals are ageing because an account waits for the user. */
export function StoppedAccountsBanner() {
  const { t } = useTranslation();
  const accounts = useAccounts().data?.items ?? [];
  const count = accounts.filter(
    ({ syncState, readOnly }) =>
      !readOnly && (syncState === "auth_failed" || syncState === "needs_action"),
  ).length;

  if (count === 0) return null;
  return (
    <LinkBanner
      tone="warning"
      message={t("home.stoppedAccounts", { count })}
      onPress={() => router.navigate("/accounts")}
    />
  );
}
