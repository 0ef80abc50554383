import { integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instantColumn } from "./columns";

/** Unlogged (see the migrations): a database crash resets the counters and loses nothing else. */
export const rateLimitCounters = pgTable(
  "rate_limit_counters",
  {
    subject: text().notNull(),
    name: text().notNull(),
    hitCount: integer().notNull(),
    resetsAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.subject, table.name] })],
);

export const workerHeartbeats = pgTable("worker_heartbeats", {
  poolId: text().primaryKey(),
  seenAt: instantColumn().notNull(),
});
