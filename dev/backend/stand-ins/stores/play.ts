import { Router, type Response } from "express";
import { createGoogleOAuth } from "../google-oauth";
import { APP_ID, type Purchase, type StoreContext } from "./purchases";

const ORDER_ID_PREFIX = "GPA.";

const SUBSCRIPTION_STATES = {
  pending: "SUBSCRIPTION_STATE_PENDING",
  active: "SUBSCRIPTION_STATE_ACTIVE",
  grace: "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  expired: "SUBSCRIPTION_STATE_EXPIRED",
  revoked: "SUBSCRIPTION_STATE_EXPIRED",
};

function sendError(response: Response, code: number, reason: string) {
  return response.status(code).json({ error: { code, message: reason, errors: [{ reason }] } });
}

function serializePurchase(purchase: Purchase) {
  const { id, status, autoRenew, userId, productId } = purchase;
  const isCanceled = status === "active" && !autoRenew;
  const paymentFields = {
    expiryTime: purchase.expiresAt,
    latestSuccessfulOrderId: ORDER_ID_PREFIX + id,
  };
  return {
    kind: "androidpublisher#subscriptionPurchaseV2",
    subscriptionState: isCanceled ? "SUBSCRIPTION_STATE_CANCELED" : SUBSCRIPTION_STATES[status],
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.acknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
    linkedPurchaseToken: purchase.linkedPurchaseToken,
    externalAccountIdentifiers: userId ? { obfuscatedExternalAccountId: userId } : undefined,
    lineItems: [
      {
        productId,
        // Google's JSON omits a false value.
        autoRenewingPlan: autoRenew ? { autoRenewEnabled: true } : {},
        ...(status !== "pending" && paymentFields),
      },
    ],
  };
}

/** Google's OAuth server and the Play Developer API. */
export function createPlayStandIn({ purchases, getFailure }: StoreContext) {
  const oauth = createGoogleOAuth("https://www.googleapis.com/auth/androidpublisher");

  const api = Router();
  api.use((request, response, next) => {
    const failure = getFailure();
    if (!oauth.isAuthorized(request) || failure === "unauthorized")
      return sendError(response, 401, "authError");
    if (failure === "outage") return sendError(response, 503, "backendError");
    if (failure === "rate_limit") return sendError(response, 429, "rateLimitExceeded");
    return next();
  });
  api.get("/purchases/subscriptionsv2/tokens/:token", (request, response) => {
    const purchase = purchases.findPurchase(request.params.token);
    if (!purchase) return sendError(response, 400, "invalidValue");
    return response.json(serializePurchase(purchase));
  });
  api.post<{ productId: string; token: string }>(
    "/purchases/subscriptions/:productId/tokens/:token\\:acknowledge",
    (request, response) => {
      if (getFailure() === "acknowledgement_outage")
        return sendError(response, 503, "backendError");
      const purchase = purchases.findPurchase(request.params.token);
      if (purchase?.productId !== request.params.productId || purchase.status === "pending") {
        return sendError(response, 400, "invalidValue");
      }
      purchases.acknowledgePurchase(purchase);
      return response.status(204).end();
    },
  );
  api.get("/orders/:orderId", ({ params: { orderId } }, response) => {
    const purchase = purchases.findPurchase(orderId.slice(ORDER_ID_PREFIX.length));
    if (!purchase) return sendError(response, 404, "notFound");
    const state = purchase.status === "revoked" ? "REFUNDED" : "PROCESSED";
    return response.json({ orderId, purchaseToken: purchase.id, state });
  });

  const router = Router();
  router.use("/oauth2.googleapis.com", oauth.router);
  router.use(`/androidpublisher.googleapis.com/androidpublisher/v3/applications/${APP_ID}`, api);

  return {
    router,
    settings: {
      PLAY_PACKAGE_NAME: APP_ID,
      PLAY_CLIENT_EMAIL: oauth.clientEmail,
      PLAY_PRIVATE_KEY: oauth.privateKey,
    },
  };
}
