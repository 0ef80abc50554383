import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { useBudgetComparison } from "@/hooks/useBudgets";
import { useCategoriesQuery } from "@/hooks/useCategories";
import { findBudgetAmount } from "@/lib/budget-comparison";
import { BudgetForm } from "./BudgetForm";
import { useBudgetMonth } from "./navigation";

export function BudgetEditScreen() {
  const { t } = useTranslation();
  const month = useBudgetMonth();
  const categoriesQuery = useCategoriesQuery();
  const comparisonQuery = useBudgetComparison(month);
  const title = t("budget.form.title");
  const comparison = comparisonQuery.data;
  if (!comparison) return <FallbackScreen title={title} query={comparisonQuery} />;
  if (!categoriesQuery.data) return <FallbackScreen title={title} query={categoriesQuery} />;

  const fields = categoriesQuery.data.items
    .filter(({ kind, parentId }) => kind === "expense" && parentId === null)
    .map(({ id }) => ({ categoryId: id, amount: findBudgetAmount(comparison, id) }));
  return <BudgetForm title={title} submitLabel={t("common.save")} month={month} fields={fields} />;
}
