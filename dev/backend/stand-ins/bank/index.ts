import express from "express";
import { createServer } from "node:https";
import { setTimeout as sleep } from "node:timers/promises";
import { listenOnLoopback, LOOPBACK_ADDRESS, type StandInContext } from "../stand-in";
import { createBankControls } from "./controls";
import { createLoginStore } from "./logins";
import type { BankOrigins } from "./profiles";
import { createSessionStore } from "./sessions";
import { createSiteServices } from "./site-services";
import { createHoshizoraSite } from "./sites/hoshizora";
import { createKomorebiSite } from "./sites/komorebi";
import { createSeseragiSite } from "./sites/seseragi";
import { createStandardSite } from "./sites/standard";

/** Starts the HTTPS websites that stand in for every institution. */
export async function startBankStandIn({ clock, state, tls }: StandInContext) {
  const logins = createLoginStore(state);
  const sessions = createSessionStore();
  const services = createSiteServices(logins, sessions, clock);

  const app = express();
  const startListener = () => listenOnLoopback(createServer(tls, app));
  const [primary, secondary] = await Promise.all([startListener(), startListener()]);
  const origins: BankOrigins = {
    primary: `https://${LOOPBACK_ADDRESS}:${primary.port}`,
    secondary: `https://${LOOPBACK_ADDRESS}:${secondary.port}`,
  };

  let replyDelayMs = 0;
  app.use(async (_request, _response, next) => {
    if (replyDelayMs > 0) await sleep(replyDelayMs);
    next();
  });
  app.use(express.text({ type: "application/x-www-form-urlencoded" }));
  app.use("/standard", createStandardSite(services));
  app.use("/komorebi", createKomorebiSite(services));
  app.use("/seseragi", createSeseragiSite(services, origins.secondary));
  app.use("/hoshizora", createHoshizoraSite(services));

  return {
    ...logins,
    origins,
    controls: createBankControls(logins, clock),
    /** Sessions that logged in and have not logged out. */
    countOpenSessions: (loginId: string) => sessions.countOpenSessions(loginId),
    /** Delays every reply of every site. */
    setReplyDelay(delayMs: number) {
      replyDelayMs = delayMs;
    },
    async stop() {
      await Promise.all([primary.stop(), secondary.stop()]);
    },
  };
}
export type BankStandIn = Awaited<ReturnType<typeof startBankStandIn>>;
