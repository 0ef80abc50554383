import type {
  BankLogin,
  InstitutionType,
  NeedsActionReason,
  SubAccountKind,
} from "@tsuzuri/shared";
import type { Statement } from "../statements/statement";

export interface FetchRequest {
  institution: { id: string; type: InstitutionType };
  login: BankLogin;
  /** The earliest ledger date needed. Absent at the first sync, which takes all history. */
  since?: string;
  today: string;
  /**
   * Awaited once, just before the password is sent. If it rejects, the password is not sent and
   * `fetchStatements` rejects with the same error.
   */
  beforePasswordSent: () => Promise<void>;
}

export interface FetchedSubAccount {
  /** Unique within the login and the same at every sync. Never a card or account number. */
  key: string;
  name: string;
  kind: SubAccountKind;
  statement: Statement;
}

/** Why a fetch stopped, for the operator's log. A fixed word, so it holds nothing from a page. */
export type FailureCause =
  | "maintenance"
  | "session_in_use"
  | "network_error"
  | "timeout"
  | "http_error"
  | "limit_exceeded"
  | "untrusted_target"
  | "unrecognized_page"
  | "unreadable_statement"
  | "missing_profile"
  | "unexpected_error";

export type FetchResult =
  | { outcome: "ok"; subAccounts: FetchedSubAccount[] }
  | { outcome: "auth_failed" }
  /** Safe to retry: the password was accepted, was not sent, or met a maintenance notice. */
  | { outcome: "institution_down"; isLoginAccepted: boolean; cause: FailureCause }
  | { outcome: "needs_action"; reason: NeedsActionReason; cause?: FailureCause };

export interface Connector {
  /** Logs in, reads every sub-account and logs out. Sends the password at most once. */
  fetchStatements(request: FetchRequest): Promise<FetchResult>;
  /** How many logins the institution may be sent at once, across all workers. */
  getSessionLimit(institutionId: string): number;
}
