import type { AppStoreSettings } from "@tsuzuri/backend/subscriptions/stores/app-store";
import { routes } from "@tsuzuri/shared";
import { Router, type RequestHandler } from "express";
import { jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createAppleSigner } from "./apple-signer";
import { APP_ID, type Purchase, type StoreContext, type WebhookRequest } from "./purchases";

const ISSUER_ID = "00000000-0000-4000-8000-000000000001";
const KEY_ID = "STANDINKEY";
const MAX_TOKEN_LIFETIME_SECONDS = 3600;
const RATE_LIMIT_WINDOW_MS = 3_600_000;
const GRACE_PERIOD_MS = 16 * 86_400_000;

const STATUS_DETAILS = {
  active: { status: 1, notificationType: "DID_RENEW" },
  expired: { status: 2, notificationType: "EXPIRED" },
  grace: { status: 4, notificationType: "DID_FAIL_TO_RENEW" },
  revoked: { status: 5, notificationType: "REFUND" },
};

/** The App Store Server API in both environments, and its notifications. */
export async function createAppStoreStandIn({ clock, purchases, getFailure }: StoreContext) {
  const signer = await createAppleSigner();
  const apiKey = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const signPayload = (payload: object) =>
    signer.signPayload({ ...payload, signedDate: clock.now().getTime() });

  async function isAuthorized(authorization = ""): Promise<boolean> {
    const token = authorization.replace(/^Bearer /, "");
    const { payload, protectedHeader } = await jwtVerify(token, apiKey.publicKey, {
      algorithms: ["ES256"],
      typ: "JWT",
      issuer: ISSUER_ID,
      audience: "appstoreconnect-v1",
      currentDate: clock.now(),
    });
    const lifetimeSeconds = Number(payload.exp) - Number(payload.iat);
    return (
      protectedHeader.kid === KEY_ID &&
      payload.bid === APP_ID &&
      lifetimeSeconds <= MAX_TOKEN_LIFETIME_SECONDS
    );
  }

  async function signPurchase(purchase: Purchase) {
    const { id, productId, environment } = purchase;
    const identity = { originalTransactionId: id, productId, environment };
    const accessEndTime = Date.parse(purchase.expiresAt);
    const isInGrace = purchase.status === "grace";
    return {
      signedTransactionInfo: await signPayload({
        ...identity,
        transactionId: id,
        bundleId: APP_ID,
        type: "Auto-Renewable Subscription",
        appAccountToken: purchase.userId ?? undefined,
        expiresDate: isInGrace ? accessEndTime - GRACE_PERIOD_MS : accessEndTime,
        revocationDate: purchase.status === "revoked" ? clock.now().getTime() : undefined,
      }),
      signedRenewalInfo: await signPayload({
        ...identity,
        autoRenewStatus: Number(purchase.autoRenew),
        gracePeriodExpiresDate: isInGrace ? accessEndTime : undefined,
      }),
    };
  }

  function createStatusHandler(
    environment: Purchase["environment"],
  ): RequestHandler<{ id: string }> {
    return async (request, response) => {
      const sendError = (status: number, errorCode: number, errorMessage: string) =>
        response.status(status).json({ errorCode, errorMessage });
      const failure = getFailure();
      const hasValidToken = await isAuthorized(request.headers.authorization).catch(() => false);
      if (!hasValidToken || failure === "unauthorized")
        return response.status(401).send("Unauthenticated");
      if (failure === "outage") return sendError(500, 5000001, "An unknown error occurred.");
      if (failure === "rate_limit") {
        response.set("Retry-After", String(clock.now().getTime() + RATE_LIMIT_WINDOW_MS));
        return sendError(429, 4290000, "Rate limit exceeded.");
      }
      const purchase = purchases.findPurchase(request.params.id);
      if (purchase?.environment !== environment || purchase.status === "pending") {
        return sendError(404, 4040010, "Transaction id not found.");
      }
      const { status } = STATUS_DETAILS[purchase.status];
      const lastTransactions = [
        { status, originalTransactionId: purchase.id, ...(await signPurchase(purchase)) },
      ];
      return response.json({
        environment,
        bundleId: APP_ID,
        data: [{ subscriptionGroupIdentifier: "1", lastTransactions }],
      });
    };
  }

  const router = Router();
  router.get(
    "/api.storekit.apple.com/inApps/v1/subscriptions/:id",
    createStatusHandler("Production"),
  );
  router.get(
    "/api.storekit-sandbox.apple.com/inApps/v1/subscriptions/:id",
    createStatusHandler("Sandbox"),
  );

  return {
    router,
    rootFingerprint: signer.rootFingerprint,
    settings: {
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: KEY_ID,
      APP_STORE_PRIVATE_KEY: apiKey.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    } satisfies AppStoreSettings,

    /** Creates a test notification unless the App Store knows `purchase`. */
    async createNotification(purchase?: Purchase): Promise<WebhookRequest> {
      const details =
        purchase && purchase.status !== "pending" ? STATUS_DETAILS[purchase.status] : undefined;
      const signedPayload = await signPayload({
        version: "2.0",
        notificationUUID: randomUUID(),
        notificationType: details?.notificationType ?? "TEST",
        data: {
          bundleId: APP_ID,
          environment: purchase?.environment ?? "Production",
          ...(purchase && details && { status: details.status, ...(await signPurchase(purchase)) }),
        },
      });
      return { path: routes.receiveAppStoreNotification.path, body: { signedPayload } };
    },
  };
}
