import { toLedgerDate } from "@tsuzuri/shared";
import { and, eq, getTableColumns, isNotNull, notExists, sql } from "drizzle-orm";
import { loadReadOnlyAccountIds, updateAccount } from "../../accounts/account-access";
import { findStoredLogin } from "../../accounts/stored-logins";
import {
  accounts,
  loginUses,
  type AccountRecord,
  type StoredLoginRecord,
} from "../../accounts/tables";
import { definePreparedQuery, type DatabaseTransaction } from "../../common/database";
import type { CoreServices } from "../../common/services";
import { computeScheduledSyncTime } from "../schedule";
import { syncLeases } from "../tables";

export interface ActiveSync {
  syncId: string;
  account: AccountRecord;
  storedLogin: StoredLoginRecord;
}

/** Returns no row if the link is gone or no longer due, or if this sync has begun before. */
const getLockLeasedAccountQuery = definePreparedQuery((db) =>
  db
    .select(getTableColumns(accounts))
    .from(accounts)
    .innerJoin(syncLeases, eq(syncLeases.accountId, accounts.id))
    .where(
      and(
        eq(syncLeases.syncId, sql.placeholder("syncId")),
        isNotNull(accounts.nextSyncAt),
        notExists(
          db
            .select()
            .from(loginUses)
            .where(eq(loginUses.id, sql.placeholder("syncId"))),
        ),
      ),
    )
    .for("no key update", { of: accounts })
    .prepare("lock_leased_account"),
);

const getInsertLoginUseQuery = definePreparedQuery((db) =>
  db
    .insert(loginUses)
    .values({
      id: sql.placeholder("syncId"),
      accountId: sql.placeholder("accountId"),
      storedLoginId: sql.placeholder("storedLoginId"),
      usedAt: sql.placeholder("now"),
      trigger: sql.placeholder("trigger"),
      outcome: "syncing",
    })
    .prepare("insert_login_use"),
);

/** The link keeps its schedule, because the end of a store outage resumes it without an event. */
function pauseLink(tx: DatabaseTransaction, account: AccountRecord, now: Date): Promise<void> {
  return updateAccount(tx, account.id, {
    syncState: "ok",
    silentBeforeDate: toLedgerDate(now),
    lastPausedDate: toLedgerDate(now),
    nextSyncAt: computeScheduledSyncTime(now),
    nextSyncTrigger: "schedule",
  });
}

/** Marks the leased link as syncing. Returns undefined if there is nothing to fetch. */
export function beginSync(
  { db, clock }: CoreServices,
  syncId: string,
): Promise<ActiveSync | undefined> {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const [account] = await getLockLeasedAccountQuery(tx).execute({ syncId });
    // A query of its own, so that it sees a login that was replaced while the lock was awaited.
    const storedLogin = account && (await findStoredLogin(tx, account.id));
    if (!account || !storedLogin) return undefined;
    if ((await loadReadOnlyAccountIds(tx, account.userId, now)).has(account.id)) {
      await pauseLink(tx, account, now);
      return undefined;
    }

    await updateAccount(tx, account.id, {
      syncState: "syncing",
      // A requested sync started its interval when it was requested.
      lastSyncStartedAt: account.syncState === "pending" ? account.lastSyncStartedAt : now,
      nextSyncAt: null,
    });
    await getInsertLoginUseQuery(tx).execute({
      syncId,
      accountId: account.id,
      storedLoginId: storedLogin.id,
      trigger: account.nextSyncTrigger,
      now,
    });
    return { syncId, account, storedLogin };
  });
}
