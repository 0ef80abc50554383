import type { AgeBand, IncomeBand, Language, Region } from "@tsuzuri/shared";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instantColumn } from "../common/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailConfirmedAt: instantColumn(),
  passwordHash: text().notNull(),
  language: text().$type<Language>().notNull(),
  householdSize: integer(),
  ageBand: text().$type<AgeBand>(),
  incomeBand: text().$type<IncomeBand>(),
  region: text().$type<Region>(),
  consentsAcceptedAt: instantColumn().notNull(),
  bankSharingConsent: boolean().notNull(),
  /** Identifies the user to the partner bank, and has no other use. */
  pseudonymousId: uuid().notNull().defaultRandom().unique("users_pseudonymous_id_unique"),
  createdAt: instantColumn().notNull(),
});
export type UserRecord = typeof users.$inferSelect;

/** Deleting the user deletes the row. */
export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    deviceName: text(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)],
);

/** A request that a mailed code completes. */
export const challenges = pgTable(
  "challenges",
  {
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    purpose: text({
      enum: ["confirm_email", "change_email", "sign_in", "reset_password"],
    }).notNull(),
    recipient: text().notNull(),
    /** Null until the worker has generated the code, which exists only in its memory and the mail. */
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    /** When to try the mail again after an SMTP failure. */
    resendAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.resendAt)],
);
export type ChallengeRecord = typeof challenges.$inferSelect;
export type ChallengePurpose = ChallengeRecord["purpose"];

/** An unsent mail that reports a changed password or address. */
export const securityAlerts = pgTable(
  "security_alerts",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    kind: text({ enum: ["password_changed", "email_changed"] }).notNull(),
    recipient: text().notNull(),
    language: text().$type<Language>().notNull(),
    /** When to try the mail again after an SMTP failure. */
    resendAt: instantColumn(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.resendAt)],
);
export type SecurityAlertRecord = typeof securityAlerts.$inferSelect;
