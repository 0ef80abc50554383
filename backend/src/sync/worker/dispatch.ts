/**
 * Turns due links into sync jobs. A job exists only with a lease, and an institution has a limited
 * number of leases, so a slow institution's backlog waits in `accounts` and takes no job slots.
 */
import { and, eq, lte, notExists } from "drizzle-orm";
import { accounts } from "../../accounts/tables";
import { acquireAdvisoryLock } from "../../common/advisory-lock";
import { enqueueJobs } from "../../common/jobs";
import { syncLeases } from "../tables";
import type { SyncServices } from "./services";

export const SYNC_ACCOUNT_JOB = "sync_account";

/** Leases the institution's due links up to its session limit. Returns the number leased. */
export function dispatchSyncs(
  { db, clock, connector }: SyncServices,
  institutionId: string,
): Promise<number> {
  return db.transaction(async (tx) => {
    await acquireAdvisoryLock(tx, institutionId);
    const leaseCount = await tx.$count(syncLeases, eq(syncLeases.institutionId, institutionId));
    const freeCount = connector.getSessionLimit(institutionId) - leaseCount;
    if (freeCount <= 0) return 0;

    const dueLinks = await tx
      .select({ accountId: accounts.id, institutionId: accounts.institutionId })
      .from(accounts)
      .where(
        and(
          eq(accounts.institutionId, institutionId),
          lte(accounts.nextSyncAt, clock.now()),
          notExists(tx.select().from(syncLeases).where(eq(syncLeases.accountId, accounts.id))),
        ),
      )
      .orderBy(accounts.nextSyncAt)
      .limit(freeCount)
      // Skips a link that is being deleted.
      .for("key share", { skipLocked: true });
    if (dueLinks.length === 0) return 0;

    const leases = await tx
      .insert(syncLeases)
      .values(dueLinks)
      .returning({ syncId: syncLeases.syncId });
    await enqueueJobs(tx, SYNC_ACCOUNT_JOB, leases);
    return leases.length;
  });
}

export async function dispatchAllDueSyncs(services: SyncServices, now: Date): Promise<number> {
  const institutions = await services.db
    .selectDistinct({ id: accounts.institutionId })
    .from(accounts)
    .where(lte(accounts.nextSyncAt, now));
  let leasedCount = 0;
  for (const { id } of institutions) leasedCount += await dispatchSyncs(services, id);
  return leasedCount;
}

export async function findLeasedUserId({ db }: SyncServices, syncId: string) {
  const [account] = await db
    .select({ userId: accounts.userId })
    .from(syncLeases)
    .innerJoin(accounts, eq(accounts.id, syncLeases.accountId))
    .where(eq(syncLeases.syncId, syncId));
  return account?.userId;
}

/** Passes the lease to the institution's next due link, without waiting for the sweep. */
export async function releaseLease(services: SyncServices, syncId: string): Promise<void> {
  const [lease] = await services.db
    .delete(syncLeases)
    .where(eq(syncLeases.syncId, syncId))
    .returning({ institutionId: syncLeases.institutionId });
  if (lease) await dispatchSyncs(services, lease.institutionId);
}
