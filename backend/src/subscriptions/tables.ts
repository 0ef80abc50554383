import type { StoreName, SubscriptionStatus } from "@tsuzuri/shared";
import { boolean, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { instantColumn } from "../common/columns";

/** The store's last answer for each purchase. A user can have several, in either store. */
export const subscriptions = pgTable(
  "subscriptions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    store: text().$type<StoreName>().notNull(),
    originalTransactionId: text().notNull(),
    productId: text().notNull(),
    status: text().$type<SubscriptionStatus>().notNull(),
    expiresAt: instantColumn().notNull(),
    autoRenew: boolean().notNull(),
    /** When the user last went from having no paid subscription to having one. */
    paidSince: instantColumn().notNull(),
    /** Play issued a new purchase token for this subscription, so this one grants nothing. */
    isReplaced: boolean().notNull().default(false),
    /** When the request that gave this answer was sent. */
    checkedAt: instantColumn().notNull(),
    /** Changes only when a check ends, so a past value means that the answer may be outdated. */
    nextCheckAt: instantColumn(),
    /** While this is in the future, a check job is queued and the sweep skips the row. */
    claimedUntil: instantColumn(),
    failedCheckCount: integer().notNull().default(0),
  },
  (table) => [
    unique("subscriptions_purchase_unique").on(table.store, table.originalTransactionId),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ],
);
export type SubscriptionRecord = typeof subscriptions.$inferSelect;
