import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  PERIOD_MONTH_COUNTS,
  PeriodSelector,
  type Period,
} from "@/components/charts/PeriodSelector";
import {
  Amount,
  Card,
  EmptyState,
  FigureRow,
  LinkBanner,
  QueryContent,
  Skeleton,
} from "@/components/ui";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { openPaywall } from "@/lib/paywall";
import { createLedgerKey } from "@/lib/query-keys";
import { findNearestPoint } from "./asset-series";
import { AssetBreakdown } from "./AssetBreakdown";
import { AssetGraph } from "./AssetGraph";

const SKELETON_HEIGHT = 286;

/** Every figure follows the date that is selected on the graph. */
export function AssetAnalysis({ groupId }: { groupId: string | undefined }) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDate } = useDateFormatter();
  const [period, setPeriod] = useState<Period>("year");
  const [selectedDate, setSelectedDate] = useState<string>();
  const query = { groupId, monthCount: PERIOD_MONTH_COUNTS[period] };
  const historyQuery = useQuery({
    queryKey: createLedgerKey("getAssetHistory", query),
    queryFn: () => api.getAssetHistory({ query }),
  });
  const { points = [], hiddenBefore } = historyQuery.data ?? {};
  const point = selectedDate ? findNearestPoint(points, selectedDate) : points.at(-1);

  function selectPeriod(selectedPeriod: Period) {
    setPeriod(selectedPeriod);
    setSelectedDate(undefined);
  }

  if (historyQuery.data && !point) {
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
      <Card>
        <QueryContent query={historyQuery} skeleton={<Skeleton height={SKELETON_HEIGHT} />}>
          {(history) =>
            point && <AssetGraph history={history} point={point} onSelectDate={setSelectedDate} />
          }
        </QueryContent>
        <PeriodSelector value={period} onChange={selectPeriod} />
        {hiddenBefore && (
          <LinkBanner
            icon="lock-closed"
            message={t("analysis.assets.hidden", { date: formatDate(hiddenBefore) })}
            onPress={() => openPaywall("history")}
          />
        )}
        {point && (
          <FigureRow
            figures={[
              { label: t("accounts.totals.debt"), amount: <Amount value={point.debt} /> },
              {
                label: t("accounts.totals.net"),
                amount: <Amount value={point.assets + point.debt} />,
              },
            ]}
          />
        )}
      </Card>
      {point && <AssetBreakdown point={point} />}
    </>
  );
}
