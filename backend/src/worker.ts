/** The production entry of the worker. */
import { loadDictionary } from "./categories/categorizer/dictionary";
import { systemClock } from "./common/clock";
import { connectDatabase } from "./common/database";
import { createSmtpTransport } from "./common/mail";
import { migrateDatabase } from "./common/migrate";
import { runProcess } from "./common/process";
import { parseSettings } from "./common/settings";
import { loadSiteProfiles } from "./connectors/profiles/loading";
import { createSiteConnector } from "./connectors/site-connector";
import { createVault } from "./credentials/worker/vault";
import { createApnsGateway } from "./notifications/worker/apns";
import { createFcmGateway } from "./notifications/worker/fcm";
import { APPLE_ROOT_FINGERPRINT, createStoreClients } from "./subscriptions/stores";
import { startWorker } from "./worker-app";
import { workerSettings } from "./worker-settings";

await runProcess(async (logger) => {
  const settings = parseSettings(workerSettings, process.env);
  const profiles = loadSiteProfiles(settings.SITE_PROFILES_DIRECTORY);
  const db = connectDatabase(settings.DATABASE_URL, logger, settings.DATABASE_POOL_SIZE);
  await migrateDatabase(db);
  loadDictionary();

  const mail = createSmtpTransport(settings);
  const apns = createApnsGateway(settings);
  const connector = createSiteConnector({ profiles });
  const worker = startWorker({
    db,
    logger,
    clock: systemClock,
    databaseUrl: settings.DATABASE_URL,
    mail,
    supportEmail: settings.SUPPORT_EMAIL,
    pushGateways: { ios: apns, android: createFcmGateway(settings, systemClock) },
    connector,
    vault: createVault(settings),
    stores: createStoreClients(settings, {
      clock: systemClock,
      fetch,
      appleRootFingerprint: APPLE_ROOT_FINGERPRINT,
    }),
  });
  logger.info("worker_started");

  return {
    async stop() {
      await worker.stop();
      await connector.stop();
      apns.close();
      mail.close();
      await db.$client.end();
    },
  };
});
