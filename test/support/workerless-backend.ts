import { createLogger } from "@tsuzuri/backend/common/logger";
import { startDevApi } from "@tsuzuri/dev-backend/dev-api";
import { startDevServices } from "@tsuzuri/dev-backend/dev-services";
import { LOOPBACK_ADDRESS } from "@tsuzuri/dev-backend/stand-ins/stand-in";
import { transientStateStore } from "@tsuzuri/dev-backend/state-store";
import { fork } from "node:child_process";
import { once } from "node:events";
import { TEST_START_TIME } from "./backend";
import { createTestDatabase } from "./database";

interface ServiceOptions {
  heartbeatTimeoutMs?: number;
  poolSize?: number;
}

/** Lets a test with several processes fit a stock PostgreSQL's 100 connections. */
export const SMALL_POOL_SIZE = 3;
const OUTPUT_TAIL_LENGTH = 4000;

/** Starts the real API and the stand-ins on a database of their own. Jobs wait for a worker. */
export async function startWorkerlessBackend() {
  const database = await createTestDatabase();
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const services = await startDevServices({
    databaseUrl: database.url,
    state: transientStateStore,
    logger,
    startTime: TEST_START_TIME,
  });
  const { core, standIns, endpoints } = services;
  const api = await startDevApi(core, endpoints, 0);

  /** Starts an API or a worker in a child process, whose output is added to `logLines`. */
  function spawnService(role: "api" | "worker", serviceOptions: ServiceOptions) {
    const clockOffsetMs = core.clock.now().getTime() - Date.now();
    const options = {
      ...serviceOptions,
      role,
      databaseUrl: database.url,
      endpoints,
      clockOffsetMs,
    };
    const child = fork(new URL("service-process.ts", import.meta.url), [JSON.stringify(options)], {
      execArgv: ["--heap-growing-percent=50", "--import", "tsx"],
      silent: true,
    });
    let outputTail = "";
    for (const output of [child.stdout, child.stderr]) {
      output?.on("data", (chunk) => {
        logLines.push(String(chunk));
        outputTail = (outputTail + chunk).slice(-OUTPUT_TAIL_LENGTH);
      });
    }
    const exit = once(child, "close").then(([exitCode, signal]) => {
      if (child.killed) return;
      throw new Error(
        `The ${role} exited unexpectedly (exitCode ${exitCode}, signal ${signal}):\n${outputTail}`,
      );
    });
    return {
      pid: child.pid,
      started: once(child, "message"),
      /** Moves only this process's clock. */
      advanceClock: (seconds: number) => child.send(seconds),
      async kill(signal: NodeJS.Signals) {
        child.kill(signal);
        await exit;
      },
    };
  }

  return {
    ...core,
    apiUrl: `http://${LOOPBACK_ADDRESS}:${api.port}`,
    standIns,
    endpoints,
    logLines,
    spawnWorker: (options: ServiceOptions = {}) => spawnService("worker", options),
    async spawnApi(options: ServiceOptions = { poolSize: SMALL_POOL_SIZE }) {
      const { started, pid, kill } = spawnService("api", options);
      const [{ port }] = await started;
      return { apiUrl: `http://${LOOPBACK_ADDRESS}:${port}`, pid, kill };
    },
    async stop() {
      await api.stop();
      await services.stop();
      await database.drop();
    },
  };
}
export type WorkerlessBackend = Awaited<ReturnType<typeof startWorkerlessBackend>>;
