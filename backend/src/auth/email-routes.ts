import { routes } from "@tsuzuri/shared";
import { eq } from "drizzle-orm";
import { isUniqueViolation } from "../common/database-error";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute } from "../common/routing";
import { issueChallenge, redeemChallenge } from "./challenges";
import { createPasswordVerifier } from "./passwords";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import { queueSecurityAlert } from "./security-alerts";
import { challenges } from "./tables";
import { EmailTakenError, loadUser, serializeUser, updateUser, type AuthServices } from "./users";

/** Makes the code's recipient the confirmed address, and voids codes sent to any other. */
async function confirmRecipient(
  services: AuthServices,
  answer: { userId: string; purpose: "confirm_email" | "change_email"; code: string },
) {
  const user = await redeemChallenge(services, answer, async (tx, { userId, recipient }) => {
    const now = services.clock.now();
    const previousUser = await loadUser(tx, userId);
    if (previousUser.email !== recipient) {
      await queueSecurityAlert(tx, previousUser, "email_changed", now);
    }
    await tx.delete(challenges).where(eq(challenges.userId, userId));
    return updateUser(tx, userId, { email: recipient, emailConfirmedAt: now });
  }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? new EmailTakenError() : error;
  });
  return serializeUser(services, user);
}

export function createEmailRoutes(services: AuthServices) {
  const passwordVerifier = createPasswordVerifier(services);
  const codeLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.codesByUser);

  return [
    implementRoute(routes.confirmEmail, async ({ body, userId }) => {
      const user = await confirmRecipient(services, { ...body, userId, purpose: "confirm_email" });
      return { status: 200, body: user };
    }),

    implementRoute(routes.resendConfirmationCode, async ({ userId }) => {
      const user = await loadUser(services.db, userId);
      if (user.emailConfirmedAt) {
        throw new HttpError(409, "email_already_confirmed", "The address is already confirmed.");
      }
      await codeLimiter.consume(userId);
      await issueChallenge(services, user, { purpose: "confirm_email" });
      return { status: 204 };
    }),

    implementRoute(routes.requestEmailChange, async ({ body, userId }) => {
      const user = await passwordVerifier.reauthenticateUser(userId, body.password);
      await codeLimiter.consume(userId);
      await issueChallenge(services, user, { purpose: "change_email", recipient: body.email });
      return { status: 204 };
    }),

    implementRoute(routes.completeEmailChange, async ({ body, userId }) => {
      const user = await confirmRecipient(services, { ...body, userId, purpose: "change_email" });
      return { status: 200, body: user };
    }),
  ];
}
