import { routes, type NeedsActionReason } from "@tsuzuri/shared";
import { runWithWritableAccount, type AccountRequest } from "../accounts/account-access";
import {
  getNextSyncAllowedAt,
  loadLinkedAccount,
  type AccountServices,
} from "../accounts/linked-accounts";
import { findStoredLogin } from "../accounts/stored-logins";
import type { AccountRecord } from "../accounts/tables";
import { HttpError, TooManyRequestsError } from "../common/http-error";
import { implementRoute, type RouteImplementation } from "../common/routing";
import { requestSync } from "./sync-request";

/** An institution shows these pages without rejecting the password, so a retry cannot lock it. */
const REASONS_WITHOUT_LOCKOUT_RISK: (NeedsActionReason | null)[] = [
  "one_time_code",
  "extra_verification",
  "password_expired",
  "notice_to_read",
];

function canSyncWithoutConfirmation({ syncState, needsActionReason }: AccountRecord): boolean {
  if (syncState === "needs_action") return REASONS_WITHOUT_LOCKOUT_RISK.includes(needsActionReason);
  return syncState === "ok" || syncState === "institution_down";
}

function canSyncAfterConfirmation(account: AccountRecord): boolean {
  return account.syncState === "needs_action" || canSyncWithoutConfirmation(account);
}

export function createManualSyncRoutes(services: AccountServices): RouteImplementation[] {
  /** If `canSync` is false nothing is queued, and the returned account's state says why. */
  async function handleSyncRequest(
    request: AccountRequest,
    canSync: (account: AccountRecord) => boolean,
  ) {
    await runWithWritableAccount(services, request, async (tx, account) => {
      if (!(await findStoredLogin(tx, account.id))) {
        throw new HttpError(409, "no_stored_login", "A file account has no login to sync with.");
      }
      const now = services.clock.now();
      const allowedAt = getNextSyncAllowedAt(account, now);
      if (allowedAt) throw new TooManyRequestsError("sync_too_soon", allowedAt, now);
      if (canSync(account)) await requestSync(tx, account, "manual", now);
    });
    return { status: 202, body: await loadLinkedAccount(services, request) } as const;
  }

  return [
    implementRoute(routes.syncAccount, (request) =>
      handleSyncRequest(request, canSyncWithoutConfirmation),
    ),
    implementRoute(routes.retryAccount, (request) =>
      handleSyncRequest(request, canSyncAfterConfirmation),
    ),
  ];
}
