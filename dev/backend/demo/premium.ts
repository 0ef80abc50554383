import type { TsuzuriClient } from "@tsuzuri/api-client";
import type { DevBackend } from "../dev-backend";
import { BILLING_PERIOD_MS } from "../stand-ins/stores/purchases";

/** Buys a renewing subscription at the stand-in store, and turns both alerts on. */
export async function subscribeHousehold(
  { clock, standIns }: DevBackend,
  api: TsuzuriClient,
  userId: string,
): Promise<void> {
  const purchase = standIns.stores.purchases.setPurchase(`demo-${userId}`, {
    userId,
    status: "active",
    expiresAt: clock.now().getTime() + BILLING_PERIOD_MS,
    autoRenew: true,
  });
  await api.registerPurchase({ body: { store: "app_store", originalTransactionId: purchase.id } });
  await api.updateAlertSettings({
    body: { newTxPush: true, showDetails: true, largeMoveThreshold: 100_000 },
  });
}
