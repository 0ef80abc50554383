import type { Sweep } from "@tsuzuri/backend/common/jobs";
import type { CoreServices } from "@tsuzuri/backend/common/services";
import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;
/** The worker's own sweep may hold due rows in a transaction that has not queued their jobs yet. */
const REQUIRED_IDLE_ROUNDS = 2;

export async function hasRunnableJobs({ db }: CoreServices): Promise<boolean> {
  const { rowCount } = await db.$client.query(
    `select from graphile_worker.jobs
     where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`,
  );
  return rowCount === 1;
}

export async function waitForRunnableJobs(services: CoreServices): Promise<void> {
  while (await hasRunnableJobs(services)) await sleep(POLL_INTERVAL_MS);
}

/** Runs the sweeps and waits for their jobs, until nothing is due at the clock's time. */
export async function runDueWork(services: CoreServices, sweeps: Sweep[]): Promise<void> {
  let idleRoundCount = 0;
  while (idleRoundCount < REQUIRED_IDLE_ROUNDS) {
    idleRoundCount += 1;
    for (const sweep of sweeps) {
      if ((await sweep.run(services.clock.now())) > 0) idleRoundCount = 0;
    }
    await sleep(POLL_INTERVAL_MS);
    if (await hasRunnableJobs(services)) {
      idleRoundCount = 0;
      await waitForRunnableJobs(services);
    }
  }
}
