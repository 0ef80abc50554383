/** What a phone's store app does. The browser's `BillingService` and the dev panel call it. */
import { PREMIUM_PRODUCT_ID } from "@tsuzuri/shared";
import { Router } from "express";
import { randomUUID } from "node:crypto";
import { z } from "zod";
import {
  BILLING_PERIOD_MS,
  purchaseSchema,
  type Purchase,
  type PurchaseInput,
  type StoreContext,
} from "./purchases";

const PRICE = "¥500";

const nextPurchaseSchema = z.object({
  outcome: z.enum(["success", "canceled", "pending", "refused", "unavailable"]),
});

function toBillingStatus(purchase: Purchase | undefined) {
  if (!purchase || purchase.status === "pending") return null;
  return {
    status: purchase.status,
    expiresAt: purchase.expiresAt,
    originalTransactionId: purchase.id,
  };
}

export function createStorefrontControls({ clock, purchases }: StoreContext): Router {
  let nextPurchase: z.infer<typeof nextPurchaseSchema> = { outcome: "success" };

  /** As in the App Store, a customer who subscribes again keeps the original transaction id. */
  function setCustomerPurchase(userId: string, input: PurchaseInput): Purchase {
    const id = purchases.findLatestPurchase(userId)?.id ?? randomUUID();
    return purchases.setPurchase(id, { ...input, userId });
  }

  const controls = Router();
  controls.get(`/store/products/${PREMIUM_PRODUCT_ID}`, (_request, response) => {
    response.json({ price: PRICE });
  });
  controls
    .route("/store/next-purchase")
    .get((_request, response) => response.json(nextPurchase))
    .put((request, response) => {
      nextPurchase = nextPurchaseSchema.parse(request.body);
      response.json(nextPurchase);
    });
  controls
    .route("/store/customers/:userId/subscription")
    .get(({ params }, response) =>
      response.json(toBillingStatus(purchases.findLatestPurchase(params.userId))),
    )
    .put((request, response) =>
      response.json(setCustomerPurchase(request.params.userId, purchaseSchema.parse(request.body))),
    );
  controls.post("/store/customers/:userId/purchases", ({ params }, response) => {
    const { outcome } = nextPurchase;
    nextPurchase = { outcome: "success" };
    if (outcome !== "success" && outcome !== "pending") return response.json({ failure: outcome });
    const purchase = setCustomerPurchase(params.userId, {
      status: outcome === "success" ? "active" : "pending",
      expiresAt: clock.now().getTime() + BILLING_PERIOD_MS,
      autoRenew: true,
    });
    return response.json(toBillingStatus(purchase) ?? { failure: outcome });
  });
  return controls;
}
