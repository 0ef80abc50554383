import { Agent } from "undici";
import type { Stoppable } from "../common/process";
import { StatementError } from "../statements/statement";
import type { SiteRequest } from "./browser/http-session";
import { SiteVisit } from "./browser/site-visit";
import type { Connector, FailureCause, FetchRequest, FetchResult } from "./connector";
import { ConnectionError, KnownPageError, SiteError } from "./errors";
import { DEFAULT_LIMITS, type ConnectorLimits } from "./limits";
import { confirmLogin, preparePasswordRequest } from "./login";
import type { SiteProfileIndex } from "./profiles/loading";
import { DEFAULT_SESSION_LIMIT } from "./profiles/site-profile";
import { fetchSubAccounts } from "./sub-accounts";

export interface SiteConnectorOptions {
  profiles: SiteProfileIndex;
  /** PEM. Replaces the default certificate authorities. */
  certificateAuthority?: string;
  limits?: Partial<ConnectorLimits>;
  /** Receives a description of each failure, with no credential or page text in it. */
  reportProblem?: (description: string) => void;
}

type LoginProgress = "password_not_sent" | "password_sent" | "login_accepted";

function getFailureCause(error: unknown): FailureCause {
  if (error instanceof SiteError) return error.failureCause;
  return error instanceof StatementError ? "unreadable_statement" : "unexpected_error";
}

function describeProblem(error: unknown): string {
  if (error instanceof SiteError || error instanceof KnownPageError) return error.message;
  if (!(error instanceof StatementError)) return "Unexpected error";
  return error.lineNumber === null ? error.code : `${error.code} at line ${error.lineNumber}`;
}

function toKnownPageResult({ meaning }: KnownPageError, isLoginAccepted: boolean): FetchResult {
  switch (meaning) {
    case "maintenance":
    case "session_in_use":
      return { outcome: "institution_down", isLoginAccepted, cause: meaning };
    case "wrong_login":
      // After an accepted login, this is the login page of a session that has ended.
      return isLoginAccepted
        ? { outcome: "institution_down", isLoginAccepted, cause: "unrecognized_page" }
        : { outcome: "auth_failed" };
    default:
      return { outcome: "needs_action", reason: meaning };
  }
}

function toFailureResult(error: unknown, progress: LoginProgress): FetchResult {
  const isLoginAccepted = progress === "login_accepted";
  if (error instanceof KnownPageError) return toKnownPageResult(error, isLoginAccepted);
  const cause = getFailureCause(error);
  return progress === "password_sent"
    ? { outcome: "needs_action", reason: "unclear_response", cause }
    : { outcome: "institution_down", isLoginAccepted, cause };
}

/** Creates the connector that drives any website for which there is a site profile. */
export function createSiteConnector(options: SiteConnectorOptions): Connector & Stoppable {
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const dispatcher = new Agent({
    connect: { ca: options.certificateAuthority, rejectUnauthorized: true },
    maxResponseSize: limits.maxReplyBytes,
  });

  async function runVisit(visit: SiteVisit, request: FetchRequest): Promise<FetchResult> {
    function handleFailure(error: unknown, progress: LoginProgress): FetchResult {
      options.reportProblem?.(describeProblem(error));
      return toFailureResult(error, progress);
    }

    let passwordRequest: SiteRequest;
    try {
      passwordRequest = await preparePasswordRequest(visit, request.login);
    } catch (error) {
      return handleFailure(error, "password_not_sent");
    }
    await request.beforePasswordSent();
    try {
      await visit.openPage(passwordRequest);
    } catch (error) {
      return handleFailure(
        error,
        error instanceof ConnectionError ? "password_not_sent" : "password_sent",
      );
    }

    let progress: LoginProgress = "password_sent";
    try {
      await confirmLogin(visit);
      progress = "login_accepted";
      return { outcome: "ok", subAccounts: await fetchSubAccounts(visit, request) };
    } catch (error) {
      return handleFailure(error, progress);
    }
  }

  return {
    async fetchStatements(request) {
      const profile = options.profiles.get(request.institution.id);
      if (!profile) {
        return { outcome: "institution_down", isLoginAccepted: false, cause: "missing_profile" };
      }
      const visit = new SiteVisit({ profile, limits, dispatcher, today: request.today });
      const result = await runVisit(visit, request);
      // An open session can block the customer's own login, so even a failed visit logs out.
      await visit.logOut().catch((error: unknown) => {
        if (result.outcome === "ok") options.reportProblem?.(`Logout: ${describeProblem(error)}`);
      });
      return result;
    },
    getSessionLimit: (institutionId) =>
      options.profiles.get(institutionId)?.maxConcurrentSessions ?? DEFAULT_SESSION_LIMIT,
    stop: () => dispatcher.destroy(),
  };
}
