import { routes } from "@tsuzuri/shared";
import { and, eq, ne } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { DatabaseTransaction } from "../common/database";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { issueChallenge, redeemChallenge } from "./challenges";
import { computeSha256 } from "./hashing";
import { createPasswordVerifier, hashNewPassword } from "./passwords";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { queueSecurityAlert } from "./security-alerts";
import { endSessions, startSession } from "./sessions";
import { challenges } from "./tables";
import {
  findUserByEmail,
  runWithUnchangedCredentials,
  updateUser,
  type AuthServices,
} from "./users";

/** Hides the extra database work that a reset request for a registered address does. */
const MIN_RESET_RESPONSE_MS = 200;

/** Also ends the other sessions, and the challenges that the old password could have started. */
async function replacePassword(
  tx: DatabaseTransaction,
  change: { userId: string; passwordHash: string; currentSessionId?: string; now: Date },
) {
  const { userId, passwordHash, currentSessionId, now } = change;
  const user = await updateUser(tx, userId, { passwordHash });
  await endSessions(tx, userId, currentSessionId);
  await tx
    .delete(challenges)
    .where(and(eq(challenges.userId, userId), ne(challenges.purpose, "confirm_email")));
  await queueSecurityAlert(tx, user, "password_changed", now);
  return user;
}

/** An unknown or unconfirmed address gets a challenge id that no code completes. */
async function issueResetChallenge(services: AuthServices, email: string): Promise<string> {
  const user = await findUserByEmail(services.db, email);
  if (!user?.emailConfirmedAt) return randomUUID();
  return issueChallenge(services, user, { purpose: "reset_password" });
}

export function createPasswordRoutes(services: AuthServices) {
  const { db, clock } = services;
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
      const user = await redeemChallenge(
        services,
        { purpose: "reset_password", challengeId, code },
        (tx, { userId }) => replacePassword(tx, { userId, passwordHash, now: clock.now() }),
      );
      return { status: 200, body: await startSession(services, user, deviceName) };
    }),

    implementRoute(routes.changePassword, async ({ body, userId, sessionId }) => {
      const user = await passwordVerifier.reauthenticateUser(userId, body.currentPassword);
      const passwordHash = await hashNewPassword(body.newPassword, user.email);
      await runWithUnchangedCredentials(db, user, (tx) =>
        replacePassword(tx, {
          userId,
          passwordHash,
          currentSessionId: sessionId,
          now: clock.now(),
        }),
      );
      return { status: 204 };
    }),
  ];
}
