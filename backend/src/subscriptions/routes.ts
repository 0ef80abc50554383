import { routes, type PurchaseReference, type StoreName, type Subscription } from "@tsuzuri/shared";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute, type RouteImplementation } from "../common/routing";
import { findCurrentSubscription } from "./entitlements";
import { savePurchase } from "./save-purchase";
import { logStoreError, type SubscriptionServices } from "./services";
import { InvalidSignatureError, StoreError } from "./stores/store-client";
import type { SubscriptionRecord } from "./tables";

/** Each request uses the operator's quota at the store. */
const PURCHASE_LOOKUP_LIMIT = { name: "purchase_lookup", maxHits: 120, windowSeconds: 3600 };

function serializeSubscription(record: SubscriptionRecord): Subscription {
  const { userId, store, originalTransactionId, productId, status, autoRenew } = record;
  const expiresAt = record.expiresAt.toISOString();
  return { userId, store, originalTransactionId, productId, status, expiresAt, autoRenew };
}

export function createSubscriptionRoutes(services: SubscriptionServices): RouteImplementation[] {
  const { db, clock, logger, stores } = services;
  const lookupLimiter = createRateLimiter(services, PURCHASE_LOOKUP_LIMIT);

  function throwStoreUnavailable(store: StoreName, error: unknown): never {
    if (!(error instanceof StoreError)) throw error;
    logStoreError(logger, store, error);
    throw new HttpError(503, "store_unavailable", "The store gave no usable answer. Retry later.");
  }

  async function lookUpPurchase({ store, originalTransactionId }: PurchaseReference) {
    const checkedAt = clock.now();
    const purchase = await stores[store]
      .fetchPurchase(originalTransactionId)
      .catch((error: unknown) => throwStoreUnavailable(store, error));
    return { purchase, checkedAt };
  }

  /**
   * A notification only triggers a lookup, so a repeated or late one does no harm. After a 503 the
   * store sends it again.
   */
  async function handleNotification(store: StoreName, payload: string, authorization?: string) {
    const originalTransactionId = await stores[store]
      .readNotification(payload, authorization)
      .catch((error: unknown) => {
        if (!(error instanceof InvalidSignatureError)) throwStoreUnavailable(store, error);
        throw new HttpError(401, "invalid_signature", "The notification is not from the store.");
      });
    if (originalTransactionId === undefined) return;
    const { purchase, checkedAt } = await lookUpPurchase({ store, originalTransactionId });
    if (typeof purchase === "object") await savePurchase(db, { purchase, checkedAt });
  }

  return [
    implementRoute(routes.getSubscription, async ({ userId }) => {
      const record = await findCurrentSubscription(db, userId);
      return { status: 200, body: { subscription: record && serializeSubscription(record) } };
    }),

    implementRoute(routes.registerPurchase, async ({ userId, body }) => {
      await lookupLimiter.consume(userId);
      const { purchase, checkedAt } = await lookUpPurchase(body);
      if (purchase === "not_found") {
        throw new HttpError(404, "purchase_not_found", "The store has no such premium purchase.");
      }
      if (purchase === "pending") {
        throw new HttpError(409, "purchase_pending", "The purchase has not been paid yet.");
      }
      const record = await savePurchase(db, { purchase, checkedAt, claimantId: userId });
      if (!record)
        throw new HttpError(404, "purchase_not_owned", "The purchase is not this user's.");
      return { status: 200, body: serializeSubscription(record) };
    }),

    implementRoute(routes.receiveAppStoreNotification, async ({ body }) => {
      await handleNotification("app_store", body.signedPayload);
      return { status: 204 };
    }),

    implementRoute(routes.receivePlayNotification, async ({ body, headers }) => {
      await handleNotification("play", body.message.data, headers.authorization);
      return { status: 204 };
    }),
  ];
}
