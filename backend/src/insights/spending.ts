/** The one spending query, shared by every screen and export that shows a total. */
import { sumAmounts, type Spending } from "@tsuzuri/shared";
import { and, eq, lt, ne, not, or, sql } from "drizzle-orm";
import type { Queryable } from "../common/database";
import type { LedgerFilter } from "../transactions/ledger-filter";
import { ledger } from "../transactions/tables";

/**
 * Returns the net amount by user, month and category. Outflows are negative. The only totals of
 * kind `transfer` are cash withdrawals.
 */
export function loadCategoryTotals(db: Queryable, { condition }: Pick<LedgerFilter, "condition">) {
  const month = sql<string>`left(${ledger.date}::text, 7)`;
  const isCashWithdrawal = and(eq(ledger.categoryId, "cash_withdrawal"), lt(ledger.amount, 0));
  return db
    .select({
      userId: ledger.userId,
      month,
      categoryId: ledger.categoryId,
      kind: ledger.kind,
      amount: sql`sum(${ledger.amount})`.mapWith(Number),
      cashAmount: sql`
        sum(case when ${ledger.accountId} is null then ${ledger.amount} else 0 end)`.mapWith(
        Number,
      ),
    })
    .from(ledger)
    .where(and(condition, not(ledger.excluded), or(ne(ledger.kind, "transfer"), isCashWithdrawal)))
    .groupBy(ledger.userId, month, ledger.categoryId, ledger.kind);
}
type CategoryTotal = Awaited<ReturnType<typeof loadCategoryTotals>>[number];

export function summarizeMonth(
  totals: CategoryTotal[],
  month: string,
): Omit<Spending, "hiddenBefore"> {
  const monthTotals = totals.filter((total) => total.month === month);
  const expenseTotals = monthTotals.filter(({ kind }) => kind === "expense");
  const incomeTotals = monthTotals.filter(({ kind }) => kind === "income");
  const withdrawalTotals = monthTotals.filter(({ kind }) => kind === "transfer");
  const categories = expenseTotals
    .map(({ categoryId, amount }) => ({ categoryId, total: -amount }))
    .sort((a, b) => b.total - a.total || a.categoryId.localeCompare(b.categoryId));
  return {
    month,
    total: sumAmounts(categories.map(({ total }) => total)),
    income: sumAmounts(incomeTotals.map(({ amount }) => amount)),
    categories,
    cashWithdrawn: sumAmounts(withdrawalTotals.map(({ amount }) => -amount)),
    cashRecorded: sumAmounts(expenseTotals.map(({ cashAmount }) => -cashAmount)),
  };
}
