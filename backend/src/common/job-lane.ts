/**
 * Runs one lane's jobs on a graphile-worker pool. If a query that claims or completes a job fails,
 * the job can stay locked by a pool that is not running it. Jobs can only be unlocked by pool id,
 * so that pool is replaced, drained and then unlocked.
 */
import {
  Logger as QueueLogger,
  runTaskList,
  type Task,
  type TaskList,
  type WorkerPool,
} from "graphile-worker";
import { EventEmitter } from "node:events";
import type pg from "pg";
import { LANE_CONCURRENCY, type JobHandler, type Lane } from "./jobs";
import { describeError, type Logger } from "./logger";
import { startPeriodicTask } from "./periodic-task";
import type { Stoppable } from "./process";

const RESTART_DELAY_MS = 2_000;

const QUEUE_PRESET = {
  worker: {
    // Without batching, a failed completion query is an unhandled rejection and not a pool event.
    completeJobBatchDelay: 0,
    failJobBatchDelay: 0,
    // One query claims jobs for the whole pool, instead of each idle slot polling on its own. The
    // size is small because another worker cannot take a claimed job that waits for a slot.
    localQueue: { size: 5 },
  },
};

class JobFailedError extends Error {}

interface LaneOptions {
  lane: Lane;
  jobs: JobHandler[];
  connections: pg.Pool;
  logger: Logger;
}

interface JobLane extends Stoppable {
  /** The current pool, and any replaced pool whose jobs are still running. */
  listPoolIds(): string[];
}

/** graphile-worker stores a thrown error in the job's row, so only a fixed one may escape. */
function toTask(job: JobHandler, logger: Logger): Task {
  return async (payload) => {
    await Promise.resolve(payload)
      .then((value) => job.run(value))
      .catch((error: unknown) => {
        logger.error("job_failed", { jobName: job.name, ...describeError(error) });
        throw new JobFailedError(`Job ${job.name} failed; see the job_failed log event.`);
      });
  };
}

export function startJobLane({ lane, jobs, connections, logger }: LaneOptions): JobLane {
  const tasks: TaskList = Object.fromEntries(jobs.map((job) => [job.name, toTask(job, logger)]));
  const exitsByPoolId = new Map<string, Promise<void>>();
  let currentPool: WorkerPool | undefined;
  const logQueueError = (error: unknown) => logger.warn("job_queue_error", describeError(error));

  /** If the query fails, the heartbeat unlocks the jobs after its timeout. */
  async function unlockJobsOnExit(pool: WorkerPool): Promise<void> {
    await pool.promise.catch(logQueueError);
    await connections
      .query("select graphile_worker.force_unlock_workers($1)", [[pool.id]])
      .catch(logQueueError);
    exitsByPoolId.delete(pool.id);
  }

  function drainCurrentPool(): void {
    Promise.resolve(currentPool?.gracefulShutdown()).catch(logQueueError);
  }

  async function runPoolUntilFailure(stopSignal: AbortSignal): Promise<boolean> {
    // Throws while the database is down, when a new pool would fail at once.
    await connections.query("select");
    if (stopSignal.aborted) return false;

    const events = new EventEmitter();
    // The library's messages quote errors, so only their level is kept. It has no event for a
    // failed claim.
    const queueLogger = new QueueLogger(() => (level: string, _message, meta) => {
      if (level !== "error" || meta?.error instanceof JobFailedError) return;
      logQueueError(meta?.error);
      events.emit("queueError");
    });
    const options = {
      concurrency: LANE_CONCURRENCY[lane],
      noHandleSignals: true,
      logger: queueLogger,
      preset: QUEUE_PRESET,
      events,
    };
    drainCurrentPool();
    currentPool = runTaskList(options, tasks, connections);
    exitsByPoolId.set(currentPool.id, unlockJobsOnExit(currentPool));
    await new Promise((resolve) => {
      events.once("queueError", resolve).once("pool:fatalError", resolve);
      stopSignal.onabort = resolve;
    });
    return false;
  }

  const supervisor = startPeriodicTask(
    { name: `${lane}_lane`, intervalMs: RESTART_DELAY_MS, run: runPoolUntilFailure },
    logger,
  );
  return {
    listPoolIds: () => [...exitsByPoolId.keys()],
    async stop() {
      await supervisor.stop();
      drainCurrentPool();
      await Promise.all(exitsByPoolId.values());
    },
  };
}
