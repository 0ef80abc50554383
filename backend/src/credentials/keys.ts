import { createHash, createPublicKey, type KeyObject } from "node:crypto";
import { z } from "zod";

export const KEY_TYPE = "x25519";
export const HASH_KEY_BYTES = 32;
const KEY_ID_LENGTH = 16;

/** Derived from the key, so that an id can never name the wrong one. */
export function computeKeyId(publicKey: KeyObject): string {
  const der = publicKey.export({ type: "spki", format: "der" });
  return createHash("sha256").update(der).digest("hex").slice(0, KEY_ID_LENGTH);
}

/** Creates the schema of a base64url-encoded DER key. `importKey` throws on invalid bytes. */
export function createKeySetting(
  kind: "public" | "private",
  importKey: (der: Buffer) => KeyObject,
) {
  return z.string().transform((text, context) => {
    try {
      const key = importKey(Buffer.from(text, "base64url"));
      if (key.asymmetricKeyType === KEY_TYPE) return key;
    } catch {
      // Reported below, like a key of another type.
    }
    context.addIssue(`Expected an X25519 ${kind} key, as printed by keys:generate`);
    return z.NEVER;
  });
}

export const publicKeySetting = createKeySetting("public", (der) =>
  createPublicKey({ key: der, type: "spki", format: "der" }),
);

export const hashKeySetting = z
  .string()
  .transform((text) => Buffer.from(text, "base64url"))
  .refine(
    (key) => key.length >= HASH_KEY_BYTES,
    `Expected ${HASH_KEY_BYTES} random bytes in base64url, as printed by keys:generate`,
  );
