import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import { describeError, type Logger } from "./logger";

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 30_000;
/** Frees the locks of a process whose host vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const DRIZZLE_OPTIONS = { casing: "snake_case" } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type DatabaseTransaction = Parameters<Parameters<Database["transaction"]>[0]>[0];
/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function createPool(url: string, logger: Logger, size = DEFAULT_POOL_SIZE): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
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
  const pool = createPool(url, logger, poolSize);
  const db = drizzle(pool, DRIZZLE_OPTIONS);
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();

  // Drizzle's own method never releases a pooled connection whose BEGIN fails, so each outage
  // would shrink the pool for good.
  db.transaction = async (run, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databasesByClient.set(client, clientDatabase);
    return clientDatabase.transaction(run, config).finally(() => client.release());
  };
  return db;
}
