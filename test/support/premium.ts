import { subscriptions } from "@tsuzuri/backend/subscriptions/tables";
import type { SubscriptionStatus } from "@tsuzuri/shared";
import type { TestBackend } from "./backend";
import type { TestUser } from "./users";

const DAY_MS = 86_400_000;

/** Gives the user a subscription, or changes the one that they have. */
export async function setSubscription(
  backend: TestBackend,
  user: TestUser,
  {
    status = "active",
    remainingDays = 30,
  }: { status?: SubscriptionStatus; remainingDays?: number } = {},
): Promise<void> {
  const state = {
    status,
    expiresAt: new Date(backend.clock.now().getTime() + remainingDays * DAY_MS),
  };
  await backend.db
    .insert(subscriptions)
    .values({
      ...state,
      userId: user.id,
      store: "app_store",
      originalTransactionId: user.id,
      productId: "premium",
    })
    .onConflictDoUpdate({ target: subscriptions.userId, set: state });
}
