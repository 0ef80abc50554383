import { routes } from "@tsuzuri/shared";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { issueChallenge, redeemChallenge } from "./challenges";
import { createPasswordVerifier, hashNewPassword } from "./passwords";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { startSession } from "./sessions";
import { users } from "./tables";
import { EmailTakenError, loadUser, type AuthServices } from "./users";

export function createSignInRoutes(services: AuthServices) {
  const { db, clock } = services;
  const passwordVerifier = createPasswordVerifier(services);
  const signUpLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.signUpsByIp);
  const ipLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.anonymousRequestsByIp);
  const codeLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.codesByUser);

  return [
    implementRoute(routes.signUp, async ({ body, ipAddress }) => {
      await signUpLimiter.consume(ipAddress);
      const now = clock.now();
      const [user] = await db
        .insert(users)
        .values({
          email: body.email,
          passwordHash: await hashNewPassword(body.password, body.email),
          language: body.language ?? "ja",
          consentsAcceptedAt: now,
          bankSharingConsent: body.consents.bankSharing,
          createdAt: now,
        })
        .onConflictDoNothing()
        .returning();
      if (!user) throw new EmailTakenError();
      await issueChallenge(services, user, { purpose: "confirm_email" });
      return { status: 201, body: await startSession(services, user, body.deviceName) };
    }),

    implementRoute(routes.signIn, async ({ body, ipAddress }) => {
      await ipLimiter.consume(ipAddress);
      const user = await passwordVerifier.verifySignIn(body.email, body.password);
      if (!user.emailConfirmedAt) {
        return { status: 200, body: await startSession(services, user, body.deviceName) };
      }
      await codeLimiter.consume(user.id);
      const challengeId = await issueChallenge(services, user, { purpose: "sign_in" });
      return { status: 202, body: { challengeId } };
    }),

    implementRoute(routes.completeSignIn, async ({ body, ipAddress }) => {
      await ipLimiter.consume(ipAddress);
      const { challengeId, code, deviceName } = body;
      const user = await redeemChallenge(
        services,
        { purpose: "sign_in", challengeId, code },
        (tx, { userId }) => loadUser(tx, userId),
      );
      return { status: 200, body: await startSession(services, user, deviceName) };
    }),
  ];
}
