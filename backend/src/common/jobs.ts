import { count, sql } from "drizzle-orm";
import type { z } from "zod";
import { definePreparedQuery, type Database, type Queryable } from "./database";

/** Each lane has its own job slots, so an outage behind one lane delays no other. */
export const LANE_CONCURRENCY = { sync: 100, apns: 10, fcm: 10, mail: 10, stores: 5, general: 10 };
export type Lane = keyof typeof LANE_CONCURRENCY;

/**
 * Attempts cover only crashes and unexpected errors. An expected failure stores its own due time,
 * which a sweep compares with the clock.
 */
const MAX_JOB_ATTEMPTS = 10;

/** Job rows are readable in the database, so a payload holds ids and never user data. */
type JobPayload = Record<string, string | number | boolean | null>;

export interface JobHandler {
  name: string;
  lane: Lane;
  run(payload: unknown): Promise<void>;
}

/** Compares due-time columns with `now`. Several workers may run one sweep at once. */
export interface Sweep {
  name: string;
  /** A `continuous` sweep runs every two seconds, a `housekeeping` sweep every ten minutes. */
  frequency: "continuous" | "housekeeping";
  /** Returns the number of due rows that it claimed, and runs again at once unless that is 0. */
  run(now: Date): Promise<number>;
}

/** A domain's part of the worker. */
export interface WorkerModule {
  jobs: JobHandler[];
  sweeps: Sweep[];
}

export function defineJob<Payload>(job: {
  name: string;
  lane: Lane;
  payload: z.ZodType<Payload>;
  run(payload: Payload): Promise<void>;
}): JobHandler {
  return { name: job.name, lane: job.lane, run: (payload) => job.run(job.payload.parse(payload)) };
}

const getAddJobsQuery = definePreparedQuery((db) =>
  db
    .select({ jobCount: count() })
    .from(
      sql`graphile_worker.add_jobs(array(
        select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder("specs")})
      ))`,
    )
    .prepare("add_jobs"),
);

/**
 * Queues one job for each payload, in one query. In a transaction they start after its commit.
 * Within a lane, jobs with a lower `priority` start first.
 */
export async function enqueueJobs(
  db: Queryable,
  name: string,
  payloads: JobPayload[],
  { priority = 0 } = {},
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: name,
    payload,
    priority,
    max_attempts: MAX_JOB_ATTEMPTS,
  }));
  await getAddJobsQuery(db).execute({ specs: JSON.stringify(specs) });
}

/** `claimDueRows` updates the due rows so that they are no longer due, and returns job payloads. */
export function createEnqueueSweep(
  db: Database,
  jobName: string,
  claimDueRows: (tx: Queryable, now: Date) => Promise<JobPayload[]>,
): Sweep {
  return {
    name: `enqueue_due_${jobName}`,
    frequency: "continuous",
    run: (now) =>
      db.transaction(async (tx) => {
        const payloads = await claimDueRows(tx, now);
        await enqueueJobs(tx, jobName, payloads);
        return payloads.length;
      }),
  };
}
