import { afterAll } from "vitest";
import { startTestBackend, TEST_START_TIME } from "./backend";

/** Starts one backend for the calling test file, and stops it after the file's last test. */
export async function startFileBackend(startTime = TEST_START_TIME) {
  const backend = await startTestBackend({ startTime });
  afterAll(() => backend.stop());
  return backend;
}
