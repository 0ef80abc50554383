/**
 * A sealed login is a JWE with a data key of its own, wrapped for an X25519 public key. Sealing
 * needs only that public key; the code that opens an envelope is under worker/.
 */
import type { BankLogin } from "@tsuzuri/shared";
import { FlattenedEncrypt, type FlattenedJWE } from "jose";
import type { KeyObject } from "node:crypto";
import { computeKeyId } from "./keys";

export const KEY_WRAP_ALGORITHM = "ECDH-ES+A256KW";
export const CONTENT_ALGORITHM = "A256GCM";
const FORMAT_VERSION = 1;
/** Any realistic login fits in one block, so the ciphertext's length says nothing about it. */
const PADDING_BLOCK_BYTES = 1024;

/** An envelope opens only with the ids that it was sealed with. */
export interface LoginOwner {
  userId: string;
  accountId: string;
  institutionId: string;
}

export interface SealedLogin {
  keyId: string;
  envelope: FlattenedJWE;
}

export function encodeAssociatedData({ userId, accountId, institutionId }: LoginOwner): Buffer {
  return Buffer.from(JSON.stringify([userId, accountId, institutionId]));
}

/** Pads with spaces, which JSON ignores. */
function encodePaddedLogin({ loginId, password }: BankLogin): Buffer {
  const json = Buffer.from(JSON.stringify({ loginId, password }));
  const blockCount = Math.ceil(json.length / PADDING_BLOCK_BYTES);
  const plaintext = Buffer.alloc(blockCount * PADDING_BLOCK_BYTES, " ");
  json.copy(plaintext);
  return plaintext;
}

export async function sealLogin(
  login: BankLogin,
  owner: LoginOwner,
  publicKey: KeyObject,
): Promise<SealedLogin> {
  const keyId = computeKeyId(publicKey);
  // jose accepts whatever `aad` an envelope carries, so a copy that kept it would open in any row.
  const { aad, ...envelope } = await new FlattenedEncrypt(encodePaddedLogin(login))
    .setProtectedHeader({
      alg: KEY_WRAP_ALGORITHM,
      enc: CONTENT_ALGORITHM,
      kid: keyId,
      version: FORMAT_VERSION,
    })
    .setAdditionalAuthenticatedData(encodeAssociatedData(owner))
    .encrypt(publicKey);
  return { keyId, envelope };
}
