import { shiftDate, toLedgerDate } from "@tsuzuri/shared";
import { describeError } from "../../common/logger";
import { VaultError } from "../../credentials/worker/vault";
import { checkDuePurchases } from "../../subscriptions/worker/purchase-check";
import { beginSync, type ActiveSync } from "./begin-sync";
import { findLeasedUserId, releaseLease } from "./dispatch";
import { finishIfInterrupted, finishSync } from "./finish-sync";
import { AttemptRefusedError, recordAttempt } from "./login-attempts";
import type { SyncServices } from "./services";
import type { SyncResult } from "./sync-result";

/** Card issuers list some purchases weeks after their date. */
const REREAD_DAYS = 90;

/** The only function that holds a login in plain text. */
async function fetchWithStoredLogin(
  services: SyncServices,
  { syncId, account, storedLogin }: ActiveSync,
): Promise<SyncResult> {
  const { clock, connector, vault } = services;
  const { id: accountId, userId, institutionId } = account;
  const { fetchedThroughDate, isVerified } = storedLogin;
  const login = await vault.openLogin(storedLogin, { userId, accountId, institutionId });
  const loginFingerprint = vault.computeLoginFingerprint(institutionId, login.loginId);
  try {
    return await connector.fetchStatements({
      institution: { id: institutionId, type: account.institutionType },
      login,
      since: fetchedThroughDate ? shiftDate(fetchedThroughDate, -REREAD_DAYS) : undefined,
      today: toLedgerDate(clock.now()),
      beforePasswordSent: () =>
        recordAttempt(services, { syncId, loginFingerprint, wasVerified: isVerified }),
    });
  } catch (error) {
    if (!(error instanceof AttemptRefusedError)) throw error;
    if (error.reason === "sync_canceled") return { outcome: "interrupted" };
    return { outcome: "needs_action", reason: error.reason };
  }
}

/** Returns whether a result was stored. */
async function fetchAndStore(services: SyncServices, sync: ActiveSync): Promise<boolean> {
  const { logger } = services;
  const { id: accountId, userId, institutionId } = sync.account;
  const startTime = performance.now();
  try {
    const result = await fetchWithStoredLogin(services, sync);
    // The subscription can reach its renewal during the fetch, and the plan decides the notices.
    await checkDuePurchases(services, userId);
    await finishSync(services, { syncId: sync.syncId, userId }, result);
    logger.info("sync_finished", {
      accountId,
      institutionId,
      outcome: result.outcome,
      reason: "reason" in result ? result.reason : undefined,
      errorCode: "cause" in result ? result.cause : undefined,
      durationMs: Math.round(performance.now() - startTime),
    });
    return true;
  } catch (error) {
    if (error instanceof VaultError) logger.error(error.code, { accountId, keyId: error.keyId });
    else logger.error("sync_failed", { accountId, institutionId, ...describeError(error) });
    return false;
  }
}

/** Ends a sync in whatever state it is, and frees its lease. */
export async function closeSync(services: SyncServices, syncId: string): Promise<void> {
  await finishIfInterrupted(services, syncId);
  await releaseLease(services, syncId);
}

/** Idempotent: a sync begins only once, so a job that runs again after a crash only closes it. */
export async function runSync(services: SyncServices, syncId: string): Promise<void> {
  // The plan decides whether the link syncs, so a renewal must be known first.
  const userId = await findLeasedUserId(services, syncId);
  if (userId) await checkDuePurchases(services, userId);
  const sync = await beginSync(services, syncId);
  const isFinished = sync !== undefined && (await fetchAndStore(services, sync));
  if (isFinished) await releaseLease(services, syncId);
  else await closeSync(services, syncId);
}
