/** Tells the owner of a confirmed address that the password or the address has changed. */
import type { DatabaseTransaction } from "../common/database";
import { enqueueJobs } from "../common/jobs";
import { securityAlerts, type SecurityAlertRecord, type UserRecord } from "./tables";

export const SEND_ALERT_JOB = "send_security_alert";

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
