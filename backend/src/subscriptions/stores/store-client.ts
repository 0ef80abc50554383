import type { PurchaseReference, SubscriptionStatus } from "@tsuzuri/shared";
import type { z } from "zod";

/** A premium subscription as its store reports it. */
export interface StorePurchase extends PurchaseReference {
  status: SubscriptionStatus;
  /** When access ends, grace period included. */
  expiresAt: Date;
  autoRenew: boolean;
  /** The user id that the app gave the store. A purchase made outside the app has none. */
  accountToken: string | undefined;
  needsAcknowledgement?: boolean;
  replacedTransactionId?: string;
}

/** `not_found` includes a purchase of another product. `pending` has not been paid yet. */
export type PurchaseLookup = StorePurchase | "not_found" | "pending";

/** Each method rejects with a `StoreError` when the store gives no usable answer. */
export interface StoreClient {
  fetchPurchase(originalTransactionId: string): Promise<PurchaseLookup>;
  acknowledgePurchase?(originalTransactionId: string): Promise<void>;
  /**
   * Returns the id of the purchase that a notification is about, if it names one of this app's.
   * Rejects with an `InvalidSignatureError` unless the store sent it.
   */
  readNotification(payload: string, authorization?: string): Promise<string | undefined>;
}

export class StoreError extends Error {
  constructor(
    /** Safe to log, such as `http_503`. */
    readonly reason: string,
    readonly details: { needsOperator?: boolean; retryAt?: Date } = {},
  ) {
    super(`The store request failed: ${reason}.`);
  }
}

export class InvalidSignatureError extends StoreError {
  constructor() {
    super("invalid_signature", { needsOperator: true });
  }
}

export function parseStoreResponse<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw new StoreError("malformed_response", { needsOperator: true });
  return result.data;
}
