import { randomUUID } from "node:crypto";
import { runWithUserLock } from "../auth/user-lock";
import { enqueueJobs } from "../common/jobs";
import type { CoreServices } from "../common/services";
import { loadEntitlements } from "../subscriptions/entitlements";
import { feedbackMessages, type FeedbackRecord } from "./tables";

export const MAIL_FEEDBACK_JOB = "mail_feedback";

/** Stores the message and queues its mail in one transaction. */
export function storeFeedback(
  { db, clock }: CoreServices,
  input: Pick<FeedbackRecord, "userId" | "kind" | "text">,
) {
  return runWithUserLock(db, input.userId, async (tx) => {
    const createdAt = clock.now();
    const { hasPrioritySupport } = await loadEntitlements(tx, input.userId, createdAt);
    const message = { ...input, id: randomUUID(), isPriority: hasPrioritySupport, createdAt };
    await tx.insert(feedbackMessages).values(message);
    await enqueueJobs(tx, MAIL_FEEDBACK_JOB, [{ feedbackId: message.id }]);
    return message;
  });
}
