import type { InstitutionType, Transaction, Verdict } from "@tsuzuri/shared";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { boolean, date, index, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { accounts, uploads } from "../accounts/tables";
import { userIdColumn } from "../auth/tables";
import { instantColumn, sequenceColumn, yenColumn } from "../common/columns";
import type { StatementRow } from "../statements/statement";

/** The bank's values before an upload revised them, and the upload that had written those. */
export interface PreviousVersion extends StatementRow {
  uploadId: string | null;
}

/** The indexed part of a merchant key. A whole key can exceed the size of an index entry. */
export function toMerchantKeyPrefix(merchantKey: SQLWrapper | string): SQL {
  return sql`(left(${merchantKey}, 16) collate "C")`;
}

export const transactions = pgTable(
  "transactions",
  {
    id: uuid().primaryKey(),
    /** Orders the rows of one date. */
    sequence: sequenceColumn(),
    userId: userIdColumn(),
    source: text().$type<Transaction["source"]>().notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: "cascade" }),
    subAccountId: uuid(),
    accountType: text().$type<InstitutionType>(),
    receiptId: uuid(),
    newUntil: instantColumn(),
    updatedAt: instantColumn().notNull(),

    // Bank-owned: written by syncs and uploads. A manual entry keeps its own values here.
    externalId: text(),
    rawId: text(),
    originalDate: date().notNull(),
    originalAmount: yenColumn().notNull(),
    originalDescription: text().notNull(),
    pending: boolean().notNull().default(false),
    /** Set while a pending row is no longer listed by the bank. */
    hiddenAt: instantColumn(),
    /** The content key of the pending form that this posted row replaced. */
    pendingFormKey: text(),
    /** The upload that last wrote the bank's values. Null once a sync has listed the row. */
    uploadId: uuid(),
    previousVersion: jsonb().$type<PreviousVersion>(),

    // Derived from the bank's values.
    searchText: text().notNull(),
    merchantKey: text().notNull(),
    autoCategoryId: text().notNull(),
    autoSubcategoryId: text(),
    isCategoryLearned: boolean().notNull().default(false),

    // User-owned: never overwritten by a sync or an upload.
    userDate: date(),
    userAmount: yenColumn(),
    userDescription: text(),
    userCategoryId: text(),
    userSubcategoryId: text(),
    userSearchText: text().notNull().default(""),
    memo: text().notNull().default(""),
    excluded: boolean().notNull().default(false),
    forceCounted: boolean().notNull().default(false),
    confirmedCounterpartId: uuid(),
    dismissedCounterpartIds: uuid().array(),

    // Written only by updateVerdicts.
    verdict: text().$type<Verdict>(),
    counterpartId: uuid(),
    counterpartSubAccountId: uuid(),
    suggestedCounterpartId: uuid(),

    date: date()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(user_date, original_date)`),
  },
  (table) => [
    unique("transactions_external_id_unique").on(table.accountId, table.externalId),
    index().on(table.userId, table.date, table.sequence),
    index().on(table.accountId, table.originalDate),
    index("transactions_amount_index").on(
      sql`abs(${table.originalAmount})`,
      table.userId,
      table.originalDate,
    ),
    index("transactions_merchant_index").on(toMerchantKeyPrefix(table.merchantKey), table.userId),
    // Only these rows can have a user-defined category.
    index("transactions_chosen_category_index")
      .on(
        table.userId,
        table.userCategoryId,
        table.userSubcategoryId,
        table.autoCategoryId,
        table.autoSubcategoryId,
      )
      .where(sql`${table.userCategoryId} is not null or ${table.isCategoryLearned}`),
    index("transactions_pending_index")
      .on(table.accountId)
      .where(sql`${table.pending}`),
    index("transactions_entry_index")
      .on(table.userId, table.sequence)
      .where(sql`${table.source} <> 'synced'`),
    index("transactions_card_bill_index")
      .on(table.userId, table.originalDate)
      .where(sql`${table.autoCategoryId} = 'card_payment'`),
    index("transactions_uncategorised_index")
      .on(table.userId, table.date)
      .where(sql`${table.autoCategoryId} = 'uncategorised' and ${table.userCategoryId} is null`),
    index("transactions_suggestion_index")
      .on(table.userId, table.date)
      .where(sql`${table.suggestedCounterpartId} is not null`),
  ],
);
export type TransactionRecord = typeof transactions.$inferSelect;

/** The rows of earlier uploads that an upload listed again, and so keeps when those are undone. */
export const uploadOverlaps = pgTable("upload_overlaps", {
  uploadId: uuid()
    .primaryKey()
    .references(() => uploads.id, { onDelete: "cascade" }),
  transactionIds: uuid().array().notNull(),
});

// drizzle-kit reads only this file.
export { ledger, type LedgerRow } from "./ledger-view";
