import { useTranslation } from "react-i18next";
import { Banner } from "@/components/ui";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { usePlanStatus } from "@/hooks/useEntitlements";
import { useSubscription } from "@/hooks/useSubscription";
import { useManageAction } from "./useManageAction";

/** Asks the user to fix a failed payment. Renders nothing outside the grace period. */
export function GraceNotice() {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const subscription = useSubscription().data;
  const planStatus = usePlanStatus();
  const openManagementPage = useManageAction();

  if (!subscription || planStatus !== "grace") return null;
  return (
    <Banner
      tone="warning"
      title={t("premium.grace.title")}
      message={t("premium.grace.message", {
        time: formatTimestamp(subscription.expiresAt),
        storeName: t(`premium.stores.${subscription.store}`),
      })}
      action={
        openManagementPage && { label: t("premium.grace.action"), onPress: openManagementPage }
      }
    />
  );
}
