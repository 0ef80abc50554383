import { lte } from "drizzle-orm";
import { z } from "zod";
import { createEnqueueSweep, defineJob, type WorkerModule } from "../../common/jobs";
import { SEND_CODE_JOB } from "../challenges";
import { SEND_ALERT_JOB } from "../security-alerts";
import { getSessionCutoff } from "../sessions";
import { challenges, securityAlerts, sessions } from "../tables";
import { sendAlert, type AlertServices } from "./send-alert";
import { sendCode } from "./send-code";

export function createAuthWorkerModule(services: AlertServices): WorkerModule {
  const { db } = services;
  return {
    jobs: [
      defineJob({
        name: SEND_CODE_JOB,
        lane: "mail",
        payload: z.object({ challengeId: z.uuid() }),
        run: ({ challengeId }) => sendCode(services, challengeId),
      }),
      defineJob({
        name: SEND_ALERT_JOB,
        lane: "mail",
        payload: z.object({ alertId: z.uuid() }),
        run: ({ alertId }) => sendAlert(services, alertId),
      }),
    ],
    sweeps: [
      createEnqueueSweep(db, SEND_CODE_JOB, (tx, now) =>
        tx
          .update(challenges)
          .set({ resendAt: null })
          .where(lte(challenges.resendAt, now))
          .returning({ challengeId: challenges.id }),
      ),
      createEnqueueSweep(db, SEND_ALERT_JOB, (tx, now) =>
        tx
          .update(securityAlerts)
          .set({ resendAt: null })
          .where(lte(securityAlerts.resendAt, now))
          .returning({ alertId: securityAlerts.id }),
      ),
      {
        name: "delete_expired_sessions_and_codes",
        frequency: "housekeeping",
        async run(now) {
          await db.delete(challenges).where(lte(challenges.expiresAt, now));
          await db.delete(sessions).where(lte(sessions.lastUsedAt, getSessionCutoff(now)));
          return 0;
        },
      },
    ],
  };
}
