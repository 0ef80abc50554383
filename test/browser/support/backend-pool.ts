import { startTestBackend, TEST_START_TIME, type TestBackend } from "../../support/backend";

const MAX_CLOCK_DRIFT_MS = 3_600_000;

/** Reuses one backend for a worker's tests, and replaces it once its clock has moved too far. */
export function createBackendPool() {
  let backend: TestBackend | undefined;

  async function stop(): Promise<void> {
    await backend?.stop();
    backend = undefined;
  }

  async function acquireBackend(): Promise<TestBackend> {
    const clockDriftMs = backend ? backend.clock.now().getTime() - TEST_START_TIME.getTime() : 0;
    if (clockDriftMs > MAX_CLOCK_DRIFT_MS) await stop();
    backend ??= await startTestBackend({ startTime: TEST_START_TIME });
    return backend;
  }

  return { acquireBackend, stop };
}
