CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "accounts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"institution_id" text NOT NULL,
	"institution_type" text NOT NULL,
	"display_name" text NOT NULL,
	"is_preferred" boolean DEFAULT false NOT NULL,
	"sync_state" text DEFAULT 'ok' NOT NULL,
	"needs_action_reason" text,
	"rejection_count" integer DEFAULT 0 NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"last_sync_started_at" timestamp (3) with time zone,
	"last_synced_at" timestamp (3) with time zone,
	"next_sync_at" timestamp (3) with time zone,
	"next_sync_trigger" text DEFAULT 'link' NOT NULL,
	"silent_before_date" date,
	"last_paused_date" date,
	"omissions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "balances_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sub_account_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" bigint NOT NULL,
	"upload_id" uuid,
	CONSTRAINT "balances_date_unique" UNIQUE NULLS NOT DISTINCT("sub_account_id","date","upload_id")
);
--> statement-breakpoint
CREATE TABLE "login_uses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"stored_login_id" uuid NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	"trigger" text NOT NULL,
	"outcome" text NOT NULL,
	"needs_action_reason" text
);
--> statement-breakpoint
CREATE TABLE "stored_logins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"key_id" text NOT NULL,
	"envelope" jsonb NOT NULL,
	"login_id_hash" text NOT NULL,
	"is_verified" boolean DEFAULT false NOT NULL,
	"fetched_through_date" date,
	CONSTRAINT "stored_logins_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "sub_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sub_accounts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"key" text,
	"name" text,
	"kind" text NOT NULL,
	"opening_balance" bigint,
	CONSTRAINT "sub_accounts_key_unique" UNIQUE("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "uploads_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"sub_account_id" uuid NOT NULL,
	"from_date" date,
	"to_date" date,
	"added" integer DEFAULT 0 NOT NULL,
	"updated" integer DEFAULT 0 NOT NULL,
	"unchanged" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"recipient" text NOT NULL,
	"code_hash" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"resend_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "security_alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"recipient" text NOT NULL,
	"language" text NOT NULL,
	"resend_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text NOT NULL,
	"language" text NOT NULL,
	"household_size" integer,
	"age_band" text,
	"income_band" text,
	"region" text,
	"consents_accepted_at" timestamp (3) with time zone NOT NULL,
	"bank_sharing_consent" boolean NOT NULL,
	"pseudonymous_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_pseudonymous_id_unique" UNIQUE("pseudonymous_id")
);
--> statement-breakpoint
CREATE TABLE "budgets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category_id" text NOT NULL,
	"month" text NOT NULL,
	"amount" bigint,
	CONSTRAINT "budgets_month_unique" UNIQUE("user_id","category_id","month")
);
--> statement-breakpoint
CREATE TABLE "learned_rules" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"is_inflow" boolean NOT NULL,
	"description" text NOT NULL,
	"category_id" text NOT NULL,
	"subcategory_id" text,
	"kind" text NOT NULL,
	CONSTRAINT "learned_rules_pkey" PRIMARY KEY("user_id","key","is_inflow")
);
--> statement-breakpoint
CREATE TABLE "user_categories" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" text,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_accounts" (
	"group_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	CONSTRAINT "group_accounts_group_id_account_id_pk" PRIMARY KEY("group_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "groups_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"includes_cash" boolean NOT NULL,
	"is_preferred" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"new_tx_push" boolean NOT NULL,
	"show_details" boolean NOT NULL,
	"muted_account_ids" uuid[] NOT NULL,
	"quiet_hours" jsonb,
	"large_move_threshold" bigint,
	"reminder_time" text
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notice_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"device_id" uuid,
	"state" text DEFAULT 'queued' NOT NULL,
	"reason" text,
	"attempt_count" integer DEFAULT 1 NOT NULL,
	"due_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deliveries_recipient_unique" UNIQUE NULLS NOT DISTINCT("notice_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"environment" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"is_disabled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "devices_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"account_id" uuid,
	"transaction_id" uuid,
	"row_count" integer,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_transaction_id_unique" UNIQUE("transaction_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"english" jsonb,
	"image_url" text NOT NULL,
	"link_url" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"target_tags" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"store_name" text NOT NULL,
	"total" bigint NOT NULL,
	"date" date NOT NULL,
	"lines" jsonb NOT NULL,
	"ocr_confidence" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store" text NOT NULL,
	"original_transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"auto_renew" boolean NOT NULL,
	"paid_since" timestamp (3) with time zone NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"claimed_until" timestamp (3) with time zone,
	"failed_check_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "subscriptions_purchase_unique" UNIQUE("store","original_transaction_id")
);
--> statement-breakpoint
CREATE TABLE "feedback_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"is_priority" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"mailed_at" timestamp (3) with time zone,
	"retry_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "login_attempts" (
	"sync_id" uuid PRIMARY KEY NOT NULL,
	"login_fingerprint" text NOT NULL,
	"was_verified" boolean NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_leases" (
	"sync_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"institution_id" text NOT NULL,
	"acquired_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sync_leases_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "transactions_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"account_id" uuid,
	"sub_account_id" uuid,
	"account_type" text,
	"receipt_id" uuid,
	"new_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"external_id" text,
	"raw_id" text,
	"original_date" date NOT NULL,
	"original_amount" bigint NOT NULL,
	"original_description" text NOT NULL,
	"pending" boolean DEFAULT false NOT NULL,
	"hidden_at" timestamp (3) with time zone,
	"pending_form_key" text,
	"upload_id" uuid,
	"previous_version" jsonb,
	"search_text" text NOT NULL,
	"merchant_key" text NOT NULL,
	"auto_category_id" text NOT NULL,
	"auto_subcategory_id" text,
	"is_category_learned" boolean DEFAULT false NOT NULL,
	"user_date" date,
	"user_amount" bigint,
	"user_description" text,
	"user_category_id" text,
	"user_subcategory_id" text,
	"user_search_text" text DEFAULT '' NOT NULL,
	"memo" text DEFAULT '' NOT NULL,
	"excluded" boolean DEFAULT false NOT NULL,
	"force_counted" boolean DEFAULT false NOT NULL,
	"confirmed_counterpart_id" uuid,
	"dismissed_counterpart_ids" uuid[],
	"verdict" text,
	"counterpart_id" uuid,
	"counterpart_sub_account_id" uuid,
	"suggested_counterpart_id" uuid,
	"date" date GENERATED ALWAYS AS (coalesce(user_date, original_date)) STORED NOT NULL,
	CONSTRAINT "transactions_external_id_unique" UNIQUE("account_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "upload_overlaps" (
	"upload_id" uuid PRIMARY KEY NOT NULL,
	"transaction_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_sub_account_id_sub_accounts_id_fk" FOREIGN KEY ("sub_account_id") REFERENCES "public"."sub_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "balances" ADD CONSTRAINT "balances_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "login_uses" ADD CONSTRAINT "login_uses_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stored_logins" ADD CONSTRAINT "stored_logins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sub_accounts" ADD CONSTRAINT "sub_accounts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_sub_account_id_sub_accounts_id_fk" FOREIGN KEY ("sub_account_id") REFERENCES "public"."sub_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "challenges" ADD CONSTRAINT "challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "security_alerts" ADD CONSTRAINT "security_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learned_rules" ADD CONSTRAINT "learned_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_categories" ADD CONSTRAINT "user_categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_accounts" ADD CONSTRAINT "group_accounts_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_accounts" ADD CONSTRAINT "group_accounts_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_notice_id_notices_id_fk" FOREIGN KEY ("notice_id") REFERENCES "public"."notices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_id_transactions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transactions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_messages" ADD CONSTRAINT "feedback_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_leases" ADD CONSTRAINT "sync_leases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_overlaps" ADD CONSTRAINT "upload_overlaps_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_user_id_index" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accounts_next_sync_at_index" ON "accounts" USING btree ("next_sync_at");--> statement-breakpoint
CREATE INDEX "accounts_institution_id_next_sync_at_index" ON "accounts" USING btree ("institution_id","next_sync_at");--> statement-breakpoint
CREATE INDEX "balances_upload_id_index" ON "balances" USING btree ("upload_id") WHERE "balances"."upload_id" is not null;--> statement-breakpoint
CREATE INDEX "login_uses_account_id_used_at_index" ON "login_uses" USING btree ("account_id","used_at");--> statement-breakpoint
CREATE INDEX "login_uses_used_at_index" ON "login_uses" USING btree ("used_at");--> statement-breakpoint
CREATE INDEX "stored_logins_key_id_index" ON "stored_logins" USING btree ("key_id");--> statement-breakpoint
CREATE INDEX "uploads_account_id_index" ON "uploads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "uploads_sub_account_id_index" ON "uploads" USING btree ("sub_account_id");--> statement-breakpoint
CREATE INDEX "challenges_user_id_index" ON "challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "challenges_resend_at_index" ON "challenges" USING btree ("resend_at");--> statement-breakpoint
CREATE INDEX "security_alerts_user_id_index" ON "security_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "security_alerts_resend_at_index" ON "security_alerts" USING btree ("resend_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "user_categories_user_id_index" ON "user_categories" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_accounts_account_id_index" ON "group_accounts" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "groups_user_id_index" ON "groups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deliveries_device_id_index" ON "deliveries" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "deliveries_due_at_index" ON "deliveries" USING btree ("due_at") WHERE "deliveries"."due_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_session_id_index" ON "devices" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_sequence_index" ON "notices" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "notices_account_id_index" ON "notices" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "notices_unread_index" ON "notices" USING btree ("user_id") WHERE not "notices"."is_read";--> statement-breakpoint
CREATE INDEX "receipts_user_id_index" ON "receipts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_next_check_at_index" ON "subscriptions" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "feedback_messages_user_id_index" ON "feedback_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_messages_retry_at_index" ON "feedback_messages" USING btree ("retry_at");--> statement-breakpoint
CREATE INDEX "login_attempts_login_fingerprint_index" ON "login_attempts" USING btree ("login_fingerprint");--> statement-breakpoint
CREATE INDEX "transactions_user_id_date_sequence_index" ON "transactions" USING btree ("user_id","date","sequence");--> statement-breakpoint
CREATE INDEX "transactions_account_id_original_date_index" ON "transactions" USING btree ("account_id","original_date");--> statement-breakpoint
CREATE INDEX "transactions_amount_index" ON "transactions" USING btree (abs("original_amount"),"user_id","original_date");--> statement-breakpoint
CREATE INDEX "transactions_pending_index" ON "transactions" USING btree ("account_id") WHERE "transactions"."pending";--> statement-breakpoint
CREATE INDEX "transactions_entry_index" ON "transactions" USING btree ("user_id","sequence") WHERE "transactions"."source" <> 'synced';--> statement-breakpoint
CREATE INDEX "transactions_card_bill_index" ON "transactions" USING btree ("user_id","original_date") WHERE "transactions"."auto_category_id" = 'card_payment';--> statement-breakpoint
CREATE INDEX "transactions_uncategorised_index" ON "transactions" USING btree ("user_id","date") WHERE "transactions"."auto_category_id" = 'uncategorised' and "transactions"."user_category_id" is null;--> statement-breakpoint
CREATE INDEX "transactions_suggestion_index" ON "transactions" USING btree ("user_id","date") WHERE "transactions"."suggested_counterpart_id" is not null;--> statement-breakpoint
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