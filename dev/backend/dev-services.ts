import { connectDatabase } from "@tsuzuri/backend/common/database";
import type { Logger } from "@tsuzuri/backend/common/logger";
import { migrateDatabase } from "@tsuzuri/backend/common/migrate";
import { createAdjustableClock } from "./adjustable-clock";
import { getStandInEndpoints, startStandIns } from "./stand-ins";
import { createLoopbackTlsIdentity } from "./stand-ins/stand-in";
import type { StateStore } from "./state-store";

export interface DevServiceOptions {
  /** The database must exist. It is migrated here. */
  databaseUrl: string;
  state: StateStore;
  logger: Logger;
  startTime?: Date;
}

/** Starts what an API or a worker depends on: the database pool, the clock and the stand-ins. */
export async function startDevServices({
  databaseUrl,
  state,
  logger,
  startTime,
}: DevServiceOptions) {
  const db = connectDatabase(databaseUrl, logger);
  await migrateDatabase(db);
  const clock = createAdjustableClock(state, startTime);
  const standInContext = { clock, state, tls: await createLoopbackTlsIdentity() };
  const standIns = await startStandIns(standInContext);

  return {
    core: { db, clock, logger, databaseUrl },
    standIns,
    endpoints: getStandInEndpoints(standIns, standInContext),
    async stop() {
      for (const standIn of Object.values(standIns)) await standIn.stop();
      await db.$client.end();
    },
  };
}
