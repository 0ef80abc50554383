/**
 * A file does not say which sub-account it describes. Rows are matched within one sub-account, so
 * a file and a sync must agree on it, and the rows that they share decide.
 */
import { findMaximum } from "@tsuzuri/shared";
import { and, between, eq } from "drizzle-orm";
import { loadSubAccounts, resolveSubAccount } from "../accounts/sub-accounts";
import type { AccountRecord, SubAccountRecord } from "../accounts/tables";
import type { DatabaseTransaction } from "../common/database";
import type { FetchedSubAccount } from "../connectors/connector";
import type { Statement } from "../statements/statement";
import { transactions } from "../transactions/tables";

interface Movement {
  date: string;
  amount: number;
}

function countSharedRows(firstRows: Movement[], secondRows: Movement[]): number {
  const toKey = ({ date, amount }: Movement) => `${date} ${amount}`;
  const firstKeys = new Set(firstRows.map(toKey));
  return secondRows.filter((row) => firstKeys.has(toKey(row))).length;
}

function selectStoredRows(tx: DatabaseTransaction) {
  const { subAccountId, originalDate: date, originalAmount: amount } = transactions;
  return tx.select({ subAccountId, date, amount }).from(transactions);
}

/** Returns the sub-account that shares the most rows with `statement`, or else the first. */
export async function chooseUploadSubAccount(
  tx: DatabaseTransaction,
  account: AccountRecord,
  { rows, period }: Statement,
): Promise<SubAccountRecord> {
  const candidates = await loadSubAccounts(tx, account.id);
  if (candidates.length < 2 || !period) return resolveSubAccount(tx, account);
  const storedRows = await selectStoredRows(tx).where(
    and(
      eq(transactions.accountId, account.id),
      between(transactions.originalDate, period.from, period.to),
    ),
  );
  const best = findMaximum(candidates, ({ id }) =>
    countSharedRows(
      storedRows.filter((row) => row.subAccountId === id),
      rows,
    ),
  );
  return resolveSubAccount(tx, account, best?.id);
}

/** Returns the fetched sub-account that continues the one that uploads have filled. */
export async function findContinuation(
  tx: DatabaseTransaction,
  uploaded: SubAccountRecord,
  candidates: FetchedSubAccount[],
): Promise<FetchedSubAccount | undefined> {
  const storedRows = await selectStoredRows(tx).where(
    and(eq(transactions.accountId, uploaded.accountId), eq(transactions.subAccountId, uploaded.id)),
  );
  const sameKindFirst = [
    ...candidates.filter(({ kind }) => kind === uploaded.kind),
    ...candidates.filter(({ kind }) => kind !== uploaded.kind),
  ];
  return findMaximum(sameKindFirst, ({ statement }) => countSharedRows(storedRows, statement.rows));
}
