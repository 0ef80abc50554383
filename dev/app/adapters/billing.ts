import {
  BillingError,
  type BillingErrorCode,
  type BillingService,
  type BillingStatus,
} from "@/lib/billing";
import { devConfig } from "../config";

const changeListeners = new Set<() => void>();

/** Tells the app that the store account changed, as StoreKit and Play Billing do. */
export function emitBillingChange(): void {
  for (const listener of changeListeners) listener();
}

async function requestStore<Result>(method: string, path: string): Promise<Result> {
  const response = await fetch(`${devConfig.controlUrl}/store${path}`, { method }).catch(
    () => null,
  );
  if (!response?.ok) throw new BillingError("unavailable");
  return (await response.json()) as Result;
}

/** Buys from the stand-in store, where each user has a store account of their own. */
export function createBilling(getUserId: () => string | undefined): BillingService {
  const getStatus = () =>
    requestStore<BillingStatus | null>("GET", `/customers/${getUserId()}/subscription`);

  return {
    store: "app_store",
    getPrice: async (productId) =>
      (await requestStore<{ price: string }>("GET", `/products/${productId}`)).price,
    getStatus,
    async purchase(_productId, userId) {
      const result = await requestStore<BillingStatus | { failure: BillingErrorCode }>(
        "POST",
        `/customers/${userId}/purchases`,
      );
      if ("failure" in result) throw new BillingError(result.failure);
      return result;
    },
    restore: getStatus,
    onChange(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    openManagementPage() {
      window.alert("A phone opens the store's subscription page. Here, use the dev panel.");
      return Promise.resolve();
    },
  };
}
