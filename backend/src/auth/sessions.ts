import type { SignedIn } from "@tsuzuri/shared";
import { subHours } from "date-fns/subHours";
import { and, eq, ne, sql } from "drizzle-orm";
import { randomBytes } from "node:crypto";
import type { Queryable } from "../common/database";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import type { Authenticator } from "../common/routing";
import type { CoreServices } from "../common/services";
import { computeSha256 } from "./hashing";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { sessions, type UserRecord } from "./tables";
import { runWithUnchangedCredentials, serializeUser, type AuthServices } from "./users";

const SESSION_IDLE_HOURS = 180 * 24;
/** `lastUsedAt` is written at most this often, to keep writes off the path of most requests. */
const LAST_USE_PRECISION_HOURS = 1;

/** A session last used at or before this time has expired. */
export function getSessionCutoff(now: Date): Date {
  return subHours(now, SESSION_IDLE_HOURS);
}

export async function startSession(
  services: AuthServices,
  user: UserRecord,
  deviceName: string | undefined,
): Promise<SignedIn> {
  const token = randomBytes(32).toString("base64url");
  const now = services.clock.now();
  await runWithUnchangedCredentials(services.db, user, (tx) =>
    tx.insert(sessions).values({
      userId: user.id,
      tokenHash: computeSha256(token),
      deviceName,
      createdAt: now,
      lastUsedAt: now,
    }),
  );
  return { token, user: await serializeUser(services, user) };
}

export async function endSessions(db: Queryable, userId: string, exceptSessionId?: string) {
  const isOtherSession = exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined;
  await db.delete(sessions).where(and(eq(sessions.userId, userId), isOtherSession));
}

export function createSessionAuthenticator(services: CoreServices): Authenticator {
  const { db, clock } = services;
  const requestLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.requestsByUser);
  const findSession = db
    .select({ id: sessions.id, userId: sessions.userId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session");

  return async (token) => {
    const now = clock.now();
    const [session] = token ? await findSession.execute({ tokenHash: computeSha256(token) }) : [];
    if (!session || session.lastUsedAt <= getSessionCutoff(now)) {
      throw new HttpError(401, "unauthenticated", "The session token is missing or has expired.");
    }
    await requestLimiter.consume(session.userId);
    if (session.lastUsedAt < subHours(now, LAST_USE_PRECISION_HOURS)) {
      await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
    }
    return { userId: session.userId, sessionId: session.id };
  };
}
