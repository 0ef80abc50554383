import { sql } from "drizzle-orm";
import type { DatabaseTransaction } from "./database";

/** Waits until no other transaction holds `key`, and holds it until `tx` ends. */
export async function acquireAdvisoryLock(tx: DatabaseTransaction, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
