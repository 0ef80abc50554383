/** `npm run dev`: API, worker, stand-ins, demo households and the app in the browser. */
import { createLogger } from "@tsuzuri/backend/common/logger";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { ensureDatabase } from "./database-setup";
import { createDemoControls } from "./demo/controls";
import { seedDemoData } from "./demo/seed";
import { startDevBackend } from "./dev-backend";
import { readDevSettings, runDevProcess } from "./dev-process";
import { createFileStateStore } from "./state-store";
import { startWebApp } from "./web-app";

await runDevProcess(async () => {
  const settings = readDevSettings();
  // State belongs to one database, so dropping the database also resets the stand-ins.
  const databaseOid = await ensureDatabase(settings.databaseUrl);
  const stateDirectory = path.resolve(import.meta.dirname, "../.state", databaseOid);
  const state = createFileStateStore(stateDirectory);
  const logger = createLogger(createWriteStream(path.join(stateDirectory, "backend.log")));

  const backend = await startDevBackend({ ...settings, state, logger });
  backend.controls.use(createDemoControls(backend));
  console.log("Building the app. The first start takes about a minute.");
  const [appUrl] = await Promise.all([
    startWebApp({ ...backend, logFilePath: path.join(stateDirectory, "metro.log") }),
    seedDemoData(backend),
  ]);

  console.log(`Logs are in ${path.relative(".", stateDirectory)}. Ctrl-C stops everything.`);
  console.log(`\nTsuzuri is ready: ${appUrl}`);
  return backend;
});
