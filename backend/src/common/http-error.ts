import type { ErrorDetails } from "@tsuzuri/shared";

/** An error that is sent to the client. `message` and `details` must hold no secret. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

/** Also the answer for another user's resource, so that ids cannot be probed. */
export class NotFoundError extends HttpError {
  constructor(resourceName: string) {
    super(404, "not_found", `${resourceName} not found.`);
  }
}

/** Answered with a `Retry-After` header. */
export class TooManyRequestsError extends HttpError {
  constructor(code: string, retryAt: Date, now: Date) {
    const retryAfterSeconds = Math.max(1, Math.ceil((retryAt.getTime() - now.getTime()) / 1000));
    super(429, code, `Too many requests. Retry in ${retryAfterSeconds} seconds.`, {
      retryAfterSeconds,
    });
  }
}
