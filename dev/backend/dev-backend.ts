import { connectDatabase } from "@tsuzuri/backend/common/database";
import type { Logger } from "@tsuzuri/backend/common/logger";
import { migrateDatabase } from "@tsuzuri/backend/common/migrate";
import { Router } from "express";
import { z } from "zod";
import { createAdjustableClock } from "./adjustable-clock";
import { startControlServer } from "./control-server";
import { startDevApi } from "./dev-api";
import { startDevWorker } from "./dev-worker";
import { runDueWork, waitForRunnableJobs } from "./due-work";
import { getStandInEndpoints, startStandIns } from "./stand-ins";
import { createLoopbackTlsIdentity, LOOPBACK_ADDRESS } from "./stand-ins/stand-in";
import type { StateStore } from "./state-store";

export interface DevBackendOptions {
  /** The database must exist. It is migrated here. */
  databaseUrl: string;
  apiPort: number;
  controlPort: number;
  state: StateStore;
  logger: Logger;
  startTime?: Date;
}

const clockJumpSchema = z.object({ advanceSeconds: z.number().min(0).max(1e10) });

/** Starts the real API and worker in this process, with the stand-ins and their controls. */
export async function startDevBackend(options: DevBackendOptions) {
  const { databaseUrl, state, logger } = options;
  const db = connectDatabase(databaseUrl, logger);
  await migrateDatabase(db);
  const clock = createAdjustableClock(state, options.startTime);
  const core = { db, clock, logger, databaseUrl };

  const standInContext = { clock, state, tls: await createLoopbackTlsIdentity() };
  const standIns = await startStandIns(standInContext);
  const endpoints = getStandInEndpoints(standIns, standInContext);
  const worker = startDevWorker(core, endpoints);

  /** Moves the clock and resolves once all work that is due has run. */
  async function advanceClock(seconds: number): Promise<void> {
    clock.advance(seconds);
    await runDueWork(core, worker.sweeps);
  }

  const controls = Router();
  controls.post("/clock", async (request, response) => {
    const { advanceSeconds } = clockJumpSchema.parse(request.body);
    // Queued jobs finish first, or the jump would expire a code or a push that is being sent.
    await waitForRunnableJobs(core);
    await advanceClock(advanceSeconds);
    response.json({ now: clock.now() });
  });
  const standInControls = Object.values(standIns).map((standIn) => standIn.controls);
  const controlServer = await startControlServer(
    [controls, ...standInControls],
    options.controlPort,
  );
  // Started last, so that a 200 from /health means that everything is ready.
  const api = await startDevApi(core, endpoints, options.apiPort);
  const apiUrl = `http://${LOOPBACK_ADDRESS}:${api.port}`;
  standIns.stores.setWebhookOrigin(apiUrl);

  return {
    ...core,
    apiUrl,
    controlUrl: `http://${LOOPBACK_ADDRESS}:${controlServer.port}`,
    controls,
    state,
    standIns,
    endpoints,
    sweeps: worker.sweeps,
    advanceClock,
    async stop() {
      for (const service of [api, controlServer, worker, ...Object.values(standIns)]) {
        await service.stop();
      }
      await db.$client.end();
    },
  };
}
export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
