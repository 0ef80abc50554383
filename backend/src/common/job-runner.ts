import { Logger as QueueLogger, runTaskList, type Task } from "graphile-worker";
import { createPool } from "./database";
import { startHeartbeat } from "./heartbeat";
import { LANE_CONCURRENCY, type JobHandler, type Sweep, type WorkerModule } from "./jobs";
import { describeError, type Logger } from "./logger";
import { startPeriodicTask } from "./periodic-task";
import type { Stoppable } from "./process";
import type { CoreServices } from "./services";

const SWEEP_INTERVAL_MS = { continuous: 2_000, housekeeping: 600_000 };
const DEFAULT_HEARTBEAT_TIMEOUT_MS = 45_000;
/** Connections for claiming and completing jobs, beside the one on which each lane listens. */
const QUEUE_CONNECTION_COUNT = 3;

export interface JobRunnerServices extends CoreServices {
  databaseUrl: string;
  /** How long a worker may be silent before its jobs are given to another. */
  heartbeatTimeoutMs?: number;
}

export interface JobRunner extends Stoppable {
  sweeps: Sweep[];
}

/** graphile-worker stores a thrown error in the job's row, so only a fixed one may escape. */
function toTask(job: JobHandler, logger: Logger): Task {
  return async (payload) => {
    await Promise.resolve(payload)
      .then((value) => job.run(value))
      .catch((error: unknown) => {
        logger.error("job_failed", { jobName: job.name, ...describeError(error) });
        throw new Error(`Job ${job.name} failed; see the job_failed log event.`);
      });
  };
}

/** The library's messages quote errors, so only their level is kept. */
function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, _message, meta) => {
    if (level === "error") logger.warn("job_queue_error", describeError(meta?.error));
  });
}

export function startJobRunner(services: JobRunnerServices, modules: WorkerModule[]): JobRunner {
  const {
    clock,
    logger,
    databaseUrl,
    heartbeatTimeoutMs = DEFAULT_HEARTBEAT_TIMEOUT_MS,
  } = services;
  const jobs = modules.flatMap((module) => module.jobs);
  const sweeps = modules.flatMap((module) => module.sweeps);
  const lanes = [...new Set(jobs.map((job) => job.lane))];
  const queueConnections = createPool(databaseUrl, logger, lanes.length + QUEUE_CONNECTION_COUNT);

  const workerPools = lanes.map((lane) => {
    const laneJobs = jobs.filter((job) => job.lane === lane);
    return runTaskList(
      {
        concurrency: LANE_CONCURRENCY[lane],
        noHandleSignals: true,
        logger: createQueueLogger(logger),
      },
      Object.fromEntries(laneJobs.map((job) => [job.name, toTask(job, logger)])),
      queueConnections,
    );
  });
  const poolIds = workerPools.map((pool) => pool.id);
  const heartbeat = startHeartbeat(services, poolIds, heartbeatTimeoutMs);
  const sweepTasks = sweeps.map((sweep) =>
    startPeriodicTask(
      {
        name: sweep.name,
        intervalMs: SWEEP_INTERVAL_MS[sweep.frequency],
        run: async () => (await sweep.run(clock.now())) > 0,
      },
      logger,
    ),
  );

  return {
    sweeps,
    async stop() {
      await Promise.all(sweepTasks.map((task) => task.stop()));
      await Promise.all(workerPools.map(async (pool) => pool.gracefulShutdown()));
      await heartbeat.stop();
      // graphile-worker does not await a job's completion query, and `end` drops queries that are
      // waiting for a connection. This one queues behind them.
      await queueConnections.query("select");
      await queueConnections.end();
    },
  };
}
