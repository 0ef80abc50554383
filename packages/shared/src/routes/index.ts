import { authRoutes } from "./auth";
import { serviceRoutes } from "./service";

export * from "./auth";
export * from "./definition";
export * from "./service";

/** Every route of the API, by operation name. */
export const routes = {
  ...authRoutes,
  ...serviceRoutes,
};
export type Routes = typeof routes;
