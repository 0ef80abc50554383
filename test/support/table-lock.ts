import pg from "pg";
import { onTestFinished } from "vitest";
import { waitUntil } from "./polling";

/** Blocks every write to `tableName`, so that a test can act while a transaction is half done. */
export async function lockTable({ databaseUrl }: { databaseUrl: string }, tableName: string) {
  const client = new pg.Client(databaseUrl);
  // A test that cuts every connection cuts this one too.
  client.on("error", () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);

  async function countBlockedWrites(): Promise<number> {
    const { rows } = await client.query(
      "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
    );
    return rows.length;
  }

  return {
    waitForBlockedWrites: (count = 1) =>
      waitUntil(async () => (await countBlockedWrites()) >= count),
    release: () => client.end(),
  };
}
