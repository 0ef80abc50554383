import { z } from "zod";
import { ledgerDateSchema, timestampSchema } from "./dates";
import { institutionTypeSchema } from "./institution-types";
import { statementOmissionSchema } from "./statement-codes";
import { createTextSchema } from "./text";

export const MIN_SYNC_INTERVAL_SECONDS = 300;
export const MAX_ACCOUNT_NAME_LENGTH = 60;
const MAX_TYPED_BALANCE = 999_999_999_999;
/** From this `rejectionCount` on, the login form warns that the institution may lock the login. */
export const LOCKOUT_WARNING_REJECTION_COUNT = 2;

export const accountNameSchema = createTextSchema(MAX_ACCOUNT_NAME_LENGTH).trim().min(1);
/** Debt is negative. */
export const typedBalanceSchema = z.int().min(-MAX_TYPED_BALANCE).max(MAX_TYPED_BALANCE);

const syncStateSchema = z.enum([
  "pending",
  "syncing",
  "ok",
  "auth_failed",
  "institution_down",
  "needs_action",
]);
export type SyncState = z.infer<typeof syncStateSchema>;

const needsActionReasonSchema = z.enum([
  "one_time_code",
  /** A secret question, or approval in the institution's app. */
  "extra_verification",
  "password_expired",
  "notice_to_read",
  "login_locked",
  /** The password was sent, and whether it was accepted is unknown. */
  "unclear_response",
  /** The password was not sent, because this login reached its daily limit of rejections. */
  "too_many_rejections",
]);
export type NeedsActionReason = z.infer<typeof needsActionReasonSchema>;

export const subAccountKindSchema = z.enum([
  "deposit",
  "time_deposit",
  "card",
  "wallet",
  "securities",
  "points",
  "loan",
  "other",
]);
export type SubAccountKind = z.infer<typeof subAccountKindSchema>;

const subAccountSchema = z.object({
  id: z.uuid(),
  /** Null for the single sub-account of a file account. */
  name: z.string().nullable(),
  kind: subAccountKindSchema,
  balance: z.int().nullable(),
  balanceDate: ledgerDateSchema.nullable(),
});
export type SubAccount = z.infer<typeof subAccountSchema>;

export const linkedAccountSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  institutionId: z.string(),
  institutionName: z.string(),
  institutionType: institutionTypeSchema,
  displayName: z.string(),
  linkMethod: z.enum(["login", "file"]),
  /** The sum of the known sub-account balances, or null if none is known. Debt is negative. */
  balance: z.int().nullable(),
  subAccounts: z.array(subAccountSchema),
  /** Always `ok` for a file account. */
  syncState: syncStateSchema,
  needsActionReason: needsActionReasonSchema.nullable(),
  /** Passwords rejected or answered unclearly since the last accepted one. */
  rejectionCount: z.int(),
  /** The last successful sync, or a file account's last upload. */
  lastSyncedAt: timestampSchema.nullable(),
  /** When a manual sync is next accepted, or null if it is now. */
  nextSyncAllowedAt: timestampSchema.nullable(),
  /** When the server next syncs or retries by itself. */
  nextSyncAt: timestampSchema.nullable(),
  /** What the last successful sync left out. */
  omissions: z.array(statementOmissionSchema),
  /** Beyond the plan's link limit: it does not sync, and can only be viewed or removed. */
  readOnly: z.boolean(),
  createdAt: timestampSchema,
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export const accountTotalsSchema = z.object({
  /** The sum of the positive sub-account balances. */
  assets: z.int(),
  /** The sum of the negative sub-account balances, so zero or negative. */
  debt: z.int(),
  net: z.int(),
  /** Accounts with a balance that is unknown, and so is missing from the sums. */
  unknownBalanceCount: z.int(),
});
export type AccountTotals = z.infer<typeof accountTotalsSchema>;

export const balancePointSchema = z.object({ date: ledgerDateSchema, balance: z.int() });
export type BalancePoint = z.infer<typeof balancePointSchema>;

export const uploadSchema = z.object({
  id: z.uuid(),
  subAccountId: z.uuid(),
  /** The dates of the file's first and last row, or null if it has no rows. */
  fromDate: ledgerDateSchema.nullable(),
  toDate: ledgerDateSchema.nullable(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  createdAt: timestampSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

export const uploadResultSchema = uploadSchema.extend({
  /** The file's closing balance, or null if it has none. */
  balance: z.int().nullable(),
  /** True if the file has no balance and none as recent is stored. */
  needsBalance: z.boolean(),
  omissions: z.array(statementOmissionSchema),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const loginUseSchema = z.object({
  id: z.uuid(),
  usedAt: timestampSchema,
  trigger: z.enum(["link", "new_credentials", "manual", "schedule", "retry"]),
  /** `syncing` while in progress, and `interrupted` if the server stopped before the end. */
  outcome: z.enum([
    "syncing",
    "ok",
    "auth_failed",
    "institution_down",
    "needs_action",
    "interrupted",
  ]),
  needsActionReason: needsActionReasonSchema.nullable(),
});
export type LoginUse = z.infer<typeof loginUseSchema>;
export type SyncTrigger = LoginUse["trigger"];
