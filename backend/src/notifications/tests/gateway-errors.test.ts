import { startFileBackend } from "@test/file-backend";
import {
  createAlertUser,
  listAlertMail,
  loadDeliveries,
  registerDevice,
} from "@test/notifications";
import { eq } from "drizzle-orm";
import { afterEach, expect, test } from "vitest";
import { deliveries, devices } from "../tables";

const backend = await startFileBackend();
const { setFailure, requestCounts } = backend.standIns.push;

afterEach(async () => {
  setFailure("ios", null);
  setFailure("android", null);
  await backend.db.delete(deliveries);
});

async function syncRowDuringFailure(platform, failure) {
  const setup = await createAlertUser(backend, { platform });
  setFailure(platform, failure);
  await setup.syncNewRows({});
  const [delivery] = await loadDeliveries(backend, setup.user);
  return { ...setup, delivery };
}

function hasOperatorAlert({ noticeId }) {
  return backend.logLines.some((line) => line.includes('"level":50') && line.includes(noticeId));
}

test.each([
  ["ios", { reason: "InternalServerError" }, 900],
  ["ios", { reason: "ServiceUnavailable" }, 900],
  ["ios", { reason: "TooManyRequests" }, 60],
  ["android", { reason: "QUOTA_EXCEEDED" }, 60],
  ["android", { reason: "QUOTA_EXCEEDED", retryAfter: "600" }, 600],
  ["android", { reason: "UNAVAILABLE", retryAfter: "120" }, 120],
  ["android", { reason: "INTERNAL" }, 10],
])("%s %o is retried after %i seconds", async (platform, failure, delaySeconds) => {
  const { device, link, delivery } = await syncRowDuringFailure(platform, { ...failure, count: 1 });
  const syncTime = Date.parse((await link.getAccount()).lastSyncedAt);

  await backend.advanceClock(delaySeconds + 2);

  expect(delivery.dueAt - syncTime).toBeGreaterThanOrEqual(delaySeconds * 1000);
  expect(device.listPushes()).toHaveLength(1);
});

test("a Retry-After date is obeyed", async () => {
  const retryAfter = new Date(backend.clock.now().getTime() + 7_200_000).toUTCString();

  const { delivery } = await syncRowDuringFailure("android", { reason: "UNAVAILABLE", retryAfter });

  expect(delivery.dueAt.getTime()).toBeGreaterThanOrEqual(Date.parse(retryAfter));
});

test.each([
  ["ios", "ExpiredProviderToken"],
  ["ios", "IdleTimeout"],
  ["ios", "UnrelatedKeyIdInToken"],
  ["android", "UNAUTHENTICATED"],
])("%s %s is retried within the same attempt", async (platform, reason) => {
  const { delivery } = await syncRowDuringFailure(platform, { reason, count: 1 });

  expect(delivery).toMatchObject({ state: "sent", attemptCount: 1 });
});

test.each([
  ["ios", "InvalidProviderToken"],
  ["android", "UNAUTHENTICATED"],
])("%s %s that persists alerts the operator and keeps the push", async (platform, reason) => {
  const { delivery } = await syncRowDuringFailure(platform, { reason });

  expect(delivery).toMatchObject({ state: "queued", reason });
  expect(hasOperatorAlert(delivery)).toBe(true);
});

test.each([
  ["ios", "BadTopic"],
  ["ios", "PayloadTooLarge"],
  ["android", "INVALID_ARGUMENT"],
  ["android", "SENDER_ID_MISMATCH"],
  ["android", "THIRD_PARTY_AUTH_ERROR"],
])("%s %s fails the push, alerts the operator and keeps the token", async (platform, reason) => {
  const { device, delivery, syncNewRows } = await syncRowDuringFailure(platform, {
    reason,
    count: 1,
  });

  await syncNewRows({ amount: -500 });

  expect(delivery).toMatchObject({ state: "failed", reason });
  expect(hasOperatorAlert(delivery)).toBe(true);
  expect(device.listPushes()).toHaveLength(1);
});

test.each([
  ["ios", "Unregistered"],
  ["ios", "ExpiredToken"],
  ["android", "UNREGISTERED"],
])("%s %s deletes the token", async (platform, reason) => {
  const { device } = await syncRowDuringFailure(platform, { reason });

  expect(await backend.db.$count(devices, eq(devices.token, device.token))).toBe(0);
});

