import { createLogger, describeError, type Logger } from "./logger";
import { SettingsError } from "./settings";

export interface Stoppable {
  stop(): Promise<void>;
}

/** Replaces Node's handler, which prints the error's message and properties, user data included. */
export function installCrashHandler(logger: Logger): void {
  process.on("uncaughtException", (error) => {
    if (error instanceof SettingsError) process.stderr.write(`${error.message}\n`);
    else logger.error("process_failed", describeError(error));
    process.exit(1);
  });
}

/** Runs a production process: starts it, logs a crash safely, and stops it on SIGTERM or SIGINT. */
export async function runProcess(start: (logger: Logger) => Promise<Stoppable>): Promise<void> {
  const logger = createLogger();
  installCrashHandler(logger);
  const service = await start(logger);
  // The listeners stay: a supervisor can deliver one stop request as several signals.
  const stopSignal = await new Promise<string>((resolve) => {
    for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, resolve);
  });
  logger.info("process_stopping", { reason: stopSignal });
  await service.stop();
  process.exit(0);
}
