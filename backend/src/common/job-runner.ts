import { groupBy } from "./collections";
import { createPool } from "./database";
import { startHeartbeat } from "./heartbeat";
import { startJobLane } from "./job-lane";
import type { Sweep, WorkerModule } from "./jobs";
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

export function startJobRunner(services: JobRunnerServices, modules: WorkerModule[]): JobRunner {
  const {
    clock,
    logger,
    databaseUrl,
    heartbeatTimeoutMs = DEFAULT_HEARTBEAT_TIMEOUT_MS,
  } = services;
  const jobsByLane = groupBy(
    modules.flatMap((module) => module.jobs),
    (job) => job.lane,
  );
  const sweeps = modules.flatMap((module) => module.sweeps);
  const connections = createPool(databaseUrl, logger, jobsByLane.size + QUEUE_CONNECTION_COUNT);

  const lanes = [...jobsByLane].map(([lane, jobs]) =>
    startJobLane({ lane, jobs, connections, logger }),
  );
  const listPoolIds = () => lanes.flatMap((lane) => lane.listPoolIds());
  const heartbeat = startHeartbeat(services, listPoolIds, heartbeatTimeoutMs);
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
      await Promise.all(lanes.map((lane) => lane.stop()));
      await heartbeat.stop();
      await connections.end();
    },
  };
}
