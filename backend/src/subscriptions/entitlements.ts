import { getEntitlements, type Entitlements } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import type { Queryable } from "../common/database";
import { subscriptions } from "./tables";

export async function loadEntitlements(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlements> {
  const [subscription] = await db
    .select({ status: subscriptions.status, expiresAt: subscriptions.expiresAt })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  return getEntitlements(subscription ?? null, now);
}
