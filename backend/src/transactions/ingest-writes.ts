/** The writes of a sync or an upload. None touches a user-owned column. */
import type { InstitutionType } from "@tsuzuri/shared";
import { millisecondsInDay } from "date-fns/constants";
import { and, lt } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import type { AccountRecord, SubAccountRecord } from "../accounts/tables";
import { loadLearnedRules } from "../categories/learning";
import type { Queryable } from "../common/database";
import { mapInSteps, runInSlices } from "../common/resumable";
import { getAccountType } from "./account-type";
import { hasAnyId, insertTransactions, updateTransactions } from "./bulk-writes";
import { getIdColumns, type IngestPlan, type Revision } from "./ingest-plan";
import { createExternalIdAllocator, type MatchableRow } from "./matching/identity";
import { findTakenIds, HIDDEN_ROW_RETENTION_DAYS, type StoredRow } from "./matching/stored-rows";
import { createRowCategorizer, toBankColumns } from "./bank-columns";
import { transactions, uploadOverlaps } from "./tables";
import { NO_VERDICT } from "./verdicts/update-verdicts";

const NEW_BADGE_DAYS = 3;

export interface IngestContext {
  account: AccountRecord;
  /** A sync's rows dated before `silentBeforeDate` are history, and are not flagged as new. */
  origin: { kind: "sync"; silentBeforeDate: string | null } | { kind: "upload"; uploadId: string };
  now: Date;
}

/** Deletes the expired hidden rows among `storedRows`, and returns the remaining rows. */
export async function deleteExpiredHiddenRows(
  tx: Queryable,
  storedRows: StoredRow[],
  now: Date,
): Promise<StoredRow[]> {
  const hiddenRows = storedRows.filter((row) => row.isHidden);
  if (hiddenRows.length === 0) return storedRows;
  const expiry = new Date(now.getTime() - HIDDEN_ROW_RETENTION_DAYS * millisecondsInDay);
  const deletedRows = await tx
    .delete(transactions)
    .where(and(hasAnyId(hiddenRows), lt(transactions.hiddenAt, expiry)))
    .returning({ id: transactions.id });
  const deletedIds = new Set(deletedRows.map((row) => row.id));
  return storedRows.filter((row) => !deletedIds.has(row.id));
}

/** Records what undoing the upload restores. A sync's values are final. */
function getUndoColumns({ origin }: IngestContext, stored: StoredRow) {
  if (origin.kind === "sync") return { uploadId: null, previousVersion: null };
  const { rawId, date, amount, description, pending, uploadId } = stored;
  const previousVersion = { rawId, date, amount, description, pending, uploadId };
  return { uploadId: origin.uploadId, previousVersion };
}

/** What the writes of one sub-account's statement share. */
interface RowWriter extends IngestContext {
  tx: Queryable;
  subAccountId: string;
  accountType: InstitutionType;
  categorize: ReturnType<typeof createRowCategorizer>;
  allocateExternalId: (row: MatchableRow) => string;
}

async function applyRevisions(writer: RowWriter, revisions: Revision[]): Promise<void> {
  const idUpdates = revisions
    .filter((revision) => !revision.isVisible)
    .map((revision) => getIdColumns(revision, writer.allocateExternalId));
  await updateTransactions(writer.tx, idUpdates);

  const visibleRevisions = revisions.filter((revision) => revision.isVisible);
  const valueUpdates = mapInSteps(visibleRevisions, (revision) => {
    const { stored, incoming } = revision;
    return {
      ...toBankColumns(incoming),
      ...writer.categorize(incoming),
      ...getIdColumns(revision, writer.allocateExternalId),
      ...getUndoColumns(writer, stored),
      ...NO_VERDICT,
      pendingFormKey: stored.pending ? stored.contentKey : stored.pendingFormKey,
      hiddenAt: null,
      updatedAt: writer.now,
    };
  });
  await updateTransactions(writer.tx, await runInSlices(valueUpdates));
}

async function insertNewRows(writer: RowWriter, rows: MatchableRow[]) {
  const { tx, account, subAccountId, accountType, origin, now } = writer;
  const newUntil = new Date(now.getTime() + NEW_BADGE_DAYS * millisecondsInDay);
  const isNew = (date: string) => origin.kind === "sync" && date >= (origin.silentBeforeDate ?? "");
  const commonValues = {
    userId: account.userId,
    source: "synced" as const,
    accountId: account.id,
    subAccountId,
    accountType,
    uploadId: origin.kind === "upload" ? origin.uploadId : null,
    updatedAt: now,
  };
  const addedRows: (MatchableRow & { id: string })[] = [];

  function* generateValues() {
    for (const row of rows) {
      const id = randomUUID();
      addedRows.push(Object.assign(row, { id }));
      yield {
        id,
        externalId: writer.allocateExternalId(row),
        newUntil: isNew(row.date) ? newUntil : null,
        ...toBankColumns(row),
        ...writer.categorize(row),
      };
    }
  }
  await insertTransactions(tx, commonValues, generateValues());
  return addedRows;
}

/** Applies the plan's revisions, inserts its new rows, and returns the new rows with their ids. */
export async function writeRows(
  tx: Queryable,
  context: IngestContext,
  { id: subAccountId, kind }: SubAccountRecord,
  { newRows, revisions, storedRows }: IngestPlan & { storedRows: StoredRow[] },
) {
  const incomingRows = [...newRows, ...revisions.map(({ incoming }) => incoming)];
  if (incomingRows.length === 0) return [];
  const { account } = context;
  const accountType = getAccountType(account.institutionType, kind);
  const rules = await loadLearnedRules(tx, account.userId);
  const bankIds = incomingRows.flatMap((row) => row.usableId ?? []);
  const takenIds = new Set(await findTakenIds(tx, account.id, bankIds));
  for (const row of storedRows) takenIds.add(row.externalId);

  const writer: RowWriter = {
    ...context,
    tx,
    subAccountId,
    accountType,
    categorize: createRowCategorizer(rules, { accountType, kind }),
    allocateExternalId: createExternalIdAllocator(subAccountId, takenIds),
  };
  await applyRevisions(writer, revisions);
  return insertNewRows(writer, newRows);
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
