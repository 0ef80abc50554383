import { foldText, getLatestEntryDate, type ManualEntry } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { getMerchantKey } from "../categories/categorizer/merchant-key";
import { resolveCategoryChoice } from "../categories/category-choice";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { loadOwnRow, loadVisibleRow, type LedgerCaller } from "./queries";
import { deleteRows } from "./removal";
import { transactions } from "./tables";
import { updateVerdicts } from "./verdicts/update-verdicts";

export function assertEntryDate(date: string, now: Date): void {
  const latestDate = getLatestEntryDate(now);
  if (date <= latestDate) return;
  const message = `date: Must not be after ${latestDate}`;
  throw new HttpError(400, "date_in_future", message, { field: "date" });
}

export function toEntryColumns(entry: { date: string; amount: number; description: string }) {
  return {
    originalDate: entry.date,
    originalAmount: entry.amount,
    originalDescription: entry.description,
    searchText: foldText(entry.description),
    merchantKey: getMerchantKey(entry.description),
  };
}

/** Stores the entry unless its id exists. The caller holds the user's lock. */
export async function createManualEntry(
  tx: Queryable,
  { userId, now }: LedgerCaller,
  entry: ManualEntry & { receiptId?: string },
) {
  const { id, description = "", memo = "", excluded, receiptId } = entry;
  const isRetry = (await tx.$count(transactions, eq(transactions.id, id))) > 0;
  if (!isRetry) {
    assertEntryDate(entry.date, now);
    const choice = await resolveCategoryChoice(tx, userId, entry);
    await tx
      .insert(transactions)
      .values({
        ...toEntryColumns({ ...entry, description }),
        id,
        userId,
        source: receiptId ? "receipt" : "manual",
        receiptId,
        autoCategoryId: "uncategorised",
        userCategoryId: choice.categoryId,
        userSubcategoryId: choice.subcategoryId,
        userSearchText: foldText(memo),
        memo,
        excluded,
        updatedAt: now,
      })
      // Another user can insert the same id meanwhile, which loadOwnRow answers with a 404.
      .onConflictDoNothing();
    await updateVerdicts(tx, userId, [entry]);
  }
  const row = await loadOwnRow(tx, userId, id);
  if (row.source !== "synced") return { isRetry, row };
  // The id of a synced row is not the client's own, so it must not reveal a row that the plan hides.
  return { isRetry, row: await loadVisibleRow(tx, { userId, now }, id) };
}

/** The caller holds the user's lock. */
export async function deleteManualEntry(tx: Queryable, caller: LedgerCaller, id: string) {
  const { source } = await loadVisibleRow(tx, caller, id);
  if (source === "synced") {
    const message = "A synced row can be excluded, not deleted.";
    throw new HttpError(409, "synced_row_not_deletable", message);
  }
  const changes = await deleteRows(tx, caller.userId, eq(transactions.id, id));
  await updateVerdicts(tx, caller.userId, changes);
}
