/** A read-only link resumes when the user subscribes, chooses it, or deletes an active link. */
import { FREE_LINK_LIMIT, toLedgerDate } from "@tsuzuri/shared";
import { and, gt, inArray, isNull, lte, or, sql } from "drizzle-orm";
import { loadAccountIdsBeyondLimit, loadReadOnlyAccountIds } from "../accounts/account-access";
import { accounts } from "../accounts/tables";
import { runWithUserLock } from "../auth/user-lock";
import type { DatabaseTransaction, Queryable } from "../common/database";
import type { CoreServices } from "../common/services";
import { findCurrentSubscription } from "../subscriptions/entitlements";
import { computeMissedSyncCutoff } from "./schedule";

function matchNotSyncedSince(accountIds: string[], time: Date) {
  return and(
    inArray(accounts.id, accountIds),
    or(isNull(accounts.lastSyncedAt), lte(accounts.lastSyncedAt, time)),
  );
}

/** Marks rows dated before `resumedAt` as history, and makes a missed sync due. */
async function resumeLinks(db: Queryable, accountIds: string[], resumedAt: Date): Promise<void> {
  if (accountIds.length === 0) return;
  const resumeDate = toLedgerDate(resumedAt);
  await db
    .update(accounts)
    .set({
      silentBeforeDate: sql`greatest(${accounts.silentBeforeDate}, ${resumeDate})`,
      lastPausedDate: sql`greatest(${accounts.lastPausedDate}, ${resumeDate})`,
    })
    .where(matchNotSyncedSince(accountIds, resumedAt));
  const hasMissedSync = matchNotSyncedSince(accountIds, computeMissedSyncCutoff(resumedAt));
  // A stopped link has a null `nextSyncAt`, so it stays stopped.
  await db
    .update(accounts)
    .set({ nextSyncAt: resumedAt })
    .where(and(hasMissedSync, gt(accounts.nextSyncAt, resumedAt)));
}

/** Runs `write` under the user's lock, and resumes the read-only links that it makes active. */
export function changeActiveLinks(
  { db, clock }: CoreServices,
  userId: string,
  write: (tx: DatabaseTransaction) => Promise<void>,
): Promise<void> {
  return runWithUserLock(db, userId, async (tx) => {
    const now = clock.now();
    const previousReadOnlyIds = await loadReadOnlyAccountIds(tx, userId, now);
    await write(tx);
    const readOnlyIds = await loadReadOnlyAccountIds(tx, userId, now);
    const resumedIds = [...previousReadOnlyIds].filter((id) => !readOnlyIds.has(id));
    await resumeLinks(tx, resumedIds, now);
  });
}

export async function resumeLinksAfterUpgrade(db: Queryable, userId: string): Promise<void> {
  const subscription = await findCurrentSubscription(db, userId);
  if (!subscription) return;
  const accountIds = await loadAccountIdsBeyondLimit(db, userId, FREE_LINK_LIMIT);
  await resumeLinks(db, accountIds, subscription.paidSince);
}
