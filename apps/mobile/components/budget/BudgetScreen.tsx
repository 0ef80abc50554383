import { shiftMonth, toMonth } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TabScreen } from "@/components/navigation/TabScreen";
import { LockedMonthNotice } from "@/components/transactions/HistoryLimit";
import { MonthSelector, QueryContent } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useBudgetComparison } from "@/hooks/useBudgets";
import { useIsMonthLocked } from "@/hooks/useIsMonthLocked";
import { useRefreshLedger } from "@/hooks/useRefreshLedger";
import { useToday } from "@/hooks/useToday";
import { BudgetOverview } from "./BudgetOverview";
import { useBudgetMonth } from "./navigation";

export function BudgetScreen() {
  const { t } = useTranslation();
  const refreshLedger = useRefreshLedger();
  const nextMonth = shiftMonth(toMonth(useToday()), 1);
  const month = useBudgetMonth();
  const comparisonQuery = useBudgetComparison(month);
  const isLocked = useIsMonthLocked(month, comparisonQuery.error);

  return (
    <TabScreen title={t("common.tabs.budget")} onRefresh={refreshLedger}>
      <View style={styles.monthSelector}>
        <MonthSelector
          month={month}
          maximumMonth={nextMonth}
          onChange={(selectedMonth) => router.setParams({ month: selectedMonth })}
        />
      </View>
      {isLocked ? (
        <LockedMonthNotice />
      ) : (
        <QueryContent query={comparisonQuery}>
          {(comparison) => <BudgetOverview month={month} comparison={comparison} />}
        </QueryContent>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ monthSelector: { marginVertical: -spacing.sm } });
