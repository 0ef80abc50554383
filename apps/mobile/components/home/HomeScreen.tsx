import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSyncAccounts } from "@/components/accounts/useSyncAccounts";
import { TabScreen } from "@/components/navigation/TabScreen";
import { PermissionRequestBanner } from "@/components/notification-settings/PermissionBanners";
import { OfferCarousel } from "@/components/offers/OfferCarousel";
import { GraceNotice } from "@/components/premium/GraceNotice";
import { ReadOnlyAccountsBanner } from "@/components/premium/ReadOnlyAccountsBanner";
import { ConfirmEmailPrompt } from "@/components/security/ConfirmEmailPrompt";
import { QueryContent } from "@/components/ui";
import { useAccounts } from "@/hooks/useAccounts";
import { AssetsCard } from "./AssetsCard";
import { LatestTransactions } from "./LatestTransactions";
import { MonthSpendingCard } from "./MonthSpendingCard";
import { StoppedAccountsBanner } from "./StoppedAccountsBanner";

export function HomeScreen() {
  const { t } = useTranslation();
  const { data, error, isPaused } = useAccounts();
  const queryClient = useQueryClient();
  const { syncAccounts } = useSyncAccounts();
  const refetchActiveQueries = () => queryClient.refetchQueries({ type: "active" });
  // One failure message with one retry, instead of one for each card.
  const isUnavailable = data === undefined && (error !== null || isPaused);

  return (
    <TabScreen title={t("common.tabs.home")} onRefresh={() => syncAccounts(data?.items ?? [])}>
      <ConfirmEmailPrompt />
      <GraceNotice />
      <StoppedAccountsBanner />
      <PermissionRequestBanner />
      <ReadOnlyAccountsBanner />
      {isUnavailable ? (
        <QueryContent query={{ data, error, refetch: refetchActiveQueries }}>
          {() => null}
        </QueryContent>
      ) : (
        <>
          <AssetsCard />
          <MonthSpendingCard />
          <LatestTransactions />
        </>
      )}
      <OfferCarousel />
    </TabScreen>
  );
}
