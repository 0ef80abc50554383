import { startFileBackend } from "@test/file-backend";
import { getPlan, setStorePurchase, setSubscription } from "@test/premium";
import { signUpUser, type TestUser } from "@test/users";
import { storeNameSchema } from "@tsuzuri/shared";
import { describe, expect, test } from "vitest";

const backend = await startFileBackend();

const NOT_FOUND = { status: 404, code: "purchase_not_found" };
const NOT_OWNED = { status: 404, code: "purchase_not_owned" };

const deleteUser = (user: TestUser) => user.api.deleteMe({ body: { password: user.password } });

describe.each(storeNameSchema.options)("%s", (store) => {
  function claimPurchase(user: TestUser, originalTransactionId: string, claims = {}) {
    return user.api.registerPurchase({ body: { store, originalTransactionId, ...claims } });
  }

  async function createSubscriber() {
    const buyer = await signUpUser(backend);
    const { originalTransactionId } = await setSubscription(backend, buyer, { store });
    return { buyer, purchaseId: originalTransactionId };
  }

  describe("a forged purchase", () => {
    test("is refused if the store does not know its id", async () => {
      const user = await signUpUser(backend);
      await expect(claimPurchase(user, "1000000000")).rejects.toMatchObject(NOT_FOUND);
      expect(await getPlan(user)).toBe("free");
    });

    test("is refused if it is of another product", async () => {
      const user = await signUpUser(backend);
      const purchaseId = setStorePurchase(backend, user, { productId: "jp.tsuzuri.sticker" });
      await expect(claimPurchase(user, purchaseId)).rejects.toMatchObject(NOT_FOUND);
    });

    test("gets the store's status, whatever the app claims", async () => {
      const user = await signUpUser(backend);
      const expiresAt = "2027-01-01T00:00:00.000Z";
      const purchaseId = setStorePurchase(backend, user, { status: "expired", expiresAt });
      const claims = { status: "active", expiresAt: "2099-01-01T00:00:00Z" };
      expect(await claimPurchase(user, purchaseId, claims)).toMatchObject({
        status: "expired",
        expiresAt,
      });
      expect(await getPlan(user)).toBe("free");
    });

    test.each([
      ["empty", ""],
      ["a dot segment", ".."],
      ["holding NUL", "a\0b"],
      ["too long", "a".repeat(601)],
    ])("is invalid input if its id is %s", async (_name, purchaseId) => {
      const user = await signUpUser(backend);
      await expect(claimPurchase(user, purchaseId)).rejects.toMatchObject({ status: 400 });
    });
  });

  describe("a borrowed purchase", () => {
    test("is refused before its buyer has registered it", async () => {
      const purchaseId = setStorePurchase(backend, await signUpUser(backend));
      const borrower = await signUpUser(backend);
      await expect(claimPurchase(borrower, purchaseId)).rejects.toMatchObject(NOT_OWNED);
    });

    test("stays with its buyer", async () => {
      const { buyer, purchaseId } = await createSubscriber();
      const borrower = await signUpUser(backend);
      await expect(claimPurchase(borrower, purchaseId)).rejects.toMatchObject(NOT_OWNED);
      expect([await getPlan(buyer), await getPlan(borrower)]).toEqual(["premium", "free"]);
    });

    test("is refused if its account token is not a user id", async () => {
      const user = await signUpUser(backend);
      const purchaseId = setStorePurchase(backend, user, { userId: "another-service" });
      await expect(claimPurchase(user, purchaseId)).rejects.toMatchObject(NOT_OWNED);
    });
  });

  describe("a replayed purchase", () => {
    test("adds no time", async () => {
      const { buyer, purchaseId } = await createSubscriber();
      const { subscription } = await buyer.api.getSubscription();
      expect(await claimPurchase(buyer, purchaseId)).toEqual(subscription);
    });

    test("gives nothing after a refund", async () => {
      const { buyer, purchaseId } = await createSubscriber();
      setStorePurchase(backend, buyer, { status: "revoked" });
      expect(await claimPurchase(buyer, purchaseId)).toMatchObject({ status: "revoked" });
      expect(await getPlan(buyer)).toBe("free");
    });

    test("that was revoked does not displace an active one", async () => {
      const { buyer } = await createSubscriber();
      await setSubscription(backend, buyer, {
        store,
        purchaseId: `earlier-${buyer.id}`,
        status: "revoked",
        remainingDays: 60,
      });
      expect(await getPlan(buyer)).toBe("premium");
    });
  });

  describe("a deleted user's purchase", () => {
    test("can be restored to a new account, and renews there", async () => {
      const { buyer, purchaseId } = await createSubscriber();
      await deleteUser(buyer);
      const successor = await signUpUser(backend);
      await claimPurchase(successor, purchaseId);
      setStorePurchase(backend, buyer, { remainingDays: 60 });
      await backend.advanceClock(31 * 86_400);
      expect(await getPlan(successor)).toBe("premium");
    });

    test("goes to one of several concurrent claimants", async () => {
      const { buyer, purchaseId } = await createSubscriber();
      await deleteUser(buyer);
      const claimants = await Promise.all([1, 2, 3, 4].map(() => signUpUser(backend)));
      await Promise.allSettled(claimants.map((user) => claimPurchase(user, purchaseId)));
      const plans = await Promise.all(claimants.map(getPlan));
      expect(plans.sort()).toEqual(["free", "free", "free", "premium"]);
    });
  });

  test("a lapsed subscription that is bought again by another user serves only that user", async () => {
    const { buyer, purchaseId } = await createSubscriber();
    await setSubscription(backend, buyer, { store, status: "expired", remainingDays: 0 });
    const nextBuyer = await signUpUser(backend);
    await setSubscription(backend, nextBuyer, { store, purchaseId });
    await backend.advanceClock(86_400);
    expect([await getPlan(buyer), await getPlan(nextBuyer)]).toEqual(["free", "premium"]);
  });

  test("a purchase made outside the app goes to its first claimant", async () => {
    const user = await signUpUser(backend);
    const { originalTransactionId } = await setSubscription(backend, user, { store, userId: null });
    await expect(
      claimPurchase(await signUpUser(backend), originalTransactionId),
    ).rejects.toMatchObject(NOT_OWNED);
    expect(await getPlan(user)).toBe("premium");
  });

  test("an id with URL syntax reaches the store unchanged", async () => {
    const purchaseId = `${store}/../a b?c#d%e:購入`;
    const subscription = await setSubscription(backend, await signUpUser(backend), {
      store,
      purchaseId,
    });
    expect(subscription).toMatchObject({ originalTransactionId: purchaseId, status: "active" });
  });
});

test("an App Store sandbox purchase, as App Review makes, is accepted", async () => {
  const user = await signUpUser(backend);
  await setSubscription(backend, user, { environment: "Sandbox" });
  expect(await getPlan(user)).toBe("premium");
});

test("a Play token that a newer one replaced gives nothing", async () => {
  const user = await signUpUser(backend);
  const { originalTransactionId } = await setSubscription(backend, user, { store: "play" });
  await setSubscription(backend, user, {
    store: "play",
    purchaseId: "replacement",
    linkedPurchaseToken: originalTransactionId,
    status: "revoked",
  });
  await user.api.registerPurchase({ body: { store: "play", originalTransactionId } });
  expect(await getPlan(user)).toBe("free");
});
