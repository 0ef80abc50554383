import { createAuthWorkerModule } from "./auth/worker/module";
import { createExhaustedJobSweep } from "./common/exhausted-jobs";
import { startJobRunner, type JobRunner, type JobRunnerServices } from "./common/job-runner";
import type { MailTransport } from "./common/mail";
import { createRateLimitSweep } from "./common/rate-limit";
import type { Connector } from "./connectors/connector";
import type { Vault } from "./credentials/worker/vault";
import { createNotificationWorkerModule } from "./notifications/worker/module";
import type { PushGateways } from "./notifications/worker/push-gateway";
import type { SubscriptionServices } from "./subscriptions/services";
import { createSubscriptionWorkerModule } from "./subscriptions/worker/module";
import { createSupportWorkerModule } from "./support/worker/module";
import { createSyncWorkerModule } from "./sync/worker/module";

/** Everything that an entry point hands to the worker. */
export interface WorkerServices extends JobRunnerServices {
  mail: MailTransport;
  supportEmail: string;
  pushGateways: PushGateways;
  connector: Connector;
  vault: Vault;
  stores: SubscriptionServices["stores"];
}

export function startWorker(services: WorkerServices): JobRunner {
  return startJobRunner(services, [
    { jobs: [], sweeps: [createRateLimitSweep(services), createExhaustedJobSweep(services)] },
    createAuthWorkerModule(services),
    createSubscriptionWorkerModule(services),
    createNotificationWorkerModule(services),
    createSyncWorkerModule(services),
    createSupportWorkerModule(services),
  ]);
}
