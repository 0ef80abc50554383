import { addMinutes } from "date-fns/addMinutes";
import { and, eq, isNull, lte } from "drizzle-orm";
import { z } from "zod";
import { users } from "../../auth/tables";
import { createEnqueueSweep, defineJob, type WorkerModule } from "../../common/jobs";
import type { MailTransport } from "../../common/mail";
import type { CoreServices } from "../../common/services";
import { MAIL_FEEDBACK_JOB } from "../feedback";
import { feedbackMessages } from "../tables";
import { composeFeedbackMail } from "./feedback-mail";

/** A rejection is retried too, because the recipient is a setting that the operator can correct. */
const RETRY_DELAY_MINUTES = { deferred: 1, rejected: 60, misconfigured: 60 };

interface SupportWorkerServices extends CoreServices {
  mail: MailTransport;
  supportEmail: string;
}

async function mailFeedback(services: SupportWorkerServices, feedbackId: string): Promise<void> {
  const { db, clock, logger, mail, supportEmail } = services;
  const isThisMessage = eq(feedbackMessages.id, feedbackId);
  const [row] = await db
    .select({ feedback: feedbackMessages, user: users })
    .from(feedbackMessages)
    .innerJoin(users, eq(users.id, feedbackMessages.userId))
    .where(and(isThisMessage, isNull(feedbackMessages.mailedAt)));
  if (!row) return;

  const result = await mail.send({
    ...composeFeedbackMail(row.feedback, row.user),
    to: supportEmail,
  });
  if (result.outcome === "sent") {
    await db.update(feedbackMessages).set({ mailedAt: clock.now() }).where(isThisMessage);
    return;
  }
  logger[result.outcome === "deferred" ? "warn" : "error"]("feedback_mail_failed", result);
  const retryAt = addMinutes(clock.now(), RETRY_DELAY_MINUTES[result.outcome]);
  await db.update(feedbackMessages).set({ retryAt }).where(isThisMessage);
}

export function createSupportWorkerModule(services: SupportWorkerServices): WorkerModule {
  return {
    jobs: [
      defineJob({
        name: MAIL_FEEDBACK_JOB,
        lane: "mail",
        payload: z.object({ feedbackId: z.uuid() }),
        run: ({ feedbackId }) => mailFeedback(services, feedbackId),
      }),
    ],
    sweeps: [
      createEnqueueSweep(services.db, MAIL_FEEDBACK_JOB, (tx, now) =>
        tx
          .update(feedbackMessages)
          .set({ retryAt: null })
          .where(lte(feedbackMessages.retryAt, now))
          .returning({ feedbackId: feedbackMessages.id }),
      ),
    ],
  };
}
