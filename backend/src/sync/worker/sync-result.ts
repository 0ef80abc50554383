/** What each result of a sync does to its link. */
import { toLedgerDate, type SyncTrigger } from "@tsuzuri/shared";
import type { AccountRecord, StoredLoginRecord } from "../../accounts/tables";
import type { FetchResult } from "../../connectors/connector";
import { computeRetryTime, computeScheduledSyncTime } from "../schedule";

/** `interrupted` is a fault on our side, after which the password is safe to send again. */
export type SyncResult = FetchResult | { outcome: "interrupted" };

/** Whether the institution counted, or may have counted, the password as wrong. */
export function isPossibleRejection(result: SyncResult): boolean {
  if (result.outcome !== "needs_action") return result.outcome === "auth_failed";
  return result.reason === "unclear_response" || result.reason === "login_locked";
}

function isLoginAccepted(result: SyncResult): boolean {
  return result.outcome === "institution_down" ? result.isLoginAccepted : result.outcome === "ok";
}

export function computeLoginChanges(login: StoredLoginRecord, result: SyncResult, startedAt: Date) {
  return {
    isVerified: isLoginAccepted(result) || (login.isVerified && !isPossibleRejection(result)),
    fetchedThroughDate:
      result.outcome === "ok" ? toLedgerDate(startedAt) : login.fetchedThroughDate,
  };
}

interface SyncContext {
  account: AccountRecord;
  trigger: SyncTrigger;
  now: Date;
}

function computeBackoff({ account, trigger, now }: SyncContext): Partial<AccountRecord> {
  // A user who keeps refreshing during an outage must not push the automatic retry away.
  const isAutomatic = trigger === "schedule" || trigger === "retry";
  const failureCount = isAutomatic ? account.failureCount + 1 : Math.max(account.failureCount, 1);
  return {
    syncState: "institution_down",
    failureCount,
    nextSyncAt: computeRetryTime(failureCount, now),
    nextSyncTrigger: "retry",
  };
}

function computeStateChanges(result: SyncResult, context: SyncContext): Partial<AccountRecord> {
  const { account, now } = context;
  switch (result.outcome) {
    case "ok":
      return {
        syncState: "ok",
        failureCount: 0,
        lastSyncedAt: now,
        nextSyncAt: computeScheduledSyncTime(now),
        nextSyncTrigger: "schedule",
        silentBeforeDate: account.lastPausedDate,
        omissions: result.subAccounts.flatMap(({ statement }) => statement.omissions),
      };
    case "auth_failed":
      return { syncState: "auth_failed", failureCount: 0 };
    case "needs_action":
      return { syncState: "needs_action", needsActionReason: result.reason, failureCount: 0 };
    case "institution_down":
      return computeBackoff(context);
    case "interrupted":
      // One interruption is usually a restart. A repeated one backs off like an outage.
      if (account.failureCount > 0) return computeBackoff(context);
      return { syncState: "pending", failureCount: 1, nextSyncAt: now, nextSyncTrigger: "retry" };
  }
}

export function computeAccountChanges(
  result: SyncResult,
  context: SyncContext,
): Partial<AccountRecord> {
  let { rejectionCount } = context.account;
  if (isLoginAccepted(result)) rejectionCount = 0;
  if (isPossibleRejection(result)) rejectionCount += 1;
  return { ...computeStateChanges(result, context), rejectionCount };
}
