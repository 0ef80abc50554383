import {
  getEntitlements,
  isPaidStatus,
  PREMIUM_PRODUCT_ID,
  type PurchaseReference,
} from "@tsuzuri/shared";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { users } from "../auth/tables";
import { acquireAdvisoryLock } from "../common/advisory-lock";
import type { Database, DatabaseTransaction } from "../common/database";
import { enqueueJobs } from "../common/jobs";
import { computeNextCheckTime } from "./check-schedule";
import { findCurrentSubscription } from "./entitlements";
import type { StorePurchase } from "./stores/store-client";
import { subscriptions, type SubscriptionRecord } from "./tables";

/** Queued when a user without a paid subscription gains one. The sync domain runs it. */
export const HANDLE_UPGRADE_JOB = "handle_upgrade";

interface PurchaseReport {
  purchase: StorePurchase;
  /** When the request to the store was sent. */
  checkedAt: Date;
  /** The user who presented the purchase. Absent for a notification or a scheduled check. */
  claimantId?: string;
}

function matchPurchase({ store, originalTransactionId }: PurchaseReference) {
  return and(
    eq(subscriptions.store, store),
    eq(subscriptions.originalTransactionId, originalTransactionId),
  );
}

/** Returns the id if that user exists, and blocks the user's deletion until the commit. */
async function lockUserId(tx: DatabaseTransaction, userId: string | undefined) {
  if (userId === undefined) return undefined;
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for("key share");
  return user?.id;
}

/**
 * The owner is the buyer. Once the buyer is deleted, or if the store names none, it is the first
 * user to claim the purchase. Returns undefined if there is no owner or the claimant is not it.
 */
async function resolveOwnerId(
  tx: DatabaseTransaction,
  { purchase, checkedAt, claimantId }: PurchaseReport,
  stored: SubscriptionRecord | undefined,
): Promise<string | undefined> {
  const buyerId = z.guid().optional().safeParse(purchase.accountToken);
  if (!buyerId.success) return undefined;
  const ownerId =
    (await lockUserId(tx, buyerId.data)) ?? (await lockUserId(tx, stored?.userId ?? claimantId));
  if (claimantId === undefined) return ownerId;

  const isServingAnotherUser =
    stored !== undefined &&
    stored.userId !== claimantId &&
    getEntitlements(stored, checkedAt).plan === "premium";
  return ownerId === claimantId && !isServingAnotherUser ? ownerId : undefined;
}

/** Stores the store's answer for the purchase's owner. Returns undefined if it stored nothing. */
export function savePurchase(
  db: Database,
  report: PurchaseReport,
): Promise<SubscriptionRecord | undefined> {
  const { purchase, checkedAt } = report;
  const { store, originalTransactionId, status, expiresAt, autoRenew } = purchase;

  return db.transaction(async (tx) => {
    // An advisory lock, because the row may not exist yet.
    const lockKey = `${store}:${originalTransactionId}`;
    await acquireAdvisoryLock(tx, lockKey);
    const [stored] = await tx.select().from(subscriptions).where(matchPurchase(purchase));
    const userId = await resolveOwnerId(tx, report, stored);
    if (userId === undefined) return undefined;
    const isOutdated = stored !== undefined && (stored.isReplaced || stored.checkedAt > checkedAt);
    if (isOutdated) return stored.userId === userId ? stored : undefined;

    const current = await findCurrentSubscription(tx, userId);
    const wasPaid = current !== null && isPaidStatus(current.status);
    const paidSince = wasPaid ? current.paidSince : checkedAt;
    if (!wasPaid && isPaidStatus(status)) await enqueueJobs(tx, HANDLE_UPGRADE_JOB, [{ userId }]);
    if (purchase.replacedTransactionId !== undefined) {
      await tx
        .update(subscriptions)
        .set({ status: "expired", isReplaced: true, nextCheckAt: null })
        .where(matchPurchase({ store, originalTransactionId: purchase.replacedTransactionId }));
    }

    // The worker's check also acknowledges, and repeats until that has succeeded.
    const nextCheckAt = purchase.needsAcknowledgement
      ? checkedAt
      : computeNextCheckTime(expiresAt, checkedAt);
    const values = { userId, status, expiresAt, autoRenew, paidSince, checkedAt, nextCheckAt };
    const [saved] = await tx
      .insert(subscriptions)
      .values({ ...values, store, originalTransactionId, productId: PREMIUM_PRODUCT_ID })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.originalTransactionId],
        set: values,
      })
      .returning();
    return saved;
  });
}
