/** The entry of an API or a worker that a test can kill. See `spawnService`. */
import { connectDatabase } from "@tsuzuri/backend/common/database";
import { runProcess } from "@tsuzuri/backend/common/process";
import { createAdjustableClock } from "@tsuzuri/dev-backend/adjustable-clock";
import { startDevApi } from "@tsuzuri/dev-backend/dev-api";
import { startDevWorker } from "@tsuzuri/dev-backend/dev-worker";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";

const options = JSON.parse(process.argv[2] ?? "");
const { role, databaseUrl, endpoints, clockOffsetMs, heartbeatTimeoutMs, poolSize } = options;

process.on("disconnect", () => process.exit(1));

await runProcess(async (logger) => {
  const clock = createAdjustableClock(transientStateStore, new Date(Date.now() + clockOffsetMs));
  process.on("message", (seconds: number) => clock.advance(seconds));
  const db = connectDatabase(databaseUrl, logger, poolSize);
  const core = { db, clock, logger, databaseUrl, heartbeatTimeoutMs };
  const service =
    role === "api" ? await startDevApi(core, endpoints, 0) : startDevWorker(core, endpoints);
  process.send?.({ port: "port" in service ? service.port : null });
  return service;
});
