import { routes, type ServiceInfo } from "@tsuzuri/shared";
import { sql } from "drizzle-orm";
import { HttpError } from "../common/http-error";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { buildOpenApiDocument } from "./openapi";

export function createServiceRoutes(services: CoreServices & { serviceInfo: ServiceInfo }) {
  const { db, clock, serviceInfo } = services;
  const getHealth = () => ({ status: "ok" as const, now: clock.now().toISOString() });
  let openApiDocument: ReturnType<typeof buildOpenApiDocument> | undefined;

  return [
    implementRoute(routes.getReadiness, async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new HttpError(503, "database_unavailable", "The database does not answer.");
      });
      return { status: 200, body: getHealth() };
    }),
    implementRoute(routes.getLiveness, () => ({ status: 200, body: getHealth() })),
    implementRoute(routes.getServiceInfo, () => ({ status: 200, body: serviceInfo })),
    implementRoute(routes.getOpenApiDocument, () => {
      openApiDocument ??= buildOpenApiDocument();
      return { status: 200, body: openApiDocument };
    }),
  ];
}
