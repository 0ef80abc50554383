import type {
  DateRange,
  InstitutionType,
  StatementErrorCode,
  StatementOmission,
} from "@tsuzuri/shared";

export interface StatementRow {
  /** The institution's id as printed, or null if it is absent or blank. It may be repeated. */
  rawId: string | null;
  /** A ledger date, `YYYY-MM-DD`. */
  date: string;
  /** Integer yen. Outflows, card purchases included, are negative. */
  amount: number;
  /** As the institution printed it, without folding. May be empty. */
  description: string;
  pending: boolean;
}

/** The balance at the end of `date`, in integer yen. Debt is negative. */
export interface DatedBalance {
  date: string;
  amount: number;
}

export interface Statement {
  /** Oldest first. */
  rows: StatementRow[];
  /** False if the layout has no ids or numbers its rows anew in each export. */
  hasStableIds: boolean;
  /** The period that the file declares, widened to its rows. Null if it has neither. */
  period: DateRange | null;
  /** Oldest first, so the last is the closing balance. Empty if the file has none. */
  balances: DatedBalance[];
  omissions: StatementOmission[];
}

export interface ReadOptions {
  /** The current ledger date. A date without a year is the latest such date not after it. */
  today: string;
  /** Decides the sign of amounts only where the file itself does not. */
  accountType: InstitutionType;
}

/** A statement that cannot be read. `reason` must not quote a card or account number. */
export class StatementError extends Error {
  constructor(
    readonly code: StatementErrorCode,
    /** One-based, or null if the file as a whole is at fault. */
    readonly lineNumber: number | null,
    reason: string,
  ) {
    super(lineNumber === null ? reason : `Line ${String(lineNumber)}: ${reason}`);
  }
}
