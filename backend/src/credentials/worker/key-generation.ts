import { createPublicKey, generateKeyPairSync, randomBytes, type KeyObject } from "node:crypto";
import { HASH_KEY_BYTES, KEY_TYPE } from "../keys";

/** Returns the settings that hold `privateKey` and its public key. */
export function encodeKeyPair(privateKey: KeyObject) {
  const publicDer = createPublicKey(privateKey).export({ type: "spki", format: "der" });
  const privateDer = privateKey.export({ type: "pkcs8", format: "der" });
  return {
    CREDENTIAL_PUBLIC_KEY: publicDer.toString("base64url"),
    CREDENTIAL_PRIVATE_KEYS: privateDer.toString("base64url"),
  };
}

/** Generates every key setting of the API and the worker. */
export function generateKeySettings() {
  return {
    ...encodeKeyPair(generateKeyPairSync(KEY_TYPE).privateKey),
    LOGIN_ID_HASH_KEY: randomBytes(HASH_KEY_BYTES).toString("base64url"),
    LOGIN_ATTEMPT_HASH_KEY: randomBytes(HASH_KEY_BYTES).toString("base64url"),
  };
}
