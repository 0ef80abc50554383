import { and, eq, gt, inArray, isNotNull, sql, type SQL } from "drizzle-orm";
import { subAccounts, uploads, type AccountRecord } from "../accounts/tables";
import { loadLearnedRules } from "../categories/learning";
import type { Queryable } from "../common/database";
import { NotFoundError } from "../common/http-error";
import { getAccountType } from "./account-type";
import { createRowCategorizer, toBankColumns } from "./bank-columns";
import { updateTransactions } from "./bulk-writes";
import { transactions, uploadOverlaps } from "./tables";
import { NO_VERDICT, updateVerdicts, type LedgerChange } from "./verdicts/update-verdicts";

interface UndoInput {
  account: AccountRecord;
  uploadId: string;
  now: Date;
}

/** Deletes the user's rows that meet `condition`, and returns them for updateVerdicts. */
export function deleteRows(
  tx: Queryable,
  userId: string,
  condition: SQL | undefined,
): Promise<LedgerChange[]> {
  return tx
    .delete(transactions)
    .where(and(eq(transactions.userId, userId), condition))
    .returning({ date: transactions.originalDate, amount: transactions.originalAmount });
}

/** Call under the user's lock, before deleting the account. Bills that it covered count again. */
export async function deleteAccountTransactions(tx: Queryable, account: AccountRecord) {
  const changes = await deleteRows(tx, account.userId, eq(transactions.accountId, account.id));
  await updateVerdicts(tx, account.userId, changes);
}

function isWrittenBy({ account, uploadId }: UndoInput) {
  return and(eq(transactions.accountId, account.id), eq(transactions.uploadId, uploadId));
}

/** Hands each of the upload's rows to the earliest later upload that also listed it. */
async function reassignRelistedRows(tx: Queryable, input: UndoInput, uploadSequence: number) {
  const overlaps = await tx
    .select({ uploadId: uploads.id, transactionIds: uploadOverlaps.transactionIds })
    .from(uploads)
    .innerJoin(uploadOverlaps, eq(uploadOverlaps.uploadId, uploads.id))
    .where(and(eq(uploads.accountId, input.account.id), gt(uploads.sequence, uploadSequence)))
    .orderBy(uploads.sequence);
  const rows = await tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(isWrittenBy(input));
  const unassignedIds = new Set(rows.map((row) => row.id));
  const updates = overlaps.flatMap(({ uploadId, transactionIds }) =>
    transactionIds.filter((id) => unassignedIds.delete(id)).map((id) => ({ id, uploadId })),
  );
  await updateTransactions(tx, updates);
}

/** Loads the rows that the upload revised, if what it replaced has not been undone as well. */
async function loadRestorableRows(tx: Queryable, input: UndoInput) {
  const previousUploadId = sql`(${transactions.previousVersion} ->> 'uploadId')::uuid`;
  const uploadIds = tx
    .select({ id: uploads.id })
    .from(uploads)
    .where(eq(uploads.accountId, input.account.id));
  const rows = await tx
    .select({
      id: transactions.id,
      date: transactions.originalDate,
      amount: transactions.originalAmount,
      previous: transactions.previousVersion,
    })
    .from(transactions)
    .where(
      and(
        isWrittenBy(input),
        isNotNull(transactions.previousVersion),
        sql`(${previousUploadId} is null or ${inArray(previousUploadId, uploadIds)})`,
      ),
    );
  return rows.flatMap(({ previous, ...current }) => (previous ? [{ previous, current }] : []));
}

/**
 * Deletes the rows that an upload added and restores those that it revised, except where a sync or
 * a later upload has listed them too. Call under the user's lock, before deleting the upload.
 */
export async function undoUpload(tx: Queryable, input: UndoInput): Promise<void> {
  const { account, uploadId, now } = input;
  const [upload] = await tx
    .select({ sequence: uploads.sequence, kind: subAccounts.kind })
    .from(uploads)
    .innerJoin(subAccounts, eq(subAccounts.id, uploads.subAccountId))
    .where(and(eq(uploads.id, uploadId), eq(uploads.accountId, account.id)));
  if (!upload) throw new NotFoundError("Upload");
  await reassignRelistedRows(tx, input, upload.sequence);

  const restorableRows = await loadRestorableRows(tx, input);
  const categorize = createRowCategorizer(await loadLearnedRules(tx, account.userId), {
    accountType: getAccountType(account.institutionType, upload.kind),
    kind: upload.kind,
  });
  await updateTransactions(
    tx,
    restorableRows.map(({ previous, current }) => ({
      ...toBankColumns(previous),
      ...categorize(previous),
      ...NO_VERDICT,
      id: current.id,
      uploadId: previous.uploadId,
      previousVersion: null,
      updatedAt: now,
    })),
  );

  const deletedRows = await deleteRows(tx, account.userId, isWrittenBy(input));
  const restoredRows = restorableRows.flatMap(({ previous, current }) => [previous, current]);
  await updateVerdicts(tx, account.userId, [...deletedRows, ...restoredRows]);
}
