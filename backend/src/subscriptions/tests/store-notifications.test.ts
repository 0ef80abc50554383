import { startFileBackend } from "@test/file-backend";
import { getPlan, setStoreFailure, setStorePurchase, setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { createAppleSigner } from "@tsuzuri/dev-backend/stand-ins/stores/apple-signer";
import { storeNameSchema } from "@tsuzuri/shared";
import { decodeJwt } from "jose";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
const { createNotification, sendNotification, createGoogleIdToken } = backend.standIns.stores;
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});
afterEach(() => setStoreFailure(backend, null));

describe.each(storeNameSchema.options)("a notification from %s", (store) => {
  async function notifyApi(purchaseId: string) {
    const path = `/store/subscriptions/${purchaseId}/notifications`;
    return (await backend.sendControl("POST", path, { store })).webhookStatus;
  }

  test("ends premium at once after a refund", async () => {
    await setSubscription(backend, user, { store });
    await notifyApi(setStorePurchase(backend, user, { status: "revoked" }));
    expect(await getPlan(user)).toBe("free");
  });

  test("grants a purchase that the app never reported", async () => {
    await notifyApi(setStorePurchase(backend, user));
    expect(await getPlan(user)).toBe("premium");
  });

  test("that is replayed after a refund grants nothing", async () => {
    const renewal = await createNotification(store, setStorePurchase(backend, user));
    await setSubscription(backend, user, { store, status: "revoked" });
    expect(await sendNotification(renewal)).toBe(204);
    expect(await getPlan(user)).toBe("free");
  });

  test("is accepted if it names no purchase", async () => {
    expect(await notifyApi("unknown")).toBe(204);
  });

  test("is accepted if its buyer has been deleted", async () => {
    await user.api.deleteMe({ body: { password: user.password } });
    expect(await notifyApi(setStorePurchase(backend, user))).toBe(204);
  });

  test("answers 503 if the lookup fails, so that the store sends it again", async () => {
    await setStoreFailure(backend, "outage");
    expect(await notifyApi(setStorePurchase(backend, user))).toBe(503);
  });
});

test("an App Store notification signed under another root answers 401", async () => {
  const { path, body } = await createNotification("app_store", setStorePurchase(backend, user));
  const signedPayload = await (
    await createAppleSigner()
  ).signPayload(decodeJwt(body.signedPayload));
  expect(await sendNotification({ path, body: { signedPayload } })).toBe(401);
});

describe("a Play notification", () => {
  let notification;
  beforeEach(async () => {
    notification = await createNotification("play", setStorePurchase(backend, user));
  });

  test("without an ID token answers 401", async () => {
    expect(await sendNotification({ ...notification, headers: {} })).toBe(401);
  });

  test.each([
    { aud: "another-service" },
    { email: "other@example.com" },
    { email_verified: false },
  ])("whose ID token has %o answers 401", async (claims) => {
    const headers = { Authorization: `Bearer ${await createGoogleIdToken(claims)}` };
    expect(await sendNotification({ ...notification, headers })).toBe(401);
  });

  test("with unreadable data is accepted, so that Pub/Sub does not repeat it", async () => {
    expect(await sendNotification({ ...notification, body: { message: { data: "?" } } })).toBe(204);
  });
});
