import { accountRoutes } from "./accounts";
import { authRoutes } from "./auth";
import { budgetRoutes } from "./budgets";
import { categoryRoutes } from "./categories";
import { exportRoutes } from "./exports";
import { groupRoutes } from "./groups";
import { insightRoutes } from "./insights";
import { institutionRoutes } from "./institutions";
import { notificationRoutes } from "./notifications";
import { offerRoutes } from "./offers";
import { receiptRoutes } from "./receipts";
import { serviceRoutes } from "./service";
import { subscriptionRoutes } from "./subscriptions";
import { supportRoutes } from "./support";
import { transactionRoutes } from "./transactions";

export * from "./accounts";
export * from "./auth";
export * from "./budgets";
export * from "./categories";
export * from "./definition";
export * from "./groups";
export * from "./insights";
export * from "./institutions";
export * from "./notifications";
export * from "./offers";
export * from "./receipts";
export * from "./service";
export * from "./subscriptions";
export * from "./support";
export * from "./transactions";

/** Every route of the API, by operation name. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...budgetRoutes,
  ...categoryRoutes,
  ...exportRoutes,
  ...groupRoutes,
  ...insightRoutes,
  ...institutionRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...receiptRoutes,
  ...serviceRoutes,
  ...subscriptionRoutes,
  ...supportRoutes,
  ...transactionRoutes,
};
export type Routes = typeof routes;
