/** The one spending query, shared by every screen and export that shows a total. */
import type { Spending } from "@tsuzuri/shared";
import { and, ne, not, sql } from "drizzle-orm";
import type { Queryable } from "../common/database";
import type { LedgerFilter } from "../transactions/ledger-filter";
import { ledger } from "../transactions/tables";

/** Returns the net amount of each month's categories. Outflows are negative. */
export function loadCategoryTotals(db: Queryable, { condition }: Pick<LedgerFilter, "condition">) {
  const month = sql<string>`left(${ledger.date}::text, 7)`;
  return db
    .select({
      month,
      categoryId: ledger.categoryId,
      kind: ledger.kind,
      amount: sql`sum(${ledger.amount})`.mapWith(Number),
    })
    .from(ledger)
    .where(and(condition, not(ledger.excluded), ne(ledger.kind, "transfer")))
    .groupBy(month, ledger.categoryId, ledger.kind);
}
type CategoryTotal = Awaited<ReturnType<typeof loadCategoryTotals>>[number];

export function summarizeMonth(
  totals: CategoryTotal[],
  month: string,
): Omit<Spending, "hiddenBefore"> {
  const monthTotals = totals.filter((total) => total.month === month);
  const incomeTotals = monthTotals.filter(({ kind }) => kind === "income");
  const categories = monthTotals
    .filter(({ kind }) => kind === "expense")
    .map(({ categoryId, amount }) => ({ categoryId, total: -amount }))
    .sort((a, b) => b.total - a.total || a.categoryId.localeCompare(b.categoryId));
  return {
    month,
    total: categories.reduce((sum, { total }) => sum + total, 0),
    income: incomeTotals.reduce((sum, { amount }) => sum + amount, 0),
    categories,
  };
}
