import type { RouteDefinition } from "@tsuzuri/shared";

const RESPONSE_TIMEOUT_MS = 30_000;

export interface RawRequest {
  url?: string;
  token?: string;
  headers?: Record<string, string>;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: object;
}

function encodeUrlValue(value: unknown) {
  const text = typeof value === "string" ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed());
}

function buildUrl(apiUrl: string, route: RouteDefinition, { params = {}, query = {} }: RawRequest) {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeUrlValue(params[name]));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
  );
  return `${apiUrl}${path}?${pairs.join("&")}`;
}

/** Sends `request` without the typed client, so that it can be invalid. */
export async function sendRequest(
  { apiUrl }: { apiUrl: string },
  route: RouteDefinition,
  request: RawRequest,
) {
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
