import { routes, type ErrorBody } from "@tsuzuri/shared";
import type { ErrorRequestHandler, RequestHandler } from "express";
import { HttpError } from "./http-error";
import { describeError, type Logger } from "./logger";

/** Load balancers probe these directly, without passing the TLS proxy. */
const HEALTH_PATHS: string[] = [routes.getReadiness.path, routes.getLiveness.path];

export const requireHttps: RequestHandler = (request, _response, next) => {
  if (!request.secure && !HEALTH_PATHS.includes(request.path)) {
    throw new HttpError(403, "https_required", "This API accepts HTTPS only.");
  }
  next();
};

/** Logs the route pattern, never the URL, whose query can hold search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      logger.info("request", {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}

/** Express's and body-parser's messages quote the request, so they are replaced by fixed ones. */
function toHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { status, limit, expose } = error as { status?: number; limit?: number; expose?: boolean };
  if (status === 413 && limit !== undefined) {
    return new HttpError(413, "request_too_large", `The request body exceeds ${limit} bytes.`, {
      maxBytes: limit,
    });
  }
  if (expose === true || error instanceof URIError) {
    return new HttpError(400, "malformed_request", "The request's URL or body cannot be parsed.");
  }
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    // A streamed body failed or was cancelled, and its connection is already closed.
    if (response.headersSent) {
      logger.warn("response_interrupted", describeError(error));
      return;
    }
    const httpError = toHttpError(error);
    if (!httpError) logger.error("request_failed", describeError(error));
    const { status, code, message, details } =
      httpError ?? new HttpError(500, "internal_error", "The request could not be completed.");
    if (details?.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
    response.status(status).json({ error: { code, message, details } } satisfies ErrorBody);
  };
}
