import { PREMIUM_PRODUCT_ID, type StoreName } from "@tsuzuri/shared";
import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
  type BillingStatus,
} from "./billing";

interface NativePurchase {
  productId: string;
  originalTransactionId: string;
  /** StoreKit only. */
  expiresAtMs?: number;
  /** Play only. */
  isPending?: boolean;
}

/** The interface of `modules/store-billing`, which forwards each call to StoreKit or Play Billing. */
export interface StoreBillingModule {
  store: StoreName;
  getPrice: (productId: string) => Promise<string>;
  listPurchases: () => Promise<NativePurchase[]>;
  /** Resolves to the name of StoreKit's `PurchaseResult` case, or Play's `BillingResponseCode`. */
  purchase: (productId: string, userId: string) => Promise<string | number>;
  /** StoreKit only. */
  syncPurchases?: () => Promise<void>;
  addListener: (event: "onPurchasesChanged", listener: () => void) => { remove: () => void };
}

interface NativeBillingOptions {
  nativeModule: StoreBillingModule;
  clock: { now: () => Date };
  openUrl: (url: string) => Promise<unknown>;
}

/** A result that is not listed is a refusal. */
const PURCHASE_OUTCOMES: Partial<Record<string | number, "completed" | BillingErrorCode>> = {
  success: "completed",
  pending: "pending",
  userCancelled: "canceled",
  [-1]: "unavailable", // SERVICE_DISCONNECTED
  0: "completed", // OK
  1: "canceled", // USER_CANCELED
  2: "unavailable", // SERVICE_UNAVAILABLE
  7: "completed", // ITEM_ALREADY_OWNED
  12: "unavailable", // NETWORK_ERROR
};

const MANAGEMENT_URLS: Record<StoreName, string> = {
  app_store: "https://apps.apple.com/account/subscriptions",
  play: "https://play.google.com/store/account/subscriptions",
};

function throwUnavailable(): never {
  throw new BillingError("unavailable");
}

function toBillingStatus(
  { originalTransactionId, expiresAtMs }: NativePurchase,
  now: Date,
): BillingStatus {
  if (expiresAtMs === undefined)
    return { status: "active", expiresAt: null, originalTransactionId };
  // StoreKit lists a subscription past its expiry only during the grace period.
  const status = expiresAtMs > now.getTime() ? "active" : "grace";
  return { status, expiresAt: new Date(expiresAtMs).toISOString(), originalTransactionId };
}

export function createNativeBilling({
  nativeModule,
  clock,
  openUrl,
}: NativeBillingOptions): BillingService {
  async function getStatus() {
    const purchases = await nativeModule.listPurchases().catch(throwUnavailable);
    const paidPurchase = purchases.find(
      ({ productId, isPending }) => productId === PREMIUM_PRODUCT_ID && !isPending,
    );
    return paidPurchase ? toBillingStatus(paidPurchase, clock.now()) : null;
  }

  return {
    store: nativeModule.store,
    getPrice: (productId) => nativeModule.getPrice(productId).catch(throwUnavailable),
    getStatus,
    async purchase(productId, userId) {
      const result = await nativeModule.purchase(productId, userId).catch(throwUnavailable);
      const outcome = PURCHASE_OUTCOMES[result] ?? "refused";
      if (outcome !== "completed") throw new BillingError(outcome);
      const status = await getStatus();
      // Play also answers OK for a purchase that is yet to be paid, as at a convenience store.
      if (status === null) throw new BillingError("pending");
      return status;
    },
    async restore() {
      await nativeModule.syncPurchases?.().catch(throwUnavailable);
      return getStatus();
    },
    onChange(listener) {
      const subscription = nativeModule.addListener("onPurchasesChanged", listener);
      return () => subscription.remove();
    },
    async openManagementPage() {
      await openUrl(MANAGEMENT_URLS[nativeModule.store]);
    },
  };
}
