/** A job that has used up its attempts stays in the queue and never runs again by itself. */
import { sql } from "drizzle-orm";
import type { Queryable } from "./database";
import type { Sweep } from "./jobs";
import type { CoreServices } from "./services";

/** A payload can name a user, and a deleted user's ids must be gone within 30 days. */
const RETENTION_DAYS = 14;

/** A condition on `graphile_worker.jobs`. */
export const isJobExhausted = sql`(attempts >= max_attempts and locked_at is null)`;

/** Gives every exhausted job a new set of attempts. Returns their number. */
export async function retryExhaustedJobs(db: Queryable): Promise<number> {
  const { rows } = await db.execute(sql`
    select id from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where ${isJobExhausted}),
      run_at => now(), attempts => 0)`);
  return rows.length;
}

/** Repeats its alarm until the jobs are retried or expire. The queue uses the database's clock. */
export function createExhaustedJobSweep({ db, logger }: CoreServices): Sweep {
  return {
    name: "report_exhausted_jobs",
    frequency: "housekeeping",
    async run() {
      const { rows } = await db.execute<{ jobName: string; rowCount: number }>(sql`
        select task_identifier as "jobName", count(*)::int as "rowCount"
        from graphile_worker.jobs where ${isJobExhausted} group by task_identifier`);
      for (const fields of rows) logger.error("jobs_exhausted", fields);
      await db.execute(sql`
        select count(*) from graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs
          where ${isJobExhausted} and run_at < now() - make_interval(days => ${RETENTION_DAYS})
        ))`);
      return 0;
    },
  };
}
