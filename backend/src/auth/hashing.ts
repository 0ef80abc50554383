import { hash, verify } from "@node-rs/argon2";
import { createHash } from "node:crypto";

/** OWASP's argon2id parameters. argon2id is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Hashes a password or a code. NFKC makes full-width and half-width input equal. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize("NFKC"), ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash`, so that timing does not reveal whether one exists. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (secretHash) return verify(secretHash, secret.normalize("NFKC"));
  await hashSecret(secret);
  return false;
}

/** For lookup keys. Too fast for a secret that can be guessed. */
export function computeSha256(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}
