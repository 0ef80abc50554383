import type { Stoppable } from "@tsuzuri/backend/common/process";
import { parseSettings, portSetting, SettingsError } from "@tsuzuri/backend/common/settings";
import { getDevDatabaseUrl, SetupError } from "./database-setup";

export function readDevSettings() {
  const settings = parseSettings(
    { PORT: portSetting.default(4000), STAND_INS_PORT: portSetting.default(4100) },
    process.env,
  );
  return {
    databaseUrl: getDevDatabaseUrl(),
    apiPort: settings.PORT,
    controlPort: settings.STAND_INS_PORT,
  };
}

function exitWithError(error: unknown): never {
  const { code, port } = error as { code?: string; port?: number };
  if (code === "EADDRINUSE") {
    console.error(`Port ${port} is in use. Set PORT and STAND_INS_PORT to free ports.`);
  } else {
    console.error(
      error instanceof SetupError || error instanceof SettingsError ? error.message : error,
    );
  }
  process.exit(1);
}

/** Starts a dev command, prints a fixable problem as one line, and stops on SIGTERM or Ctrl-C. */
export async function runDevProcess(start: () => Promise<Stoppable>): Promise<void> {
  // The listeners stay: npm forwards the terminal's signal, so one Ctrl-C can arrive twice.
  const stopSignal = new Promise<undefined>((resolve) => {
    for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => resolve(undefined));
  });
  const service = await Promise.race([start().catch(exitWithError), stopSignal]);
  await stopSignal;
  await service?.stop().catch(exitWithError);
  process.exit(0);
}
