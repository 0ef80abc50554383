import { systemClock as clock } from "@tsuzuri/backend/common/clock";
import { createApnsGateway } from "@tsuzuri/backend/notifications/worker/apns";
import { createFcmGateway } from "@tsuzuri/backend/notifications/worker/fcm";
import { createStandInFetch } from "@tsuzuri/dev-backend/stand-ins/google-oauth";
import { startPushStandIn } from "@tsuzuri/dev-backend/stand-ins/push/index";
import { createLoopbackTlsIdentity } from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { transientStateStore as state } from "@tsuzuri/dev-backend/state-store";
import { randomUUID } from "node:crypto";
import { afterAll, expect, onTestFinished, test } from "vitest";

const standIn = await startPushStandIn({ clock, state, tls: await createLoopbackTlsIdentity() });
afterAll(() => standIn.stop());
const { apns, fcm } = standIn.endpoints;

const DEVICE = { token: "device-token", environment: "production" };
const OVERSIZED_TEXT = "x".repeat(4096);
const MESSAGE = {
  title: "Title",
  body: "Body",
  collapseId: randomUUID(),
  channelId: "transactions",
  data: { noticeId: randomUUID() },
  expiresAt: new Date(Date.now() + 3_600_000),
};

test.each([
  { reason: "InvalidProviderToken", settings: { APNS_TEAM_ID: "OTHERTEAM1" } },
  { reason: "DeviceTokenNotForTopic", settings: { APNS_TOPIC: "com.example.other" } },
  { reason: "BadCollapseId", message: { collapseId: "x".repeat(65) } },
  { reason: "PayloadTooLarge", message: { body: OVERSIZED_TEXT } },
])(
  "the APNs stand-in refuses a faulty request with $reason",
  async ({ reason, settings, message }) => {
    const gateway = createApnsGateway({ ...apns.settings, ...settings }, apns.server);
    onTestFinished(() => gateway.close());

    expect(await gateway.send(DEVICE, { ...MESSAGE, ...message })).toMatchObject({ reason });
  },
);

test.each([
  { reason: "OAUTH_REFUSED", settings: { FCM_CLIENT_EMAIL: "other@example.com" } },
  { reason: "PERMISSION_DENIED", settings: { FCM_PROJECT_ID: "other-project" } },
  { reason: "INVALID_ARGUMENT", message: { body: OVERSIZED_TEXT } },
])(
  "the FCM stand-in refuses a faulty request with $reason",
  async ({ reason, settings, message }) => {
    const gateway = createFcmGateway(
      { ...fcm.settings, ...settings },
      clock,
      createStandInFetch(fcm.origin),
    );

    expect(await gateway.send(DEVICE, { ...MESSAGE, ...message })).toMatchObject({ reason });
  },
);
