/** What the stand-ins of Google's APIs share. Tokens age by the system clock, as in Google's library. */
import express, { Router, type Request } from "express";
import { jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";

const TOKEN_URL = "https://oauth2.googleapis.com/token";
const GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const TOKEN_LIFETIME_SECONDS = 3600;
const CLIENT_EMAIL = "tsuzuri@tsuzuri-dev.iam.gserviceaccount.com";

const keyPair = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** Exchanges a service account's signed assertion for an access token with `scope`. */
export function createGoogleOAuth(scope: string) {
  const expiryTimesByToken = new Map<string, number>();

  async function isValidAssertion(assertion: string): Promise<boolean> {
    const options = { issuer: CLIENT_EMAIL, audience: TOKEN_URL, algorithms: ["RS256"] };
    const result = await jwtVerify(assertion, keyPair.publicKey, options).catch(() => undefined);
    return result?.payload.scope === scope;
  }

  const router = Router();
  router.post("/token", express.urlencoded(), async (request, response) => {
    const form = request.body as Record<string, string | undefined>;
    if (form.grant_type !== GRANT_TYPE || !(await isValidAssertion(form.assertion ?? ""))) {
      response.status(400).json({ error: "invalid_grant", error_description: "Invalid JWT." });
      return;
    }
    const token = randomUUID();
    expiryTimesByToken.set(token, Date.now() + TOKEN_LIFETIME_SECONDS * 1000);
    response.json({
      access_token: token,
      expires_in: TOKEN_LIFETIME_SECONDS,
      token_type: "Bearer",
    });
  });

  return {
    router,
    clientEmail: CLIENT_EMAIL,
    privateKey: keyPair.privateKey.export({ type: "pkcs8", format: "pem" }).toString(),
    isAuthorized(request: Request): boolean {
      const token = request.headers.authorization?.replace(/^Bearer /, "") ?? "";
      return Date.now() < (expiryTimesByToken.get(token) ?? 0);
    },
  };
}

/** Returns a `fetch` that sends every request to `origin`, whichever host its URL names. */
export function createStandInFetch(origin: string): typeof fetch {
  return (input, init) => {
    const { pathname, search } = new URL(input instanceof globalThis.Request ? input.url : input);
    return fetch(origin + pathname + search, init);
  };
}
