import type { PurchaseInput, StoreFailure } from "@tsuzuri/dev-backend/stand-ins/stores/purchases";
import type { StoreName } from "@tsuzuri/shared";
import { millisecondsInDay } from "date-fns/constants";
import type { TestBackend } from "./backend";
import type { TestUser } from "./users";

type StoreBackend = Pick<TestBackend, "clock" | "standIns">;
type PurchaseOptions = Partial<PurchaseInput> & {
  /** Defaults to one fixed id for each user. */
  purchaseId?: string;
  remainingDays?: number;
};

/** Sets the user's purchase at the stand-in stores, without telling the API. Returns its id. */
export function setStorePurchase(
  backend: StoreBackend,
  user: Pick<TestUser, "id">,
  options: PurchaseOptions = {},
): string {
  const { purchaseId = `purchase-${user.id}`, remainingDays = 30, ...values } = options;
  const expiresAt = backend.clock.now().getTime() + remainingDays * millisecondsInDay;
  backend.standIns.stores.purchases.setPurchase(purchaseId, {
    userId: user.id,
    status: "active",
    expiresAt,
    ...values,
  });
  return purchaseId;
}

/** Gives the user a subscription, or changes the one that they have. */
export function setSubscription(
  backend: StoreBackend,
  user: TestUser,
  { store = "app_store", ...options }: PurchaseOptions & { store?: StoreName } = {},
) {
  const originalTransactionId = setStorePurchase(backend, user, options);
  return user.api.registerPurchase({ body: { store, originalTransactionId } });
}

export async function getPlan(user: TestUser) {
  return (await user.api.getMe()).plan;
}

/** Makes both stores' server APIs fail, until it is called with null. */
export async function setStoreFailure(
  backend: Pick<TestBackend, "sendControl">,
  failure: StoreFailure,
) {
  await backend.sendControl("PUT", "/store/failure", { failure });
}
