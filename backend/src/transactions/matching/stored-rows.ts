import { shiftDate } from "@tsuzuri/shared";
import { and, between, eq, not, sql, type SQL } from "drizzle-orm";
import type { SubAccountRecord } from "../../accounts/tables";
import type { Queryable } from "../../common/database";
import type { StatementRow } from "../../statements/statement";
import { transactions } from "../tables";
import { createRowKeyBuilder, parseRawId, type MatchableRow } from "./identity";

/** How far the date of one payment can move between two statements. */
export const MAX_DATE_SHIFT_DAYS = 7;

/** How long a pending row that the bank no longer lists stays matchable. */
export const HIDDEN_ROW_RETENTION_DAYS = 60;

export interface StoredRow extends MatchableRow {
  id: string;
  sequence: number;
  externalId: string;
  hiddenAt: Date | null;
  pendingFormKey: string | null;
  uploadId: string | null;
}

/** Loads the posted rows near `statementRows` and all pending rows, oldest first and hidden ones last. */
export async function loadStoredRows(
  tx: Queryable,
  subAccount: SubAccountRecord,
  statementRows: StatementRow[],
): Promise<StoredRow[]> {
  const selectRows = (condition: SQL | undefined) =>
    tx
      .select({
        id: transactions.id,
        sequence: transactions.sequence,
        externalId: sql<string>`${transactions.externalId}`,
        rawId: transactions.rawId,
        date: transactions.originalDate,
        amount: transactions.originalAmount,
        description: transactions.originalDescription,
        pending: transactions.pending,
        hiddenAt: transactions.hiddenAt,
        pendingFormKey: transactions.pendingFormKey,
        uploadId: transactions.uploadId,
      })
      .from(transactions)
      .where(
        and(
          eq(transactions.accountId, subAccount.accountId),
          eq(transactions.subAccountId, subAccount.id),
          condition,
        ),
      );
  const [firstRow, lastRow] = [statementRows[0], statementRows.at(-1)];
  const isNearPeriod =
    firstRow && lastRow
      ? between(
          transactions.originalDate,
          shiftDate(firstRow.date, -MAX_DATE_SHIFT_DAYS),
          shiftDate(lastRow.date, MAX_DATE_SHIFT_DAYS),
        )
      : sql`false`;
  // A union, because each half has an index of its own.
  const records = await selectRows(and(not(transactions.pending), isNearPeriod))
    .unionAll(selectRows(sql`${transactions.pending}`))
    .orderBy(sql`hidden_at desc nulls first, sequence`);

  const addKeys = createRowKeyBuilder();
  return records.map((record) => Object.assign(record, addKeys(record, parseRawId(record.rawId))));
}

/** Returns those of `externalIds` that any row of the account already has. */
export async function findTakenIds(
  tx: Queryable,
  accountId: string,
  externalIds: string[],
): Promise<string[]> {
  if (externalIds.length === 0) return [];
  // The lateral join forces one index lookup for each id, whatever the table's statistics say.
  const { rows } = await tx.execute<{ id: string }>(sql`
    select candidate.id from unnest(${sql.param(externalIds)}::text[]) as candidate(id),
    lateral (
      select from ${transactions}
      where ${transactions.accountId} = ${accountId} and ${transactions.externalId} = candidate.id
      limit 1
    ) as holder`);
  return rows.map((row) => row.id);
}
