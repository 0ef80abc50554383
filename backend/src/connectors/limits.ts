import { MAX_STATEMENT_BYTES } from "@tsuzuri/shared";

/** A visit is everything from opening the login page to the last statement. */
export const DEFAULT_LIMITS = {
  requestTimeoutMs: 20_000,
  visitTimeoutMs: 120_000,
  logoutTimeoutMs: 5_000,
  maxReplyBytes: MAX_STATEMENT_BYTES,
  maxPageBytes: 5 * 1024 * 1024,
  maxVisitBytes: 3 * MAX_STATEMENT_BYTES,
  maxRedirects: 10,
  maxSkippedNotices: 10,
  maxSubAccounts: 50,
  maxStatementPages: 500,
};
export type ConnectorLimits = typeof DEFAULT_LIMITS;
