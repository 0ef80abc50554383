/** What the operator sees. It holds counts and ages, and names no user. */
import { subHours } from "date-fns/subHours";
import { sql, type SQL } from "drizzle-orm";
import { accounts, loginUses } from "../accounts/tables";
import type { Queryable } from "../common/database";
import { isJobExhausted } from "../common/exhausted-jobs";
import type { CoreServices } from "../common/services";
import { workerHeartbeats } from "../common/tables";
import { QUIET_HOURS_REASON } from "../notifications/outbox";
import { deliveries, notices } from "../notifications/tables";

export const STATUS_WINDOW_HOURS = 24;
const MAX_HEARTBEAT_AGE_SECONDS = 60;
const MAX_JOB_LAG_SECONDS = 300;
const MAX_SYNC_LAG_SECONDS = 3600;
const MAX_DELIVERY_AGE_SECONDS = 3600;

function computeAgeSeconds(time: SQL, now: SQL | Date): SQL {
  return sql`floor(extract(epoch from ${now}::timestamptz - ${time}))::int`;
}

async function loadHeartbeatAge(db: Queryable): Promise<number | null> {
  const { rows } = await db.execute<{ ageSeconds: number | null }>(sql`
    select ${computeAgeSeconds(sql`max(seen_at)`, sql`now()`)} as "ageSeconds"
    from ${workerHeartbeats}`);
  return rows[0]?.ageSeconds ?? null;
}

type JobStatus = { jobName: string } & Record<
  "waiting" | "running" | "retrying" | "exhausted" | "lagSeconds",
  number
>;

async function loadJobStatus(db: Queryable): Promise<JobStatus[]> {
  const isAvailable = sql`locked_at is null and attempts < max_attempts`;
  const isWaiting = sql`${isAvailable} and run_at <= now()`;
  const oldestDueTime = sql`coalesce(min(run_at) filter (where ${isWaiting}), now())`;
  const { rows } = await db.execute<JobStatus>(sql`
    select task_identifier as "jobName",
      count(*) filter (where ${isWaiting})::int as waiting,
      count(locked_at)::int as running,
      count(*) filter (where ${isAvailable} and run_at > now())::int as retrying,
      count(*) filter (where ${isJobExhausted})::int as exhausted,
      ${computeAgeSeconds(oldestDueTime, sql`now()`)} as "lagSeconds"
    from graphile_worker.jobs group by task_identifier order by task_identifier`);
  return rows;
}

/** A due link has no job until its institution has a free session, so this is a queue of its own. */
async function loadDueSyncs(db: Queryable, now: Date) {
  // A requested sync has a backdated due time, for priority. Its wait began with the request.
  const oldestDueTime = sql`min(greatest(next_sync_at, last_sync_started_at))`;
  const { rows } = await db.execute<{
    institutionId: string;
    waiting: number;
    lagSeconds: number;
  }>(sql`
    select institution_id as "institutionId", count(*)::int as waiting,
      ${computeAgeSeconds(oldestDueTime, now)} as "lagSeconds"
    from ${accounts} where next_sync_at <= ${now}
    group by institution_id order by "lagSeconds" desc`);
  return rows;
}

type SyncFailures = { institutionId: string } & Record<
  "ok" | "institutionDown" | "authFailed" | "needsAction" | "interrupted",
  number
>;

async function loadSyncFailures(db: Queryable, since: Date): Promise<SyncFailures[]> {
  const failureCount = sql`count(*) filter (where outcome not in ('ok', 'syncing'))`;
  const { rows } = await db.execute<SyncFailures>(sql`
    select institution_id as "institutionId",
      count(*) filter (where outcome = 'ok')::int as ok,
      count(*) filter (where outcome = 'institution_down')::int as "institutionDown",
      count(*) filter (where outcome = 'auth_failed')::int as "authFailed",
      count(*) filter (where outcome = 'needs_action')::int as "needsAction",
      count(*) filter (where outcome = 'interrupted')::int as interrupted
    from ${loginUses} join ${accounts} on ${accounts.id} = ${loginUses.accountId}
    where used_at >= ${since}
    group by institution_id having ${failureCount} > 0 order by ${failureCount} desc`);
  return rows;
}

type UndeliveredNotices = {
  channel: string;
  state: string;
  reason: string | null;
  deliveryCount: number;
  maxAgeSeconds: number;
};

/** Leaves out what the user's own settings hold back or drop. */
async function loadUndeliveredNotices(db: Queryable, since: Date, now: Date) {
  const { rows } = await db.execute<UndeliveredNotices>(sql`
    select channel, state, reason, count(*)::int as "deliveryCount",
      ${computeAgeSeconds(sql`min(created_at)`, now)} as "maxAgeSeconds"
    from ${deliveries} join ${notices} on ${notices.id} = ${deliveries.noticeId}
    where (state = 'queued' and reason is distinct from ${QUIET_HOURS_REASON})
      or (state = 'failed' and created_at >= ${since})
      or (state = 'dropped' and reason = 'expired' and expires_at >= ${since})
    group by channel, state, reason order by channel, state, reason`);
  return rows;
}

export async function loadServiceStatus({ db, clock }: Pick<CoreServices, "db" | "clock">) {
  const now = clock.now();
  const since = subHours(now, STATUS_WINDOW_HOURS);
  return {
    heartbeatAgeSeconds: await loadHeartbeatAge(db),
    jobs: await loadJobStatus(db),
    dueSyncs: await loadDueSyncs(db, now),
    syncFailures: await loadSyncFailures(db, since),
    undeliveredNotices: await loadUndeliveredNotices(db, since, now),
  };
}

/** Returns one sentence for each condition that needs the operator. */
export function listProblems(status: Awaited<ReturnType<typeof loadServiceStatus>>): string[] {
  const problems: string[] = [];
  if ((status.heartbeatAgeSeconds ?? Infinity) > MAX_HEARTBEAT_AGE_SECONDS) {
    problems.push(`No worker has recorded a heartbeat in ${MAX_HEARTBEAT_AGE_SECONDS} s.`);
  }
  for (const { jobName, lagSeconds, exhausted } of status.jobs) {
    if (lagSeconds > MAX_JOB_LAG_SECONDS) problems.push(`${jobName} jobs lag by ${lagSeconds} s.`);
    if (exhausted > 0) problems.push(`${jobName} jobs with no attempts left: ${exhausted}.`);
  }
  for (const { institutionId, lagSeconds } of status.dueSyncs) {
    if (lagSeconds > MAX_SYNC_LAG_SECONDS) {
      problems.push(`Syncs of ${institutionId} lag by ${lagSeconds} s.`);
    }
  }
  for (const { channel, state, maxAgeSeconds } of status.undeliveredNotices) {
    if (state === "queued" && maxAgeSeconds > MAX_DELIVERY_AGE_SECONDS) {
      problems.push(`A notice has waited ${maxAgeSeconds} s for delivery by ${channel}.`);
    }
  }
  return problems;
}
