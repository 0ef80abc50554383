import type { InstitutionType, SubAccountKind } from "@tsuzuri/shared";
import { eq, sql } from "drizzle-orm";
import { definePreparedQuery, type DatabaseTransaction, type Queryable } from "../common/database";
import { NotFoundError } from "../common/http-error";
import { subAccounts, type AccountRecord, type SubAccountRecord } from "./tables";

const DEFAULT_KINDS: Record<InstitutionType, SubAccountKind> = {
  bank: "deposit",
  securities: "securities",
  credit_card: "card",
  debit_card: "card",
  emoney: "wallet",
  points: "points",
  mobile: "other",
  other: "other",
};

const getSubAccountsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(subAccounts)
    .where(eq(subAccounts.accountId, sql.placeholder("accountId")))
    .orderBy(subAccounts.sequence)
    .prepare("load_sub_accounts"),
);

/** Returns the account's sub-accounts, oldest first. */
export function loadSubAccounts(db: Queryable, accountId: string): Promise<SubAccountRecord[]> {
  return getSubAccountsQuery(db).execute({ accountId });
}

/**
 * Returns the sub-account `requestedId`, or throws a 404. Without `requestedId` it returns the
 * first one, which is created if the account has none.
 */
export async function resolveSubAccount(
  tx: DatabaseTransaction,
  account: AccountRecord,
  requestedId?: string,
): Promise<SubAccountRecord> {
  let candidates = await loadSubAccounts(tx, account.id);
  if (requestedId) {
    candidates = candidates.filter(({ id }) => id === requestedId.toLowerCase());
  } else if (candidates.length === 0) {
    const kind = DEFAULT_KINDS[account.institutionType];
    candidates = await tx.insert(subAccounts).values({ accountId: account.id, kind }).returning();
  }
  const [subAccount] = candidates;
  if (!subAccount) throw new NotFoundError("Sub-account");
  return subAccount;
}
