import type { Clock } from "@tsuzuri/backend/common/clock";
import { routes } from "@tsuzuri/shared";
import { Router } from "express";
import {
  exportJWK,
  generateKeyPair,
  SignJWT,
  type GenerateKeyPairResult,
  type JWTPayload,
} from "jose";
import { randomUUID } from "node:crypto";
import { APP_ID, type Purchase, type WebhookRequest } from "./purchases";

const AUDIENCE = "tsuzuri-dev";
const SENDER_EMAIL = "pubsub@tsuzuri-dev.iam.gserviceaccount.com";
const KEY_HEADER = { alg: "RS256", kid: "stand-in" };

const NOTIFICATION_TYPES = { active: 2, pending: 4, grace: 6, revoked: 12, expired: 13 };

/** Delivers Play's notifications as a Pub/Sub push subscription does, with a Google ID token. */
export function createPubSubStandIn(clock: Clock) {
  // Generated on first use, since an RSA key would slow every start.
  let keyPair: Promise<GenerateKeyPairResult> | undefined;
  const getKeyPair = () => (keyPair ??= generateKeyPair(KEY_HEADER.alg));

  async function createIdToken(claims: JWTPayload = {}): Promise<string> {
    return new SignJWT({ aud: AUDIENCE, email: SENDER_EMAIL, email_verified: true, ...claims })
      .setProtectedHeader(KEY_HEADER)
      .setIssuer("https://accounts.google.com")
      .setExpirationTime("1h")
      .sign((await getKeyPair()).privateKey);
  }

  const router = Router();
  router.get("/www.googleapis.com/oauth2/v3/certs", async (_request, response) => {
    const { publicKey } = await getKeyPair();
    response.json({ keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] });
  });

  return {
    router,
    settings: { PLAY_PUBSUB_AUDIENCE: AUDIENCE, PLAY_PUBSUB_EMAIL: SENDER_EMAIL },
    createIdToken,

    /** Creates a test notification if there is no `purchase`. */
    async createNotification(purchase?: Purchase): Promise<WebhookRequest> {
      const event = purchase
        ? {
            subscriptionNotification: {
              notificationType: NOTIFICATION_TYPES[purchase.status],
              purchaseToken: purchase.id,
            },
          }
        : { testNotification: { version: "1.0" } };
      const eventTimeMillis = String(clock.now().getTime());
      const json = JSON.stringify({
        version: "1.0",
        packageName: APP_ID,
        eventTimeMillis,
        ...event,
      });
      return {
        path: routes.receivePlayNotification.path,
        headers: { Authorization: `Bearer ${await createIdToken()}` },
        body: {
          message: { data: Buffer.from(json).toString("base64"), messageId: randomUUID() },
          subscription: "projects/tsuzuri-dev/subscriptions/play",
        },
      };
    },
  };
}
