import { wrapPool, type Database } from "@tsuzuri/backend/common/database";

/** Returns the number of queries that `runQueries` makes through the database that it is given. */
export async function countQueries(
  backend: { db: Database },
  runQueries: (db: Database) => Promise<unknown>,
): Promise<number> {
  let queryCount = 0;
  const logger = { logQuery: () => queryCount++ };
  await runQueries(wrapPool(backend.db.$client, logger));
  return queryCount;
}
