import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { z } from "zod";
import type { Clock } from "../../common/clock";
import {
  createGoogleApiClient,
  isServiceAccountRefused,
  type GoogleResponse,
} from "../../common/google-api";
import { privateKeySetting } from "../../common/settings";
import type { PushGateway, PushMessage, SendResult } from "./push-gateway";

const OAUTH_SCOPE = "https://www.googleapis.com/auth/cloud-platform";
const FCM_ERROR_TYPE = "type.googleapis.com/google.firebase.fcm.v1.FcmError";
const DEFAULT_QUOTA_DELAY_SECONDS = 60;

export const fcmSettings = {
  FCM_PROJECT_ID: z.string(),
  FCM_CLIENT_EMAIL: z.email(),
  FCM_PRIVATE_KEY: privateKeySetting,
};
export type FcmSettings = z.output<z.ZodObject<typeof fcmSettings>>;

const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z
      .array(z.object({ "@type": z.string(), errorCode: z.string().optional() }))
      .default([]),
  }),
});

/**
 * Android shows `notification` while the app is in the background. In the foreground, and on a tap,
 * expo-notifications reads only `data`, so the text and the ids appear in both.
 */
function createPayload(token: string, message: PushMessage, now: Date) {
  const { title, body, channelId, collapseId: tag } = message;
  return {
    message: {
      token,
      notification: { title, body },
      data: { title, message: body, body: JSON.stringify(message.data), tag, channelId },
      android: {
        priority: "high",
        ttl: `${Math.max(0, differenceInSeconds(message.expiresAt, now))}s`,
        notification: { channel_id: channelId, tag, visibility: "PRIVATE" },
      },
    },
  };
}

function readErrorCode({ status, data }: GoogleResponse): string {
  const error = errorBodySchema.safeParse(data).data?.error;
  const detail = error?.details.find((entry) => entry["@type"] === FCM_ERROR_TYPE);
  return detail?.errorCode ?? error?.status ?? `HTTP_${status}`;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function readRetryAfterSeconds({ headers }: GoogleResponse, now: Date): number | undefined {
  const value = headers.get("retry-after") ?? "";
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - now.getTime()) / 1000;
  return seconds > 0 ? seconds : undefined;
}

function classifyResponse(response: GoogleResponse, sentAt: Date): SendResult {
  const { status } = response;
  if (status === 200) return { outcome: "sent" };
  const reason = readErrorCode(response);
  if (reason === "UNREGISTERED") {
    return { outcome: "token_unregistered", reason, unregisteredAt: sentAt };
  }
  if (status === 429 || status >= 500) {
    const defaultDelaySeconds = status === 429 ? DEFAULT_QUOTA_DELAY_SECONDS : undefined;
    const minimumDelaySeconds = readRetryAfterSeconds(response, sentAt) ?? defaultDelaySeconds;
    return { outcome: "deferred", reason, minimumDelaySeconds };
  }
  return { outcome: reason === "UNAUTHENTICATED" ? "misconfigured" : "rejected", reason };
}

function classifyError(error: unknown): SendResult {
  return isServiceAccountRefused(error)
    ? { outcome: "misconfigured", reason: "OAUTH_REFUSED" }
    : { outcome: "deferred", reason: "CONNECTION_FAILED" };
}

export function createFcmGateway(
  settings: FcmSettings,
  clock: Clock,
  fetchImplementation?: typeof fetch,
): PushGateway {
  const client = createGoogleApiClient({
    clientEmail: settings.FCM_CLIENT_EMAIL,
    privateKey: settings.FCM_PRIVATE_KEY,
    scope: OAUTH_SCOPE,
    fetchImplementation,
  });
  const url = `https://fcm.googleapis.com/v1/projects/${settings.FCM_PROJECT_ID}/messages:send`;

  async function postWithTokenRenewal(payload: object): Promise<GoogleResponse> {
    const request = { method: "POST", url, data: payload };
    const response = await client.sendRequest(request);
    if (response.status !== 401 || readErrorCode(response) !== "UNAUTHENTICATED") return response;
    client.discardAccessToken();
    return client.sendRequest(request);
  }

  return {
    send({ token }, message) {
      const now = clock.now();
      return postWithTokenRenewal(createPayload(token, message, now)).then(
        (response) => classifyResponse(response, now),
        classifyError,
      );
    },
  };
}
