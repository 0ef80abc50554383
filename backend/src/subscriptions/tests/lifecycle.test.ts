import { startFileBackend } from "@test/file-backend";
import { getPlan, setStoreFailure, setStorePurchase, setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { createDevStoreClients } from "@tsuzuri/dev-backend/stand-ins/stores/index";
import { storeNameSchema, subscriptionStatusSchema } from "@tsuzuri/shared";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { APPLE_ROOT_FINGERPRINT } from "../stores";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});
afterEach(() => setStoreFailure(backend, null));

const getSubscription = async () => (await user.api.getSubscription()).subscription;

test("a user who never subscribed has no subscription", async () => {
  expect(await getSubscription()).toBeNull();
});

describe.each(storeNameSchema.options)("%s", (store) => {
  const subscribe = (options = {}) => setSubscription(backend, user, { store, ...options });

  test.each(subscriptionStatusSchema.options)(
    "the status %s is reported with the end of access",
    async (status) => {
      const values = { userId: user.id, status, expiresAt: "2040-01-01T00:00:00.000Z" };
      await backend.sendControl("PUT", `/store/subscriptions/${user.id}`, values);
      const body = { store, originalTransactionId: user.id };
      expect(await user.api.registerPurchase({ body })).toMatchObject({ ...values, ...body });
    },
  );

  test.each([true, false])("autoRenew %s is reported", async (autoRenew) => {
    expect(await subscribe({ autoRenew })).toMatchObject({ status: "active", autoRenew });
  });

  test.each(["active", "grace"])("%s lasts until its expiry and no longer", async (status) => {
    await subscribe({ status, remainingDays: 2 });
    await backend.advanceClock(2 * secondsInDay - 30);
    expect(await getPlan(user)).toBe("premium");
    await backend.advanceClock(30);
    expect(await getPlan(user)).toBe("free");
  });

  test("a renewal is seen before the expiry, without the app", async () => {
    await subscribe({ remainingDays: 0.5 });
    setStorePurchase(backend, user, { expiresAt: "2040-01-01T00:00:00.000Z" });
    await backend.advanceClock(11 * secondsInHour);
    expect(await user.api.getMe()).toMatchObject({ premiumUntil: "2040-01-01T00:00:00.000Z" });
  });

  test("a refund is seen within a day, without a notification", async () => {
    await subscribe();
    await backend.advanceClock(0);
    setStorePurchase(backend, user, { status: "revoked" });
    await backend.advanceClock(secondsInDay);
    expect(await getSubscription()).toMatchObject({ status: "revoked" });
  });

  test("a payment that recovers weeks after the lapse is seen within a day", async () => {
    await subscribe({ remainingDays: 1 });
    await backend.advanceClock(20 * secondsInDay);
    setStorePurchase(backend, user);
    await backend.advanceClock(secondsInDay);
    expect(await getPlan(user)).toBe("premium");
  });

  describe.each(["outage", "rate_limit", "unauthorized"] as const)(
    "during the failure %s",
    (failure) => {
      test("a new purchase answers 503 and grants nothing", async () => {
        await setStoreFailure(backend, failure);
        await expect(subscribe()).rejects.toMatchObject({ status: 503, code: "store_unavailable" });
        expect(await getPlan(user)).toBe("free");
      });

      test("the last known status stays", async () => {
        const subscription = await subscribe();
        await setStoreFailure(backend, failure);
        await backend.advanceClock(3 * secondsInDay);
        expect(await getSubscription()).toEqual(subscription);
      });
    },
  );

  test("an outage does not extend access", async () => {
    await subscribe({ remainingDays: 1, autoRenew: true });
    await setStoreFailure(backend, "outage");
    await backend.advanceClock(secondsInDay);
    expect(await getPlan(user)).toBe("free");
  });

  test("a renewal during an outage is seen minutes after it", async () => {
    await subscribe({ remainingDays: 1, autoRenew: true });
    await setStoreFailure(backend, "outage");
    await backend.advanceClock(2 * secondsInDay);
    await setStoreFailure(backend, null);
    await backend.advanceClock(300);
    expect(await getPlan(user)).toBe("premium");
  });

  test("refused API credentials are logged as an error for the operator", async () => {
    await setStoreFailure(backend, "unauthorized");
    backend.logLines.length = 0;
    await expect(subscribe()).rejects.toThrow();
    expect(backend.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        event: "store_request_failed",
        level: 50,
        store,
        reason: "http_401",
      }),
    );
  });
});

test("the App Store is not asked again before its Retry-After time", async () => {
  await setSubscription(backend, user);
  await setStoreFailure(backend, "rate_limit");
  await backend.advanceClock(secondsInDay);
  await setStoreFailure(backend, null);
  setStorePurchase(backend, user, { status: "revoked" });
  await backend.advanceClock(secondsInHour / 2);
  expect(await getPlan(user)).toBe("premium");
  await backend.advanceClock(secondsInHour / 2);
  expect(await getPlan(user)).toBe("free");
});

test("an App Store answer that is not signed under the pinned root is refused", async () => {
  const endpoint = { ...backend.endpoints.stores, appleRootFingerprint: APPLE_ROOT_FINGERPRINT };
  const client = createDevStoreClients(endpoint, backend.clock).app_store;
  await expect(client.fetchPurchase(setStorePurchase(backend, user))).rejects.toMatchObject({
    reason: "invalid_signature",
  });
});

describe("a Play purchase", () => {
  const isAcknowledged = () =>
    backend.standIns.stores.purchases.findLatestPurchase(user.id)?.acknowledged;

  test("is acknowledged by the worker", async () => {
    await setSubscription(backend, user, { store: "play" });
    await backend.advanceClock(0);
    expect(isAcknowledged()).toBe(true);
  });

  test("is acknowledged by a retry if the first attempt fails", async () => {
    await setStoreFailure(backend, "acknowledgement_outage");
    await setSubscription(backend, user, { store: "play" });
    await backend.advanceClock(0);
    expect(isAcknowledged()).toBe(false);
    await setStoreFailure(backend, null);
    await backend.advanceClock(60);
    expect(isAcknowledged()).toBe(true);
  });

  test("that is unpaid answers 409 and grants nothing", async () => {
    await expect(
      setSubscription(backend, user, { store: "play", status: "pending" }),
    ).rejects.toMatchObject({ status: 409, code: "purchase_pending" });
    expect(await getPlan(user)).toBe("free");
  });
});
