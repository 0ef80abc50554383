/** The FCM HTTP v1 API, and the OAuth endpoint that issues its access tokens. */
import type { FcmSettings } from "@tsuzuri/backend/notifications/worker/fcm";
import express, { type Response } from "express";
import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { z } from "zod";
import { createGoogleOAuth } from "../google-oauth";
import { listenOnLoopback, LOOPBACK_ADDRESS } from "../stand-in";
import {
  jsonTextSchema,
  MAX_PAYLOAD_BYTES,
  type GatewayFailure,
  type GatewayHooks,
} from "./gateway";

const PROJECT_ID = "tsuzuri-dev";
const RESERVED_DATA_KEY = /^(from$|message_type$|google|gcm)/;

const ERRORS_BY_REASON: Record<string, { code: number; status: string }> = {
  INVALID_ARGUMENT: { code: 400, status: "INVALID_ARGUMENT" },
  THIRD_PARTY_AUTH_ERROR: { code: 401, status: "UNAUTHENTICATED" },
  UNAUTHENTICATED: { code: 401, status: "UNAUTHENTICATED" },
  PERMISSION_DENIED: { code: 403, status: "PERMISSION_DENIED" },
  SENDER_ID_MISMATCH: { code: 403, status: "PERMISSION_DENIED" },
  UNREGISTERED: { code: 404, status: "NOT_FOUND" },
  QUOTA_EXCEEDED: { code: 429, status: "RESOURCE_EXHAUSTED" },
  UNAVAILABLE: { code: 503, status: "UNAVAILABLE" },
};
const INTERNAL_ERROR = { code: 500, status: "INTERNAL" };

const requestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z.record(
      z.string().refine((key) => !RESERVED_DATA_KEY.test(key)),
      z.string(),
    ),
    android: z.strictObject({
      priority: z.string().regex(/^(normal|high)$/i),
      ttl: z.string().regex(/^\d+(\.\d+)?s$/),
      notification: z.object({ channel_id: z.string(), tag: z.string().optional() }),
    }),
  }),
});
const appDataSchema = jsonTextSchema.pipe(z.record(z.string(), z.unknown())).catch({});

function sendError(response: Response, { reason, retryAfter }: GatewayFailure): void {
  const { code, status } = ERRORS_BY_REASON[reason] ?? INTERNAL_ERROR;
  const detail = {
    "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
    errorCode: reason,
  };
  if (retryAfter) response.set("Retry-After", retryAfter);
  response.status(code).json({
    error: { code, status, message: reason, details: reason === status ? undefined : [detail] },
  });
}

export async function startFcmStandIn(hooks: GatewayHooks) {
  const oauth = createGoogleOAuth("https://www.googleapis.com/auth/cloud-platform");
  const app = express();
  app.use(oauth.router);

  app.post("/v1/projects/:projectId/messages\\:send", express.json(), (request, response) => {
    if (!oauth.isAuthorized(request)) return sendError(response, { reason: "UNAUTHENTICATED" });
    if (request.params.projectId !== PROJECT_ID) {
      return sendError(response, { reason: "PERMISSION_DENIED" });
    }
    const message = requestSchema.safeParse(request.body).data?.message;
    const payloadBytes = Buffer.byteLength(JSON.stringify([message?.notification, message?.data]));
    if (!message || payloadBytes > MAX_PAYLOAD_BYTES) {
      return sendError(response, { reason: "INVALID_ARGUMENT" });
    }

    const failure = hooks.takeFailure();
    if (failure?.reason === "hang") return;
    if (failure && failure.reason !== "lose_reply") return sendError(response, failure);
    hooks.acceptPush({
      ...message.notification,
      token: message.token,
      data: appDataSchema.parse(message.data.body),
      collapseId: message.android.notification.tag,
    });
    if (failure) request.socket.destroy();
    else response.json({ name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });
  });

  const server = await listenOnLoopback(createServer(app));
  const settings: FcmSettings = {
    FCM_PROJECT_ID: PROJECT_ID,
    FCM_CLIENT_EMAIL: oauth.clientEmail,
    FCM_PRIVATE_KEY: oauth.privateKey,
  };
  return {
    endpoint: { settings, origin: `http://${LOOPBACK_ADDRESS}:${server.port}` },
    stop: () => server.stop(),
  };
}
