import type {
  InstitutionType,
  LoginUse,
  NeedsActionReason,
  StatementOmission,
  SubAccountKind,
  SyncState,
  SyncTrigger,
} from "@tsuzuri/shared";
import { sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import type { FlattenedJWE } from "jose";
import { userIdColumn } from "../auth/tables";
import { instantColumn, sequenceColumn, yenColumn } from "../common/columns";

/** A linked account: one login, or a file account if it has no row in `storedLogins`. */
export const accounts = pgTable(
  "accounts",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequenceColumn(),
    userId: userIdColumn(),
    institutionId: text().notNull(),
    institutionType: text().$type<InstitutionType>().notNull(),
    displayName: text().notNull(),
    /** Chosen by the user to stay active when the plan allows fewer links than exist. */
    isPreferred: boolean().notNull().default(false),
    syncState: text().$type<SyncState>().notNull().default("ok"),
    needsActionReason: text().$type<NeedsActionReason>(),
    rejectionCount: integer().notNull().default(0),
    /** Consecutive syncs that met an outage or were interrupted. Decides the backoff. */
    failureCount: integer().notNull().default(0),
    /** Starts the minimum interval between manual syncs. */
    lastSyncStartedAt: instantColumn(),
    lastSyncedAt: instantColumn(),
    /** Null for a file account, during a sync, and while the link waits for the user. */
    nextSyncAt: instantColumn(),
    nextSyncTrigger: text().$type<SyncTrigger>().notNull().default("link"),
    /**
     * At the next successful sync, rows dated before this are history and raise no notice. It is
     * the day of linking, or the last day on which the link was paused as read-only.
     */
    silentBeforeDate: date(),
    /** What `silentBeforeDate` returns to after a sync, so that late rows of a pause stay silent. */
    lastPausedDate: date(),
    omissions: jsonb().$type<StatementOmission[]>().notNull().default([]),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.nextSyncAt),
    index().on(table.institutionId, table.nextSyncAt),
  ],
);
export type AccountRecord = typeof accounts.$inferSelect;

/** Deleting the account deletes the row. */
export const accountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" });

/** Re-entering a login replaces the row, so `id` identifies one typed password. */
export const storedLogins = pgTable(
  "stored_logins",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: accountIdColumn().unique("stored_logins_account_id_unique"),
    keyId: text().notNull(),
    envelope: jsonb().$type<FlattenedJWE>().notNull(),
    loginIdHash: text().notNull(),
    /** Whether the institution has accepted this password. */
    isVerified: boolean().notNull().default(false),
    /** The day of this login ID's last successful sync. Null means that all history is needed. */
    fetchedThroughDate: date(),
  },
  (table) => [index().on(table.keyId)],
);
export type StoredLoginRecord = typeof storedLogins.$inferSelect;

/** One row for each time that a stored login was opened for a sync. */
export const loginUses = pgTable(
  "login_uses",
  {
    /** The id of the sync. */
    id: uuid().primaryKey(),
    accountId: accountIdColumn(),
    /** Not a foreign key, because the history outlives a replaced login. */
    storedLoginId: uuid().notNull(),
    usedAt: instantColumn().notNull(),
    trigger: text().$type<SyncTrigger>().notNull(),
    outcome: text().$type<LoginUse["outcome"]>().notNull(),
    needsActionReason: text().$type<NeedsActionReason>(),
  },
  (table) => [index().on(table.accountId, table.usedAt), index().on(table.usedAt)],
);

export const subAccounts = pgTable(
  "sub_accounts",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequenceColumn(),
    accountId: accountIdColumn(),
    /** The connector's key. Null, like `name`, until a sync has reported this sub-account. */
    key: text(),
    name: text(),
    kind: text().$type<SubAccountKind>().notNull(),
    /** The balance before the first row of `balances`. Null means the same as that row. */
    openingBalance: yenColumn(),
  },
  (table) => [unique("sub_accounts_key_unique").on(table.accountId, table.key)],
);
export type SubAccountRecord = typeof subAccounts.$inferSelect;

const subAccountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => subAccounts.id, { onDelete: "cascade" });

export const uploads = pgTable(
  "uploads",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequenceColumn(),
    accountId: accountIdColumn(),
    subAccountId: subAccountIdColumn(),
    fromDate: date(),
    toDate: date(),
    added: integer().notNull().default(0),
    updated: integer().notNull().default(0),
    unchanged: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.subAccountId)],
);

/**
 * End-of-day balances. A date has one synced or typed row, and one more for each upload, so that
 * undoing an upload restores the earlier value. Within a date the highest `sequence` applies.
 */
export const balances = pgTable(
  "balances",
  {
    sequence: sequenceColumn().primaryKey(),
    subAccountId: subAccountIdColumn(),
    date: date().notNull(),
    amount: yenColumn().notNull(),
    uploadId: uuid().references(() => uploads.id, { onDelete: "cascade" }),
  },
  (table) => [
    unique("balances_date_unique")
      .on(table.subAccountId, table.date, table.uploadId)
      .nullsNotDistinct(),
    index()
      .on(table.uploadId)
      .where(sql`${table.uploadId} is not null`),
  ],
);
