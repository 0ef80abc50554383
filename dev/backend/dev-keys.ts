/** Dev keys derive from public labels, so they survive restarts and protect nothing. */
import { parseSettings } from "@tsuzuri/backend/common/settings";
import { sealingKeySettings } from "@tsuzuri/backend/credentials/sealing-keys";
import { encodeKeyPair } from "@tsuzuri/backend/credentials/worker/key-generation";
import { createVault, vaultSettings } from "@tsuzuri/backend/credentials/worker/vault";
import { createHash, createPrivateKey } from "node:crypto";

/** The DER bytes that precede the 32-byte scalar in an X25519 PKCS #8 key (RFC 8410). */
const X25519_PKCS8_HEADER = Buffer.from("302e020100300506032b656e04220420", "hex");

function deriveBytes(label: string): Buffer {
  return createHash("sha256").update(`tsuzuri dev ${label}`).digest();
}

export const devKeyPair = encodeKeyPair(
  createPrivateKey({
    key: Buffer.concat([X25519_PKCS8_HEADER, deriveBytes("credentials")]),
    type: "pkcs8",
    format: "der",
  }),
);

export const devSealingKeys = parseSettings(sealingKeySettings, {
  CREDENTIAL_PUBLIC_KEY: devKeyPair.CREDENTIAL_PUBLIC_KEY,
  LOGIN_ID_HASH_KEY: deriveBytes("login ids").toString("base64url"),
});

export const devPartnerKey = "tsuzuri-dev-partner-key-not-a-secret";

export const devVault = createVault(
  parseSettings(vaultSettings, {
    CREDENTIAL_PRIVATE_KEYS: devKeyPair.CREDENTIAL_PRIVATE_KEYS,
    LOGIN_ATTEMPT_HASH_KEY: deriveBytes("login attempts").toString("base64url"),
  }),
);
