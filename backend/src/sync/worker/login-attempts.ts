/** Keeps Tsuzuri from locking a login, and from being used to guess someone else's password. */
import { subHours } from "date-fns/subHours";
import { and, eq, gt, lte, notInArray, sql, type Placeholder } from "drizzle-orm";
import { setTimeout as sleep } from "node:timers/promises";
import { loginUses, storedLogins } from "../../accounts/tables";
import { acquireAdvisoryLock } from "../../common/advisory-lock";
import { definePreparedQuery, type Queryable } from "../../common/database";
import type { CoreServices } from "../../common/services";
import { loginAttempts, syncLeases } from "../tables";

const MAX_REJECTIONS = 5;
const REJECTION_WINDOW_HOURS = 24;
const POLL_INTERVAL_MS = 100;

type LoginAttempt = Omit<typeof loginAttempts.$inferInsert, "attemptedAt">;

/** The password must not be sent. */
export class AttemptRefusedError extends Error {
  constructor(readonly reason: "sync_canceled" | "too_many_rejections") {
    super(`Login attempt refused: ${reason}.`);
  }
}

/**
 * A verified password is exempt until a verified one is rejected. Otherwise anyone who knows a
 * login ID could stop its owner's syncs with five wrong passwords a day.
 */
function isWithinLimit(attempt: LoginAttempt, rejections: { wasVerified: boolean }[]): boolean {
  if (rejections.length < MAX_REJECTIONS) return true;
  return attempt.wasVerified && !rejections.some((rejection) => rejection.wasVerified);
}

export function isUnfinishedSync(syncId: string | Placeholder) {
  return and(eq(loginUses.id, syncId), eq(loginUses.outcome, "syncing"));
}

/** Returns no row once the login is replaced or deleted, or another worker has ended the sync. */
const getCurrentSyncQuery = definePreparedQuery((db) =>
  db
    .select({ id: loginUses.id })
    .from(loginUses)
    .innerJoin(storedLogins, eq(storedLogins.id, loginUses.storedLoginId))
    .where(isUnfinishedSync(sql.placeholder("syncId")))
    .prepare("find_current_sync"),
);

const getRecentAttemptsQuery = definePreparedQuery((db) =>
  db
    .select({ wasVerified: loginAttempts.wasVerified, runningSyncId: syncLeases.syncId })
    .from(loginAttempts)
    .leftJoin(syncLeases, eq(syncLeases.syncId, loginAttempts.syncId))
    .where(
      and(
        eq(loginAttempts.loginFingerprint, sql.placeholder("loginFingerprint")),
        gt(loginAttempts.attemptedAt, sql.placeholder("windowStart")),
      ),
    )
    .prepare("load_recent_login_attempts"),
);

const getInsertAttemptQuery = definePreparedQuery((db) =>
  db
    .insert(loginAttempts)
    .values({
      syncId: sql.placeholder("syncId"),
      loginFingerprint: sql.placeholder("loginFingerprint"),
      wasVerified: sql.placeholder("wasVerified"),
      attemptedAt: sql.placeholder("now"),
    })
    .prepare("insert_login_attempt"),
);

const getDeleteAttemptQuery = definePreparedQuery((db) =>
  db
    .delete(loginAttempts)
    .where(eq(loginAttempts.syncId, sql.placeholder("syncId")))
    .prepare("delete_login_attempt"),
);

/** Returns false if the decision depends on attempts that are still in progress. */
function tryRecordAttempt({ db, clock }: CoreServices, attempt: LoginAttempt): Promise<boolean> {
  const { syncId, loginFingerprint } = attempt;
  return db.transaction(async (tx) => {
    await acquireAdvisoryLock(tx, loginFingerprint);
    const [currentSync] = await getCurrentSyncQuery(tx).execute({ syncId });
    if (!currentSync) throw new AttemptRefusedError("sync_canceled");
    const now = clock.now();
    const earlierAttempts = await getRecentAttemptsQuery(tx).execute({
      loginFingerprint,
      windowStart: subHours(now, REJECTION_WINDOW_HOURS),
    });
    const rejections = earlierAttempts.filter(({ runningSyncId }) => runningSyncId === null);
    if (!isWithinLimit(attempt, rejections)) throw new AttemptRefusedError("too_many_rejections");
    if (!isWithinLimit(attempt, earlierAttempts)) return false;
    await getInsertAttemptQuery(tx).execute({ ...attempt, now });
    return true;
  });
}

/** Commits the attempt before its password is sent, or rejects with an `AttemptRefusedError`. */
export async function recordAttempt(services: CoreServices, attempt: LoginAttempt): Promise<void> {
  while (!(await tryRecordAttempt(services, attempt))) await sleep(POLL_INTERVAL_MS);
}

export async function deleteAttempt(db: Queryable, syncId: string): Promise<void> {
  await getDeleteAttemptQuery(db).execute({ syncId });
}

/** Whether the sync sent a password that has never been accepted. */
export async function hasUnverifiedAttempt(db: Queryable, syncId: string): Promise<boolean> {
  const condition = and(eq(loginAttempts.syncId, syncId), eq(loginAttempts.wasVerified, false));
  return (await db.$count(loginAttempts, condition)) > 0;
}

/** Keeps the attempt of a sync that still has a lease, since its recovery reads it. */
export async function deleteExpiredAttempts(db: Queryable, now: Date): Promise<void> {
  await db
    .delete(loginAttempts)
    .where(
      and(
        lte(loginAttempts.attemptedAt, subHours(now, REJECTION_WINDOW_HOURS)),
        notInArray(loginAttempts.syncId, db.select({ id: syncLeases.syncId }).from(syncLeases)),
      ),
    );
}
