/** The entry of a worker that a test can kill. See `spawnWorker`. */
import { connectDatabase } from "@tsuzuri/backend/common/database";
import { runProcess } from "@tsuzuri/backend/common/process";
import { createAdjustableClock } from "@tsuzuri/dev-backend/adjustable-clock";
import { startDevWorker } from "@tsuzuri/dev-backend/dev-worker";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";

const { databaseUrl, endpoints, clockOffsetMs, heartbeatTimeoutMs } = JSON.parse(
  process.argv[2] ?? "",
);

process.on("disconnect", () => process.exit(1));

await runProcess(async (logger) => {
  const clock = createAdjustableClock(transientStateStore, new Date(Date.now() + clockOffsetMs));
  process.on("message", (seconds: number) => clock.advance(seconds));
  const db = connectDatabase(databaseUrl, logger);
  const worker = startDevWorker({ db, clock, logger, databaseUrl, heartbeatTimeoutMs }, endpoints);
  process.send?.("started");
  return worker;
});
