import { routes } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { isUniqueViolation } from "../common/database-error";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { issueChallenge, redeemChallenge } from "./challenges";
import { createPasswordVerifier } from "./passwords";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { challenges, type ChallengeRecord } from "./tables";
import { EmailTakenError, loadUser, serializeUser, updateUser, type AuthServices } from "./users";

/** Makes the challenge's recipient the confirmed address, and voids codes sent to any other. */
async function confirmRecipient(services: AuthServices, { userId, recipient }: ChallengeRecord) {
  const user = await services.db
    .transaction(async (tx) => {
      const emailConfirmedAt = services.clock.now();
      const updatedUser = await updateUser(tx, userId, { email: recipient, emailConfirmedAt });
      await tx.delete(challenges).where(eq(challenges.userId, userId));
      return updatedUser;
    })
    .catch((error: unknown) => {
      throw isUniqueViolation(error) ? new EmailTakenError() : error;
    });
  return serializeUser(services, user);
}

export function createEmailRoutes(services: AuthServices) {
  const passwordVerifier = createPasswordVerifier(services);
  const codeLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.codesByUser);

  return [
    implementRoute(routes.confirmEmail, async ({ body, userId }) => {
      const challenge = await redeemChallenge(
        services,
        { purpose: "confirm_email", userId },
        body.code,
      );
      return { status: 200, body: await confirmRecipient(services, challenge) };
    }),

    implementRoute(routes.resendConfirmationCode, async ({ userId }) => {
      const user = await loadUser(services.db, userId);
      if (user.emailConfirmedAt) {
        throw new HttpError(409, "email_already_confirmed", "The address is already confirmed.");
      }
      await codeLimiter.consume(userId);
      await issueChallenge(services, { userId, purpose: "confirm_email", recipient: user.email });
      return { status: 204 };
    }),

    implementRoute(routes.requestEmailChange, async ({ body, userId }) => {
      await passwordVerifier.reauthenticateUser(userId, body.password);
      await codeLimiter.consume(userId);
      await issueChallenge(services, { userId, purpose: "change_email", recipient: body.email });
      return { status: 204 };
    }),

    implementRoute(routes.completeEmailChange, async ({ body, userId }) => {
      const challenge = await redeemChallenge(
        services,
        { purpose: "change_email", userId },
        body.code,
      );
      return { status: 200, body: await confirmRecipient(services, challenge) };
    }),
  ];
}
