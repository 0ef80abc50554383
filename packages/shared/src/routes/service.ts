import { z } from "zod";
import { timestampSchema } from "../dates";
import { defineRoute } from "./definition";

const serviceInfoSchema = z.object({ operatorName: z.string(), partnerBankName: z.string() });
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;

const healthSchema = z.object({ status: z.literal("ok"), now: timestampSchema });

export const serviceRoutes = {
  getReadiness: defineRoute({
    method: "get",
    path: "/health",
    summary: "Readiness: 200 while the database answers",
    access: "public",
    responses: { 200: healthSchema },
  }),
  getLiveness: defineRoute({
    method: "get",
    path: "/health/live",
    summary: "Liveness: 200 while the process runs",
    access: "public",
    responses: { 200: healthSchema },
  }),
  getServiceInfo: defineRoute({
    method: "get",
    path: "/service",
    summary: "Get the names of the operator and the partner bank",
    access: "public",
    responses: { 200: serviceInfoSchema },
  }),
  getOpenApiDocument: defineRoute({
    method: "get",
    path: "/openapi.json",
    summary: "Get this document",
    access: "public",
    responses: { 200: z.looseObject({ openapi: z.string() }) },
  }),
};
