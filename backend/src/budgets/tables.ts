import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { yenColumn } from "../common/columns";

/** One row for each change. It applies from `month` until the category's next row. */
export const budgets = pgTable(
  "budgets",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    categoryId: text().notNull(),
    month: text().notNull(),
    /** Null ends the carry-over of an earlier amount. */
    amount: yenColumn(),
  },
  (table) => [unique("budgets_month_unique").on(table.userId, table.categoryId, table.month)],
);
