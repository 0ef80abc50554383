import { useQuery } from "@tanstack/react-query";
import { formatYen, listMonths, toMonth, type MonthTotal } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BAR_CHART_HEIGHT, BarChart } from "@/components/charts/BarChart";
import { openTransactions } from "@/components/transactions/open-transactions";
import { QueryContent, Skeleton, Text } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useApi } from "@/context/runtime";
import { useDateFormatter } from "@/hooks/useDateFormatter";
import { useToday } from "@/hooks/useToday";
import { isHistoryLocked } from "@/lib/paywall";
import { createLedgerKey } from "@/lib/query-keys";
import { BAR_MONTH_COUNT, getLastBarMonth, type MonthScope } from "./month-scope";

interface MonthlyBarsProps {
  scope: MonthScope;
  onSelectMonth: (month: string) => void;
}

/** Pressing a bar selects its month. Pressing the selected bar opens its rows. */
export function MonthlyBars({ scope, onSelectMonth }: MonthlyBarsProps) {
  const { t } = useTranslation();
  const api = useApi();
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const lastMonth = getLastBarMonth(scope.month, toMonth(useToday()));
  const query = { ...scope, month: lastMonth, monthCount: BAR_MONTH_COUNT };
  const totalsQuery = useQuery({
    queryKey: createLedgerKey("listMonthTotals", query),
    queryFn: () => api.listMonthTotals({ query }),
  });

  function createBar(month: string, totals: MonthTotal[]) {
    const value = totals.find((total) => total.month === month)?.total ?? null;
    const valueText = value === null ? t("analysis.lockedMonth") : formatYen(value);
    const isSelected = month === scope.month;
    return {
      label: formatShortMonth(month),
      accessibilityLabel: `${formatMonth(month)}: ${valueText}`,
      value,
      isSelected,
      onPress: () => (isSelected ? openTransactions(scope) : onSelectMonth(month)),
    };
  }

  const isEmpty = totalsQuery.data?.items.every(({ total }) => total === 0) ?? false;
  const isUnavailableOffline = totalsQuery.isPending && totalsQuery.isPaused;
  if (isEmpty || isUnavailableOffline || isHistoryLocked(totalsQuery.error)) return null;
  return (
    <View style={styles.frame}>
      <Text role="heading" variant="label" color="textMuted" style={styles.heading}>
        {t("analysis.monthlySpending")}
      </Text>
      <QueryContent query={totalsQuery} skeleton={<Skeleton height={BAR_CHART_HEIGHT} />}>
        {({ items }) => (
          <BarChart
            label={t("analysis.monthlySpending")}
            bars={listMonths(lastMonth, BAR_MONTH_COUNT).map((month) => createBar(month, items))}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: spacing.md },
  heading: { paddingHorizontal: spacing.md },
});
