import { shiftDate } from "@tsuzuri/shared";
import { between, sql, type SQL } from "drizzle-orm";
import type { SubAccountRecord } from "../../accounts/tables";
import type { Queryable } from "../../common/database";
import { mapInSteps, runInSlices } from "../../common/resumable";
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
  isHidden: boolean;
  pendingFormKey: string | null;
  uploadId: string | null;
}

/** As the driver returns it: Drizzle's own mapping would take longer than the matching. */
type StoredRecord = Omit<StoredRow, Exclude<keyof MatchableRow, keyof StatementRow>>;

function selectRecords(subAccount: SubAccountRecord, condition: SQL): SQL {
  return sql`
    select
      id, sequence::float8, external_id as "externalId", raw_id as "rawId",
      original_date as date, original_amount::float8 as amount, original_description as description,
      pending, hidden_at is not null as "isHidden", pending_form_key as "pendingFormKey",
      upload_id as "uploadId", hidden_at
    from ${transactions}
    where account_id = ${subAccount.accountId} and sub_account_id = ${subAccount.id}
      and ${condition}`;
}

/** Loads the posted rows near `statementRows` and all pending rows, oldest first and hidden ones last. */
export async function loadStoredRows(
  tx: Queryable,
  subAccount: SubAccountRecord,
  statementRows: StatementRow[],
): Promise<StoredRow[]> {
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
  const { rows: records } = await tx.execute<StoredRecord>(sql`
    ${selectRecords(subAccount, sql`not pending and ${isNearPeriod}`)}
    union all ${selectRecords(subAccount, sql`pending`)}
    order by hidden_at desc nulls first, sequence`);

  const addKeys = createRowKeyBuilder();
  const toStoredRow = (record: StoredRecord): StoredRow => {
    const { id, sequence, externalId, isHidden, pendingFormKey, uploadId } = record;
    const row = addKeys(record, parseRawId(record.rawId));
    return Object.assign(row, { id, sequence, externalId, isHidden, pendingFormKey, uploadId });
  };
  return runInSlices(mapInSteps(records, toStoredRow));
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
