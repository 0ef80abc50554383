import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { accountIdColumn } from "../accounts/tables";
import { userIdColumn } from "../auth/tables";
import { sequenceColumn } from "../common/columns";

export const groups = pgTable(
  "groups",
  {
    id: uuid().primaryKey(),
    sequence: sequenceColumn(),
    userId: userIdColumn(),
    name: text().notNull(),
    includesCash: boolean().notNull(),
    /** Chosen by the user to stay editable when the plan allows fewer groups than exist. */
    isPreferred: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId)],
);

export const groupAccounts = pgTable(
  "group_accounts",
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: "cascade" }),
    accountId: accountIdColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.accountId] }),
    index().on(table.accountId),
  ],
);
