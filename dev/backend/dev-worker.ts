import type { JobRunner, JobRunnerServices } from "@tsuzuri/backend/common/job-runner";
import { createSmtpTransport } from "@tsuzuri/backend/common/mail";
import { createSiteConnector } from "@tsuzuri/backend/connectors/site-connector";
import { startWorker, type WorkerServices } from "@tsuzuri/backend/worker-app";
import { devVault } from "./dev-keys";
import type { StandInEndpoints } from "./stand-ins";
import { createDevSiteProfiles } from "./stand-ins/bank/profiles";

/** Starts the real worker, wired to the stand-ins. */
export function startDevWorker(
  core: JobRunnerServices,
  endpoints: StandInEndpoints,
  overrides: Partial<WorkerServices> = {},
): JobRunner {
  const mail = createSmtpTransport(endpoints.smtp, endpoints.certificateAuthority);
  const connector = createSiteConnector({
    profiles: createDevSiteProfiles(endpoints.bankOrigins),
    certificateAuthority: endpoints.certificateAuthority,
  });
  const worker = startWorker({
    ...core,
    mail,
    connector,
    vault: devVault,
    ...overrides,
  });
  return {
    sweeps: worker.sweeps,
    async stop() {
      await worker.stop();
      await connector.stop();
      mail.close();
    },
  };
}
