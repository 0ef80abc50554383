import { addMinutes } from "date-fns/addMinutes";
import { and, eq, inArray, isNull, lte, or } from "drizzle-orm";
import { z } from "zod";
import type { Queryable } from "../../common/database";
import { createEnqueueSweep, defineJob, type WorkerModule } from "../../common/jobs";
import type { SubscriptionServices } from "../services";
import { subscriptions } from "../tables";
import { checkDuePurchases } from "./purchase-check";

const CHECK_PURCHASES_JOB = "check_purchases";
const CLAIM_MINUTES = 30;
const CLAIM_BATCH_SIZE = 500;

function claimDueChecks(tx: Queryable, now: Date) {
  const isUnclaimed = or(isNull(subscriptions.claimedUntil), lte(subscriptions.claimedUntil, now));
  const dueIds = tx
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(lte(subscriptions.nextCheckAt, now), isUnclaimed))
    .limit(CLAIM_BATCH_SIZE)
    .for("update", { skipLocked: true });
  return tx
    .update(subscriptions)
    .set({ claimedUntil: addMinutes(now, CLAIM_MINUTES) })
    .where(inArray(subscriptions.id, dueIds))
    .returning({ userId: subscriptions.userId });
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
    sweeps: [createEnqueueSweep(services.db, CHECK_PURCHASES_JOB, claimDueChecks)],
  };
}
