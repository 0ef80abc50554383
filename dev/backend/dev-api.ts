import { createApiApp } from "@tsuzuri/backend/api-app";
import type { CoreServices } from "@tsuzuri/backend/common/services";
import { createInstitutionCatalog } from "@tsuzuri/backend/institutions/catalog";
import cors from "cors";
import { createServer } from "node:http";
import type { StandInEndpoints } from "./stand-ins";
import { listenOnLoopback } from "./stand-ins/stand-in";

/** The browser build is served from another loopback port than the API and the controls. */
export const allowLoopbackOrigins = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  maxAge: 7200,
});

/** Starts the real API over plain HTTP on loopback, wired to the stand-ins. */
export function startDevApi(core: CoreServices, _endpoints: StandInEndpoints, port: number) {
  const app = createApiApp({
    ...core,
    serviceInfo: { operatorName: "つづり株式会社", partnerBankName: "みなも銀行" },
    catalog: createInstitutionCatalog({
      partnerInstitutionId: "minamo-bank",
      extraInstitutions: [
        { id: "minamo-bank", name: "みなも銀行", type: "bank", aliases: ["ミナモギンコウ"] },
      ],
      findLoginIdField: () => ({ label: { ja: "ログインID", en: "Login ID" } }),
    }),
    transportPolicy: allowLoopbackOrigins,
    trustedProxies: [],
  });
  return listenOnLoopback(createServer(app), port);
}
