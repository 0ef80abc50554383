/** Reads Play's real-time developer notifications, which a Pub/Sub push subscription delivers. */
import { createRemoteJWKSet, customFetch, jwtVerify } from "jose";
import { z } from "zod";
import { InvalidSignatureError, type StoreClient } from "./store-client";

export const playNotificationSettings = {
  PLAY_PACKAGE_NAME: z.string(),
  PLAY_PUBSUB_AUDIENCE: z.string(),
  PLAY_PUBSUB_EMAIL: z.email(),
};
type PlayNotificationSettings = z.output<z.ZodObject<typeof playNotificationSettings>>;

const GOOGLE_KEYS_URL = new URL("https://www.googleapis.com/oauth2/v3/certs");

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

/** Returns undefined for any other message, which Pub/Sub would redeliver if it were refused. */
function decodeNotification(base64: string) {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(base64, "base64").toString()));
  } catch {
    return undefined;
  }
}

export function createPlayNotificationReader(
  settings: PlayNotificationSettings,
  fetchImplementation: typeof fetch,
): StoreClient["readNotification"] {
  const googleKeys = createRemoteJWKSet(GOOGLE_KEYS_URL, { [customFetch]: fetchImplementation });

  async function isSentByPubSub(authorization = ""): Promise<boolean> {
    const { payload } = await jwtVerify(authorization.replace(/^Bearer /, ""), googleKeys, {
      algorithms: ["RS256"],
      issuer: "https://accounts.google.com",
      audience: settings.PLAY_PUBSUB_AUDIENCE,
    });
    return payload.email === settings.PLAY_PUBSUB_EMAIL && payload.email_verified === true;
  }

  return async (messageData, authorization) => {
    const isTrusted = await isSentByPubSub(authorization).catch(() => false);
    if (!isTrusted) throw new InvalidSignatureError();
    const notification = decodeNotification(messageData);
    if (notification?.packageName !== settings.PLAY_PACKAGE_NAME) return undefined;
    return (notification.subscriptionNotification ?? notification.voidedPurchaseNotification)
      ?.purchaseToken;
  };
}
