import type { Clock } from "@tsuzuri/backend/common/clock";
import { startHttpServer } from "@tsuzuri/backend/common/http-server";
import type { Stoppable } from "@tsuzuri/backend/common/process";
import type { Router } from "express";
import type { Server } from "node:http";
import { generate } from "selfsigned";
import type { StateStore } from "../state-store";

export const LOOPBACK_ADDRESS = "127.0.0.1";

export interface TlsIdentity {
  key: string;
  /** Self-signed, so clients take it as their certificate authority. */
  cert: string;
}

export interface StandInContext {
  clock: Clock;
  state: StateStore;
  tls: TlsIdentity;
}

export interface StandIn extends Stoppable {
  /** Mounted on the control server, which parses JSON bodies and answers 400 to a ZodError. */
  controls: Router;
}

export async function createLoopbackTlsIdentity(): Promise<TlsIdentity> {
  const identity = await generate([{ name: "commonName", value: "Tsuzuri stand-ins" }], {
    keyType: "ec",
    algorithm: "sha256",
    extensions: [
      {
        name: "subjectAltName",
        altNames: [
          { type: 2, value: "localhost" },
          { type: 7, ip: LOOPBACK_ADDRESS },
        ],
      },
    ],
  });
  return { key: identity.private, cert: identity.cert };
}

export function listenOnLoopback(server: Server, port = 0) {
  // After an event-loop stall, an idle timeout would close a connection that a client has reused.
  server.keepAliveTimeout = 0;
  return startHttpServer(server, { host: LOOPBACK_ADDRESS, port, drainTimeoutMs: 0 });
}
