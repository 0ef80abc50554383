import { routes, type ServiceInfo } from "@tsuzuri/shared";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { storeFeedback } from "./feedback";
import { renderPage } from "./pages";

const FEEDBACK_RATE_LIMIT = { name: "feedback", maxHits: 30, windowSeconds: 3600 };

interface SupportServices extends CoreServices {
  serviceInfo: ServiceInfo;
  supportEmail: string;
}

export function createSupportRoutes(services: SupportServices) {
  const { serviceInfo, supportEmail } = services;
  const rateLimiter = createRateLimiter(services, FEEDBACK_RATE_LIMIT);

  return [
    implementRoute(routes.sendFeedback, async ({ userId, body }) => {
      await rateLimiter.consume(userId);
      const message = await storeFeedback(services, { ...body, userId });
      return { status: 201, body: { ...message, createdAt: message.createdAt.toISOString() } };
    }),

    implementRoute(routes.getPage, async ({ params, query }) => {
      const html = await renderPage(params.name, query.language, { ...serviceInfo, supportEmail });
      return { status: 200, body: html };
    }),
  ];
}
