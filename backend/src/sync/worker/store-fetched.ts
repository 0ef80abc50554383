import { toLedgerDate } from "@tsuzuri/shared";
import { eq, sql } from "drizzle-orm";
import { storeBalances, toSubAccountBalances } from "../../accounts/balances";
import { loadSubAccounts } from "../../accounts/sub-accounts";
import { subAccounts, type AccountRecord, type SubAccountRecord } from "../../accounts/tables";
import type { DatabaseTransaction } from "../../common/database";
import type { FetchedSubAccount } from "../../connectors/connector";
import { announceSyncedRows } from "../../notifications/announce";
import type { DatedBalance, Statement } from "../../statements/statement";
import { ingestStatements } from "../../transactions/ingest";
import { findContinuation } from "../sub-account-matching";

/** Returns the statement's first balance without that day's rows, or null if it has no balance. */
function computeOpeningBalance({ balances: [first], rows }: Statement): number | null {
  if (!first) return null;
  return rows
    .filter((row) => row.date === first.date)
    .reduce((balance, row) => balance - row.amount, first.amount);
}

/** Stores new and renamed sub-accounts, and returns all of the account's. */
async function upsertSubAccounts(
  tx: DatabaseTransaction,
  accountId: string,
  fetched: FetchedSubAccount[],
): Promise<SubAccountRecord[]> {
  const stored = await loadSubAccounts(tx, accountId);
  const changed = fetched.filter(
    ({ key, name, kind }) =>
      !stored.some((other) => other.key === key && other.name === name && other.kind === kind),
  );
  if (changed.length === 0) return stored;

  const uploaded = stored.find(({ key }) => key === null);
  const continuation = uploaded && (await findContinuation(tx, uploaded, changed));
  if (uploaded && continuation) {
    const { key } = continuation;
    await tx.update(subAccounts).set({ key }).where(eq(subAccounts.id, uploaded.id));
  }
  // A sub-account that an earlier sync did not list has been opened since.
  const hasSyncedBefore = stored.some(({ key }) => key !== null);
  const values = changed.map(({ statement, ...subAccount }) => ({
    ...subAccount,
    accountId,
    openingBalance: hasSyncedBefore ? 0 : computeOpeningBalance(statement),
  }));
  await tx
    .insert(subAccounts)
    .values(values)
    .onConflictDoUpdate({
      target: [subAccounts.accountId, subAccounts.key],
      set: { name: sql`excluded.name`, kind: sql`excluded.kind` },
    });
  return loadSubAccounts(tx, accountId);
}

/** A sub-account without a statement has been closed, and its money is now in another. */
function getBalancesThroughToday(statement: Statement | undefined, today: string): DatedBalance[] {
  if (!statement) return [{ date: today, amount: 0 }];
  const closing = statement.balances.at(-1);
  return closing ? [...statement.balances, { date: today, amount: closing.amount }] : [];
}

/** Stores a fetch's sub-accounts, rows, balances and notices. The caller holds the user's lock. */
export async function storeFetchedStatements(
  tx: DatabaseTransaction,
  account: AccountRecord,
  fetched: FetchedSubAccount[],
  now: Date,
): Promise<void> {
  const today = toLedgerDate(now);
  const entries = (await upsertSubAccounts(tx, account.id, fetched)).map((subAccount) => ({
    subAccount,
    statement: fetched.find(({ key }) => key === subAccount.key)?.statement,
  }));
  await storeBalances(
    tx,
    entries.flatMap(({ subAccount, statement }) =>
      toSubAccountBalances(subAccount.id, getBalancesThroughToday(statement, today), today),
    ),
  );
  const result = await ingestStatements(tx, {
    account,
    statements: entries.flatMap(({ subAccount, statement }) =>
      statement ? [{ subAccount, statement }] : [],
    ),
    origin: { kind: "sync", silentBeforeDate: account.silentBeforeDate },
    now,
  });
  await announceSyncedRows(tx, account, result, now);
}
