import { setTimeout as sleep } from "node:timers/promises";
import { describeError, type Logger } from "./logger";
import type { Stoppable } from "./process";

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** Resolves to true when more work is waiting, which skips the interval. */
  run(stopSignal: AbortSignal): Promise<boolean>;
}

/** Runs `task` until stopped. Runs never overlap, and a failure is logged without ending them. */
export function startPeriodicTask(task: PeriodicTask, logger: Logger): Stoppable {
  const controller = new AbortController();
  const { signal } = controller;

  async function runUntilAborted(): Promise<void> {
    while (!signal.aborted) {
      const hasMoreWork = await task.run(signal).catch((error: unknown) => {
        logger.error("periodic_task_failed", { jobName: task.name, ...describeError(error) });
        return false;
      });
      if (!hasMoreWork) await sleep(task.intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilAborted();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
