import { setTimeout as sleep } from "node:timers/promises";

const TIMEOUT_MS = 90_000;
/** Keeps a condition that calls the API below the rate limit for one user. */
const INTERVAL_MS = 100;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition still false after ${TIMEOUT_MS} ms: ${isSatisfied}`);
    }
    await sleep(INTERVAL_MS);
  }
}
