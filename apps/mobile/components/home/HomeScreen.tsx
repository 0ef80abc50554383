import { useTranslation } from "react-i18next";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { TabScreen } from "@/components/navigation/TabScreen";
import { PermissionRequestBanner } from "@/components/notification-settings/PermissionBanners";
import { OfferCarousel } from "@/components/offers/OfferCarousel";
import { GraceNotice } from "@/components/premium/GraceNotice";
import { ReadOnlyAccountsBanner } from "@/components/premium/ReadOnlyAccountsBanner";
import { ConfirmEmailPrompt } from "@/components/security/ConfirmEmailPrompt";
import { useAccounts } from "@/hooks/useAccounts";
import { AssetsCard } from "./AssetsCard";
import { LatestTransactions } from "./LatestTransactions";
import { MonthSpendingCard } from "./MonthSpendingCard";
import { StoppedAccountsBanner } from "./StoppedAccountsBanner";

export function HomeScreen() {
  const { t } = useTranslation();
  const accounts = useAccounts().data?.items ?? [];
  const { syncAccounts } = useSyncAccounts();
  return (
    <TabScreen title={t("common.tabs.home")} onRefresh={() => syncAccounts(accounts)}>
      <ConfirmEmailPrompt />
      <GraceNotice />
      <StoppedAccountsBanner />
      <PermissionRequestBanner />
      <ReadOnlyAccountsBanner />
      <AssetsCard />
      <MonthSpendingCard />
      <LatestTransactions />
      <OfferCarousel />
    </TabScreen>
  );
}
