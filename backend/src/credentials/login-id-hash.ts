import { hashRaw } from "@node-rs/argon2";
import type { LoginOwner } from "./envelope";

/** Stored hashes are compared for equality, so these must never change. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1, outputLen: 32 };

/** Maps the spellings that an institution may accept for one ID to the same text. */
export function canonicalizeLoginId(loginId: string): string {
  const folded = loginId.normalize("NFKC").toLowerCase();
  return /^[\d\s-]+$/.test(folded) ? folded.replace(/\D/g, "") : folded;
}

/**
 * Hashes a login ID so that the API can recognise a login that this user has already linked.
 * Many IDs have only 7 to 10 digits, which a fast hash would not protect once `hashKey` is stolen.
 * argon2id makes each guess expensive, and the salt makes it test one user's link only.
 */
export async function hashLoginId(
  loginId: string,
  { userId, institutionId }: LoginOwner,
  hashKey: Buffer,
): Promise<string> {
  const hash = await hashRaw(canonicalizeLoginId(loginId), {
    ...ARGON2_OPTIONS,
    salt: Buffer.from(`${userId}:${institutionId}`),
    secret: hashKey,
  });
  return hash.toString("base64url");
}
