import type { ReceiptLine } from "@tsuzuri/shared";
import { date, doublePrecision, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { yenColumn } from "../common/columns";
import { transactions } from "../transactions/tables";

/** A receipt as the user confirmed it. Later edits change only its transaction. */
export const receipts = pgTable(
  "receipts",
  {
    id: uuid()
      .primaryKey()
      .references(() => transactions.id, { onDelete: "cascade" }),
    userId: userIdColumn(),
    storeName: text().notNull(),
    total: yenColumn().notNull(),
    date: date().notNull(),
    lines: jsonb().$type<ReceiptLine[]>().notNull(),
    ocrConfidence: doublePrecision().notNull(),
  },
  (table) => [index().on(table.userId)],
);
