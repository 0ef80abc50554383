/** Takes statements into the ledger: match, categorise, store, decide verdicts. */
import type { SubAccountRecord } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { runInSlices } from "../common/resumable";
import type { Statement } from "../statements/statement";
import { copyUserEdits } from "./copy-edits";
import { planIngest } from "./ingest-plan";
import {
  deleteExpiredHiddenRows,
  writeListing,
  writeRows,
  type IngestContext,
} from "./ingest-writes";
import { matchStatement } from "./matching/match-statement";
import { loadStoredRows } from "./matching/stored-rows";
import { updateVerdicts, type LedgerChange } from "./verdicts/update-verdicts";

interface SubAccountStatement {
  subAccount: SubAccountRecord;
  statement: Statement;
}

/**
 * The bank's values of a stored row. Its category and verdict are final once ingestStatements has
 * returned, and are read from the `ledger` view by `id`.
 */
export interface IngestedRow {
  id: string;
  date: string;
  amount: number;
  description: string;
  pending: boolean;
}

export interface IngestResult {
  /** Each row of the statements is in exactly one count. */
  counts: { added: number; updated: number; unchanged: number };
  addedRows: IngestedRow[];
  /** Rows that were pending and are now posted. */
  settledRows: IngestedRow[];
}

async function ingestStatement(
  tx: Queryable,
  context: IngestContext,
  { subAccount, statement }: SubAccountStatement,
) {
  const options = { isSync: context.origin.kind === "sync" };
  const nearbyRows = await loadStoredRows(tx, subAccount, statement.rows);
  const storedRows = await deleteExpiredHiddenRows(tx, nearbyRows, context.now);
  const match = await runInSlices(matchStatement(storedRows, statement, options));
  const plan = planIngest(storedRows, match, options);
  const addedRows = await writeRows(tx, context, subAccount, { ...plan, storedRows });
  await writeListing(tx, context, plan);
  await copyUserEdits(tx, match.postedFormsByPendingRow);

  const revisions = plan.revisions.filter((revision) => revision.isVisible);
  const changes: LedgerChange[] = [
    ...plan.newRows,
    ...plan.missingPendingRows,
    ...revisions.flatMap(({ stored, incoming }) => [stored, incoming]),
  ];
  return { addedRows, revisions, changes };
}

/**
 * Stores one statement for each sub-account, in a number of queries that does not depend on the
 * number of rows. The caller holds the user's lock.
 */
export async function ingestStatements(
  tx: Queryable,
  { statements, ...context }: IngestContext & { statements: SubAccountStatement[] },
): Promise<IngestResult> {
  const results = [];
  for (const entry of statements) results.push(await ingestStatement(tx, context, entry));
  const changes = results.flatMap((result) => result.changes);
  await updateVerdicts(tx, context.account.userId, changes);

  const addedRows = results.flatMap((result) => result.addedRows);
  const revisions = results.flatMap((result) => result.revisions);
  const rowCount = statements.reduce((sum, { statement }) => sum + statement.rows.length, 0);
  return {
    counts: {
      added: addedRows.length,
      updated: revisions.length,
      unchanged: rowCount - addedRows.length - revisions.length,
    },
    addedRows,
    settledRows: revisions
      .filter(({ stored, incoming }) => stored.pending && !incoming.pending)
      .map(({ stored, incoming }) => ({ ...incoming, id: stored.id })),
  };
}
