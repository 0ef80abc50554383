import { PREMIUM_PRODUCT_ID } from "@tsuzuri/shared";
import { describe, expect, test, vi } from "vitest";
import { createNativeBilling, type StoreBillingModule } from "../native-billing";

const NOW = new Date("2027-01-07T03:00:00Z");
const PURCHASE = { productId: PREMIUM_PRODUCT_ID, originalTransactionId: "1000" };

function createBilling(overrides: Partial<StoreBillingModule>, openUrl = vi.fn()) {
  const nativeModule: StoreBillingModule = {
    store: "play",
    getPrice: async () => "¥500",
    listPurchases: async () => [PURCHASE],
    purchase: async () => 0,
    addListener: () => ({ remove: () => undefined }),
    ...overrides,
  };
  return createNativeBilling({ nativeModule, clock: { now: () => NOW }, openUrl });
}

describe("getStatus", () => {
  test.each([
    ["a Play purchase", {}, { status: "active", expiresAt: null }],
    ["an unexpired StoreKit purchase", { expiresAtMs: NOW.getTime() + 1 }, { status: "active" }],
    ["a StoreKit purchase past its expiry", { expiresAtMs: NOW.getTime() }, { status: "grace" }],
  ])("reports %s", async (_name, values, expectedStatus) => {
    const billing = createBilling({ listPurchases: async () => [{ ...PURCHASE, ...values }] });
    expect(await billing.getStatus()).toMatchObject({
      ...expectedStatus,
      originalTransactionId: "1000",
    });
  });

  test.each([{ isPending: true }, { productId: "another.product" }])(
    "ignores a purchase with %o",
    async (values) => {
      const billing = createBilling({ listPurchases: async () => [{ ...PURCHASE, ...values }] });
      expect(await billing.getStatus()).toBeNull();
    },
  );
});

describe("purchase", () => {
  test.each(["success", 0, 7])(
    "resolves to the subscription after the result %s",
    async (result) => {
      const purchase = vi.fn().mockResolvedValue(result);
      const status = await createBilling({ purchase }).purchase(PREMIUM_PRODUCT_ID, "user-id");
      expect(status.originalTransactionId).toBe("1000");
      expect(purchase).toHaveBeenCalledWith(PREMIUM_PRODUCT_ID, "user-id");
    },
  );

  test.each([
    ["userCancelled", "canceled"],
    ["pending", "pending"],
    ["purchaseNotAllowed", "refused"],
    [1, "canceled"],
    [3, "refused"],
    [-1, "unavailable"],
    [12, "unavailable"],
  ])("rejects the result %s as %s", async (result, code) => {
    const billing = createBilling({ purchase: async () => result });
    await expect(billing.purchase(PREMIUM_PRODUCT_ID, "user-id")).rejects.toMatchObject({ code });
  });

  test("is pending when Play accepts it without payment", async () => {
    const billing = createBilling({
      listPurchases: async () => [{ ...PURCHASE, isPending: true }],
    });
    await expect(billing.purchase(PREMIUM_PRODUCT_ID, "user-id")).rejects.toMatchObject({
      code: "pending",
    });
  });

  test("is unavailable when the native module throws", async () => {
    const billing = createBilling({ purchase: () => Promise.reject(new Error("networkError")) });
    await expect(billing.purchase(PREMIUM_PRODUCT_ID, "user-id")).rejects.toMatchObject({
      code: "unavailable",
    });
  });
});

test("only restore finds a purchase that needs a sync with the App Store", async () => {
  const purchases = [];
  const billing = createBilling({
    listPurchases: async () => purchases,
    syncPurchases: async () => void purchases.push(PURCHASE),
  });
  expect(await billing.getStatus()).toBeNull();
  expect(await billing.restore()).toMatchObject({ originalTransactionId: "1000" });
});

test.each([
  ["app_store", "apps.apple.com"],
  ["play", "play.google.com"],
] as const)("a %s subscription is managed at %s", async (store, hostname) => {
  const openUrl = vi.fn();
  await createBilling({ store }, openUrl).openManagementPage();
  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining(hostname));
});
