import { useQuery } from "@tanstack/react-query";
import { shiftDateByMonths } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BalanceChart } from "@/components/charts/BalanceChart";
import {
  PERIOD_MONTH_COUNTS,
  PeriodSelector,
  type Period,
} from "@/components/charts/PeriodSelector";
import { Card, LinkBanner, QueryContent, Section, Skeleton, Text } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useToday } from "@/hooks/useToday";
import { openPaywall } from "@/lib/paywall";
import { createLedgerKey } from "@/lib/query-keys";
import { selectBalanceRange } from "./balance-range";

const SKELETON_HEIGHT = 284;

export function BalanceHistorySection({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const [period, setPeriod] = useState<Period>("quarter");
  const balancesQuery = useQuery({
    queryKey: createLedgerKey("listBalances", accountId),
    queryFn: () => api.listBalances({ params: { id: accountId } }),
  });
  const monthCount = PERIOD_MONTH_COUNTS[period];
  const fromDate = monthCount ? shiftDateByMonths(today, -monthCount) : null;
  const points = selectBalanceRange(balancesQuery.data?.items ?? [], fromDate, today);
  const isTruncated = period === "all" && balancesQuery.data?.hasHiddenHistory;

  return (
    <Section title={t("accountDetail.history.title")}>
      <QueryContent
        query={balancesQuery}
        skeleton={<Skeleton height={SKELETON_HEIGHT} borderRadius={radius.card} />}
        isEmpty={() => points.length < 2}
        empty={
          <Card>
            <Text variant="caption" color="textMuted">
              {t("accountDetail.history.tooShort")}
            </Text>
          </Card>
        }
      >
        {() => (
          <Card>
            <BalanceChart key={period} points={points} />
            <PeriodSelector value={period} onChange={setPeriod} />
          </Card>
        )}
      </QueryContent>
      {isTruncated && (
        <LinkBanner
          icon="lock-closed"
          message={t("accountDetail.history.hidden")}
          onPress={() => openPaywall("history")}
        />
      )}
    </Section>
  );
}
