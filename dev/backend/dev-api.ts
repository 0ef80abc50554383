import { createApiApp } from "@tsuzuri/backend/api-app";
import type { CoreServices } from "@tsuzuri/backend/common/services";
import { createInstitutionCatalog } from "@tsuzuri/backend/institutions/catalog";
import cors from "cors";
import { createServer } from "node:http";
import { devPartnerKey, devSealingKeys } from "./dev-keys";
import type { StandInEndpoints } from "./stand-ins";
import { FICTIONAL_INSTITUTIONS, PARTNER_BANK } from "./stand-ins/bank/institutions";
import { createDevSiteProfiles } from "./stand-ins/bank/profiles";
import { listenOnLoopback } from "./stand-ins/stand-in";
import { createDevStoreClients } from "./stand-ins/stores";

/** The browser build is served from another loopback port than the API and the controls. */
export const allowLoopbackOrigins = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  maxAge: 7200,
});

/** Starts the real API over plain HTTP on loopback, wired to the stand-ins. */
export function startDevApi(core: CoreServices, endpoints: StandInEndpoints, port: number) {
  const profiles = createDevSiteProfiles(endpoints.bankOrigins);
  const app = createApiApp({
    ...core,
    serviceInfo: { operatorName: "つづり株式会社", partnerBankName: PARTNER_BANK.name },
    supportEmail: endpoints.supportEmail,
    partnerSettings: {
      PARTNER_API_KEY: devPartnerKey,
      OFFER_IMAGE_ORIGIN: endpoints.offerImageOrigin,
    },
    catalog: createInstitutionCatalog({
      partnerInstitutionId: PARTNER_BANK.id,
      extraInstitutions: FICTIONAL_INSTITUTIONS,
      findLoginIdField: (institutionId) => profiles.get(institutionId)?.loginIdField,
    }),
    sealingKeys: devSealingKeys,
    stores: createDevStoreClients(endpoints.stores, core.clock),
    transportPolicy: allowLoopbackOrigins,
    trustedProxies: [],
  });
  return listenOnLoopback(createServer(app), port);
}
