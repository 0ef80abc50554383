/** A client of the App Store Server API. */
import { PREMIUM_PRODUCT_ID, type SubscriptionStatus } from "@tsuzuri/shared";
import { addMinutes } from "date-fns/addMinutes";
import { SignJWT } from "jose";
import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import type { Clock } from "../../common/clock";
import { privateKeySetting } from "../../common/settings";
import { verifyAppleJws } from "./apple-jws";
import {
  parseStoreResponse,
  StoreError,
  type PurchaseLookup,
  type StoreClient,
} from "./store-client";

export const appStoreSettings = {
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: privateKeySetting,
};
export type AppStoreSettings = z.output<z.ZodObject<typeof appStoreSettings>>;

export interface AppStoreOptions {
  clock: Clock;
  fetch: typeof fetch;
  /** The SHA-256 fingerprint of the only root certificate whose signatures are trusted. */
  appleRootFingerprint: string;
}

const PRODUCTION_ORIGIN = "https://api.storekit.apple.com";
const SANDBOX_ORIGIN = "https://api.storekit-sandbox.apple.com";
/** Two requests must fit in the app's own timeout of 15 seconds. */
const REQUEST_TIMEOUT_MS = 7_000;

/** Bad request, invalid transaction id, and unknown account, original id and transaction id. */
const NOT_FOUND_CODES = [4000000, 4000006, 4040001, 4040005, 4040010];
/** The retryable variants of the not-found errors, and the rate limit. */
const RETRYABLE_CODES = [4040002, 4040004, 4040006, 4290000];
const NON_RETRYABLE_INTERNAL_ERROR_CODE = 5000000;

/** 3 is the billing retry that follows the grace period. */
const STATUSES = {
  1: "active",
  2: "expired",
  3: "expired",
  4: "grace",
  5: "revoked",
} satisfies Record<number, SubscriptionStatus>;

const statusEntrySchema = z.object({
  status: z.literal([1, 2, 3, 4, 5]),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusEntrySchema) })),
});
const errorResponseSchema = z.object({ errorCode: z.number() }).catch({ errorCode: 0 });
const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  originalTransactionId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});
const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});
const notificationSchema = z.object({ data: z.object({ signedTransactionInfo: z.string() }) });

function createResponseError({ status, headers }: Response, errorCode: number): StoreError {
  const isTemporary =
    RETRYABLE_CODES.includes(errorCode) ||
    (status >= 500 && errorCode !== NON_RETRYABLE_INTERNAL_ERROR_CODE);
  // Unlike the standard header, Apple's holds epoch milliseconds.
  const retryTime = Number(headers.get("retry-after"));
  return new StoreError(`http_${status}`, {
    needsOperator: !isTemporary,
    retryAt: retryTime > 0 ? new Date(retryTime) : undefined,
  });
}

export function createAppStoreClient(
  settings: AppStoreSettings,
  { clock, fetch, appleRootFingerprint }: AppStoreOptions,
): StoreClient {
  const privateKey = createPrivateKey(settings.APP_STORE_PRIVATE_KEY);
  const verifyJws = (jws: string) => verifyAppleJws(jws, appleRootFingerprint);

  function createBearerToken(): Promise<string> {
    const now = clock.now();
    return new SignJWT({ bid: settings.APP_STORE_BUNDLE_ID })
      .setProtectedHeader({ alg: "ES256", kid: settings.APP_STORE_KEY_ID, typ: "JWT" })
      .setIssuer(settings.APP_STORE_ISSUER_ID)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt(now)
      .setExpirationTime(addMinutes(now, 5))
      .sign(privateKey);
  }

  /** Returns undefined for a transaction of another app or another product. */
  async function readPremiumTransaction(signedTransactionInfo: string) {
    const transaction = transactionSchema.safeParse(await verifyJws(signedTransactionInfo)).data;
    const isPremium =
      transaction?.bundleId === settings.APP_STORE_BUNDLE_ID &&
      transaction.productId === PREMIUM_PRODUCT_ID;
    return isPremium ? transaction : undefined;
  }

  async function readPurchase(entry: z.infer<typeof statusEntrySchema>): Promise<PurchaseLookup> {
    const transaction = await readPremiumTransaction(entry.signedTransactionInfo);
    if (!transaction) return "not_found";
    const renewal = parseStoreResponse(renewalSchema, await verifyJws(entry.signedRenewalInfo));
    const status = STATUSES[entry.status];
    const graceEndTime = status === "grace" ? renewal.gracePeriodExpiresDate : undefined;
    return {
      store: "app_store",
      originalTransactionId: transaction.originalTransactionId,
      status,
      expiresAt: new Date(graceEndTime ?? transaction.expiresDate),
      autoRenew: renewal.autoRenewStatus === 1,
      accountToken: transaction.appAccountToken || undefined,
    };
  }

  async function fetchFromEnvironment(
    origin: string,
    id: string,
  ): Promise<PurchaseLookup | "unauthorized"> {
    const response = await fetch(`${origin}/inApps/v1/subscriptions/${encodeURIComponent(id)}`, {
      headers: { Authorization: `Bearer ${await createBearerToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => {
      throw new StoreError("connection_failed");
    });
    const body: unknown = await response.json().catch(() => undefined);
    if (response.status === 401) return "unauthorized";
    if (!response.ok) {
      const { errorCode } = errorResponseSchema.parse(body);
      if (NOT_FOUND_CODES.includes(errorCode)) return "not_found";
      throw createResponseError(response, errorCode);
    }
    const entry = parseStoreResponse(statusResponseSchema, body)
      .data.flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    return entry ? readPurchase(entry) : "not_found";
  }

  return {
    async fetchPurchase(originalTransactionId) {
      const production = await fetchFromEnvironment(PRODUCTION_ORIGIN, originalTransactionId);
      if (typeof production === "object") return production;
      // App Review buys in the sandbox, and production answers 401 until the first release.
      const sandbox = await fetchFromEnvironment(SANDBOX_ORIGIN, originalTransactionId);
      if (typeof sandbox === "object") return sandbox;
      if (production === "unauthorized") throw new StoreError("http_401", { needsOperator: true });
      return "not_found";
    },

    async readNotification(signedPayload) {
      // A test or summary notification has no transaction.
      const notification = notificationSchema.safeParse(await verifyJws(signedPayload)).data;
      const transaction =
        notification && (await readPremiumTransaction(notification.data.signedTransactionInfo));
      return transaction?.originalTransactionId;
    },
  };
}
