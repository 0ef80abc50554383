import { createLogger, describeError, type Logger } from "./logger";
import { SettingsError } from "./settings";

export interface Stoppable {
  stop(): Promise<void>;
}

/** Runs a production process: starts it, logs a crash safely, and stops it on SIGTERM or SIGINT. */
export async function runProcess(start: (logger: Logger) => Promise<Stoppable>): Promise<void> {
  const logger = createLogger();
  function exitWithError(error: unknown): never {
    if (error instanceof SettingsError) process.stderr.write(`${error.message}\n`);
    else logger.error("process_failed", describeError(error));
    process.exit(1);
  }
  // Node's default handler prints the error's message and properties, which can hold user data.
  process.on("uncaughtException", exitWithError);

  const service = await start(logger).catch(exitWithError);
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.once(signal, () => {
      logger.info("process_stopping", { reason: signal });
      service.stop().then(() => process.exit(0), exitWithError);
    });
  }
}
