import type { JobRunner, JobRunnerServices } from "@tsuzuri/backend/common/job-runner";
import { createSmtpTransport } from "@tsuzuri/backend/common/mail";
import { createSiteConnector } from "@tsuzuri/backend/connectors/site-connector";
import { createApnsGateway } from "@tsuzuri/backend/notifications/worker/apns";
import { createFcmGateway } from "@tsuzuri/backend/notifications/worker/fcm";
import { startWorker, type WorkerServices } from "@tsuzuri/backend/worker-app";
import { devVault } from "./dev-keys";
import type { StandInEndpoints } from "./stand-ins";
import { createDevSiteProfiles } from "./stand-ins/bank/profiles";
import { createStandInFetch } from "./stand-ins/google-oauth";
import { createDevStoreClients } from "./stand-ins/stores";

/** Starts the real worker, wired to the stand-ins. */
export function startDevWorker(
  core: JobRunnerServices,
  endpoints: StandInEndpoints,
  overrides: Partial<WorkerServices> = {},
): JobRunner {
  const mail = createSmtpTransport(endpoints.smtp, endpoints.certificateAuthority);
  const apns = createApnsGateway(endpoints.apns.settings, endpoints.apns.server);
  const fcm = createFcmGateway(
    endpoints.fcm.settings,
    core.clock,
    createStandInFetch(endpoints.fcm.origin),
  );
  const connector = createSiteConnector({
    profiles: createDevSiteProfiles(endpoints.bankOrigins),
    certificateAuthority: endpoints.certificateAuthority,
  });
  const worker = startWorker({
    ...core,
    mail,
    supportEmail: endpoints.supportEmail,
    pushGateways: { ios: apns, android: fcm },
    connector,
    vault: devVault,
    stores: createDevStoreClients(endpoints.stores, core.clock),
    ...overrides,
  });
  return {
    sweeps: worker.sweeps,
    async stop() {
      await worker.stop();
      await connector.stop();
      apns.close();
      mail.close();
    },
  };
}
