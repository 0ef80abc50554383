DROP VIEW "public"."ledger";--> statement-breakpoint
CREATE INDEX "transactions_merchant_index" ON "transactions" USING btree ((left("merchant_key", 16) collate "C"),"user_id");--> statement-breakpoint
CREATE INDEX "transactions_chosen_category_index" ON "transactions" USING btree ("user_id","user_category_id","user_subcategory_id","auto_category_id","auto_subcategory_id") WHERE "transactions"."user_category_id" is not null or "transactions"."is_category_learned";--> statement-breakpoint
CREATE VIEW "public"."ledger" AS (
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
      when shown.category_id in ('food', 'daily_goods', 'shopping', 'hobby', 'social', 'transport', 'clothing_beauty', 'health', 'car', 'education', 'special', 'utilities', 'communication', 'housing', 'tax_social', 'insurance', 'fees', 'card_payment', 'top_up', 'uncategorised') then 'expense'
      when shown.category_id in ('own_transfer', 'cash_withdrawal', 'investment') then 'transfer'
      when shown.category_id in ('salary', 'other_income') then 'income'
      else (select kind from user_categories where id = shown.category_id)
    end as kind,
    t.auto_category_id = 'uncategorised' and t.user_category_id is null
      and not t.is_category_learned and t.verdict is null and not t.excluded as needs_review,
    t.user_category_id is not null as is_category_edited,
    t.search_text, t.user_search_text,
    (select display_name from accounts where id = t.account_id) as account_name,
    case when t.counterpart_sub_account_id is not null then (
      select display_name from accounts
      where id = (select account_id from sub_accounts where id = t.counterpart_sub_account_id)
    ) end as counterpart_account_name
  from transactions t
  cross join lateral (select coalesce(t.user_category_id, t.auto_category_id) as category_id) chosen
  cross join lateral (
    select case
      when t.verdict is not null and chosen.category_id not in ('own_transfer', 'cash_withdrawal', 'investment')
        then 'own_transfer'
      when t.force_counted and chosen.category_id in ('own_transfer', 'cash_withdrawal', 'investment')
        then 'uncategorised'
      else chosen.category_id
    end as category_id
  ) shown
  -- Only pending rows are hidden. A bare "is null" would be planned as matching almost no row.
  where not t.pending or t.hidden_at is null
);