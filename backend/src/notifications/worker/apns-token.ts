import { SignJWT } from "jose";
import { createPrivateKey } from "node:crypto";

/** Apple refuses a token that is 60 minutes old, and a renewal within 20 minutes. */
const TOKEN_LIFETIME_MS = 50 * 60_000;

interface SigningKey {
  teamId: string;
  keyId: string;
  privateKeyPem: string;
}

/** Caches the JWT that authenticates requests to APNs. Concurrent requests share one token. */
export function createProviderTokenCache({ teamId, keyId, privateKeyPem }: SigningKey) {
  const privateKey = createPrivateKey(privateKeyPem);
  const createToken = () => ({
    jwt: new SignJWT()
      .setProtectedHeader({ alg: "ES256", kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(privateKey),
    expiryTime: performance.now() + TOKEN_LIFETIME_MS,
  });
  let token = createToken();

  return {
    getToken() {
      if (performance.now() >= token.expiryTime) token = createToken();
      return token;
    },
    /** Does nothing if another request has already replaced `refusedToken`. */
    renewToken(refusedToken: typeof token): void {
      if (token === refusedToken) token = createToken();
    },
  };
}
