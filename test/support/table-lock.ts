import pg from "pg";
import { onTestFinished } from "vitest";
import { waitUntil } from "./polling";

export const LOCK_APPLICATION_NAME = "table_lock";

/** Blocks every write to `tableName`, so that a test can act while a transaction is half done. */
export async function lockTable({ databaseUrl }: { databaseUrl: string }, tableName: string) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    application_name: LOCK_APPLICATION_NAME,
  });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);

  /** Includes a write that waits for a lock held by a blocked one. */
  async function countBlockedWrites(): Promise<number> {
    const { rows } = await client.query(`
      with waiting as (select pid, pg_blocking_pids(pid) as blockers from pg_locks where not granted)
      select from waiting where blockers && (
        pg_backend_pid() || array(select pid from waiting where pg_backend_pid() = any(blockers))
      )`);
    return rows.length;
  }

  return {
    waitForBlockedWrites: (count = 1) =>
      waitUntil(async () => (await countBlockedWrites()) >= count),
    release: () => client.end(),
  };
}
