import type { RateLimit } from "../common/rate-limit";

/** Limits by IP address are high because Japanese carriers put many phones behind one address. */
export const AUTH_RATE_LIMITS = {
  signUpsByIp: { name: "sign_ups", maxHits: 500, windowSeconds: 3600 },
  anonymousRequestsByIp: { name: "anonymous_requests", maxHits: 3000, windowSeconds: 3600 },
  requestsByUser: { name: "requests", maxHits: 1200, windowSeconds: 60 },
  /** By e-mail address. A correct password resets the counter. */
  passwordAttempts: { name: "password_attempts", maxHits: 10, windowSeconds: 900 },
  /** By e-mail address. With five tries a code, this allows 50 guesses a day. */
  passwordResets: { name: "password_resets", maxHits: 10, windowSeconds: 86_400 },
  codesByUser: { name: "codes", maxHits: 20, windowSeconds: 3600 },
} satisfies Record<string, RateLimit>;
