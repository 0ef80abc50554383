import { getEntitlements, PAID_STATUSES, type Entitlements } from "@tsuzuri/shared";
import { desc, eq, inArray, sql } from "drizzle-orm";
import { definePreparedQuery, type Queryable } from "../common/database";
import { subscriptions, type SubscriptionRecord } from "./tables";

const getSubscriptionQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, sql.placeholder("userId")))
    .orderBy(desc(inArray(subscriptions.status, PAID_STATUSES)), desc(subscriptions.expiresAt))
    .limit(1)
    .prepare("find_current_subscription"),
);

/** Returns the purchase that decides the plan: one that grants access, or else the last to end. */
export async function findCurrentSubscription(
  db: Queryable,
  userId: string,
): Promise<SubscriptionRecord | null> {
  const [subscription] = await getSubscriptionQuery(db).execute({ userId });
  return subscription ?? null;
}

export async function loadEntitlements(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlements> {
  return getEntitlements(await findCurrentSubscription(db, userId), now);
}
