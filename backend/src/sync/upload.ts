import { sumAmounts, toLedgerDate, type UploadResult } from "@tsuzuri/shared";
import { and, eq, not } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { updateAccount } from "../accounts/account-access";
import {
  findBalanceOnOrAfter,
  storeUploadedBalances,
  toSubAccountBalances,
  type SubAccountBalance,
} from "../accounts/balances";
import { findStoredLogin } from "../accounts/stored-logins";
import { resolveSubAccount } from "../accounts/sub-accounts";
import { uploads, type AccountRecord } from "../accounts/tables";
import type { DatabaseTransaction } from "../common/database";
import type { Statement } from "../statements/statement";
import { ingestStatements } from "../transactions/ingest";
import { transactions } from "../transactions/tables";
import { chooseUploadSubAccount } from "./sub-account-matching";

interface UploadInput {
  account: AccountRecord;
  statement: Statement;
  requestedSubAccountId: string | undefined;
  now: Date;
}

/** Sums the sub-account's posted rows of one day that `statement` does not list. */
async function sumUnlistedRows(
  tx: DatabaseTransaction,
  statement: Statement,
  { subAccountId, date, accountId }: SubAccountBalance & { accountId: string },
): Promise<number> {
  const storedRows = await tx
    .select({ amount: transactions.originalAmount })
    .from(transactions)
    .where(
      and(
        eq(transactions.accountId, accountId),
        eq(transactions.originalDate, date),
        eq(transactions.subAccountId, subAccountId),
        not(transactions.pending),
      ),
    );
  const listedRows = statement.rows.filter((row) => row.date === date && !row.pending);
  const storedTotal = sumAmounts(storedRows.map((row) => row.amount));
  return storedTotal - sumAmounts(listedRows.map((row) => row.amount));
}

/**
 * A file may end part-way through its last day. If a different balance is stored for that day, the
 * file is the older of the two when its last row was known, or when the day's other rows lead from
 * its balance to the stored one.
 */
async function dropStaleClosingBalance(
  tx: DatabaseTransaction,
  { account, statement }: Pick<UploadInput, "account" | "statement">,
  entries: SubAccountBalance[],
  isLastRowNew: boolean,
): Promise<SubAccountBalance[]> {
  const closing = entries.at(-1);
  if (!closing) return entries;
  const stored = await findBalanceOnOrAfter(tx, closing.subAccountId, closing.date);
  if (stored?.date !== closing.date || stored.amount === closing.amount) return entries;
  const unlistedAmount = await sumUnlistedRows(tx, statement, {
    ...closing,
    accountId: account.id,
  });
  const isStale = !isLastRowNew || closing.amount + unlistedAmount === stored.amount;
  return isStale ? entries.slice(0, -1) : entries;
}

/** Stores an uploaded statement's rows and balances. The caller holds the user's lock. */
export async function storeUpload(
  tx: DatabaseTransaction,
  { account, statement, requestedSubAccountId, now }: UploadInput,
): Promise<UploadResult> {
  const today = toLedgerDate(now);
  const subAccount = requestedSubAccountId
    ? await resolveSubAccount(tx, account, requestedSubAccountId)
    : await chooseUploadSubAccount(tx, account, statement);
  const upload = {
    id: randomUUID(),
    subAccountId: subAccount.id,
    fromDate: statement.rows[0]?.date ?? null,
    toDate: statement.rows.at(-1)?.date ?? null,
  };
  await tx.insert(uploads).values({ ...upload, accountId: account.id, createdAt: now });
  const { counts, addedRows } = await ingestStatements(tx, {
    account,
    statements: [{ subAccount, statement }],
    origin: { kind: "upload", uploadId: upload.id },
    now,
  });
  await tx.update(uploads).set(counts).where(eq(uploads.id, upload.id));

  const entries = toSubAccountBalances(subAccount.id, statement.balances, today);
  const isLastRowNew = addedRows.some((row) => row.date === upload.toDate);
  const currentEntries = await dropStaleClosingBalance(
    tx,
    { account, statement },
    entries,
    isLastRowNew,
  );
  await storeUploadedBalances(tx, upload.id, currentEntries);
  if (!(await findStoredLogin(tx, account.id))) {
    await updateAccount(tx, account.id, { lastSyncedAt: now });
  }

  const balance = statement.balances.at(-1)?.amount ?? null;
  const needsBalance =
    balance === null && !(await findBalanceOnOrAfter(tx, subAccount.id, upload.toDate ?? today));
  return {
    ...upload,
    ...counts,
    createdAt: now.toISOString(),
    balance,
    needsBalance,
    omissions: statement.omissions,
  };
}
