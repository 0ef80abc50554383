/** Changes the category of many stored rows at once. The caller holds the user's lock. */
import { and, eq, gt, isNotNull, isNull, lt, ne, not, or, sql } from "drizzle-orm";
import { accounts, subAccounts } from "../accounts/tables";
import type { CategoryChoice } from "../categories/category-choice";
import { loadLearnedRules } from "../categories/learning";
import type { CategoryCleanup } from "../categories/routes";
import type { Queryable } from "../common/database";
import { getAccountType } from "./account-type";
import { categorizeRow } from "./bank-columns";
import { hasAnyId, updateTransactions } from "./bulk-writes";
import { ledger, toMerchantKeyPrefix, transactions, type LedgerRow } from "./tables";
import { NO_VERDICT, updateVerdicts } from "./verdicts/update-verdicts";

/** Matches the merchant's synced rows that the user has not categorised and that differ from `choice`. */
function matchSimilarRows(row: LedgerRow, choice: CategoryChoice) {
  const isRefund = choice.kind === "expense" ? eq(ledger.kind, "expense") : undefined;
  return and(
    eq(ledger.userId, row.userId),
    eq(toMerchantKeyPrefix(ledger.merchantKey), toMerchantKeyPrefix(row.merchantKey)),
    eq(ledger.merchantKey, row.merchantKey),
    row.originalAmount > 0
      ? gt(ledger.originalAmount, 0)
      : or(lt(ledger.originalAmount, 0), isRefund),
    not(ledger.isCategoryEdited),
    isNull(ledger.verdict),
    ne(ledger.accountType, "points"),
    sql`(${ledger.categoryId}, ${ledger.subcategoryId})
      is distinct from (${choice.categoryId}, ${choice.subcategoryId})`,
  );
}

export function countSimilarRows(
  tx: Queryable,
  row: LedgerRow,
  choice: CategoryChoice,
): Promise<number> {
  return tx.$count(ledger, matchSimilarRows(row, choice));
}

export async function applyCategoryToSimilarRows(
  tx: Queryable,
  row: LedgerRow,
  choice: CategoryChoice,
  now: Date,
): Promise<void> {
  const similarRows = await tx
    .select({ id: ledger.id, date: ledger.originalDate, amount: ledger.originalAmount })
    .from(ledger)
    .where(matchSimilarRows(row, choice));
  await tx
    .update(transactions)
    .set({
      autoCategoryId: choice.categoryId,
      autoSubcategoryId: choice.subcategoryId,
      isCategoryLearned: true,
      updatedAt: now,
    })
    .where(hasAnyId(similarRows));
  await updateVerdicts(tx, row.userId, similarRows);
}

/** Rows of a deleted subcategory keep its parent. Rows of a deleted category are categorised anew. */
export const removeCategoryFromRows: CategoryCleanup = async (tx, userId, categoryId) => {
  // Repeats the predicate of transactions_chosen_category_index, so that the planner can use it.
  const hasChosenCategory = or(
    isNotNull(transactions.userCategoryId),
    transactions.isCategoryLearned,
  );
  const isCandidate = and(eq(transactions.userId, userId), hasChosenCategory);
  const bankValues = { date: transactions.originalDate, amount: transactions.originalAmount };
  for (const field of ["userSubcategoryId", "autoSubcategoryId"] as const) {
    await tx
      .update(transactions)
      .set({ [field]: null })
      .where(and(isCandidate, eq(transactions[field], categoryId)));
  }
  const editedRows = await tx
    .update(transactions)
    .set({ userCategoryId: null, userSubcategoryId: null })
    .where(and(isCandidate, eq(transactions.userCategoryId, categoryId)))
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
    .where(and(isCandidate, eq(transactions.autoCategoryId, categoryId)));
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
