/** Tells the owner of a confirmed address that the password or the address has changed. */
import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { eq, lte } from "drizzle-orm";
import { z } from "zod";
import type { DatabaseTransaction } from "../common/database";
import { createRetrySweep, defineJob, enqueueJobs, type WorkerModule } from "../common/jobs";
import type { MailTransport } from "../common/mail";
import type { CoreServices } from "../common/services";
import { composeSecurityAlertMail } from "./security-alert-mail";
import { securityAlerts, type SecurityAlertRecord, type UserRecord } from "./tables";

const SEND_ALERT_JOB = "send_security_alert";
const RESEND_DELAY_MINUTES = 5;
const ALERT_LIFETIME_HOURS = 72;

type AlertServices = CoreServices & { mail: MailTransport; supportEmail: string };

/** An unconfirmed address gets no alert, because it may belong to someone else. */
export async function queueSecurityAlert(
  tx: DatabaseTransaction,
  { id: userId, email, emailConfirmedAt, language }: UserRecord,
  kind: SecurityAlertRecord["kind"],
  now: Date,
): Promise<void> {
  if (!emailConfirmedAt) return;
  const payloads = await tx
    .insert(securityAlerts)
    .values({ userId, kind, recipient: email, language, createdAt: now })
    .returning({ alertId: securityAlerts.id });
  await enqueueJobs(tx, SEND_ALERT_JOB, payloads);
}

async function sendAlert(services: AlertServices, alertId: string): Promise<void> {
  const { db, clock, logger, mail, supportEmail } = services;
  const isThisAlert = eq(securityAlerts.id, alertId);
  const [alert] = await db.select().from(securityAlerts).where(isThisAlert);
  if (!alert) return;

  const result = await mail.send(composeSecurityAlertMail(alert, supportEmail));
  if (result.outcome !== "sent") {
    logger[result.outcome === "misconfigured" ? "error" : "warn"]("security_alert_failed", result);
  }
  const now = clock.now();
  const isRetryable = result.outcome === "deferred" || result.outcome === "misconfigured";
  if (isRetryable && now < addHours(alert.createdAt, ALERT_LIFETIME_HOURS)) {
    const resendAt = addMinutes(now, RESEND_DELAY_MINUTES);
    await db.update(securityAlerts).set({ resendAt }).where(isThisAlert);
  } else {
    await db.delete(securityAlerts).where(isThisAlert);
  }
}

export function createSecurityAlertWorkerModule(services: AlertServices): WorkerModule {
  return {
    jobs: [
      defineJob({
        name: SEND_ALERT_JOB,
        lane: "mail",
        payload: z.object({ alertId: z.uuid() }),
        run: ({ alertId }) => sendAlert(services, alertId),
      }),
    ],
    sweeps: [
      createRetrySweep(services.db, SEND_ALERT_JOB, (tx, now) =>
        tx
          .update(securityAlerts)
          .set({ resendAt: null })
          .where(lte(securityAlerts.resendAt, now))
          .returning({ alertId: securityAlerts.id }),
      ),
    ],
  };
}
