import { z } from "zod";
import { timestampSchema } from "../dates";
import { subscriptionStatusSchema } from "../plan";
import { createTextSchema } from "../text";
import { defineRoute, noContent } from "./definition";

/** The monthly subscription has this id in both stores. */
export const PREMIUM_PRODUCT_ID = "jp.tsuzuri.premium.monthly";

/** Play purchase tokens are about 200 characters long. */
const MAX_PURCHASE_ID_LENGTH = 600;

export const storeNameSchema = z.enum(["app_store", "play"]);
export type StoreName = z.infer<typeof storeNameSchema>;

const purchaseReferenceSchema = z.object({
  store: storeNameSchema,
  /** For Play, the purchase token. */
  originalTransactionId: createTextSchema(MAX_PURCHASE_ID_LENGTH)
    // The id becomes a path segment at the store, where "." and ".." would name another resource.
    .regex(/[^.]/, "Expected a transaction id or a purchase token"),
});
export type PurchaseReference = z.infer<typeof purchaseReferenceSchema>;

const subscriptionSchema = purchaseReferenceSchema.extend({
  userId: z.uuid(),
  productId: z.string(),
  status: subscriptionStatusSchema,
  /** When access ends, grace period included. */
  expiresAt: timestampSchema,
  autoRenew: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionRoutes = {
  getSubscription: defineRoute({
    method: "get",
    path: "/subscription",
    summary: "Get the subscription that decides the user's plan",
    access: "user",
    responses: { 200: z.object({ subscription: subscriptionSchema.nullable() }) },
  }),
  registerPurchase: defineRoute({
    method: "put",
    path: "/subscription",
    summary: "Verify a purchase with its store and bind it to the user",
    access: "user",
    body: purchaseReferenceSchema,
    responses: { 200: subscriptionSchema },
  }),
  receiveAppStoreNotification: defineRoute({
    method: "post",
    path: "/store-notifications/app-store",
    summary: "Receive an App Store Server Notification (V2), authenticated by its signature",
    access: "public",
    body: z.object({ signedPayload: z.string() }),
    responses: noContent,
  }),
  receivePlayNotification: defineRoute({
    method: "post",
    path: "/store-notifications/play",
    summary: "Receive a Play notification from Pub/Sub, authenticated by Google's ID token",
    access: "public",
    body: z.object({ message: z.object({ data: z.string() }) }),
    responses: noContent,
  }),
};
