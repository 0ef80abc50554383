import { useQuery } from "@tanstack/react-query";
import type { SuggestionQuery } from "@tsuzuri/shared";
import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { FallbackScreen } from "@/components/navigation/FallbackScreen";
import { useApi } from "@/context/runtime";
import { useBudgetComparison } from "@/hooks/useBudgets";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { findBudgetAmount } from "@/lib/budget-comparison";
import { createGeneralKey } from "@/lib/query-keys";
import { BudgetForm } from "./BudgetForm";
import { useBudgetMonth } from "./navigation";
import { PeerGroupCard } from "./PeerGroupCard";

function SuggestionForm({ month, answers }: { month: string; answers: SuggestionQuery }) {
  const { t } = useTranslation();
  const api = useApi();
  const comparisonQuery = useBudgetComparison(month);
  const suggestionQuery = useQuery({
    queryKey: createGeneralKey("suggestBudgets", answers),
    queryFn: () => api.suggestBudgets({ query: answers }),
  });
  const title = t("budget.suggestion.title");
  const comparison = comparisonQuery.data;
  if (!comparison) return <FallbackScreen title={title} query={comparisonQuery} />;
  if (!suggestionQuery.data) return <FallbackScreen title={title} query={suggestionQuery} />;

  const { items, peerGroup } = suggestionQuery.data;
  const fields = items.map((item) => ({
    ...item,
    currentAmount: findBudgetAmount(comparison, item.categoryId),
    warning: item.categoryId === "housing" ? t("budget.suggestion.housingHint") : undefined,
  }));
  return (
    <BudgetForm
      title={title}
      submitLabel={t("budget.suggestion.accept")}
      month={month}
      fields={fields}
      header={<PeerGroupCard answers={answers} peerGroup={peerGroup} />}
      footnote={t("budget.suggestion.omitted")}
    />
  );
}

export function SuggestionScreen() {
  const { t } = useTranslation();
  const month = useBudgetMonth();
  const userQuery = useCurrentUser();
  if (!userQuery.data)
    return <FallbackScreen title={t("budget.suggestion.title")} query={userQuery} />;

  const { householdSize, ageBand, incomeBand, region } = userQuery.data;
  if (householdSize === null || ageBand === null) {
    return <Redirect href={{ pathname: "/budgets/questions", params: { month } }} />;
  }
  const answers = {
    householdSize,
    ageBand,
    incomeBand: incomeBand ?? undefined,
    region: region ?? undefined,
  };
  return <SuggestionForm month={month} answers={answers} />;
}
