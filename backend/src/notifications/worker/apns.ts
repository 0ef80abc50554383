import type { PushDevice } from "@tsuzuri/shared";
import { getUnixTime } from "date-fns/getUnixTime";
import { z } from "zod";
import { privateKeySetting } from "../../common/settings";
import { createProviderTokenCache } from "./apns-token";
import { openHttp2Connection, type Http2Connection, type Http2Response } from "./http2-connection";
import type { PushGateway, PushMessage, SendResult } from "./push-gateway";

const ORIGINS: Record<PushDevice["environment"], string> = {
  production: "https://api.push.apple.com",
  sandbox: "https://api.sandbox.push.apple.com",
};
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

const errorBodySchema = z.object({ reason: z.string(), timestamp: z.number().optional() });
type ApnsFailure = z.output<typeof errorBodySchema> & Pick<Http2Response, "status">;

function createHeaders(deviceToken: string, message: PushMessage, topic: string, jwt: string) {
  return {
    ":method": "POST",
    ":path": `/3/device/${encodeURIComponent(deviceToken)}`,
    authorization: `bearer ${jwt}`,
    "apns-topic": topic,
    "apns-push-type": "alert",
    "apns-priority": 10,
    "apns-collapse-id": message.collapseId,
    "apns-expiration": getUnixTime(message.expiresAt),
  };
}

function createPayload({ title, body, channelId, data }: PushMessage): string {
  return JSON.stringify({
    aps: { alert: { title, body }, sound: "default", "thread-id": channelId },
    // expo-notifications fills `content.data` from this key alone.
    body: data,
  });
}

function readFailure({ status, body }: Http2Response): ApnsFailure {
  if (status === 0) return { status, reason: CONNECTION_FAILED };
  try {
    return { status, ...errorBodySchema.parse(JSON.parse(body)) };
  } catch {
    // Every error of APNs has a JSON body, so the connection was lost while it was being sent.
    return { status: 0, reason: CONNECTION_FAILED };
  }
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
  server?: { origin: string; certificateAuthority: string },
): PushGateway & { close(): void } {
  const connections = new Map<PushDevice["environment"], Http2Connection>();
  const tokenCache = createProviderTokenCache({
    teamId: settings.APNS_TEAM_ID,
    keyId: settings.APNS_KEY_ID,
    privateKeyPem: settings.APNS_PRIVATE_KEY,
  });

  function getConnection(environment: PushDevice["environment"]): Http2Connection {
    const existingConnection = connections.get(environment);
    if (existingConnection?.isOpen()) return existingConnection;
    const origin = server?.origin ?? ORIGINS[environment];
    const connection = openHttp2Connection(origin, server?.certificateAuthority);
    connections.set(environment, connection);
    return connection;
  }

  async function postNotification(device: PushDevice, message: PushMessage) {
    const providerToken = tokenCache.getToken();
    const jwt = await providerToken.jwt;
    const headers = createHeaders(device.token, message, settings.APNS_TOPIC, jwt);
    const connection = getConnection(device.environment);
    const response = await connection.sendRequest(headers, createPayload(message));
    if (response.status === 200) return undefined;

    const failure = readFailure(response);
    if (failure.reason === "ExpiredProviderToken") tokenCache.renewToken(providerToken);
    if (RECONNECT_REASONS.includes(failure.reason)) connection.close();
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
    close() {
      for (const connection of connections.values()) connection.close();
    },
  };
}
