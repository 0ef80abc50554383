import {
  BUILT_IN_CATEGORIES,
  type CategoryKind,
  type InstitutionType,
  type Transaction,
  type Verdict,
} from "@tsuzuri/shared";
import { sql, type SQL } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  pgView,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { accounts, uploads } from "../accounts/tables";
import { userIdColumn } from "../auth/tables";
import { instantColumn, yenColumn } from "../common/columns";
import type { StatementRow } from "../statements/statement";

/** The bank's values before an upload revised them, and the upload that had written those. */
export interface PreviousVersion extends StatementRow {
  uploadId: string | null;
}

export const transactions = pgTable(
  "transactions",
  {
    id: uuid().primaryKey(),
    /** Orders the rows of one date. */
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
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
    index("transactions_pending_index")
      .on(table.accountId)
      .where(sql`${table.pending}`),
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

function listBuiltInIds(kind: CategoryKind): SQL {
  const categories = BUILT_IN_CATEGORIES.filter((category) => category.kind === kind);
  return sql.raw(categories.map(({ id }) => `'${id}'`).join(", "));
}

/** What screens and totals read: the bank's values, the user's overrides and the verdict. */
export const ledger = pgView("ledger", {
  id: uuid().notNull(),
  sequence: bigint({ mode: "number" }).notNull(),
  userId: uuid().notNull(),
  source: text().$type<Transaction["source"]>().notNull(),
  accountId: uuid(),
  subAccountId: uuid(),
  accountType: text().$type<InstitutionType>(),
  accountName: text(),
  receiptId: uuid(),
  externalId: text(),
  date: date().notNull(),
  amount: yenColumn().notNull(),
  description: text().notNull(),
  categoryId: text().notNull(),
  subcategoryId: text(),
  kind: text().$type<CategoryKind>().notNull(),
  needsReview: boolean().notNull(),
  isCategoryEdited: boolean().notNull(),
  originalDate: date().notNull(),
  originalAmount: yenColumn().notNull(),
  originalDescription: text().notNull(),
  pending: boolean().notNull(),
  memo: text().notNull(),
  excluded: boolean().notNull(),
  forceCounted: boolean().notNull(),
  merchantKey: text().notNull(),
  searchText: text().notNull(),
  verdict: text().$type<Verdict>(),
  counterpartId: uuid(),
  counterpartAccountName: text(),
  suggestedCounterpartId: uuid(),
  newUntil: instantColumn(),
  updatedAt: instantColumn().notNull(),
}).as(sql`
  select
    t.id, t.sequence, t.user_id, t.source, t.account_id, t.sub_account_id, t.account_type,
    t.receipt_id, t.external_id, t.date, t.original_date, t.original_amount,
    t.original_description, t.pending, t.memo, t.excluded, t.force_counted, t.merchant_key,
    t.verdict, t.counterpart_id, t.suggested_counterpart_id, t.new_until, t.updated_at,
    coalesce(t.user_amount, t.original_amount) as amount,
    coalesce(t.user_description, t.original_description) as description,
    shown.category_id,
    case
      when shown.category_id <> chosen.category_id then null
      when t.user_category_id is not null then t.user_subcategory_id
      else t.auto_subcategory_id
    end as subcategory_id,
    case
      when t.account_type = 'points' then 'transfer'
      when shown.category_id = 'uncategorised'
        and coalesce(t.user_amount, t.original_amount) > 0
        and coalesce(t.account_type, '') not in ('credit_card', 'debit_card') then 'income'
      when shown.category_id in (${listBuiltInIds("expense")}) then 'expense'
      when shown.category_id in (${listBuiltInIds("transfer")}) then 'transfer'
      when shown.category_id in (${listBuiltInIds("income")}) then 'income'
      else (select kind from user_categories where id = shown.category_id)
    end as kind,
    t.auto_category_id = 'uncategorised' and t.user_category_id is null
      and not t.is_category_learned and t.verdict is null and not t.excluded as needs_review,
    t.user_category_id is not null as is_category_edited,
    t.search_text || ' ' || t.user_search_text as search_text,
    (select display_name from accounts where id = t.account_id) as account_name,
    case when t.counterpart_sub_account_id is not null then (
      select display_name from accounts
      where id = (select account_id from sub_accounts where id = t.counterpart_sub_account_id)
    ) end as counterpart_account_name
  from transactions t
  cross join lateral (select coalesce(t.user_category_id, t.auto_category_id) as category_id) chosen
  cross join lateral (
    select case
      when t.verdict is not null and chosen.category_id not in (${listBuiltInIds("transfer")})
        then 'own_transfer'
      when t.force_counted and chosen.category_id in (${listBuiltInIds("transfer")})
        then 'uncategorised'
      else chosen.category_id
    end as category_id
  ) shown
  where t.hidden_at is null
`);
export type LedgerRow = typeof ledger.$inferSelect;
