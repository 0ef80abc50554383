import { FREE_LINK_LIMIT } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LinkBanner } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";

/** Leads to the choice of active links. Renders nothing unless a downgrade has paused some. */
export function ReadOnlyAccountsBanner() {
  const { t } = useTranslation();
  const count = useAccounts().data?.items.filter(({ readOnly }) => readOnly).length ?? 0;

  if (count === 0) return null;
  return (
    <LinkBanner
      tone="neutral"
      icon="lock-closed"
      message={t("premium.activeAccounts.prompt", { count, limit: FREE_LINK_LIMIT })}
      onPress={() => router.navigate("/accounts/active")}
    />
  );
}
