import { formatYen } from "@tsuzuri/shared";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { BudgetProgress } from "@/components/budget/BudgetProgress";
import { ListRow, Text } from "@/components/ui";
import type { BudgetComparison } from "@/lib/budget-comparison";

export function BudgetRow({ comparison }: { comparison: BudgetComparison }) {
  const { t } = useTranslation();
  const { spending, budgeted, usage, unbudgetedTotal } = comparison;
  const openBudget = () =>
    router.navigate({ pathname: "/budget", params: { month: spending.month } });

  if (budgeted.length === 0) {
    return (
      <ListRow
        icon="flag-outline"
        title={t("budget.home.set")}
        titleColor="primary"
        onPress={openBudget}
      />
    );
  }
  return (
    <ListRow testID="home-budget" title={t("budget.home.title")} onPress={openBudget}>
      <BudgetProgress usage={usage} />
      {unbudgetedTotal !== 0 && (
        <Text variant="small" color="textMuted">
          {t("budget.home.unbudgeted", { amount: formatYen(unbudgetedTotal) })}
        </Text>
      )}
    </ListRow>
  );
}
