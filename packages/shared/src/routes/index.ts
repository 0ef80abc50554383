import { accountRoutes } from "./accounts";
import { authRoutes } from "./auth";
import { institutionRoutes } from "./institutions";
import { serviceRoutes } from "./service";

export * from "./accounts";
export * from "./auth";
export * from "./definition";
export * from "./institutions";
export * from "./service";

/** Every route of the API, by operation name. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...institutionRoutes,
  ...serviceRoutes,
};
export type Routes = typeof routes;
