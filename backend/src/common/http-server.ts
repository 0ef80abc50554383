import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { Stoppable } from "./process";

const IDLE_CHECK_INTERVAL_MS = 100;

interface ListenOptions {
  /** 0 takes a free port. */
  port: number;
  host: string;
  /** How long `stop` lets requests in progress finish. */
  drainTimeoutMs: number;
}

export async function startHttpServer(
  server: Server,
  options: ListenOptions,
): Promise<Stoppable & { port: number }> {
  await once(server.listen(options.port, options.host), "listening");
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const timer = setTimeout(() => server.closeAllConnections(), options.drainTimeoutMs);
      // `close` ends only the keep-alive connections that are idle when it is called.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      await once(server.close(), "close");
      clearInterval(idleCheck);
      clearTimeout(timer);
    },
  };
}