test("a token that registered after the timestamp of a 410 is kept", async () => {
  const failure = { reason: "Unregistered", count: 1, timestamp: backend.clock.now().getTime() };
  const { device } = await syncRowDuringFailure("ios", failure);

  await backend.advanceClock(60);

  expect(device.listPushes()).toHaveLength(1);
});

test("BadDeviceToken disables the token until it registers again", async () => {
  const failure = { reason: "BadDeviceToken", count: 1 };
  const { user, device, syncNewRows } = await syncRowDuringFailure("ios", failure);
  await syncNewRows({ amount: -500 });
  expect(device.listPushes()).toEqual([]);

  await registerDevice(backend, user, { token: device.token });
  await syncNewRows({ amount: -600 });

  expect(device.listPushes()).toHaveLength(1);
});

test.each(["ios", "android"])(
  "a push to %s whose reply is lost repeats its collapse id",
  async (platform) => {
    const { device, delivery } = await syncRowDuringFailure(platform, {
      reason: "lose_reply",
      count: 1,
    });

    await backend.advanceClock(60);

    const collapseIds = device.listPushes().map((push) => push.collapseId);
    expect(collapseIds).toEqual([delivery.noticeId, delivery.noticeId]);
  },
);

test("APNs 500s do not fail the other pushes on their connection", async () => {
  const { user, syncNewRows } = await createAlertUser(backend, { platform: "ios" });
  const rows = Array.from({ length: 20 }, (_, index) => ({ amount: -100 - index }));
  setFailure("ios", { reason: "InternalServerError", count: 3 });

  await syncNewRows(...rows);

  const unsentDeliveries = (await loadDeliveries(backend, user)).filter(
    ({ state }) => state !== "sent",
  );
  expect(unsentDeliveries.map(({ reason }) => reason)).toEqual(
    Array(3).fill("InternalServerError"),
  );
});

test("a retry for one device does not repeat the push on another", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend, { platform: "ios" });
  const otherDevice = await registerDevice(backend, user, { platform: "android" });
  setFailure("android", { reason: "UNAVAILABLE", count: 1 });

  await syncNewRows({});
  await backend.advanceClock(60);

  expect(device.listPushes()).toHaveLength(1);
  expect(otherDevice.listPushes()).toHaveLength(1);
});

test("a push that is a day old is dropped and recorded as expired", async () => {
  const { user, device } = await syncRowDuringFailure("ios", { reason: "Shutdown", count: 1 });

  await backend.advanceClock(24 * 3600);

  expect(device.listPushes()).toEqual([]);
  expect(await loadDeliveries(backend, user)).toMatchObject([
    { state: "dropped", reason: "expired" },
  ]);
});

test("sweeps that overlap a retry send it once", async () => {
  const { device } = await syncRowDuringFailure("ios", { reason: "Shutdown", count: 1 });

  await Promise.all([1000, 0, 0, 0].map((seconds) => backend.advanceClock(seconds)));

  expect(device.listPushes()).toHaveLength(1);
});

test("a gateway that hangs holds back neither the other gateway nor e-mail", async () => {
  const { user, device, syncNewRows } = await createAlertUser(backend, { platform: "ios" });
  const otherDevice = await registerDevice(backend, user, { platform: "android" });
  const rows = Array.from({ length: 10 }, (_, index) => ({ amount: -150_000 - index }));
  const expectedRequestCount = requestCounts.ios + rows.length;
  setFailure("ios", { reason: "hang" });

  const completion = syncNewRows(...rows);

  await expect.poll(() => requestCounts.ios, { timeout: 9000 }).toBe(expectedRequestCount);
  await expect.poll(otherDevice.listPushes, { timeout: 9000 }).toHaveLength(10);
  await expect.poll(() => listAlertMail(backend, user), { timeout: 9000 }).toHaveLength(10);
  const [firstPush] = await loadDeliveries(backend, user);
  expect(firstPush).toMatchObject({ channel: "apns", state: "queued", reason: null });
  await completion;
  expect(device.listPushes()).toEqual([]);
});
