import type { Entitlements, User } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import type { Database, DatabaseTransaction, Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import type { CoreServices } from "../common/services";
import { users, type UserRecord } from "./tables";
import { runWithUserLock, UserDeletedError } from "./user-lock";

export interface AuthServices extends CoreServices {
  /** Injected, because the subscriptions domain depends on this one. */
  loadEntitlements(db: Queryable, userId: string, now: Date): Promise<Entitlements>;
}

export class EmailTakenError extends HttpError {
  constructor() {
    super(409, "email_taken", "This address is already registered.");
  }
}

export async function loadUser(db: Queryable, userId: string): Promise<UserRecord> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw new UserDeletedError();
  return user;
}

/**
 * Runs `write` under the user's lock, unless the address or password has changed since `user` was
 * read. Verifying a password takes long enough for a change to commit in between.
 */
export function runWithUnchangedCredentials<Result>(
  db: Database,
  user: UserRecord,
  write: (tx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(db, user.id, async (tx) => {
    const { email, passwordHash } = await loadUser(tx, user.id);
    if (email !== user.email || passwordHash !== user.passwordHash) {
      const message = "The address or the password changed during this request.";
      throw new HttpError(409, "credentials_changed", message);
    }
    return write(tx);
  });
}

export async function findUserByEmail(db: Queryable, email: string) {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function updateUser(
  db: Queryable,
  userId: string,
  changes: Partial<UserRecord>,
): Promise<UserRecord> {
  if (Object.keys(changes).length === 0) return loadUser(db, userId);
  const [user] = await db.update(users).set(changes).where(eq(users.id, userId)).returning();
  if (!user) throw new UserDeletedError();
  return user;
}

export async function serializeUser(services: AuthServices, user: UserRecord): Promise<User> {
  const entitlements = await services.loadEntitlements(services.db, user.id, services.clock.now());
  return {
    id: user.id,
    email: user.email,
    emailConfirmed: user.emailConfirmedAt !== null,
    createdAt: user.createdAt.toISOString(),
    consentsAcceptedAt: user.consentsAcceptedAt.toISOString(),
    plan: entitlements.plan,
    premiumUntil: entitlements.premiumUntil?.toISOString() ?? null,
    language: user.language,
    householdSize: user.householdSize,
    ageBand: user.ageBand,
    incomeBand: user.incomeBand,
    region: user.region,
    bankSharingConsent: user.bankSharingConsent,
  };
}
