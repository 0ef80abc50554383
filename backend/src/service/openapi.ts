import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { errorBodySchema, routes, type RouteDefinition } from "@tsuzuri/shared";
import { STATUS_CODES } from "node:http";

function describeBody({ body, maxUploadBytes }: RouteDefinition) {
  if (maxUploadBytes) {
    const schema = { type: "string", format: "binary", maxLength: maxUploadBytes } as const;
    return { required: true, content: { "application/octet-stream": { schema } } };
  }
  return body && { required: true, content: { "application/json": { schema: body } } };
}

function describeResponses(route: RouteDefinition): RouteConfig["responses"] {
  const responses: RouteConfig["responses"] = {
    default: { description: "Error", content: { "application/json": { schema: errorBodySchema } } },
  };
  const mediaType = route.responseMediaType ?? "application/json";
  for (const [status, schema] of Object.entries(route.responses)) {
    responses[status] = {
      description: STATUS_CODES[status] ?? status,
      content: status === "204" ? undefined : { [mediaType]: { schema } },
    };
  }
  return responses;
}

function describeRoute(operationId: string, route: RouteDefinition): RouteConfig {
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    security: route.access === "public" ? [] : [{ [route.access]: [] }],
    request: { params: route.params, query: route.query, body: describeBody(route) },
    responses: describeResponses(route),
  };
}

export function buildOpenApiDocument() {
  const generator = new OpenApiGeneratorV31(
    Object.entries(routes).map(([name, route]) => ({
      type: "route" as const,
      route: describeRoute(name, route),
    })),
  );
  const document = generator.generateDocument({
    openapi: "3.1.0",
    info: { title: "Tsuzuri API", version: "1" },
  });
  const securitySchemes = {
    user: { type: "http", scheme: "bearer", description: "A session token" },
    partner: { type: "http", scheme: "bearer", description: "The partner bank's key" },
  };
  return { ...document, components: { ...document.components, securitySchemes } };
}
