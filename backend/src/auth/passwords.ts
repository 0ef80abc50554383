import { dictionary } from "@zxcvbn-ts/language-common";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import type { CoreServices } from "../common/services";
import { computeSha256, hashSecret, verifySecret } from "./hashing";
import { AUTH_RATE_LIMITS } from "./rate-limits";
import type { UserRecord } from "./tables";
import { findUserByEmail, loadUser } from "./users";

const COMMON_PASSWORDS = new Set(dictionary["passwords-common"]);
const REPEATED_PATTERN = /^(.{1,4})\1+$/;

/** Refuses a password that is common, a short repeated pattern, or the user's address. */
export async function hashNewPassword(password: string, email?: string): Promise<string> {
  const foldedPassword = password.normalize("NFKC").toLowerCase();
  const isGuessable =
    COMMON_PASSWORDS.has(foldedPassword) ||
    REPEATED_PATTERN.test(foldedPassword) ||
    foldedPassword === email;
  if (isGuessable) {
    throw new HttpError(400, "password_too_common", "This password is too easy to guess.");
  }
  return hashSecret(password);
}

/** Every password check counts towards one limit for the address, registered or not. */
export function createPasswordVerifier(services: CoreServices) {
  const attemptLimiter = createRateLimiter(services, AUTH_RATE_LIMITS.passwordAttempts);

  async function isCorrectPassword(email: string, hash: string | undefined, password: string) {
    await attemptLimiter.consume(computeSha256(email));
    const isCorrect = await verifySecret(hash, password);
    if (isCorrect) await attemptLimiter.reset(computeSha256(email));
    return isCorrect;
  }

  return {
    async verifySignIn(email: string, password: string): Promise<UserRecord> {
      const user = await findUserByEmail(services.db, email);
      const isCorrect = await isCorrectPassword(email, user?.passwordHash, password);
      if (user && isCorrect) return user;
      throw new HttpError(401, "invalid_credentials", "The address or the password is wrong.");
    },

    /** Answers 403, because a 401 would sign the app out. */
    async reauthenticateUser(userId: string, password: string): Promise<UserRecord> {
      const user = await loadUser(services.db, userId);
      if (await isCorrectPassword(user.email, user.passwordHash, password)) return user;
      throw new HttpError(403, "wrong_password", "The password is wrong.");
    },
  };
}
