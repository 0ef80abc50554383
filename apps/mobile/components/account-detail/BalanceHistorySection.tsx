import { useQuery } from "@tanstack/react-query";
import { shiftDateByMonths } from "@tsuzuri/shared";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BalanceChart } from "@/components/charts/BalanceChart";
import { Card, QueryContent, Section, SegmentedControl, Skeleton, Text } from "@/components/ui";
import { radius } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useToday } from "@/hooks/useToday";
import { createLedgerKey } from "@/lib/query-keys";
import { selectBalanceRange } from "./balance-range";

const RANGES = ["month", "quarter", "year", "all"] as const;
const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
const SKELETON_HEIGHT = 284;

export function BalanceHistorySection({ accountId }: { accountId: string }) {
  const { t } = useTranslation();
  const api = useApi();
  const today = useToday();
  const [range, setRange] = useState<(typeof RANGES)[number]>("quarter");
  const balancesQuery = useQuery({
    queryKey: createLedgerKey("listBalances", accountId),
    queryFn: () => api.listBalances({ params: { id: accountId } }),
  });
  const fromDate = range === "all" ? null : shiftDateByMonths(today, -MONTH_COUNTS[range]);
  const points = selectBalanceRange(balancesQuery.data?.items ?? [], fromDate, today);
  const isTruncated = range === "all" && balancesQuery.data?.hasHiddenHistory;

  return (
    <Section
      title={t("accountDetail.history.title")}
      footnote={isTruncated ? t("accountDetail.history.hidden") : undefined}
    >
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
            <BalanceChart key={range} points={points} />
            <SegmentedControl
              label={t("accountDetail.history.rangeLabel")}
              options={RANGES.map((value) => ({
                value,
                label: t(`accountDetail.history.ranges.${value}`),
              }))}
              value={range}
              onChange={setRange}
            />
          </Card>
        )}
      </QueryContent>
    </Section>
  );
}
