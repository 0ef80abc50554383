import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  PERIOD_MONTH_COUNTS,
  PeriodSelector,
  type Period,
} from "@/components/charts/PeriodSelector";
import { EmptyState, LinkBanner, QueryContent, Skeleton } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { openPaywall } from "@/lib/paywall";
import { createLedgerKey } from "@/lib/query-keys";
import { AssetHistoryView } from "./AssetHistoryView";

const SKELETON_HEIGHT = 380;

export function AssetAnalysis({ groupId }: { groupId: string | undefined }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDate } = useDateFormatter();
  const [period, setPeriod] = useState<Period>("year");
  const query = { groupId, monthCount: PERIOD_MONTH_COUNTS[period] };
  const historyQuery = useQuery({
    queryKey: createLedgerKey("getAssetHistory", query),
    queryFn: () => api.getAssetHistory({ query }),
  });
  const hiddenBefore = historyQuery.data?.hiddenBefore;

  if (historyQuery.data?.points.length === 0) {
    return (
      <EmptyState
        icon="trending-up-outline"
        title={t("analysis.assets.emptyTitle")}
        message={t("analysis.assets.emptyMessage")}
        action={{
          label: t("analysis.assets.openAccounts"),
          onPress: () => router.navigate("/accounts"),
        }}
      />
    );
  }
  return (
    <>
      <PeriodSelector value={period} onChange={setPeriod} />
      {hiddenBefore && (
        <LinkBanner
          icon="lock-closed"
          message={t("analysis.assets.hidden", { date: formatDate(hiddenBefore) })}
          onPress={() => openPaywall("history")}
        />
      )}
      <QueryContent
        query={historyQuery}
        skeleton={<Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />}
      >
        {(history) => <AssetHistoryView key={period} history={history} />}
      </QueryContent>
    </>
  );
}
