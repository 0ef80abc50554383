import type { JobRunner } from "@tsuzuri/backend/common/job-runner";
import type { WorkerServices } from "@tsuzuri/backend/worker-app";
import { startDevWorker } from "@tsuzuri/dev-backend/dev-worker";
import { runDueWork } from "@tsuzuri/dev-backend/due-work";
import { afterAll, expect, onTestFinished } from "vitest";
import type { createBankLogin } from "./bank";
import { startWorkerlessBackend } from "./workerless-backend";

/** Short, so that a killed worker's jobs are taken over within seconds. */
const TAKEOVER_TIMEOUT_MS = 2_000;
const WORKER_START_TIMEOUT_MS = 120_000;

/**
 * Starts the API and the stand-ins for the calling test file, with no worker. Each test starts the
 * workers that it needs, and they stop when the test ends.
 */
export async function startSplitBackend() {
  const backend = await startWorkerlessBackend();
  afterAll(() => backend.stop());
  const workers = new Set<JobRunner>();

  /** Starts a worker in this process. */
  function startWorker(overrides: Partial<WorkerServices> = {}) {
    const worker = startDevWorker(backend, backend.endpoints, overrides);
    workers.add(worker);
    async function stop() {
      if (workers.delete(worker)) await worker.stop();
    }
    onTestFinished(stop);
    return { stop };
  }

  /** Lets a child worker send `bank`'s password for a sync that is due, and kills it there. */
  async function killWorkerDuringLogin(bank: ReturnType<typeof createBankLogin>) {
    const { attempts } = bank.getAttempts();
    bank.update({ failure: "hang" });
    const worker = backend.spawnWorker();
    try {
      await expect
        .poll(() => bank.getAttempts().attempts, { timeout: WORKER_START_TIMEOUT_MS })
        .toBe(attempts + 1);
    } finally {
      await worker.kill("SIGKILL");
    }
    bank.update({ failure: null });
  }

  return {
    ...backend,
    startWorker,
    killWorkerDuringLogin,
    startTakeoverWorker: () => startWorker({ heartbeatTimeoutMs: TAKEOVER_TIMEOUT_MS }),
    /** Needs a running worker in this process. */
    async advanceClock(seconds: number) {
      backend.clock.advance(seconds);
      const sweeps = [...workers].flatMap((worker) => worker.sweeps);
      await runDueWork(backend, sweeps);
    },
  };
}
