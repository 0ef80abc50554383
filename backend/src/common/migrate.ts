import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Database } from "./database";
import { resolveBackendPath } from "./paths";

/** Applies pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('tsuzuri_migrations'))");
    await runMigrations({ pgPool: db.$client });
    await migrate(drizzle(client), { migrationsFolder: resolveBackendPath("migrations") });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
