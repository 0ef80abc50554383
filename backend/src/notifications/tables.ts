import type { PushDevice, QuietHours } from "@tsuzuri/shared";
import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { accounts } from "../accounts/tables";
import { sessions, userIdColumn } from "../auth/tables";
import { instantColumn, sequenceColumn, yenColumn } from "../common/columns";
import { transactions } from "../transactions/tables";

export const alertSettings = pgTable("alert_settings", {
  userId: userIdColumn().primaryKey(),
  newTxPush: boolean().notNull(),
  showDetails: boolean().notNull(),
  mutedAccountIds: uuid().array().notNull(),
  quietHours: jsonb().$type<QuietHours>(),
  largeMoveThreshold: yenColumn(),
  reminderTime: text(),
});

/** A push token. It belongs to one user and is deleted with the session that registered it. */
export const devices = pgTable(
  "devices",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    platform: text().$type<PushDevice["platform"]>().notNull(),
    token: text().notNull().unique(),
    environment: text().$type<PushDevice["environment"]>().notNull(),
    registeredAt: instantColumn().notNull(),
    /** Set when APNs calls the token invalid, which our own settings can cause. Registering clears it. */
    isDisabled: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
export type DeviceRecord = typeof devices.$inferSelect;

/** An event to announce. It holds only references: the text is composed when it is sent. */
export const notices = pgTable(
  "notices",
  {
    /** Also the collapse id of its pushes and the Message-ID of its e-mail. */
    id: uuid().primaryKey().defaultRandom(),
    sequence: sequenceColumn(),
    userId: userIdColumn(),
    kind: text({ enum: ["transaction", "summary", "link_stopped", "test"] }).notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: "cascade" }),
    transactionId: uuid()
      .unique("notices_transaction_id_unique")
      .references(() => transactions.id, { onDelete: "cascade" }),
    /** The number of rows that a summary stands for. */
    rowCount: integer(),
    isRead: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.accountId),
    index().on(table.createdAt),
    index("notices_unread_index")
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
  ],
);
export type NoticeRecord = typeof notices.$inferSelect;

/** The outbox: one row for a notice's e-mail, and one for its push to each device. */
export const deliveries = pgTable(
  "deliveries",
  {
    id: uuid().primaryKey().defaultRandom(),
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: "cascade" }),
    channel: text({ enum: ["apns", "fcm", "mail"] }).notNull(),
    /** Null for e-mail. */
    deviceId: uuid().references(() => devices.id, { onDelete: "cascade" }),
    /** `dropped` is our decision, and `failed` the gateway's. */
    state: text({ enum: ["queued", "sent", "dropped", "failed"] })
      .notNull()
      .default("queued"),
    /** Why the delivery is waiting, was dropped or failed. */
    reason: text(),
    /** The number of jobs queued so far. Only the latest job may send. */
    attemptCount: integer().notNull().default(1),
    /** When to queue the next job. Null while a job exists, and in a final state. */
    dueAt: instantColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [
    unique("deliveries_recipient_unique").on(table.noticeId, table.deviceId).nullsNotDistinct(),
    index().on(table.deviceId),
    index()
      .on(table.dueAt)
      .where(sql`${table.dueAt} is not null`),
  ],
);
export type DeliveryRecord = typeof deliveries.$inferSelect;
export type Channel = DeliveryRecord["channel"];
