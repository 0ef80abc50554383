/** Changes the category of many stored rows at once. The caller holds the user's lock. */
import { and, eq, gt, isNull, lt, ne, not, or, sql } from "drizzle-orm";
import { accounts, subAccounts } from "../accounts/tables";
import type { CategoryChoice } from "../categories/category-choice";
import { loadLearnedRules } from "../categories/learning";
import type { CategoryCleanup } from "../categories/routes";
import type { Queryable } from "../common/database";
import { getAccountType } from "./account-type";
import { categorizeRow } from "./bank-columns";
import { hasAnyId, updateTransactions } from "./bulk-writes";
import { ledger, transactions, type LedgerRow } from "./tables";
import { NO_VERDICT, updateVerdicts, type LedgerChange } from "./verdicts/update-verdicts";

type SimilarRow = LedgerChange & { id: string };

/** Finds the merchant's synced rows that the user has not categorised and that differ from `choice`. */
export function findSimilarRows(
  tx: Queryable,
  row: LedgerRow,
  choice: CategoryChoice,
): Promise<SimilarRow[]> {
  const isRefund = choice.kind === "expense" ? eq(ledger.kind, "expense") : undefined;
  return tx
    .select({ id: ledger.id, date: ledger.originalDate, amount: ledger.originalAmount })
    .from(ledger)
    .where(
      and(
        eq(ledger.userId, row.userId),
        eq(ledger.merchantKey, row.merchantKey),
        row.originalAmount > 0
          ? gt(ledger.originalAmount, 0)
          : or(lt(ledger.originalAmount, 0), isRefund),
        not(ledger.isCategoryEdited),
        isNull(ledger.verdict),
        ne(ledger.accountType, "points"),
        sql`(${ledger.categoryId}, ${ledger.subcategoryId})
          is distinct from (${choice.categoryId}, ${choice.subcategoryId})`,
      ),
    );
}

export async function applyLearnedCategory(
  tx: Queryable,
  { userId, now }: { userId: string; now: Date },
  rows: SimilarRow[],
  choice: CategoryChoice,
): Promise<void> {
  await tx
    .update(transactions)
    .set({
      autoCategoryId: choice.categoryId,
      autoSubcategoryId: choice.subcategoryId,
      isCategoryLearned: true,
      updatedAt: now,
    })
    .where(hasAnyId(rows));
  await updateVerdicts(tx, userId, rows);
}

/** Rows of a deleted subcategory keep its parent. Rows of a deleted category are categorised anew. */
export const removeCategoryFromRows: CategoryCleanup = async (tx, userId, categoryId) => {
  const isOwnRow = eq(transactions.userId, userId);
  const bankValues = { date: transactions.originalDate, amount: transactions.originalAmount };
  for (const field of ["userSubcategoryId", "autoSubcategoryId"] as const) {
    await tx
      .update(transactions)
      .set({ [field]: null })
      .where(and(isOwnRow, eq(transactions[field], categoryId)));
  }
  const editedRows = await tx
    .update(transactions)
    .set({ userCategoryId: null, userSubcategoryId: null })
    .where(and(isOwnRow, eq(transactions.userCategoryId, categoryId)))
    .returning(bankValues);

  const learnedRows = await tx
    .select({
      ...bankValues,
      id: transactions.id,
      description: transactions.originalDescription,
      institutionType: accounts.institutionType,
      kind: subAccounts.kind,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .innerJoin(subAccounts, eq(subAccounts.id, transactions.subAccountId))
    .where(and(isOwnRow, eq(transactions.autoCategoryId, categoryId)));
  const rules = await loadLearnedRules(tx, userId);
  await updateTransactions(
    tx,
    learnedRows.map((row) => ({
      ...categorizeRow(rules, {
        ...row,
        accountType: getAccountType(row.institutionType, row.kind),
      }),
      ...NO_VERDICT,
      id: row.id,
    })),
  );
  await updateVerdicts(tx, userId, [...editedRows, ...learnedRows]);
};
