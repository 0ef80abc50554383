import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { openPaywall } from "@/lib/paywall";

export function GroupLimitBanner({ hasReadOnlyGroups }: { hasReadOnlyGroups: boolean }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="lock-closed"
      title={t("groups.limitTitle")}
      message={t(hasReadOnlyGroups ? "groups.downgradeMessage" : "groups.limitMessage")}
      action={{ label: t("premium.seePremium"), onPress: () => openPaywall("groups") }}
    />
  );
}
