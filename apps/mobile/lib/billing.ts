import type { StoreName, SubscriptionStatus } from "@tsuzuri/shared";

/** What the device's store account holds. Only the server's answer grants premium. */
export interface BillingStatus {
  status: SubscriptionStatus;
  /** Null on Play, which does not tell the device. */
  expiresAt: string | null;
  originalTransactionId: string;
}

export type BillingErrorCode = "canceled" | "pending" | "refused" | "unavailable";

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The store request ended with the result "${code}".`);
  }
}

/** The store's own billing. A failed store request rejects with a `BillingError`. */
export interface BillingService {
  store: StoreName;
  /** The recurring price, formatted by the store in the user's currency. */
  getPrice: (productId: string) => Promise<string>;
  /** Resolves to null when the store account has no subscription. */
  getStatus: () => Promise<BillingStatus | null>;
  /** The store records `userId` in the purchase, where the server reads it. */
  purchase: (productId: string, userId: string) => Promise<BillingStatus>;
  /** Like `getStatus`, but can prompt for the store password, so call it only on a tap. */
  restore: () => Promise<BillingStatus | null>;
  /** Reports changes such as the approval of a pending purchase. Returns the unsubscriber. */
  onChange: (listener: () => void) => () => void;
  /** Opens the store's page for cancelling and for changing the payment method. */
  openManagementPage: () => Promise<void>;
}
