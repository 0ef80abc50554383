import {
  getMonthRange,
  sumAmounts,
  toEpochDay,
  toMonth,
  type Budget,
  type Spending,
} from "@tsuzuri/shared";

const NEAR_LIMIT_RATIO = 0.9;

export interface BudgetUsage {
  budget: number;
  spent: number;
  status: "withinLimit" | "nearLimit" | "exceeded";
}

/** Only spending in categories that have a budget counts against the total budget. */
export function compareWithBudgets(spending: Spending, budgets: Budget[], today: string) {
  const isCurrentMonth = spending.month === toMonth(today);
  function createUsage(budget: number, spent: number): BudgetUsage {
    if (spent > budget) return { budget, spent, status: "exceeded" };
    const isNearLimit = isCurrentMonth && spent > budget * NEAR_LIMIT_RATIO;
    return { budget, spent, status: isNearLimit ? "nearLimit" : "withinLimit" };
  }

  const totalsById = new Map(spending.categories.map((item) => [item.categoryId, item.total]));
  const budgetedIds = new Set(budgets.map(({ categoryId }) => categoryId));
  const budgeted = budgets
    .map(({ categoryId, amount }) => ({
      categoryId,
      ...createUsage(amount, totalsById.get(categoryId) ?? 0),
    }))
    .sort((a, b) => b.budget - a.budget);
  const usage = createUsage(
    sumAmounts(budgeted.map(({ budget }) => budget)),
    sumAmounts(budgeted.map(({ spent }) => spent)),
  );
  return {
    spending,
    usage,
    budgeted,
    unbudgeted: spending.categories.filter(({ categoryId }) => !budgetedIds.has(categoryId)),
    unbudgetedTotal: spending.total - usage.spent,
  };
}
export type BudgetComparison = ReturnType<typeof compareWithBudgets>;

export function findBudgetAmount({ budgeted }: BudgetComparison, categoryId: string) {
  return budgeted.find((item) => item.categoryId === categoryId)?.budget;
}

/** Divides the remaining budget over the rest of `today`'s month, `today` included. */
export function computeDailyAllowance({ budget, spent }: BudgetUsage, today: string) {
  const dayCount = toEpochDay(getMonthRange(toMonth(today)).to) - toEpochDay(today) + 1;
  return { dayCount, amount: Math.floor((budget - spent) / dayCount) };
}
