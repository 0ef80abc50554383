/**
 * APNs over HTTP/2 and TLS. Unlike at Apple, a device token need not be hexadecimal. Provider
 * tokens age by the system clock.
 */
import type { ApnsSettings } from "@tsuzuri/backend/notifications/worker/apns";
import { errors, jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID, type KeyObject } from "node:crypto";
import { once } from "node:events";
import {
  createSecureServer,
  type Http2ServerRequest,
  type Http2ServerResponse,
  type Http2Session,
} from "node:http2";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { z } from "zod";
import { LOOPBACK_ADDRESS, type StandInContext } from "../stand-in";
import {
  jsonTextSchema,
  MAX_PAYLOAD_BYTES,
  type GatewayFailure,
  type GatewayHooks,
} from "./gateway";

const TEAM_ID = "DEVTEAM001";
const KEY_ID = "DEVKEY0001";
const TOPIC = "jp.tsuzuri.app";
const DEVICE_PATH = "/3/device/";
const MAX_COLLAPSE_ID_BYTES = 64;

/** Every other reason is a 400. */
const STATUS_BY_REASON: Record<string, number> = {
  ExpiredProviderToken: 403,
  Forbidden: 403,
  InvalidProviderToken: 403,
  MissingProviderToken: 403,
  UnrelatedKeyIdInToken: 403,
  BadPath: 404,
  MethodNotAllowed: 405,
  ExpiredToken: 410,
  Unregistered: 410,
  PayloadTooLarge: 413,
  TooManyProviderTokenUpdates: 429,
  TooManyRequests: 429,
  InternalServerError: 500,
  ServiceUnavailable: 503,
  Shutdown: 503,
};

const payloadSchema = jsonTextSchema.pipe(
  z.object({
    aps: z.object({ alert: z.object({ title: z.string(), body: z.string() }) }),
    body: z.record(z.string(), z.unknown()).default({}),
  }),
);

async function findAuthenticationError({ headers }: Http2ServerRequest, publicKey: KeyObject) {
  const token = /^bearer (.+)$/.exec(headers.authorization ?? "")?.[1];
  if (!token) return "MissingProviderToken";
  try {
    const options = { issuer: TEAM_ID, algorithms: ["ES256"], maxTokenAge: "1 hour" };
    const { protectedHeader } = await jwtVerify(token, publicKey, options);
    return protectedHeader.kid === KEY_ID ? undefined : "InvalidProviderToken";
  } catch (error) {
    return error instanceof errors.JWTExpired ? "ExpiredProviderToken" : "InvalidProviderToken";
  }
}

function findRequestError({ method, url, headers }: Http2ServerRequest, body: string) {
  const readHeader = (name: string) => String(headers[name] ?? "");
  if (method !== "POST") return "MethodNotAllowed";
  if (!url.startsWith(DEVICE_PATH)) return "BadPath";
  if (url === DEVICE_PATH) return "MissingDeviceToken";
  if (readHeader("apns-topic") === "") return "MissingTopic";
  if (readHeader("apns-topic") !== TOPIC) return "DeviceTokenNotForTopic";
  if (readHeader("apns-push-type") !== "alert") return "InvalidPushType";
  if (!/^(1|5|10)?$/.test(readHeader("apns-priority"))) return "BadPriority";
  if (!/^\d*$/.test(readHeader("apns-expiration"))) return "BadExpirationDate";
  if (readHeader("apns-collapse-id").length > MAX_COLLAPSE_ID_BYTES) return "BadCollapseId";
  return Buffer.byteLength(body) > MAX_PAYLOAD_BYTES ? "PayloadTooLarge" : undefined;
}

export async function startApnsStandIn({ tls, clock }: StandInContext, hooks: GatewayHooks) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });

  function sendError(response: Http2ServerResponse, failure: GatewayFailure): void {
    const { reason, timestamp = clock.now().getTime() } = failure;
    const status = STATUS_BY_REASON[reason] ?? 400;
    response
      .writeHead(status)
      .end(JSON.stringify(status === 410 ? { reason, timestamp } : { reason }));
    if (reason === "Shutdown") response.stream.session?.close();
  }

  async function handleRequest(request: Http2ServerRequest, response: Http2ServerResponse) {
    const body = await readText(request);
    const reason =
      (await findAuthenticationError(request, publicKey)) ?? findRequestError(request, body);
    if (reason) return sendError(response, { reason });
    const payload = payloadSchema.safeParse(body).data;
    if (!payload) return sendError(response, { reason: "PayloadEmpty" });

    const failure = hooks.takeFailure();
    if (failure?.reason === "hang") return;
    if (failure && failure.reason !== "lose_reply") return sendError(response, failure);
    hooks.acceptPush({
      ...payload.aps.alert,
      token: decodeURIComponent(request.url.slice(DEVICE_PATH.length)),
      data: payload.body,
      collapseId: request.headers["apns-collapse-id"]?.toString(),
    });
    if (failure) request.stream.session?.destroy();
    else response.writeHead(200, { "apns-id": request.headers["apns-id"] ?? randomUUID() }).end();
  }

  const sessions = new Set<Http2Session>();
  const server = createSecureServer(tls, (request, response) => {
    // Reading the body fails when a client is killed in the middle of a request.
    handleRequest(request, response).catch(() => response.destroy());
  });
  server.on("session", (session) => {
    sessions.add(session);
    session.on("close", () => sessions.delete(session));
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), "listening");

  const settings: ApnsSettings = {
    APNS_TEAM_ID: TEAM_ID,
    APNS_KEY_ID: KEY_ID,
    APNS_PRIVATE_KEY: privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    APNS_TOPIC: TOPIC,
  };
  const { port } = server.address() as AddressInfo;
  return {
    endpoint: {
      settings,
      server: { origin: `https://${LOOPBACK_ADDRESS}:${port}`, certificateAuthority: tls.cert },
    },
    async stop() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
