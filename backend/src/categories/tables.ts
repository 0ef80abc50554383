import type { CategoryKind } from "@tsuzuri/shared";
import { boolean, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { userIdColumn } from "../auth/tables";
import { instantColumn } from "../common/columns";

/** Built-in categories are code, so category ids are text and have no foreign key. */
export const userCategories = pgTable(
  "user_categories",
  {
    id: text().primaryKey(),
    userId: userIdColumn(),
    name: text().notNull(),
    parentId: text(),
    kind: text().$type<CategoryKind>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** What the user's category edits have taught. */
export const learnedRules = pgTable(
  "learned_rules",
  {
    userId: userIdColumn(),
    /** `description:` and a folded description, or `merchant:` and a merchant key. */
    key: text().notNull(),
    isInflow: boolean().notNull(),
    /** The description of the row that was edited. */
    description: text().notNull(),
    categoryId: text().notNull(),
    subcategoryId: text(),
    kind: text().$type<CategoryKind>().notNull(),
  },
  (table) => [
    primaryKey({ name: "learned_rules_pkey", columns: [table.userId, table.key, table.isInflow] }),
  ],
);
export type LearnedRule = typeof learnedRules.$inferSelect;
