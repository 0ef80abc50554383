import type { ServiceInfo } from "@tsuzuri/shared";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import { createAccountRoutes } from "./accounts/routes";
import { createAuthRoutes } from "./auth/routes";
import { createSessionAuthenticator } from "./auth/sessions";
import { deleteCategoryBudgets } from "./budgets/budgets";
import { createBudgetRoutes } from "./budgets/routes";
import { createCategoryRoutes } from "./categories/routes";
import { NotFoundError } from "./common/http-error";
import { createErrorHandler, createRequestLogger } from "./common/http-middleware";
import { mountRoutes } from "./common/routing";
import type { CoreServices } from "./common/services";
import type { SealingKeys } from "./credentials/sealing-keys";
import { createExportRoutes } from "./exports/routes";
import { createGroupRoutes } from "./groups/routes";
import { createInsightRoutes } from "./insights/routes";
import type { InstitutionCatalog } from "./institutions/catalog";
import { createInstitutionRoutes } from "./institutions/routes";
import { createNotificationRoutes } from "./notifications/routes";
import { createPartnerAuthenticator, type PartnerServices } from "./offers/partner-access";
import { createOfferRoutes } from "./offers/routes";
import { createReceiptRoutes } from "./receipts/routes";
import { createServiceRoutes } from "./service/routes";
import { loadEntitlements } from "./subscriptions/entitlements";
import { createSubscriptionRoutes } from "./subscriptions/routes";
import type { SubscriptionServices } from "./subscriptions/services";
import { createSupportRoutes } from "./support/routes";
import { createSyncRoutes } from "./sync/routes";
import { removeCategoryFromRows } from "./transactions/recategorize";
import { createTransactionRoutes } from "./transactions/routes";

/** Everything that an entry point hands to the API. */
export interface ApiServices extends CoreServices {
  serviceInfo: ServiceInfo;
  supportEmail: string;
  partnerSettings: PartnerServices["partnerSettings"];
  catalog: InstitutionCatalog;
  sealingKeys: SealingKeys;
  stores: SubscriptionServices["stores"];
  /** Runs before every route and decides which connections are accepted. */
  transportPolicy: RequestHandler;
  /** Addresses or subnets whose `X-Forwarded-*` headers are believed. */
  trustedProxies: string[];
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

export function createApiApp(services: ApiServices): Express {
  const app = express();
  app.set("trust proxy", services.trustedProxies);
  app.set("etag", false);
  app.use(createRequestLogger(services.logger), helmet(), disableCaching, services.transportPolicy);

  const implementations = [
    ...createServiceRoutes(services),
    ...createAuthRoutes({ ...services, loadEntitlements }),
    ...createSubscriptionRoutes(services),
    ...createInstitutionRoutes(services),
    ...createAccountRoutes(services),
    ...createSyncRoutes(services),
    ...createGroupRoutes(services),
    ...createCategoryRoutes(services, [removeCategoryFromRows, deleteCategoryBudgets]),
    ...createTransactionRoutes(services),
    ...createReceiptRoutes(services),
    ...createNotificationRoutes(services),
    ...createInsightRoutes(services),
    ...createBudgetRoutes(services),
    ...createOfferRoutes(services),
    ...createExportRoutes(services),
    ...createSupportRoutes(services),
  ];
  mountRoutes(app, implementations, {
    user: createSessionAuthenticator(services),
    partner: createPartnerAuthenticator(services),
  });

  app.use(() => {
    throw new NotFoundError("Route");
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
