import { routes } from "@tsuzuri/shared";
import { and, eq, ne } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { Database } from "../common/database";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { issueChallenge, redeemChallenge } from "./challenges";
import { computeSha256 } from "./hashing";
import { createPasswordVerifier, hashNewPassword } from "./passwords";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { endSessions, startSession } from "./sessions";
import { challenges } from "./tables";
import { findUserByEmail, updateUser, type AuthServices } from "./users";

/** Hides the extra database work that a reset request for a registered address does. */
const MIN_RESET_RESPONSE_MS = 200;

/** Also ends the other sessions, and the challenges that the old password could have started. */
function replacePassword(
  db: Database,
  change: { userId: string; passwordHash: string; currentSessionId?: string },
) {
  const { userId, passwordHash, currentSessionId } = change;
  return db.transaction(async (tx) => {
    const user = await updateUser(tx, userId, { passwordHash });
    await endSessions(tx, userId, currentSessionId);
    await tx
      .delete(challenges)
      .where(and(eq(challenges.userId, userId), ne(challenges.purpose, "confirm_email")));
    return user;
  });
}

/** An unknown or unconfirmed address gets a challenge id that no code completes. */
async function issueResetChallenge(services: AuthServices, email: string): Promise<string> {
  const user = await findUserByEmail(services.db, email);
  if (!user?.emailConfirmedAt) return randomUUID();
  return issueChallenge(services, { userId: user.id, purpose: "reset_password", recipient: email });
}

export function createPasswordRoutes(services: AuthServices) {
  const { db } = services;
  const passwordVerifier = createPasswordVerifier(services);
  const ipLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.anonymousRequestsByIp);
  const resetLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.passwordResets);

  return [
    implementRoute(routes.requestPasswordReset, async ({ body, ipAddress }) => {
      await ipLimiter.consume(ipAddress);
      await resetLimiter.consume(computeSha256(body.email));
      const [challengeId] = await Promise.all([
        issueResetChallenge(services, body.email),
        sleep(MIN_RESET_RESPONSE_MS),
      ]);
      return { status: 202, body: { challengeId } };
    }),

    implementRoute(routes.completePasswordReset, async ({ body, ipAddress }) => {
      await ipLimiter.consume(ipAddress);
      const { challengeId, code, newPassword, deviceName } = body;
      // Checked first, so that a refused password does not use up the code.
      const passwordHash = await hashNewPassword(newPassword);
      const { userId } = await redeemChallenge(
        services,
        { purpose: "reset_password", challengeId },
        code,
      );
      const user = await replacePassword(db, { userId, passwordHash });
      return { status: 200, body: await startSession(services, user, deviceName) };
    }),

    implementRoute(routes.changePassword, async ({ body, userId, sessionId }) => {
      const user = await passwordVerifier.reauthenticateUser(userId, body.currentPassword);
      const passwordHash = await hashNewPassword(body.newPassword, user.email);
      await replacePassword(db, { userId, passwordHash, currentSessionId: sessionId });
      return { status: 204 };
    }),
  ];
}
