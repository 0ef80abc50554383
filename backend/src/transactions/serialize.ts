import type { NotCountedReason, Transaction } from "@tsuzuri/shared";
import type { LedgerRow } from "./tables";

function getNotCountedReason(row: LedgerRow): NotCountedReason | null {
  if (row.accountType === "points") return "points";
  if (row.excluded) return "excluded";
  return row.verdict ?? (row.kind === "transfer" ? "transfer_category" : null);
}

export function serializeTransaction(row: LedgerRow, now: Date): Transaction {
  const reason = getNotCountedReason(row);
  const original = {
    date: row.originalDate,
    amount: row.originalAmount,
    description: row.originalDescription,
  };
  return {
    id: row.id,
    userId: row.userId,
    accountId: row.accountId,
    subAccountId: row.subAccountId,
    accountName: row.accountName,
    externalId: row.externalId,
    date: row.date,
    amount: row.amount,
    description: row.description,
    categoryId: row.categoryId,
    subcategoryId: row.subcategoryId,
    kind: row.kind,
    source: row.source,
    memo: row.memo,
    excluded: row.excluded,
    forceCounted: row.forceCounted,
    receiptId: row.receiptId,
    pending: row.pending,
    isNew: row.newUntil !== null && now < row.newUntil,
    original: row.source === "synced" ? original : null,
    notCounted: reason && {
      reason,
      counterpartId: row.counterpartId,
      counterpartAccountName: row.counterpartAccountName,
    },
    updatedAt: row.updatedAt.toISOString(),
  };
}
