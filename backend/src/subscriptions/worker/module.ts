import { addMinutes } from "date-fns/addMinutes";
import { and, eq, inArray, isNull, lte, or } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../common/database";
import { defineJob, enqueueJobs, type WorkerModule } from "../../common/jobs";
import type { SubscriptionServices } from "../services";
import { subscriptions } from "../tables";
import { checkDuePurchases } from "./purchase-check";

const CHECK_PURCHASES_JOB = "check_purchases";
const CLAIM_MINUTES = 30;
const CLAIM_BATCH_SIZE = 500;

function enqueueDueChecks(db: Database, now: Date): Promise<number> {
  return db.transaction(async (tx) => {
    const isUnclaimed = or(
      isNull(subscriptions.claimedUntil),
      lte(subscriptions.claimedUntil, now),
    );
    const dueIds = tx
      .select({ id: subscriptions.id })
      .from(subscriptions)
      .where(and(lte(subscriptions.nextCheckAt, now), isUnclaimed))
      .limit(CLAIM_BATCH_SIZE)
      .for("update", { skipLocked: true });
    const claimed = await tx
      .update(subscriptions)
      .set({ claimedUntil: addMinutes(now, CLAIM_MINUTES) })
      .where(inArray(subscriptions.id, dueIds))
      .returning({ userId: subscriptions.userId });
    await enqueueJobs(tx, CHECK_PURCHASES_JOB, claimed);
    return claimed.length;
  });
}

export function createSubscriptionWorkerModule(services: SubscriptionServices): WorkerModule {
  return {
    jobs: [
      defineJob({
        name: CHECK_PURCHASES_JOB,
        lane: "stores",
        payload: z.object({ userId: z.uuid() }),
        async run({ userId }) {
          await checkDuePurchases(services, userId);
          await services.db
            .update(subscriptions)
            .set({ claimedUntil: null })
            .where(eq(subscriptions.userId, userId));
        },
      }),
    ],
    sweeps: [
      {
        name: "enqueue_due_purchase_checks",
        frequency: "continuous",
        run: (now) => enqueueDueChecks(services.db, now),
      },
    ],
  };
}
