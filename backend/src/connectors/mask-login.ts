import type { BankLogin } from "@tsuzuri/shared";

export const MASK = "********";
/** A shorter value can occur in a description by chance, where a mask would point to it. */
const MIN_MASKED_LENGTH = 8;

/**
 * Masks the login wherever an institution prints it, since its text is stored unencrypted. Call it
 * before shortening `text`, because a part of the login does not match.
 */
export function maskLogin(text: string, { loginId, password }: BankLogin): string {
  // The password is first because it may contain the ID.
  return [password, loginId]
    .filter((secret) => secret.length >= MIN_MASKED_LENGTH)
    .reduce((maskedText, secret) => maskedText.replaceAll(secret, MASK), text);
}
