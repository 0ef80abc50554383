import type { ErrorBody, ErrorDetails } from "@tsuzuri/shared";

/**
 * The only error that the client throws. It has no `cause`, because an axios error holds the
 * request body, which can be a bank login.
 */
export class RequestFailure extends Error {
  override readonly name = "RequestFailure";
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The server's error code, or `network_error`, `timeout` or `unexpected_response`. */
  readonly code: string;
  /** A 429 has `retryAfterSeconds` here. */
  readonly details: ErrorDetails;

  constructor(status: number | null, error: ErrorBody["error"]) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.details = error.details ?? {};
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
