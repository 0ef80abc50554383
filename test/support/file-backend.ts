import { afterAll } from "vitest";
import { startTestBackend } from "./backend";

/** 2027-01-07 12:00 in Tokyo. Fixed, so that literal dates in tests never leave the free history. */
const TEST_START_TIME = new Date("2027-01-07T03:00:00Z");

/** Starts one backend for the calling test file, and stops it after the file's last test. */
export async function startFileBackend(startTime = TEST_START_TIME) {
  const backend = await startTestBackend({ startTime });
  afterAll(() => backend.stop());
  return backend;
}
