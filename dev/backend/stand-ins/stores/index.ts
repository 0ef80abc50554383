import type { Clock } from "@tsuzuri/backend/common/clock";
import { createStoreClients } from "@tsuzuri/backend/subscriptions/stores/index";
import { storeNameSchema, type StoreName } from "@tsuzuri/shared";
import express from "express";
import { createServer } from "node:http";
import { z } from "zod";
import { createStandInFetch } from "../google-oauth";
import { listenOnLoopback, LOOPBACK_ADDRESS, type StandInContext } from "../stand-in";
import { createAppStoreStandIn } from "./app-store";
import { createPlayStandIn } from "./play";
import { createPubSubStandIn } from "./pub-sub";
import {
  createPurchaseRegistry,
  failureSchema,
  purchaseSchema,
  type StoreFailure,
  type WebhookRequest,
} from "./purchases";
import { createStorefrontControls } from "./storefront";

/** Serves both stores from one listener, where the first path segment names the real host. */
export async function startStoresStandIn(context: StandInContext) {
  const purchases = createPurchaseRegistry(context);
  let failure: StoreFailure = null;
  let webhookOrigin = "";

  const storeContext = { clock: context.clock, purchases, getFailure: () => failure };
  const appStore = await createAppStoreStandIn(storeContext);
  const play = createPlayStandIn(storeContext);
  const pubSub = createPubSubStandIn(context.clock);
  const server = await listenOnLoopback(
    createServer(express().use(appStore.router, play.router, pubSub.router)),
  );

  /** An unknown `id` gives the store's test notification. */
  function createNotification(store: StoreName, id: string) {
    return (store === "play" ? pubSub : appStore).createNotification(purchases.findPurchase(id));
  }

  /** Resolves to the HTTP status of the webhook's answer. */
  async function sendNotification({ path, headers, body }: WebhookRequest): Promise<number> {
    const response = await fetch(webhookOrigin + path, {
      method: "POST",
      headers: { ...headers, "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    return response.status;
  }

  const controls = createStorefrontControls(storeContext);
  controls
    .route("/store/subscriptions/:id")
    .get(({ params }, response) => response.json(purchases.findPurchase(params.id) ?? null))
    .put((request, response) =>
      response.json(purchases.setPurchase(request.params.id, purchaseSchema.parse(request.body))),
    );
  controls.post("/store/subscriptions/:id/notifications", async (request, response) => {
    const { store } = z.object({ store: storeNameSchema }).parse(request.body);
    const notification = await createNotification(store, request.params.id);
    response.json({ webhookStatus: await sendNotification(notification) });
  });
  controls
    .route("/store/failure")
    .get((_request, response) => response.json({ failure }))
    .put((request, response) => {
      failure = z.object({ failure: failureSchema }).parse(request.body).failure;
      response.json({ failure });
    });

  return {
    controls,
    purchases,
    createNotification,
    sendNotification,
    createGoogleIdToken: pubSub.createIdToken,
    endpoint: {
      origin: `http://${LOOPBACK_ADDRESS}:${server.port}`,
      appleRootFingerprint: appStore.rootFingerprint,
      settings: { ...appStore.settings, ...play.settings, ...pubSub.settings },
    },
    /** The API starts after the stand-ins, so its address is set afterwards. */
    setWebhookOrigin(origin: string): void {
      webhookOrigin = origin;
    },
    stop: () => server.stop(),
  };
}
type StoresEndpoint = Awaited<ReturnType<typeof startStoresStandIn>>["endpoint"];

/** The real store clients, with their requests redirected to the stand-in. */
export function createDevStoreClients(
  { origin, appleRootFingerprint, settings }: StoresEndpoint,
  clock: Clock,
) {
  const fetchFromStandIn: typeof fetch = (input, init) => {
    const { hostname } = new URL(input instanceof Request ? input.url : input);
    // The stand-in always answers, so the client's timeout could only report an event-loop stall.
    return createStandInFetch(`${origin}/${hostname}`)(input, { ...init, signal: null });
  };
  return createStoreClients(settings, { clock, fetch: fetchFromStandIn, appleRootFingerprint });
}
