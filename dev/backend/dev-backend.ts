import { Router } from "express";
import { z } from "zod";
import { startControlServer } from "./control-server";
import { startDevApi } from "./dev-api";
import { startDevServices, type DevServiceOptions } from "./dev-services";
import { startDevWorker } from "./dev-worker";
import { runDueWork, waitForRunnableJobs } from "./due-work";
import { LOOPBACK_ADDRESS } from "./stand-ins/stand-in";

export interface DevBackendOptions extends DevServiceOptions {
  apiPort: number;
  controlPort: number;
}

const clockJumpSchema = z.object({ advanceSeconds: z.number().min(0).max(1e10) });

/** Starts the real API and worker in this process, with the stand-ins and their controls. */
export async function startDevBackend(options: DevBackendOptions) {
  const services = await startDevServices(options);
  const { core, standIns, endpoints } = services;
  const worker = startDevWorker(core, endpoints);

  /** Moves the clock and resolves once all work that is due has run. */
  async function advanceClock(seconds: number): Promise<void> {
    core.clock.advance(seconds);
    await runDueWork(core, worker.sweeps);
  }

  const controls = Router();
  controls.post("/clock", async (request, response) => {
    const { advanceSeconds } = clockJumpSchema.parse(request.body);
    // Queued jobs finish first, or the jump would expire a code or a push that is being sent.
    await waitForRunnableJobs(core);
    await advanceClock(advanceSeconds);
    response.json({ now: core.clock.now() });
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
    state: options.state,
    standIns,
    endpoints,
    sweeps: worker.sweeps,
    advanceClock,
    async stop() {
      for (const service of [api, controlServer, worker, services]) await service.stop();
    },
  };
}
export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
