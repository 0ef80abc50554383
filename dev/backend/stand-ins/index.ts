import { startSmtpStandIn } from "./smtp";
import type { StandInContext } from "./stand-in";

export async function startStandIns(context: StandInContext) {
  return {
    smtp: await startSmtpStandIn(context),
  };
}
export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** How to reach the stand-ins. Plain JSON, so that it can be passed to another process. */
export function getStandInEndpoints(standIns: StandIns, { tls }: StandInContext) {
  return {
    certificateAuthority: tls.cert,
    smtp: standIns.smtp.settings,
  };
}
export type StandInEndpoints = ReturnType<typeof getStandInEndpoints>;
