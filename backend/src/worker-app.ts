import { createAuthWorkerModule } from "./auth/jobs";
import { startJobRunner, type JobRunner, type JobRunnerServices } from "./common/job-runner";
import type { MailTransport } from "./common/mail";
import { createRateLimitSweep } from "./common/rate-limit";
import type { Connector } from "./connectors/connector";

/** Everything that an entry point hands to the worker. */
export interface WorkerServices extends JobRunnerServices {
  mail: MailTransport;
  connector: Connector;
}

export function startWorker(services: WorkerServices): JobRunner {
  return startJobRunner(services, [
    { jobs: [], sweeps: [createRateLimitSweep(services)] },
    createAuthWorkerModule(services),
  ]);
}
