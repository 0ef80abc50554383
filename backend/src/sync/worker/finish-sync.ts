import { eq, sql } from "drizzle-orm";
import { updateAccount } from "../../accounts/account-access";
import { accounts, loginUses, storedLogins } from "../../accounts/tables";
import { runWithUserLock, UserDeletedError } from "../../auth/user-lock";
import { definePreparedQuery, type DatabaseTransaction } from "../../common/database";
import type { CoreServices } from "../../common/services";
import { announceStoppedLink } from "../../notifications/announce";
import { deleteAttempt, hasUnverifiedAttempt, isUnfinishedSync } from "./login-attempts";
import { storeFetchedStatements } from "./store-fetched";
import {
  computeAccountChanges,
  computeLoginChanges,
  isPossibleRejection,
  type SyncResult,
} from "./sync-result";

const getFinishLoginUseQuery = definePreparedQuery((db) =>
  db
    .update(loginUses)
    .set({
      outcome: sql`${sql.placeholder("outcome")}`,
      needsActionReason: sql`${sql.placeholder("needsActionReason")}`,
    })
    .where(isUnfinishedSync(sql.placeholder("syncId")))
    .returning()
    .prepare("finish_login_use"),
);

const getLinkQuery = definePreparedQuery((db) =>
  db
    .select({ account: accounts, login: storedLogins })
    .from(storedLogins)
    .innerJoin(accounts, eq(accounts.id, storedLogins.accountId))
    .where(eq(storedLogins.id, sql.placeholder("storedLoginId")))
    .prepare("find_link_by_login"),
);

async function applyResult(tx: DatabaseTransaction, syncId: string, result: SyncResult, now: Date) {
  const [use] = await getFinishLoginUseQuery(tx).execute({
    syncId,
    outcome: result.outcome,
    needsActionReason: result.outcome === "needs_action" ? result.reason : null,
  });
  // The link was deleted, or another worker took this one for dead and finished the sync.
  if (!use) return;

  const [link] = await getLinkQuery(tx).execute({ storedLoginId: use.storedLoginId });
  // The login was replaced or removed, so the result no longer describes the link.
  if (!link) return;

  const { account, login } = link;
  if (result.outcome === "ok") await storeFetchedStatements(tx, account, result.subAccounts, now);
  if (result.outcome === "auth_failed" || result.outcome === "needs_action") {
    await announceStoppedLink(tx, account, now);
  }
  const changes = computeAccountChanges(result, { account, trigger: use.trigger, now });
  await updateAccount(tx, account.id, changes);
  await tx
    .update(storedLogins)
    .set(computeLoginChanges(login, result, use.usedAt))
    .where(eq(storedLogins.id, login.id));
}

/** Stores a sync's result, with its rows, balances and notices, in one transaction. */
export async function finishSync(
  { db, clock }: CoreServices,
  { syncId, userId }: { syncId: string; userId: string },
  result: SyncResult,
): Promise<void> {
  // Committed first, so that a failure to store the rows is not taken for a rejection.
  if (!isPossibleRejection(result)) await deleteAttempt(db, syncId);
  try {
    await runWithUserLock(db, userId, (tx) => applyResult(tx, syncId, result, clock.now()));
  } catch (error) {
    if (!(error instanceof UserDeletedError)) throw error;
  }
}

/** Finishes a sync that began and stored no result. Does nothing for any other. */
export async function finishIfInterrupted(services: CoreServices, syncId: string): Promise<void> {
  const { db, logger } = services;
  const [link] = await db
    .select({ userId: accounts.userId, accountId: accounts.id })
    .from(loginUses)
    .innerJoin(accounts, eq(accounts.id, loginUses.accountId))
    .where(isUnfinishedSync(syncId));
  if (!link) return;

  logger.warn("sync_interrupted", link);
  const result: SyncResult = (await hasUnverifiedAttempt(db, syncId))
    ? { outcome: "needs_action", reason: "unclear_response" }
    : { outcome: "interrupted" };
  await finishSync(services, { syncId, userId: link.userId }, result);
}
