import apn from "@parse/node-apn";
import type { PushDevice } from "@tsuzuri/shared";
import { getUnixTime } from "date-fns/getUnixTime";
import { z } from "zod";
import type { Stoppable } from "../../common/process";
import { privateKeySetting } from "../../common/settings";
import type { PushGateway, PushMessage, SendResult } from "./push-gateway";

const REQUEST_TIMEOUT_MS = 10_000;
/** Apple asks for this delay after a 5xx. */
const OUTAGE_DELAY_SECONDS = 15 * 60;
const THROTTLE_DELAY_SECONDS = 60;
const CONNECTION_FAILED = "ConnectionFailed";
const RECONNECT_REASONS = [CONNECTION_FAILED, "IdleTimeout", "UnrelatedKeyIdInToken"];
const IMMEDIATE_RETRY_REASONS = ["ExpiredProviderToken", "IdleTimeout", "UnrelatedKeyIdInToken"];
const INVALID_TOKEN_REASONS = ["BadDeviceToken", "DeviceTokenNotForTopic"];

export const apnsSettings = {
  APNS_TEAM_ID: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_PRIVATE_KEY: privateKeySetting,
  APNS_TOPIC: z.string(),
};
export type ApnsSettings = z.output<z.ZodObject<typeof apnsSettings>>;

interface ApnsFailure {
  /** 0 if no response arrived. */
  status: number;
  reason: string;
  timestamp?: string;
}

function createNotification(message: PushMessage, topic: string): apn.Notification {
  return new apn.Notification({
    topic,
    pushType: "alert",
    priority: 10,
    collapseId: message.collapseId,
    expiry: getUnixTime(message.expiresAt),
    rawPayload: {
      aps: {
        alert: { title: message.title, body: message.body },
        sound: "default",
        "thread-id": message.channelId,
      },
      // expo-notifications fills `content.data` from this key alone.
      body: message.data,
    },
  });
}

/** node-apn omits the response body of a 500, and of a 403 that made it renew the provider token. */
function readFailure({ status: rawStatus, response }: apn.ResponseFailure): ApnsFailure {
  const status = Number(rawStatus) || 0;
  if (response) return { status, ...response };
  if (status === 403) return { status, reason: "ExpiredProviderToken" };
  return { status, reason: status === 500 ? "InternalServerError" : CONNECTION_FAILED };
}

function classifyFailure({ status, reason, timestamp }: ApnsFailure): SendResult {
  if (INVALID_TOKEN_REASONS.includes(reason)) return { outcome: "token_invalid", reason };
  if (status === 410) {
    return { outcome: "token_unregistered", reason, unregisteredAt: new Date(Number(timestamp)) };
  }
  if (status === 403) return { outcome: "misconfigured", reason };
  if (status === 429) {
    return { outcome: "deferred", reason, minimumDelaySeconds: THROTTLE_DELAY_SECONDS };
  }
  if (status >= 500) {
    return { outcome: "deferred", reason, minimumDelaySeconds: OUTAGE_DELAY_SECONDS };
  }
  return { outcome: RECONNECT_REASONS.includes(reason) ? "deferred" : "rejected", reason };
}

/** Keeps one HTTP/2 connection for each environment. `server` replaces both of Apple's hosts. */
export function createApnsGateway(
  settings: ApnsSettings,
  server?: { address: string; port: number; ca: string[] },
): PushGateway & Stoppable {
  const providers = new Map<PushDevice["environment"], apn.Provider>();

  function getProvider(environment: PushDevice["environment"]): apn.Provider {
    const provider =
      providers.get(environment) ??
      new apn.Provider({
        ...server,
        production: environment === "production",
        token: {
          teamId: settings.APNS_TEAM_ID,
          keyId: settings.APNS_KEY_ID,
          key: settings.APNS_PRIVATE_KEY,
        },
        requestTimeout: REQUEST_TIMEOUT_MS,
        // The library would retry a 429 or a 5xx with no delay. The outbox schedules retries.
        connectionRetryLimit: 0,
      });
    providers.set(environment, provider);
    return provider;
  }

  async function postNotification({ environment, token }: PushDevice, message: PushMessage) {
    const provider = getProvider(environment);
    const notification = createNotification(message, settings.APNS_TOPIC);
    const { failed } = await provider.send(notification, encodeURIComponent(token));
    const failure = failed[0] && readFailure(failed[0]);
    const needsNewConnection = failure && RECONNECT_REASONS.includes(failure.reason);
    if (needsNewConnection && providers.get(environment) === provider) {
      providers.delete(environment);
      // Resolves only when the connection's other requests have ended.
      void provider.shutdown();
    }
    return failure;
  }

  return {
    async send(device, message) {
      let failure = await postNotification(device, message);
      if (failure && IMMEDIATE_RETRY_REASONS.includes(failure.reason)) {
        failure = await postNotification(device, message);
      }
      return failure ? classifyFailure(failure) : { outcome: "sent" };
    },
    async stop() {
      for (const provider of providers.values()) await provider.shutdown();
    },
  };
}
