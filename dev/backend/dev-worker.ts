import type { JobRunner, JobRunnerServices } from "@tsuzuri/backend/common/job-runner";
import { createSmtpTransport } from "@tsuzuri/backend/common/mail";
import { startWorker } from "@tsuzuri/backend/worker-app";
import type { StandInEndpoints } from "./stand-ins";

/** Starts the real worker, wired to the stand-ins. */
export function startDevWorker(core: JobRunnerServices, endpoints: StandInEndpoints): JobRunner {
  const mail = createSmtpTransport(endpoints.smtp, endpoints.certificateAuthority);
  const worker = startWorker({
    ...core,
    mail,
  });
  return {
    sweeps: worker.sweeps,
    async stop() {
      await worker.stop();
      mail.close();
    },
  };
}
