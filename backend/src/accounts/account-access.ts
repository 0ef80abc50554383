import { and, desc, eq, sql } from "drizzle-orm";
import { runWithUserLock } from "../auth/user-lock";
import { definePreparedQuery, type DatabaseTransaction, type Queryable } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import type { CoreServices } from "../common/services";
import { loadEntitlements } from "../subscriptions/entitlements";
import { accounts, type AccountRecord } from "./tables";

/** A request to a route under `/accounts/:id`. */
export interface AccountRequest {
  userId: string;
  params: { id: string };
}

const getOwnedAccountQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(accounts)
    .where(
      and(eq(accounts.id, sql.placeholder("id")), eq(accounts.userId, sql.placeholder("userId"))),
    )
    .prepare("load_owned_account"),
);

export async function loadOwnedAccount(
  db: Queryable,
  { userId, params }: AccountRequest,
): Promise<AccountRecord> {
  const [account] = await getOwnedAccountQuery(db).execute({ id: params.id, userId });
  if (!account) throw new NotFoundError("Account");
  return account;
}

const getAccountsBeyondLimitQuery = definePreparedQuery((db) =>
  db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.userId, sql.placeholder("userId")))
    .orderBy(desc(accounts.isPreferred), accounts.sequence)
    .offset(sql.placeholder("linkLimit"))
    .prepare("load_accounts_beyond_limit"),
);

/** The user's choices count towards `linkLimit` first, then the oldest links. */
export async function loadAccountIdsBeyondLimit(
  db: Queryable,
  userId: string,
  linkLimit: number,
): Promise<string[]> {
  const rows = await getAccountsBeyondLimitQuery(db).execute({ userId, linkLimit });
  return rows.map((row) => row.id);
}

/** Returns the links beyond the plan's limit. */
export async function loadReadOnlyAccountIds(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Set<string>> {
  const { linkLimit } = await loadEntitlements(db, userId, now);
  return new Set(linkLimit === null ? [] : await loadAccountIdsBeyondLimit(db, userId, linkLimit));
}

/** Runs `write` under the user's lock. Throws a 404, or a 402 if the account is read-only. */
export function runWithWritableAccount<Result>(
  { db, clock }: CoreServices,
  request: AccountRequest,
  write: (tx: DatabaseTransaction, account: AccountRecord) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(db, request.userId, async (tx) => {
    const account = await loadOwnedAccount(tx, request);
    const readOnlyIds = await loadReadOnlyAccountIds(tx, account.userId, clock.now());
    if (readOnlyIds.has(account.id)) {
      throw new HttpError(402, "account_read_only", "This link is beyond the plan's limit.");
    }
    return write(tx, account);
  });
}

export async function updateAccount(
  db: Queryable,
  accountId: string,
  values: Partial<Omit<AccountRecord, "id" | "sequence">>,
): Promise<void> {
  await db.update(accounts).set(values).where(eq(accounts.id, accountId));
}
