import { foldText, type TransactionEdit } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { resolveCategoryChoice, type CategoryChoice } from "../categories/category-choice";
import { learnCategory } from "../categories/learning";
import type { Queryable } from "../common/database";
import { assertEntryDate, toEntryColumns } from "./manual-entries";
import { loadOwnRow, loadVisibleRow, type LedgerCaller } from "./queries";
import { applyCategoryToSimilarRows, countSimilarRows } from "./recategorize";
import { serializeTransaction } from "./serialize";
import { transactions, type LedgerRow } from "./tables";
import { updateVerdicts } from "./verdicts/update-verdicts";

/** A value equal to the bank's removes the override, so that the bank's revisions show again. */
function toOverride<Value>(editedValue: Value | undefined, bankValue: Value) {
  return editedValue === bankValue ? null : editedValue;
}

function getValueColumns(row: LedgerRow, edit: TransactionEdit) {
  const { date, amount, description, memo, excluded } = { ...row, ...edit };
  const userColumns = {
    memo,
    excluded,
    userSearchText: `${foldText(description)} ${foldText(memo)}`,
  };
  if (row.source !== "synced") {
    return { ...userColumns, ...toEntryColumns({ date, amount, description }) };
  }
  return {
    ...userColumns,
    userDate: toOverride(edit.date, row.originalDate),
    userAmount: toOverride(edit.amount, row.originalAmount),
    userDescription: toOverride(edit.description, row.originalDescription),
  };
}

/** Returns null if the edit does not concern the category. */
async function resolveEditedCategory(tx: Queryable, row: LedgerRow, edit: TransactionEdit) {
  const isSent = edit.categoryId !== undefined || edit.subcategoryId !== undefined;
  if (!isSent && !edit.applyToSimilar && !edit.applyToPast) return null;
  const { categoryId = row.categoryId } = edit;
  const { subcategoryId = categoryId === row.categoryId ? row.subcategoryId : null } = edit;
  return resolveCategoryChoice(tx, row.userId, { categoryId, subcategoryId });
}

function getCategoryColumns(row: LedgerRow, edit: TransactionEdit, choice: CategoryChoice | null) {
  if (!choice) return { forceCounted: edit.forceCounted };
  // Filing a left-out row under spending or income rejects the guess that left it out.
  const rejectsGuess = choice.kind !== "transfer" && (row.forceCounted || row.verdict !== null);
  return {
    userCategoryId: choice.categoryId,
    userSubcategoryId: choice.subcategoryId,
    forceCounted: edit.forceCounted ?? rejectsGuess,
  };
}

/** Returns how many rows `applyToPast` would still change, if the merchant was taught. */
async function learnFromEdit(
  tx: Queryable,
  caller: LedgerCaller,
  { row, edit, choice }: { row: LedgerRow; edit: TransactionEdit; choice: CategoryChoice },
): Promise<number | undefined> {
  const includesMerchant = edit.applyToSimilar === true || edit.applyToPast === true;
  await learnCategory(tx, caller.userId, {
    description: row.originalDescription,
    amount: row.originalAmount,
    choice,
    includesMerchant,
  });
  if (!includesMerchant) return undefined;
  if (!edit.applyToPast) return countSimilarRows(tx, row, choice);
  await applyCategoryToSimilarRows(tx, row, choice, caller.now);
  return 0;
}

/** The caller holds the user's lock. */
export async function editTransaction(
  tx: Queryable,
  caller: LedgerCaller,
  id: string,
  edit: TransactionEdit,
) {
  const { userId, now } = caller;
  const before = await loadVisibleRow(tx, caller, id);
  if (edit.date !== undefined && edit.date !== before.originalDate) assertEntryDate(edit.date, now);
  const choice = await resolveEditedCategory(tx, before, edit);
  await tx
    .update(transactions)
    .set({
      ...getValueColumns(before, edit),
      ...getCategoryColumns(before, edit, choice),
      newUntil: null,
      updatedAt: now,
    })
    .where(eq(transactions.id, id));

  const row = await loadOwnRow(tx, userId, id);
  const changes = [before, row].map(({ originalDate, originalAmount }) => ({
    date: originalDate,
    amount: originalAmount,
  }));
  await updateVerdicts(tx, userId, changes);
  const similarCount = choice ? await learnFromEdit(tx, caller, { row, edit, choice }) : undefined;
  return { ...serializeTransaction(await loadOwnRow(tx, userId, id), now), similarCount };
}
