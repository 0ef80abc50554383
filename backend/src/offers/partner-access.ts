import { timingSafeEqual } from "node:crypto";
import { z } from "zod";
import { computeSha256 } from "../auth/hashing";
import { HttpError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import type { Authenticator } from "../common/routing";
import type { CoreServices } from "../common/services";

const PARTNER_RATE_LIMIT = { name: "partner_requests", maxHits: 600, windowSeconds: 60 };

export const partnerSettings = {
  PARTNER_API_KEY: z.string().regex(/^[!-~]{32,}$/, "Expected at least 32 ASCII characters"),
  OFFER_IMAGE_ORIGIN: z
    .url({ protocol: /^https$/, error: "Expected an https:// origin" })
    .transform((url) => new URL(url).origin),
};

export interface PartnerServices extends CoreServices {
  partnerSettings: z.output<z.ZodObject<typeof partnerSettings>>;
}

/** Digests have equal lengths, so the comparison reveals neither the key nor its length. */
function isSameKey(actualKey: string, expectedKey: string): boolean {
  return timingSafeEqual(
    Buffer.from(computeSha256(actualKey)),
    Buffer.from(computeSha256(expectedKey)),
  );
}

export function createPartnerAuthenticator(services: PartnerServices): Authenticator {
  const rateLimiter = createRateLimiter(services, PARTNER_RATE_LIMIT);
  return async (token = "") => {
    if (!isSameKey(token, services.partnerSettings.PARTNER_API_KEY)) {
      throw new HttpError(401, "unauthenticated", "The partner key is missing or invalid.");
    }
    await rateLimiter.consume("partner");
    return undefined;
  };
}
