/** The writes of a sync or an upload. None touches a user-owned column. */
import { and, eq, lt } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { AccountRecord, SubAccountRecord } from "../accounts/tables";
import { loadLearnedRules } from "../categories/learning";
import type { Queryable } from "../common/database";
import { getAccountType } from "./account-type";
import { hasAnyId, insertTransactions, updateTransactions } from "./bulk-writes";
import type { IngestPlan, Revision } from "./ingest-plan";
import { createExternalIdAllocator, isDerivedId } from "./matching/identity";
import { findTakenIds, HIDDEN_ROW_RETENTION_DAYS, type StoredRow } from "./matching/stored-rows";
import { createRowCategorizer, toBankColumns } from "./bank-columns";
import { transactions, uploadOverlaps } from "./tables";
import { NO_VERDICT } from "./verdicts/update-verdicts";

const DAY_MS = 86_400_000;
const NEW_BADGE_DAYS = 3;

export interface IngestContext {
  account: AccountRecord;
  /** A sync's rows dated before `silentBeforeDate` are history, and are not flagged as new. */
  origin: { kind: "sync"; silentBeforeDate: string | null } | { kind: "upload"; uploadId: string };
  now: Date;
}

export async function deleteExpiredHiddenRows(tx: Queryable, { account, now }: IngestContext) {
  const expiry = new Date(now.getTime() - HIDDEN_ROW_RETENTION_DAYS * DAY_MS);
  const { accountId, pending, hiddenAt } = transactions;
  await tx
    .delete(transactions)
    .where(and(eq(accountId, account.id), pending, lt(hiddenAt, expiry)));
}

function needsNewExternalId({ stored, incoming }: Revision): boolean {
  if (incoming.usableId !== null && incoming.usableId !== stored.usableId) return true;
  return isDerivedId(stored.externalId) && incoming.contentKey !== stored.contentKey;
}

/** Records what undoing the upload restores. A sync's values are final. */
function getUndoColumns({ origin }: IngestContext, stored: StoredRow) {
  if (origin.kind === "sync") return { uploadId: null, previousVersion: null };
  const { rawId, date, amount, description, pending, uploadId } = stored;
  const previousVersion = { rawId, date, amount, description, pending, uploadId };
  return { uploadId: origin.uploadId, previousVersion };
}

/** Inserts the plan's new rows, applies its revisions, and returns the new rows with their ids. */
export async function writeRows(
  tx: Queryable,
  context: IngestContext,
  subAccount: SubAccountRecord,
  { newRows, revisions, storedRows }: IngestPlan & { storedRows: StoredRow[] },
) {
  if (newRows.length === 0 && revisions.length === 0) return [];
  const { account, origin, now } = context;
  const accountType = getAccountType(account.institutionType, subAccount.kind);
  const rules = await loadLearnedRules(tx, account.userId);
  const categorize = createRowCategorizer(rules, { accountType, kind: subAccount.kind });

  const incomingRows = [...newRows, ...revisions.map(({ incoming }) => incoming)];
  const bankIds = incomingRows.flatMap((row) => row.usableId ?? []);
  const takenIds = new Set(await findTakenIds(tx, account.id, bankIds));
  for (const row of storedRows) takenIds.add(row.externalId);
  const allocateExternalId = createExternalIdAllocator(subAccount.id, takenIds);
  const getIdColumns = (revision: Revision) => ({
    id: revision.stored.id,
    externalId: needsNewExternalId(revision)
      ? allocateExternalId(revision.incoming)
      : revision.stored.externalId,
    rawId: revision.incoming.usableId === null ? revision.stored.rawId : revision.incoming.rawId,
  });

  const idRevisions = revisions.filter((revision) => !revision.isVisible);
  await updateTransactions(tx, idRevisions.map(getIdColumns));

  const visibleRevisions = revisions.filter((revision) => revision.isVisible);
  await updateTransactions(
    tx,
    visibleRevisions.map((revision) => {
      const { stored, incoming } = revision;
      return {
        ...toBankColumns(incoming),
        ...categorize(incoming),
        ...getIdColumns(revision),
        ...getUndoColumns(context, stored),
        ...NO_VERDICT,
        pendingFormKey: stored.pending ? stored.contentKey : stored.pendingFormKey,
        hiddenAt: null,
        updatedAt: now,
      };
    }),
  );

  const newUntil = new Date(now.getTime() + NEW_BADGE_DAYS * DAY_MS);
  const isNew = (date: string) => origin.kind === "sync" && date >= (origin.silentBeforeDate ?? "");
  const addedRows = newRows.map((row) => Object.assign(row, { id: randomUUID() }));
  const insertedRows = addedRows.map((row) => ({
    id: row.id,
    externalId: allocateExternalId(row),
    newUntil: isNew(row.date) ? newUntil : null,
    ...toBankColumns(row),
    ...categorize(row),
  }));
  const commonValues = {
    userId: account.userId,
    source: "synced" as const,
    accountId: account.id,
    subAccountId: subAccount.id,
    accountType,
    uploadId: origin.kind === "upload" ? origin.uploadId : null,
    updatedAt: now,
  };
  await insertTransactions(tx, commonValues, insertedRows);
  return addedRows;
}

/** Records which stored rows the statement listed, and which pending rows a sync no longer lists. */
export async function writeListing(
  tx: Queryable,
  { origin, now }: IngestContext,
  { relistedUploadRows, missingPendingRows }: IngestPlan,
): Promise<void> {
  if (missingPendingRows.length > 0) {
    await tx.update(transactions).set({ hiddenAt: now }).where(hasAnyId(missingPendingRows));
  }
  if (relistedUploadRows.length === 0) return;
  if (origin.kind === "upload") {
    const transactionIds = relistedUploadRows.map((row) => row.id);
    await tx.insert(uploadOverlaps).values({ uploadId: origin.uploadId, transactionIds });
  } else {
    const undoColumns = { uploadId: null, previousVersion: null };
    await tx.update(transactions).set(undoColumns).where(hasAnyId(relistedUploadRows));
  }
}
