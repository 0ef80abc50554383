import type { Budget, BudgetChange } from "@tsuzuri/shared";
import { and, desc, eq, lte, sql } from "drizzle-orm";
import { resolveCategoryChoice } from "../categories/category-choice";
import type { CategoryCleanup } from "../categories/routes";
import type { DatabaseTransaction, Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { budgets } from "./tables";

interface BudgetMonth {
  userId: string;
  month: string;
}

/** Returns each category's latest amount that was set for `month` or earlier. */
export async function listBudgets(
  db: Queryable,
  { userId, month }: BudgetMonth,
): Promise<Budget[]> {
  const records = await db
    .selectDistinctOn([budgets.categoryId])
    .from(budgets)
    .where(and(eq(budgets.userId, userId), lte(budgets.month, month)))
    .orderBy(budgets.categoryId, desc(budgets.month));
  return records.flatMap(({ amount, ...record }) => (amount === null ? [] : { ...record, amount }));
}

async function assertIsExpenseCategory(db: Queryable, userId: string, categoryId: string) {
  const { kind } = await resolveCategoryChoice(db, userId, { categoryId });
  if (kind === "expense") return;
  const message = `categoryId: Expected an expense category, but ${categoryId} has kind ${kind}`;
  throw new HttpError(400, "invalid_input", message);
}

/** An unchanged amount gets no row, so that it still follows the month in which it was set. */
export async function updateBudgets(
  tx: DatabaseTransaction,
  budgetMonth: BudgetMonth,
  changes: BudgetChange[],
): Promise<void> {
  for (const { categoryId } of changes) {
    await assertIsExpenseCategory(tx, budgetMonth.userId, categoryId);
  }
  const currentBudgets = await listBudgets(tx, budgetMonth);
  const currentAmounts = new Map(currentBudgets.map((item) => [item.categoryId, item.amount]));
  const records = changes
    .filter(({ categoryId, amount }) => amount !== (currentAmounts.get(categoryId) ?? null))
    .map((change) => ({ ...budgetMonth, ...change }));
  if (records.length === 0) return;

  await tx
    .insert(budgets)
    .values(records)
    .onConflictDoUpdate({
      target: [budgets.userId, budgets.categoryId, budgets.month],
      set: { amount: sql`excluded.amount` },
    });
}

export const deleteCategoryBudgets: CategoryCleanup = async (tx, userId, categoryId) => {
  await tx
    .delete(budgets)
    .where(and(eq(budgets.userId, userId), eq(budgets.categoryId, categoryId)));
};
