/**
 * Never call `destroy()` on a session or a stream in reaction to a response. That code runs inside
 * nghttp2's receive callback, where Node frees the stream that is being read and the process aborts.
 * `@parse/node-apn` does so after a 500, which is why it is not used.
 */
import { connect, type OutgoingHttpHeaders } from "node:http2";

const REQUEST_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 60_000;

export interface Http2Response {
  /** 0 if the connection failed or timed out before a complete response. */
  status: number;
  body: string;
}

export interface Http2Connection {
  isOpen(): boolean;
  sendRequest(headers: OutgoingHttpHeaders, body: string): Promise<Http2Response>;
  /** Lets requests in progress finish. */
  close(): void;
}

/** `certificateAuthority` replaces the system's trusted roots. */
export function openHttp2Connection(
  origin: string,
  certificateAuthority?: string,
): Http2Connection {
  const session = connect(origin, { ca: certificateAuthority }, (_session, socket) => {
    socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS);
  });
  // Each open stream reports the same error.
  session.on("error", () => undefined);

  return {
    isOpen: () => !session.closed && !session.destroyed,
    sendRequest(headers, body) {
      const response = { status: 0, body: "" };
      return new Promise((resolve) => {
        session
          .request(headers, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
          .setEncoding("utf8")
          .on("response", (responseHeaders) => (response.status = responseHeaders[":status"] ?? 0))
          .on("data", (chunk: string) => (response.body += chunk))
          .on("error", () => (response.status = 0))
          .on("close", () => resolve(response))
          .end(body);
      });
    },
    close: () => session.close(),
  };
}
