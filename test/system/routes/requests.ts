import { errorBodySchema, routes } from "@tsuzuri/shared";
import { expect } from "vitest";
import { z } from "zod";

const RESPONSE_TIMEOUT_MS = 30_000;

function listSchemaPaths(schema, path) {
  return [
    path,
    ...(schema.anyOf ?? []).flatMap((option) => listSchemaPaths(option, path)),
    ...(schema.items ? listSchemaPaths(schema.items, `${path}.0`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      listSchemaPaths(property, `${path}.${key}`),
    ),
  ];
}

/** Returns the path of each input that a route declares, such as `body.items.0.categoryId`. */
export function listFieldPaths(route) {
  const paths = ["params", "query", "body"].flatMap((part) => {
    if (!route[part]) return [];
    return listSchemaPaths(
      z.toJSONSchema(route[part], { io: "input", unrepresentable: "any" }),
      part,
    );
  });
  return [...new Set(paths)].filter((path) => path !== "params" && path !== "query");
}

export function listRouteNames(isIncluded = (_route) => true) {
  return Object.keys(routes).filter((name) => isIncluded(routes[name]));
}

export function getField(request, path) {
  return path.split(".").reduce((value, key) => value?.[key], request);
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(container, path, value) {
  const [key, ...remainingKeys] = path.split(".");
  const isLastKey = remainingKeys.length === 0;
  const child = isLastKey ? value : replaceField(container[key], remainingKeys.join("."), value);
  return Array.isArray(container)
    ? container.with(Number(key), child)
    : { ...container, [key]: child };
}

function encodeUrlValue(value) {
  const text = typeof value === "string" ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

function buildUrl(apiUrl, route, { params, query = {} }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  return `${apiUrl}${path}?${pairs.join("&")}`;
}

/** Sends `request` without the typed client, so that it can be invalid. */
export async function sendRequest({ apiUrl }, route, request) {
  const { token, headers, body } = request;
  const isRawBody = body instanceof Uint8Array;
  const response = await fetch(request.url ?? buildUrl(apiUrl, route, request), {
    method: route.method.toUpperCase(),
    headers: {
      "Content-Type": route.maxUploadBytes ? "application/octet-stream" : "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: isRawBody ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  const text = await response.text();
  const isJson = response.headers.get("Content-Type")?.includes("json");
  return { status: response.status, text, body: isJson ? JSON.parse(text) : text || undefined };
}

export function expectClientError({ status, body, text }) {
  expect(String(status), text).toMatch(/^4/);
  expect(errorBodySchema.parse(body).error.code).toMatch(/^[a-z_]+$/);
}

export function expectDeclaredResponse(route, { status, body, text }) {
  expect(Object.keys(route.responses), text).toContain(String(status));
  // Parsing removes undeclared fields, so equality shows that there are none.
  expect(body).toEqual(route.responses[status].parse(body));
}
