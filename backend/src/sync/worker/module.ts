import { subDays } from "date-fns/subDays";
import { and, lte, ne, sql } from "drizzle-orm";
import { z } from "zod";
import { loginUses } from "../../accounts/tables";
import { defineJob, type WorkerModule } from "../../common/jobs";
import { HANDLE_UPGRADE_JOB } from "../../subscriptions/save-purchase";
import { resumeLinksAfterUpgrade } from "../link-resumption";
import { DISPATCH_SYNCS_JOB } from "../sync-request";
import { syncLeases } from "../tables";
import { dispatchAllDueSyncs, dispatchSyncs, SYNC_ACCOUNT_JOB } from "./dispatch";
import { deleteExpiredAttempts } from "./login-attempts";
import { closeSync, runSync } from "./run-sync";
import type { SyncServices } from "./services";

/** Longer than the connector's limit for a whole fetch. */
const LEASE_MINUTES = 15;
const LOGIN_USE_RETENTION_DAYS = 90;

/** A killed worker's job runs again within a minute. This covers a job that was lost. */
async function closeExpiredSyncs(services: SyncServices): Promise<number> {
  const leases = await services.db
    .select({ syncId: syncLeases.syncId })
    .from(syncLeases)
    .where(lte(syncLeases.acquiredAt, sql`now() - make_interval(mins => ${LEASE_MINUTES})`));
  for (const { syncId } of leases) await closeSync(services, syncId);
  return leases.length;
}

async function deleteExpiredHistory({ db }: SyncServices, now: Date): Promise<number> {
  await deleteExpiredAttempts(db, now);
  await db
    .delete(loginUses)
    .where(
      and(
        lte(loginUses.usedAt, subDays(now, LOGIN_USE_RETENTION_DAYS)),
        ne(loginUses.outcome, "syncing"),
      ),
    );
  return 0;
}

export function createSyncWorkerModule(services: SyncServices): WorkerModule {
  return {
    jobs: [
      defineJob({
        name: DISPATCH_SYNCS_JOB,
        lane: "general",
        payload: z.object({ institutionId: z.string() }),
        async run({ institutionId }) {
          await dispatchSyncs(services, institutionId);
        },
      }),
      defineJob({
        name: SYNC_ACCOUNT_JOB,
        lane: "sync",
        payload: z.object({ syncId: z.uuid() }),
        run: ({ syncId }) => runSync(services, syncId),
      }),
      defineJob({
        name: HANDLE_UPGRADE_JOB,
        lane: "general",
        payload: z.object({ userId: z.uuid() }),
        run: ({ userId }) => resumeLinksAfterUpgrade(services.db, userId),
      }),
    ],
    sweeps: [
      {
        name: "dispatch_due_syncs",
        frequency: "continuous",
        run: (now) => dispatchAllDueSyncs(services, now),
      },
      {
        name: "close_expired_syncs",
        frequency: "housekeeping",
        run: () => closeExpiredSyncs(services),
      },
      {
        name: "delete_expired_login_history",
        frequency: "housekeeping",
        run: (now) => deleteExpiredHistory(services, now),
      },
    ],
  };
}
