import { getEntitlements, type Entitlements } from "@tsuzuri/shared";
import { max } from "date-fns/max";
import { and, eq, lte, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../common/database";
import { computeCheckRetryTime, computeNextCheckTime } from "../check-schedule";
import { findCurrentSubscription } from "../entitlements";
import { savePurchase } from "../save-purchase";
import { logStoreError, type SubscriptionServices } from "../services";
import { StoreError } from "../stores/store-client";
import { subscriptions, type SubscriptionRecord } from "../tables";

type CheckSchedule = Pick<SubscriptionRecord, "nextCheckAt" | "failedCheckCount">;

/** Stores the store's answer and acknowledges the purchase. Without an answer the status stays. */
async function checkPurchase(
  { db, clock, logger, stores }: SubscriptionServices,
  record: SubscriptionRecord,
  checkedAt: Date,
): Promise<CheckSchedule> {
  const { store, originalTransactionId } = record;
  try {
    const purchase = await stores[store].fetchPurchase(originalTransactionId);
    if (typeof purchase === "string") {
      return {
        nextCheckAt: computeNextCheckTime(record.expiresAt, checkedAt),
        failedCheckCount: 0,
      };
    }
    await savePurchase(db, { purchase, checkedAt });
    if (purchase.needsAcknowledgement)
      await stores[store].acknowledgePurchase?.(originalTransactionId);
    return {
      nextCheckAt: computeNextCheckTime(purchase.expiresAt, checkedAt),
      failedCheckCount: 0,
    };
  } catch (error) {
    if (!(error instanceof StoreError)) throw error;
    logStoreError(logger, store, error);
    const failedCheckCount = record.failedCheckCount + 1;
    const retryTime = computeCheckRetryTime(failedCheckCount, record.expiresAt, clock.now());
    return { nextCheckAt: max([retryTime, error.details.retryAt ?? retryTime]), failedCheckCount };
  }
}

const getDuePurchasesQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.userId, sql.placeholder("userId")),
        lte(subscriptions.nextCheckAt, sql.placeholder("now")),
      ),
    )
    .prepare("load_due_purchases"),
);

/**
 * Asks the store about each of the user's purchases whose check is due. Work that depends on the
 * plan calls this first, so that a renewal is seen even if its own check job is still queued.
 */
export async function checkDuePurchases(
  services: SubscriptionServices,
  userId: string,
): Promise<void> {
  const { db, clock } = services;
  const dueRecords = await getDuePurchasesQuery(db).execute({ userId, now: clock.now() });
  for (const record of dueRecords) {
    const checkedAt = clock.now();
    const schedule = await checkPurchase(services, record, checkedAt);
    // A newer answer, stored meanwhile by a request or a notification, has its own schedule.
    await db
      .update(subscriptions)
      .set(schedule)
      .where(and(eq(subscriptions.id, record.id), lte(subscriptions.checkedAt, checkedAt)));
  }
}

/**
 * Returns what the user is entitled to now and has been since `startTime`, without a lapse. It can
 * call the store, so use it outside any transaction.
 */
export async function loadEntitlementsSince(
  services: SubscriptionServices,
  userId: string,
  startTime: Date,
): Promise<Entitlements> {
  await checkDuePurchases(services, userId);
  const subscription = await findCurrentSubscription(services.db, userId);
  const isUninterrupted = subscription !== null && subscription.paidSince <= startTime;
  return getEntitlements(isUninterrupted ? subscription : null, services.clock.now());
}
