import type { ParsedRouteInput, RouteDefinition, RouteResponse } from "@tsuzuri/shared";
import express, { type Express, type Request, type RequestHandler } from "express";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { HttpError } from "./http-error";

const MAX_JSON_BYTES = 100_000;

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Verifies a bearer token, or throws a 401. */
export type Authenticator = (token: string | undefined) => Promise<Caller | undefined>;
type Authenticators = Partial<Record<RouteDefinition["access"], Authenticator>>;

type RouteRequest<Route extends RouteDefinition> = ParsedRouteInput<Route> &
  (Route["access"] extends "user" ? Caller : unknown) & {
    ipAddress: string;
    headers: Request["headers"];
  };

interface RouteResult {
  status: 200 | 201 | 202 | 204;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A route with a `responseMediaType` may stream its text. */
type StreamedResponse<Route extends RouteDefinition> = Route extends { responseMediaType: string }
  ? { status: 200; body: Readable }
  : never;

type TypedResult<Route extends RouteDefinition> = (RouteResponse<Route> | StreamedResponse<Route>) &
  Omit<RouteResult, "body">;

export interface RouteImplementation {
  route: RouteDefinition;
  handle(request: object): RouteResult | Promise<RouteResult>;
}

/** Binds a handler to an entry of the route table, which types its input and its result. */
export function implementRoute<Route extends RouteDefinition>(
  route: Route,
  handle: (request: RouteRequest<Route>) => TypedResult<Route> | Promise<TypedResult<Route>>,
): RouteImplementation {
  return { route, handle };
}

/** `?month=&q=` means the same as leaving both out. */
function omitEmptyValues(query: Request["query"]) {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));
}

function parseRequestPart(
  route: RouteDefinition,
  request: Request,
  part: "params" | "query" | "body",
) {
  const input: unknown = part === "query" ? omitEmptyValues(request.query) : request[part];
  const result = route[part]?.safeParse(input);
  if (!result?.error) return result?.data;
  // An id that is malformed names nothing, like an id that is unknown.
  if (part === "params") throw new HttpError(404, "not_found", "Resource not found.");
  const issue = result.error.issues[0];
  const field = issue?.path.join(".") || part;
  // A refinement chooses its own error code through `params: { code }`.
  const customCode = issue?.code === "custom" ? (issue.params?.code as string) : undefined;
  // zod's own message would echo the client's key.
  const reason = issue?.code === "unrecognized_keys" ? "Contains an unknown field" : issue?.message;
  throw new HttpError(400, customCode ?? "invalid_input", `${field}: ${reason}`, { field });
}

function createAuthentication(authenticate: Authenticator | undefined): RequestHandler {
  if (!authenticate) throw new Error("A protected route has no authenticator for its access.");
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    response.locals.caller = await authenticate(token);
    next();
  };
}

function createRouteHandler(implementation: RouteImplementation): RequestHandler {
  const { route } = implementation;
  return async (request, response) => {
    const result = await implementation.handle({
      params: parseRequestPart(route, request, "params"),
      query: parseRequestPart(route, request, "query"),
      body: parseRequestPart(route, request, "body"),
      ipAddress: request.ip ?? "",
      headers: request.headers,
      ...(response.locals.caller as Caller | undefined),
    });
    response.status(result.status).set(result.headers ?? {});
    if (route.responseMediaType) response.type(route.responseMediaType);
    if (result.body instanceof Readable) await pipeline(result.body, response);
    else if (route.responseMediaType) response.send(result.body);
    else response.json(result.body);
  };
}

/** Authentication runs before the body is read, so an anonymous client cannot upload. */
export function mountRoutes(
  app: Express,
  implementations: RouteImplementation[],
  authenticators: Authenticators,
): void {
  for (const implementation of implementations) {
    const { method, path, access, body, maxUploadBytes } = implementation.route;
    const handlers: RequestHandler[] = [];
    if (access !== "public") handlers.push(createAuthentication(authenticators[access]));
    if (maxUploadBytes) handlers.push(express.raw({ limit: maxUploadBytes, inflate: false }));
    else if (body) handlers.push(express.json({ limit: MAX_JSON_BYTES, inflate: false }));
    app[method](path, ...handlers, createRouteHandler(implementation));
  }
}
