import type { BankLogin } from "@tsuzuri/shared";
import { flattenedDecrypt } from "jose";
import { createHmac, createPrivateKey, createPublicKey } from "node:crypto";
import { z } from "zod";
import {
  CONTENT_ALGORITHM,
  encodeAssociatedData,
  KEY_WRAP_ALGORITHM,
  type LoginOwner,
  type SealedLogin,
} from "../envelope";
import { computeKeyId, createKeySetting, hashKeySetting } from "../keys";
import { canonicalizeLoginId } from "../login-id-hash";

const privateKeySetting = createKeySetting("private", (der) =>
  createPrivateKey({ key: der, type: "pkcs8", format: "der" }),
);

export const vaultSettings = {
  CREDENTIAL_PRIVATE_KEYS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(privateKeySetting)),
  LOGIN_ATTEMPT_HASH_KEY: hashKeySetting,
};
type VaultSettings = z.output<z.ZodObject<typeof vaultSettings>>;

/** Looser than the form's schema, so that a later change to that cannot lock out stored logins. */
const plaintextSchema = z.object({ loginId: z.string(), password: z.string() });

/** A fault of configuration or storage, never of the user's password. */
export class VaultError extends Error {
  constructor(
    readonly code: "credential_key_missing" | "credential_unreadable",
    readonly keyId: string,
  ) {
    super(`Cannot open a login sealed with key ${keyId}: ${code}.`);
  }
}

export interface Vault {
  keyIds: string[];
  /** Rejects with a `VaultError`. */
  openLogin(sealed: SealedLogin, owner: LoginOwner): Promise<BankLogin>;
  /** Identifies a login across users, under a key that the API does not hold. */
  computeLoginFingerprint(institutionId: string, loginId: string): string;
}

export function createVault(settings: VaultSettings): Vault {
  const privateKeysById = new Map(
    settings.CREDENTIAL_PRIVATE_KEYS.map((key) => [computeKeyId(createPublicKey(key)), key]),
  );
  return {
    keyIds: [...privateKeysById.keys()],

    async openLogin({ keyId, envelope }, owner) {
      const privateKey = privateKeysById.get(keyId);
      if (!privateKey) throw new VaultError("credential_key_missing", keyId);
      const aad = encodeAssociatedData(owner).toString("base64url");
      try {
        const { plaintext } = await flattenedDecrypt({ ...envelope, aad }, privateKey, {
          keyManagementAlgorithms: [KEY_WRAP_ALGORITHM],
          contentEncryptionAlgorithms: [CONTENT_ALGORITHM],
        });
        return plaintextSchema.parse(JSON.parse(new TextDecoder().decode(plaintext)));
      } catch {
        // The cause is dropped because a JSON error quotes the plaintext.
        throw new VaultError("credential_unreadable", keyId);
      }
    },

    computeLoginFingerprint(institutionId, loginId) {
      return createHmac("sha256", settings.LOGIN_ATTEMPT_HASH_KEY)
        .update(`${institutionId}:${canonicalizeLoginId(loginId)}`)
        .digest("base64url");
    },
  };
}
