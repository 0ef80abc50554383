/** The purchases that both stand-in stores answer from. */
import { isPaidStatus, PREMIUM_PRODUCT_ID, subscriptionStatusSchema } from "@tsuzuri/shared";
import { z } from "zod";
import type { StandInContext } from "../stand-in";

export const APP_ID = "jp.tsuzuri.app";
export const BILLING_PERIOD_MS = 30 * 86_400_000;

export const purchaseSchema = z.object({
  /** Absent for a purchase that was made outside the app. */
  userId: z.string().nullish(),
  /** Play reports a `pending` purchase as unpaid, and the App Store does not know it yet. */
  status: z.enum([...subscriptionStatusSchema.options, "pending"]),
  expiresAt: z.coerce.date<Date | string | number>().transform((date) => date.toISOString()),
  /** An active subscription then renews at each expiry. Otherwise it expires. */
  autoRenew: z.boolean().default(false),
  productId: z.string().default(PREMIUM_PRODUCT_ID),
  /** App Store only. */
  environment: z.enum(["Production", "Sandbox"]).default("Production"),
  /** Play only: the token that this purchase replaces. */
  linkedPurchaseToken: z.string().optional(),
});
export type PurchaseInput = z.input<typeof purchaseSchema>;
export type Purchase = z.output<typeof purchaseSchema> & { id: string; acknowledged: boolean };

export const failureSchema = z
  .enum(["outage", "rate_limit", "unauthorized", "acknowledgement_outage"])
  .nullable();
export type StoreFailure = z.infer<typeof failureSchema>;

/** Renews or expires `purchase` as a store would have by `now`. */
function advancePurchase(purchase: Purchase, now: Date): Purchase {
  const expiryTime = Date.parse(purchase.expiresAt);
  const isPaid = purchase.status !== "pending" && isPaidStatus(purchase.status);
  if (!isPaid || now.getTime() < expiryTime) return purchase;
  if (purchase.status === "grace" || !purchase.autoRenew) return { ...purchase, status: "expired" };
  const renewalCount = Math.floor((now.getTime() - expiryTime) / BILLING_PERIOD_MS) + 1;
  return {
    ...purchase,
    expiresAt: new Date(expiryTime + renewalCount * BILLING_PERIOD_MS).toISOString(),
  };
}

export function createPurchaseRegistry({ clock, state }: StandInContext) {
  const purchasesById = new Map(state.load<[string, Purchase][]>("purchases", []));

  function storePurchase(purchase: Purchase): void {
    // Deleting first keeps the map in the order of the last change.
    purchasesById.delete(purchase.id);
    purchasesById.set(purchase.id, purchase);
    state.save("purchases", [...purchasesById]);
  }

  return {
    setPurchase(id: string, input: PurchaseInput): Purchase {
      const acknowledged = purchasesById.get(id)?.acknowledged ?? false;
      const purchase = { ...purchaseSchema.parse(input), id, acknowledged };
      storePurchase(purchase);
      return purchase;
    },
    acknowledgePurchase(purchase: Purchase): void {
      storePurchase({ ...purchase, acknowledged: true });
    },
    findPurchase(id: string): Purchase | undefined {
      const purchase = purchasesById.get(id);
      return purchase && advancePurchase(purchase, clock.now());
    },
    findLatestPurchase(userId: string): Purchase | undefined {
      const purchase = [...purchasesById.values()].findLast((entry) => entry.userId === userId);
      return purchase && advancePurchase(purchase, clock.now());
    },
  };
}
type PurchaseRegistry = ReturnType<typeof createPurchaseRegistry>;

/** What the stand-in of one store's server API needs. */
export interface StoreContext extends Pick<StandInContext, "clock"> {
  purchases: PurchaseRegistry;
  getFailure: () => StoreFailure;
}

/** A store's request to the API's webhook. */
export interface WebhookRequest {
  path: string;
  headers?: Record<string, string>;
  body: object;
}
