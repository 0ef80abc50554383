import type { CoreServices } from "../../common/services";
import type { Connector } from "../../connectors/connector";
import type { Vault } from "../../credentials/worker/vault";

export interface SyncServices extends CoreServices {
  connector: Connector;
  vault: Vault;
}
