/**
 * Turns due links into sync jobs. A job exists only with a lease, and an institution has a limited
 * number of leases, so a slow institution's backlog waits in `accounts` and takes no job slots.
 */
import { eq, lte, sql } from "drizzle-orm";
import { accounts } from "../../accounts/tables";
import { acquireAdvisoryLock } from "../../common/advisory-lock";
import { definePreparedQuery } from "../../common/database";
import { enqueueJobs } from "../../common/jobs";
import { syncLeases } from "../tables";
import type { SyncServices } from "./services";

export const SYNC_ACCOUNT_JOB = "sync_account";

/** `skip locked` passes over a link that is being deleted. */
const getAcquireLeasesQuery = definePreparedQuery((db) => {
  const institutionId = sql.placeholder("institutionId");
  const leaseCount = db.$count(syncLeases, eq(syncLeases.institutionId, institutionId));
  return db
    .insert(syncLeases)
    .select(
      sql`select gen_random_uuid(), id, institution_id, now() from ${accounts}
        where institution_id = ${institutionId} and next_sync_at <= ${sql.placeholder("now")}
          and not exists (select from ${syncLeases} where account_id = ${accounts.id})
        order by next_sync_at
        limit greatest(${sql.placeholder("sessionLimit")} - ${leaseCount}, 0)
        for key share skip locked`,
    )
    .returning({ syncId: syncLeases.syncId })
    .prepare("acquire_sync_leases");
});

const getLeasedUserQuery = definePreparedQuery((db) =>
  db
    .select({ userId: accounts.userId })
    .from(syncLeases)
    .innerJoin(accounts, eq(accounts.id, syncLeases.accountId))
    .where(eq(syncLeases.syncId, sql.placeholder("syncId")))
    .prepare("find_leased_user"),
);

const getDeleteLeaseQuery = definePreparedQuery((db) =>
  db
    .delete(syncLeases)
    .where(eq(syncLeases.syncId, sql.placeholder("syncId")))
    .returning({ institutionId: syncLeases.institutionId })
    .prepare("delete_sync_lease"),
);

/** Leases the institution's due links up to its session limit. Returns the number leased. */
export function dispatchSyncs(
  { db, clock, connector }: SyncServices,
  institutionId: string,
): Promise<number> {
  return db.transaction(async (tx) => {
    await acquireAdvisoryLock(tx, institutionId);
    const leases = await getAcquireLeasesQuery(tx).execute({
      institutionId,
      now: clock.now(),
      sessionLimit: connector.getSessionLimit(institutionId),
    });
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
  const [account] = await getLeasedUserQuery(db).execute({ syncId });
  return account?.userId;
}

/** Passes the lease to the institution's next due link, without waiting for the sweep. */
export async function releaseLease(services: SyncServices, syncId: string): Promise<void> {
  const [lease] = await getDeleteLeaseQuery(services.db).execute({ syncId });
  if (lease) await dispatchSyncs(services, lease.institutionId);
}
