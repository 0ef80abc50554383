import type { LinkServices } from "../accounts/stored-logins";
import type { RouteImplementation } from "../common/routing";
import { createLinkRoutes } from "./link-routes";
import { createManualSyncRoutes } from "./sync-routes";
import { createUploadRoutes } from "./upload-routes";

export function createSyncRoutes(services: LinkServices): RouteImplementation[] {
  return [
    ...createLinkRoutes(services),
    ...createManualSyncRoutes(services),
    ...createUploadRoutes(services),
  ];
}
