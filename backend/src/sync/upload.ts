import { toLedgerDate, type UploadResult } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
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
import { chooseUploadSubAccount } from "./sub-account-matching";

interface UploadInput {
  account: AccountRecord;
  statement: Statement;
  requestedSubAccountId: string | undefined;
  now: Date;
}

/**
 * A file may have been saved part-way through its last day. If a different balance is stored for
 * that day and the file's last row was already known, the file is the older of the two.
 */
async function dropStaleClosingBalance(
  tx: DatabaseTransaction,
  entries: SubAccountBalance[],
  isLastRowNew: boolean,
): Promise<SubAccountBalance[]> {
  const closing = entries.at(-1);
  if (!closing || isLastRowNew) return entries;
  const stored = await findBalanceOnOrAfter(tx, closing.subAccountId, closing.date);
  const isStale = stored?.date === closing.date && stored.amount !== closing.amount;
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
  const currentEntries = await dropStaleClosingBalance(tx, entries, isLastRowNew);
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
