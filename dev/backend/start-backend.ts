/** `npm run dev:backend`: API, worker and empty stand-ins, logging to standard output. */
import { loadDictionary } from "@tsuzuri/backend/categories/categorizer/dictionary";
import { createLogger } from "@tsuzuri/backend/common/logger";
import { ensureDatabase } from "./database-setup";
import { startDevBackend } from "./dev-backend";
import { readDevSettings, runDevProcess } from "./dev-process";
import { transientStateStore } from "./state-store";

await runDevProcess(async () => {
  const settings = readDevSettings();
  const logger = createLogger();
  await ensureDatabase(settings.databaseUrl);
  loadDictionary();
  const backend = await startDevBackend({ ...settings, logger, state: transientStateStore });
  logger.info("api_started", { port: new URL(backend.apiUrl).port });
  return backend;
});
