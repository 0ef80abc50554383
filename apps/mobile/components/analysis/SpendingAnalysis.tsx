import { StyleSheet, View } from "react-native";
import { HiddenHistoryBanner, LockedMonthNotice } from "@/components/transactions/HistoryLimit";
import { MonthTotals } from "@/components/transactions/MonthTotals";
import { Card, MonthSelector, QueryContent } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useIsMonthLocked } from "@/hooks/useIsMonthLocked";
import { useSpending } from "@/hooks/useSpending";
import { CashSection } from "./CashSection";
import { CategorySection } from "./CategorySection";
import type { MonthScope } from "./month-scope";
import { MonthlyBars } from "./MonthlyBars";

interface SpendingAnalysisProps {
  scope: MonthScope;
  onSelectMonth: (month: string) => void;
}

export function SpendingAnalysis({ scope, onSelectMonth }: SpendingAnalysisProps) {
  const spendingQuery = useSpending(scope);
  const isLocked = useIsMonthLocked(scope.month, spendingQuery.error);
  const isUnavailable = !isLocked && !spendingQuery.data && !spendingQuery.isFetching;
  return (
    <>
      <Card style={styles.card}>
        <View>
          <MonthSelector month={scope.month} onChange={onSelectMonth} />
          <View style={styles.totals}>
            <MonthTotals {...scope} />
          </View>
        </View>
        {!isUnavailable && <MonthlyBars scope={scope} onSelectMonth={onSelectMonth} />}
      </Card>
      {isLocked ? (
        <LockedMonthNotice />
      ) : (
        <QueryContent query={spendingQuery}>
          {(spending) => (
            <>
              {spending.hiddenBefore && (
                <HiddenHistoryBanner hiddenBefore={spending.hiddenBefore} />
              )}
              <CategorySection scope={scope} spending={spending} />
              <CashSection scope={scope} spending={spending} />
            </>
          )}
        </QueryContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  totals: { marginHorizontal: -spacing.md, paddingBottom: spacing.xs },
});
