import type { FeedbackKind } from "@tsuzuri/shared";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { instantColumn } from "../common/columns";

export const feedbackMessages = pgTable(
  "feedback_messages",
  {
    id: uuid().primaryKey(),
    userId: userIdColumn(),
    kind: text().$type<FeedbackKind>().notNull(),
    text: text().notNull(),
    /** Whether the user had priority support when the message was sent. */
    isPriority: boolean().notNull(),
    createdAt: instantColumn().notNull(),
    mailedAt: instantColumn(),
    /** When to try the mail again after an SMTP failure. */
    retryAt: instantColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.retryAt)],
);
export type FeedbackRecord = typeof feedbackMessages.$inferSelect;
