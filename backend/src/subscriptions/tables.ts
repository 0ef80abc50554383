import type { SubscriptionStatus } from "@tsuzuri/shared";
import { pgTable, text } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { instantColumn } from "../common/columns";

export const subscriptions = pgTable("subscriptions", {
  userId: userIdColumn().primaryKey(),
  store: text({ enum: ["app_store", "play"] }).notNull(),
  originalTransactionId: text().notNull(),
  productId: text().notNull(),
  status: text().$type<SubscriptionStatus>().notNull(),
  expiresAt: instantColumn().notNull(),
});
