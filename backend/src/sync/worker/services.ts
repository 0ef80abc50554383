import type { Connector } from "../../connectors/connector";
import type { Vault } from "../../credentials/worker/vault";
import type { SubscriptionServices } from "../../subscriptions/services";

export interface SyncServices extends SubscriptionServices {
  connector: Connector;
  vault: Vault;
}
