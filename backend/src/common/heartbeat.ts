/**
 * graphile-worker keeps a killed worker's jobs locked for four hours. Each worker therefore records
 * a heartbeat and unlocks the jobs of pools that have none. Liveness is measured on the database's
 * clock, not the injected one.
 */
import { sql } from "drizzle-orm";
import { startPeriodicTask } from "./periodic-task";
import type { Stoppable } from "./process";
import type { CoreServices } from "./services";
import { workerHeartbeats } from "./tables";

const HEARTBEATS_PER_TIMEOUT = 6;

export function startHeartbeat(
  { db, logger }: CoreServices,
  listPoolIds: () => string[],
  timeoutMs: number,
): Stoppable {
  const cutoff = sql`now() - make_interval(secs => ${timeoutMs / 1000})`;

  async function recordHeartbeat(): Promise<boolean> {
    const poolIds = sql.param(listPoolIds());
    await db
      .insert(workerHeartbeats)
      .select(sql`select unnest(${poolIds}::text[]), now()`)
      .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { seenAt: sql`now()` } });
    await db.delete(workerHeartbeats).where(sql`${workerHeartbeats.seenAt} < ${cutoff}`);
    await db.execute(sql`
      select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
      from graphile_worker.jobs
      where locked_at < ${cutoff} and locked_by <> all(${poolIds}::text[])
        and locked_by not in (select pool_id from ${workerHeartbeats})
      having count(*) > 0`);
    return false;
  }

  return startPeriodicTask(
    { name: "heartbeat", intervalMs: timeoutMs / HEARTBEATS_PER_TIMEOUT, run: recordHeartbeat },
    logger,
  );
}
