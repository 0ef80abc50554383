import { createLogger } from "@tsuzuri/backend/common/logger";
import { startDevBackend } from "@tsuzuri/dev-backend/dev-backend";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";
import { createTestDatabase } from "./database";

/** 2027-01-07 12:00 in Tokyo. Fixed, so that literal dates in tests never leave the free history. */
export const TEST_START_TIME = new Date("2027-01-07T03:00:00Z");

interface TestBackendOptions {
  startTime?: Date;
  /** Fills the empty database before it is migrated. */
  loadDatabase?: (databaseUrl: string) => Promise<unknown>;
}

/**
 * Starts the real API and worker, with the stand-ins, on free ports and a database of their own.
 * Set `TEST_LOGS=1` to print the log.
 */
export async function startTestBackend({ startTime, loadDatabase }: TestBackendOptions = {}) {
  const database = await createTestDatabase();
  await loadDatabase?.(database.url);
  const logLines: string[] = [];
  const backend = await startDevBackend({
    databaseUrl: database.url,
    apiPort: 0,
    controlPort: 0,
    state: transientStateStore,
    logger: createLogger({
      write(line) {
        logLines.push(line);
        if (process.env.TEST_LOGS) process.stdout.write(line);
      },
    }),
    startTime,
  });

  return {
    ...backend,
    logLines,
    /** Calls a stand-in control route and returns its JSON body. */
    async sendControl<Result = unknown>(method: string, path: string, body?: unknown) {
      const response = await fetch(backend.controlUrl + path, {
        method,
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return (text ? JSON.parse(text) : undefined) as Result;
    },
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
