import { CookieJar } from "tough-cookie";
import type { Dispatcher } from "undici";
import { ConnectionError, SiteError } from "../errors";
import type { ConnectorLimits } from "../limits";

const USER_AGENT = "Mozilla/5.0 (compatible; Tsuzuri/1.0)";
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const BODY_PRESERVING_STATUSES = [307, 308];
const CONNECTION_ERROR_CODES = [
  "ECONNREFUSED",
  "ENOTFOUND",
  "EAI_AGAIN",
  "UND_ERR_CONNECT_TIMEOUT",
];

export interface SiteRequest {
  url: URL;
  /** URL-encoded. A request with a body is a POST, and one without is a GET. */
  body?: string;
  referrer?: URL;
}

export interface SiteReply {
  url: URL;
  status: number;
  headers: Dispatcher.ResponseData["headers"];
  bytes: Buffer;
}

interface HttpSessionOptions {
  dispatcher: Dispatcher;
  origins: string[];
  limits: ConnectorLimits;
}

/** Resolves an address that a page or a redirect gave. */
export function resolveUrl(reference: string, base: URL): URL {
  if (URL.canParse(reference, base.href)) return new URL(reference, base);
  throw new SiteError("untrusted_target", "The site gave a malformed URL");
}

/** Drops the original error, whose properties can hold the request or the reply. */
function toSiteError(error: unknown, signal: AbortSignal): SiteError {
  if (signal.aborted) return new SiteError("timeout", "The reply did not arrive in time");
  const { code = "unknown" } = error as NodeJS.ErrnoException;
  if (code === "UND_ERR_RES_EXCEEDED_MAX_SIZE") {
    return new SiteError("limit_exceeded", "The reply exceeds maxReplyBytes");
  }
  return CONNECTION_ERROR_CODES.includes(code)
    ? new ConnectionError("network_error", `The connection failed with code ${code}`)
    : new SiteError("network_error", `The request failed with code ${code}`);
}

/** Creates the HTTP client of one visit. It has its own cookies and reaches only `origins`. */
export function createHttpSession({ dispatcher, origins, limits }: HttpSessionOptions) {
  const cookieJar = new CookieJar();

  function assertTrustedUrl(url: URL): void {
    if (url.protocol !== "https:" || !origins.includes(url.origin)) {
      throw new SiteError(
        "untrusted_target",
        "A link, form or redirect leaves the profile's origins",
      );
    }
  }

  function buildHeaders({ url, body, referrer }: SiteRequest) {
    const isPost = body !== undefined;
    return {
      "user-agent": USER_AGENT,
      accept: "text/html,*/*;q=0.8",
      "accept-language": "ja",
      cookie: cookieJar.getCookieStringSync(url.href) || undefined,
      referer: referrer?.href,
      origin: isPost ? referrer?.origin : undefined,
      "content-type": isPost ? "application/x-www-form-urlencoded" : undefined,
    };
  }

  async function sendSingleRequest(request: SiteRequest, signal: AbortSignal): Promise<SiteReply> {
    const { url } = request;
    assertTrustedUrl(url);
    try {
      const { statusCode, headers, body } = await dispatcher.request({
        origin: url.origin,
        path: url.pathname + url.search,
        method: request.body === undefined ? "GET" : "POST",
        headers: buildHeaders(request),
        body: request.body,
        signal,
      });
      for (const cookie of [headers["set-cookie"] ?? []].flat()) {
        cookieJar.setCookieSync(cookie, url.href, { ignoreError: true });
      }
      return { url, status: statusCode, headers, bytes: Buffer.from(await body.arrayBuffer()) };
    } catch (error) {
      throw toSiteError(error, signal);
    }
  }

  async function followRedirects(firstReply: SiteReply, request: SiteRequest, signal: AbortSignal) {
    let reply = firstReply;
    let { body } = request;
    for (let redirectCount = 0; REDIRECT_STATUSES.includes(reply.status); redirectCount++) {
      const { location } = reply.headers;
      if (typeof location !== "string") break;
      if (redirectCount === limits.maxRedirects) {
        throw new SiteError("limit_exceeded", "The redirects exceed maxRedirects");
      }
      if (!BODY_PRESERVING_STATUSES.includes(reply.status)) body = undefined;
      const url = resolveUrl(location, reply.url);
      reply = await sendSingleRequest({ ...request, url, body }, signal);
    }
    return reply;
  }

  /** `timeoutMs` covers the redirects and the whole body. Nothing is retried. */
  async function sendRequest(request: SiteRequest, timeoutMs: number): Promise<SiteReply> {
    const signal = AbortSignal.timeout(timeoutMs);
    const reply = await sendSingleRequest(request, signal);
    try {
      return await followRedirects(reply, request, signal);
    } catch (error) {
      // The site did receive the original request.
      throw error instanceof ConnectionError
        ? new SiteError("network_error", error.message)
        : error;
    }
  }

  return { assertTrustedUrl, sendRequest };
}
