import { monthSchema, toMonth } from "@tsuzuri/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useToday } from "@/hooks/useToday";

/** The route's `month` parameter, or the current month if it is absent or malformed. */
export function useBudgetMonth(): string {
  return monthSchema.catch(toMonth(useToday())).parse(useLocalSearchParams().month);
}

export function openBudgetScreen(name: "edit" | "questions" | "suggestion", month: string): void {
  router.navigate({ pathname: `/budgets/${name}`, params: { month } });
}
