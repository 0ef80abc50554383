import type { Database } from "@tsuzuri/backend/common/database";
import { drizzle } from "drizzle-orm/node-postgres";

/** Returns the number of queries that `runQueries` makes through the database that it is given. */
export async function countQueries(
  backend: { db: Database },
  runQueries: (db: Database) => Promise<unknown>,
): Promise<number> {
  let queryCount = 0;
  const logger = { logQuery: () => queryCount++ };
  await runQueries(drizzle(backend.db.$client, { casing: "snake_case", logger }));
  return queryCount;
}
