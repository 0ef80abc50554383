import { startBankStandIn } from "./bank";
import { startOfferImageStandIn } from "./offer-images";
import { startPushStandIn } from "./push";
import { startSmtpStandIn } from "./smtp";
import type { StandInContext } from "./stand-in";
import { startStoresStandIn } from "./stores";

export async function startStandIns(context: StandInContext) {
  return {
    bank: await startBankStandIn(context),
    offerImages: await startOfferImageStandIn(),
    push: await startPushStandIn(context),
    smtp: await startSmtpStandIn(context),
    stores: await startStoresStandIn(context),
  };
}
export type StandIns = Awaited<ReturnType<typeof startStandIns>>;

/** How to reach the stand-ins. Plain JSON, so that it can be passed to another process. */
export function getStandInEndpoints(standIns: StandIns, { tls }: StandInContext) {
  return {
    certificateAuthority: tls.cert,
    bankOrigins: standIns.bank.origins,
    offerImageOrigin: standIns.offerImages.origin,
    ...standIns.push.endpoints,
    smtp: standIns.smtp.settings,
    supportEmail: "support@tsuzuri.example",
    stores: standIns.stores.endpoint,
  };
}
export type StandInEndpoints = ReturnType<typeof getStandInEndpoints>;
