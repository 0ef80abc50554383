import { listenOnLoopback, LOOPBACK_ADDRESS } from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { createServer, request as sendRequest } from "node:http";

/** Forwards each request to `apiUrl` with the header that a TLS-terminating proxy adds. */
export async function startForwardingProxy(apiUrl: string) {
  const server = createServer((request, response) => {
    const headers = { ...request.headers, "x-forwarded-proto": "https" };
    const upstream = sendRequest(apiUrl + request.url, { method: request.method, headers });
    upstream.on("response", (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    upstream.on("error", () => response.destroy());
    request.pipe(upstream);
  });
  const { port, stop } = await listenOnLoopback(server);
  return { apiUrl: `http://${LOOPBACK_ADDRESS}:${port}`, stop };
}
