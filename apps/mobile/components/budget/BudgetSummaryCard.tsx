import { formatYen, toMonth } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UnsentEntriesNote } from "@/components/entry/UnsentEntriesNote";
import { Amount, Card, FigureRow, Text } from "@/components/ui";
import { useToday } from "@/hooks/useToday";
import { computeDailyAllowance, type BudgetComparison } from "@/lib/budget-comparison";
import { BudgetBar } from "./BudgetProgress";

export function BudgetSummaryCard({ comparison }: { comparison: BudgetComparison }) {
  const { t } = useTranslation();
  const today = useToday();
  const { spending, usage, unbudgetedTotal } = comparison;
  const isExceeded = usage.status === "exceeded";
  const allowance = computeDailyAllowance(usage, today);

  return (
    <Card testID="budget-summary">
      <View>
        <Text variant="label" color="textMuted">
          {t(isExceeded ? "budget.summary.over" : "budget.summary.left")}
        </Text>
        <Amount
          value={Math.abs(usage.budget - usage.spent)}
          variant="display"
          color={isExceeded ? "outflow" : "text"}
        />
        {spending.month === toMonth(today) && allowance.amount > 0 && (
          <Text variant="caption" color="textMuted">
            {t("budget.summary.dailyAllowance", {
              count: allowance.dayCount,
              amount: formatYen(allowance.amount),
            })}
          </Text>
        )}
        <UnsentEntriesNote month={spending.month} />
      </View>
      <BudgetBar usage={usage} />
      <FigureRow
        figures={[
          { label: t("budget.summary.spent"), amount: <Amount value={usage.spent} color="text" /> },
          { label: t("budget.summary.budget"), amount: <Amount value={usage.budget} /> },
        ]}
      />
      {unbudgetedTotal !== 0 && (
        <Text variant="small" color="textMuted">
          {t("budget.summary.allSpending", {
            total: formatYen(spending.total),
            amount: formatYen(unbudgetedTotal),
          })}
        </Text>
      )}
    </Card>
  );
}
