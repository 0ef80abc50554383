import type { StoreName } from "@tsuzuri/shared";
import type { Logger } from "../common/logger";
import type { CoreServices } from "../common/services";
import type { StoreClient, StoreError } from "./stores/store-client";

export interface SubscriptionServices extends CoreServices {
  stores: Record<StoreName, StoreClient>;
}

export function logStoreError(
  logger: Logger,
  store: StoreName,
  { reason, details }: StoreError,
): void {
  logger[details.needsOperator ? "error" : "warn"]("store_request_failed", { store, reason });
}
