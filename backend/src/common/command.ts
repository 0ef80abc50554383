import { connectDatabase, type Database } from "./database";
import { createLogger } from "./logger";
import { installCrashHandler } from "./process";
import { coreSettings, parseSettings } from "./settings";

/**
 * Runs an operator command on the database at `DATABASE_URL`. `run` resolves to the exit code. The
 * log goes to standard error, so that standard output holds only the command's result.
 */
export async function runDatabaseCommand(run: (db: Database) => Promise<number>): Promise<void> {
  const logger = createLogger(process.stderr);
  installCrashHandler(logger);
  const { DATABASE_URL } = parseSettings({ DATABASE_URL: coreSettings.DATABASE_URL }, process.env);
  const db = connectDatabase(DATABASE_URL, logger);
  process.exitCode = await run(db);
  await db.$client.end();
}
