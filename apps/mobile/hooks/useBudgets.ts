import { useQuery } from "@tanstack/react-query";
import type { BudgetChange } from "@tsuzuri/shared";
import { useTranslation } from "react-i18next";
import { useToast } from "@/components/ui";
import { useApi } from "@/context/runtime";
import { compareWithBudgets } from "@/lib/budget-comparison";
import { createLedgerKey } from "@/lib/query-keys";
import { useLedgerMutation } from "./useLedgerMutation";
import { useSpending } from "./useSpending";
import { useToday } from "./useToday";

/** The month's budgets against the same spending response that Home and Analysis show. */
export function useBudgetComparison(month: string) {
  const api = useApi();
  const today = useToday();
  const spendingQuery = useSpending({ month });
  const budgetsQuery = useQuery({
    queryKey: createLedgerKey("listBudgets", month),
    queryFn: () => api.listBudgets({ query: { month } }),
  });
  const spending = spendingQuery.data;
  const budgets = budgetsQuery.data?.items;
  return {
    data: spending && budgets && compareWithBudgets(spending, budgets, today),
    error: spendingQuery.error ?? budgetsQuery.error,
    refetch: () => Promise.all([spendingQuery.refetch(), budgetsQuery.refetch()]),
  };
}

export function useSaveBudgets(month: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  return useLedgerMutation(
    (api, items: BudgetChange[]) => api.updateBudgets({ body: { month, items } }),
    () => showToast(t("budget.saved")),
  ).mutateAsync;
}
