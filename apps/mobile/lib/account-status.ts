import {
  MIN_SYNC_INTERVAL_SECONDS,
  toLedgerDate,
  type LinkedAccount,
  type NeedsActionReason,
} from "@tsuzuri/shared";

type AccountProblem = "auth_failed" | "institution_down" | NeedsActionReason;
export type RecoveryAction = "reenterLogin" | "retry" | "sync" | "upload";

/** The first action of each list is the one most likely to resolve the problem. */
export const RECOVERY_ACTIONS: Record<AccountProblem, [RecoveryAction, ...RecoveryAction[]]> = {
  auth_failed: ["reenterLogin"],
  institution_down: ["sync", "upload"],
  one_time_code: ["upload", "retry"],
  extra_verification: ["retry", "upload"],
  password_expired: ["reenterLogin", "retry", "upload"],
  notice_to_read: ["retry", "upload"],
  login_locked: ["reenterLogin", "retry", "upload"],
  unclear_response: ["reenterLogin", "retry", "upload"],
  too_many_rejections: ["reenterLogin", "upload"],
};

/** Allows for the difference between the clocks of the device and the server. */
const MAX_PLAUSIBLE_COOLDOWN_SECONDS = MIN_SYNC_INTERVAL_SECONDS + 30;

export function isSyncing({ syncState, readOnly }: LinkedAccount): boolean {
  return !readOnly && (syncState === "pending" || syncState === "syncing");
}

/** True if no sync runs until the user acts. */
export function isStopped({ syncState }: LinkedAccount): boolean {
  return syncState === "auth_failed" || syncState === "needs_action";
}

function hasActiveLogin(account: LinkedAccount): boolean {
  return account.linkMethod === "login" && !account.readOnly;
}

/** False after a failed login, when only the user may cause the password to be sent again. */
export function canSync(account: LinkedAccount): boolean {
  return hasActiveLogin(account) && ["ok", "institution_down"].includes(account.syncState);
}

export function findProblem(account: LinkedAccount): AccountProblem | null {
  if (!hasActiveLogin(account)) return null;
  const { syncState, needsActionReason } = account;
  if (syncState === "needs_action") return needsActionReason ?? "unclear_response";
  return syncState === "auth_failed" || syncState === "institution_down" ? syncState : null;
}

/** Returns 0 for an implausible cooldown, so that a wrong device clock defers to the server. */
export function getCooldownSeconds({ nextSyncAllowedAt }: LinkedAccount, now: Date): number {
  if (nextSyncAllowedAt === null) return 0;
  const cooldownSeconds = (Date.parse(nextSyncAllowedAt) - now.getTime()) / 1000;
  if (cooldownSeconds < 0 || cooldownSeconds > MAX_PLAUSIBLE_COOLDOWN_SECONDS) return 0;
  return Math.min(cooldownSeconds, MIN_SYNC_INTERVAL_SECONDS);
}

/** True unless the last sync supplied the balance of every sub-account. */
export function needsTypedBalance({
  linkMethod,
  lastSyncedAt,
  subAccounts,
}: LinkedAccount): boolean {
  if (linkMethod === "file" || lastSyncedAt === null) return true;
  const syncDate = toLedgerDate(new Date(lastSyncedAt));
  return subAccounts.some(({ balanceDate }) => balanceDate !== syncDate);
}
