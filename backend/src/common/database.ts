import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import { describeError, type Logger } from "./logger";

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type DatabaseTransaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createPool(url: string, logger: Logger, size = DEFAULT_POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these listeners a dropped connection is an uncaught exception.
  const logLostConnection = (error: Error) => {
    logger.warn("database_connection_lost", describeError(error));
  };
  pool.on("error", logLostConnection);
  pool.on("connect", (client) => client.on("error", logLostConnection));
  return pool;
}

export function connectDatabase(url: string, logger: Logger, poolSize?: number): Database {
  return drizzle(createPool(url, logger, poolSize), { casing: "snake_case" });
}
