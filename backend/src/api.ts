/** The production entry of the API. */
import { createServer } from "node:http";
import { createApiApp } from "./api-app";
import { apiSettings } from "./api-settings";
import { loadDictionary } from "./categories/categorizer/dictionary";
import { systemClock } from "./common/clock";
import { connectDatabase } from "./common/database";
import { requireHttps } from "./common/http-middleware";
import { startHttpServer } from "./common/http-server";
import { migrateDatabase } from "./common/migrate";
import { runProcess } from "./common/process";
import { parseSettings } from "./common/settings";
import { loadSiteProfiles } from "./connectors/profiles/loading";
import { createInstitutionCatalog } from "./institutions/catalog";
import { APPLE_ROOT_FINGERPRINT, createStoreClients } from "./subscriptions/stores";

const DRAIN_TIMEOUT_MS = 25_000;
/** Longer than the usual 60 s of proxies, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

await runProcess(async (logger) => {
  const settings = parseSettings(apiSettings, process.env);
  const profiles = loadSiteProfiles(settings.SITE_PROFILES_DIRECTORY);
  const db = connectDatabase(settings.DATABASE_URL, logger, settings.DATABASE_POOL_SIZE);
  await migrateDatabase(db);
  loadDictionary();

  const app = createApiApp({
    db,
    logger,
    clock: systemClock,
    serviceInfo: {
      operatorName: settings.OPERATOR_NAME,
      partnerBankName: settings.PARTNER_BANK_NAME,
    },
    supportEmail: settings.SUPPORT_EMAIL,
    partnerSettings: settings,
    catalog: createInstitutionCatalog({
      partnerInstitutionId: settings.PARTNER_INSTITUTION_ID,
      findLoginIdField: (institutionId) => profiles.get(institutionId)?.loginIdField,
    }),
    sealingKeys: settings,
    stores: createStoreClients(settings, {
      clock: systemClock,
      fetch,
      appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
    }),
    transportPolicy: requireHttps,
    trustedProxies: settings.TRUSTED_PROXIES,
  });
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const server = await startHttpServer(httpServer, {
    host: settings.HOST,
    port: settings.PORT,
    drainTimeoutMs: DRAIN_TIMEOUT_MS,
  });
  logger.info("api_started", { port: server.port });

  return {
    async stop() {
      await server.stop();
      await db.$client.end();
    },
  };
});
