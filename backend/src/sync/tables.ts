import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { accounts } from "../accounts/tables";
import { instantColumn } from "../common/columns";

/** One row for each queued or running sync. The rows of an institution are its session count. */
export const syncLeases = pgTable("sync_leases", {
  syncId: uuid().primaryKey().defaultRandom(),
  /** Null once the link is deleted: its session is still open and still counts. */
  accountId: uuid()
    .unique("sync_leases_account_id_unique")
    .references(() => accounts.id, { onDelete: "set null" }),
  institutionId: text().notNull(),
  /** Measures a worker's liveness, so it uses the database's clock, as heartbeats do. */
  acquiredAt: instantColumn().notNull().defaultNow(),
});

/**
 * Passwords that were sent and are not known to have been accepted. A row is written before the
 * password is sent and deleted on acceptance. It names no user, so deleting one resets no limit.
 */
export const loginAttempts = pgTable(
  "login_attempts",
  {
    syncId: uuid().primaryKey(),
    loginFingerprint: text().notNull(),
    /** Whether the institution had accepted this password before. */
    wasVerified: boolean().notNull(),
    attemptedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.loginFingerprint)],
);
