import { sql } from "drizzle-orm";
import { definePreparedQuery, type DatabaseTransaction } from "./database";

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({})
    .from(sql`pg_advisory_xact_lock(hashtextextended(${sql.placeholder("key")}, 0))`)
    .prepare("acquire_advisory_lock"),
);

/** Waits until no other transaction holds `key`, and holds it until `tx` ends. */
export async function acquireAdvisoryLock(tx: DatabaseTransaction, key: string): Promise<void> {
  await getLockQuery(tx).execute({ key });
}
