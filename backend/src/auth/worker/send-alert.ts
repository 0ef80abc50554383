import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { eq } from "drizzle-orm";
import { isRetryableMailResult, logMailFailure, type MailTransport } from "../../common/mail";
import type { CoreServices } from "../../common/services";
import { securityAlerts } from "../tables";
import { composeSecurityAlertMail } from "./security-alert-mail";

const RESEND_DELAY_MINUTES = 5;
const ALERT_LIFETIME_HOURS = 72;

export type AlertServices = CoreServices & { mail: MailTransport; supportEmail: string };

export async function sendAlert(services: AlertServices, alertId: string): Promise<void> {
  const { db, clock, logger, mail, supportEmail } = services;
  const isThisAlert = eq(securityAlerts.id, alertId);
  const [alert] = await db.select().from(securityAlerts).where(isThisAlert);
  if (!alert) return;

  const result = await mail.send(composeSecurityAlertMail(alert, supportEmail));
  logMailFailure(logger, "security_alert_failed", result);
  const now = clock.now();
  if (isRetryableMailResult(result) && now < addHours(alert.createdAt, ALERT_LIFETIME_HOURS)) {
    const resendAt = addMinutes(now, RESEND_DELAY_MINUTES);
    await db.update(securityAlerts).set({ resendAt }).where(isThisAlert);
  } else {
    await db.delete(securityAlerts).where(isThisAlert);
  }
}
