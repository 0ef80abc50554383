import type { LinkedAccount, NeedsActionReason } from "@tsuzuri/shared";

export type AccountProblem = "auth_failed" | "institution_down" | NeedsActionReason;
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
