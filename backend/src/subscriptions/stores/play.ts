/** A client of the Google Play Developer API. */
import { PREMIUM_PRODUCT_ID, type SubscriptionStatus } from "@tsuzuri/shared";
import { z } from "zod";
import { createGoogleApiClient, isServiceAccountRefused } from "../../common/google-api";
import { privateKeySetting } from "../../common/settings";
import { createPlayNotificationReader, playNotificationSettings } from "./play-notifications";
import {
  parseStoreResponse,
  StoreError,
  type PurchaseLookup,
  type StoreClient,
} from "./store-client";

export const playSettings = {
  ...playNotificationSettings,
  PLAY_CLIENT_EMAIL: z.email(),
  PLAY_PRIVATE_KEY: privateKeySetting,
};
export type PlaySettings = z.output<z.ZodObject<typeof playSettings>>;

const OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";

/** An invalid token, an unknown one, and one that expired more than 60 days ago. */
const NOT_FOUND_STATUSES = [400, 404, 410];

/** Any other state (expired, on hold, paused, an abandoned payment) gives no access. */
const STATUSES: Partial<Record<string, SubscriptionStatus | "pending">> = {
  SUBSCRIPTION_STATE_PENDING: "pending",
  SUBSCRIPTION_STATE_ACTIVE: "active",
  SUBSCRIPTION_STATE_CANCELED: "active",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "grace",
};

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent until the first payment. */
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
const orderSchema = z.object({ state: z.string() });

function createStatusError(status: number): StoreError {
  const isTemporary = status === 409 || status === 429 || status >= 500;
  return new StoreError(`http_${status}`, { needsOperator: !isTemporary });
}

export function createPlayClient(
  settings: PlaySettings,
  fetchImplementation: typeof fetch,
): StoreClient {
  const googleApi = createGoogleApiClient({
    clientEmail: settings.PLAY_CLIENT_EMAIL,
    privateKey: settings.PLAY_PRIVATE_KEY,
    scope: OAUTH_SCOPE,
    fetchImplementation,
  });

  async function sendRequest(method: "GET" | "POST", path: string, data?: object) {
    const url = `${APPLICATIONS_URL}/${settings.PLAY_PACKAGE_NAME}/${path}`;
    const response = await googleApi.sendRequest({ method, url, data }).catch((error: unknown) => {
      throw isServiceAccountRefused(error)
        ? new StoreError("oauth_refused", { needsOperator: true })
        : new StoreError("connection_failed");
    });
    if (response.status === 401) googleApi.discardAccessToken();
    return response;
  }

  async function findResource<Schema extends z.ZodType>(path: string, schema: Schema) {
    const { status, data } = await sendRequest("GET", path);
    if (NOT_FOUND_STATUSES.includes(status)) return undefined;
    if (status !== 200) throw createStatusError(status);
    return parseStoreResponse(schema, data);
  }

  /** Play reports a revoked subscription as expired. Only its last order shows the refund. */
  async function isRefunded(orderId: string | undefined): Promise<boolean> {
    if (orderId === undefined) return false;
    const order = await findResource(`orders/${encodeURIComponent(orderId)}`, orderSchema);
    return (
      order !== undefined &&
      ["PENDING_REFUND", "PARTIALLY_REFUNDED", "REFUNDED"].includes(order.state)
    );
  }

  async function fetchPurchase(token: string): Promise<PurchaseLookup> {
    const path = `purchases/subscriptionsv2/tokens/${encodeURIComponent(token)}`;
    const purchase = await findResource(path, purchaseSchema);
    const lineItem = purchase?.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (!purchase || !lineItem) return "not_found";
    const status = STATUSES[purchase.subscriptionState] ?? "expired";
    if (status === "pending") return "pending";
    if (lineItem.expiryTime === undefined) return "not_found";

    const isRevoked = status === "expired" && (await isRefunded(lineItem.latestSuccessfulOrderId));
    const account =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      store: "play",
      originalTransactionId: token,
      status: isRevoked ? "revoked" : status,
      expiresAt: new Date(lineItem.expiryTime),
      autoRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      accountToken: account?.obfuscatedExternalAccountId,
      needsAcknowledgement:
        status !== "expired" && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING",
      replacedTransactionId: purchase.linkedPurchaseToken,
    };
  }

  return {
    fetchPurchase,
    async acknowledgePurchase(token) {
      const path = `purchases/subscriptions/${PREMIUM_PRODUCT_ID}/tokens/${encodeURIComponent(token)}`;
      const { ok, status } = await sendRequest("POST", `${path}:acknowledge`, {});
      if (!ok) throw createStatusError(status);
    },
    readNotification: createPlayNotificationReader(settings, fetchImplementation),
  };
}
