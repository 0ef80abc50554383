import { type DateRange, MAX_STATEMENT_ROWS, type StatementOmission } from "@tsuzuri/shared";
import type { DateCell } from "./cells/date-cell";
import type { Direction } from "./cells/direction";
import { StatementError } from "./statement";

/** What a header says about the signs of the amounts below it. */
export type SignConvention =
  /** A column or a word gives each row's direction. */
  | "directed"
  /** Outflows are negative. */
  | "signed"
  /** Purchases are positive, as on a card statement. */
  | "charge"
  /** The amount column says nothing, but the date column is named as on a card statement. */
  | "usage"
  | "unspecified";

/** One row as printed. Its year, sign and position may still depend on the other rows. */
export interface DraftRow {
  lineNumber: number;
  /** Only a `transaction` becomes a statement row. The others contribute their balance. */
  kind: "transaction" | "carried_balance" | "blank_amount";
  rawId: string | null;
  dateCell: DateCell;
  printedAmount: number;
  direction: Direction | null;
  signConvention: SignConvention;
  description: string;
  pending: boolean;
  balance: number | null;
}

/** What the format readers collect, in file order. */
export class StatementDraft {
  readonly rows: DraftRow[] = [];
  readonly omissionCounts = new Map<StatementOmission["reason"], number>();
  declaredPeriod: Partial<DateRange> = {};
  declaredBalance: { amount?: number; date?: string } = {};
  /** The total that a card statement's title says is due. */
  billedAmount: number | undefined;
  hasStableIds = false;
  /** The order to assume if neither dates nor balances show it. */
  isNewestFirst = false;

  addRow(row: DraftRow): void {
    if (this.rows.length === MAX_STATEMENT_ROWS) throw createRowLimitError(row.lineNumber);
    this.rows.push(row);
  }

  omitRow(reason: StatementOmission["reason"]): void {
    this.omissionCounts.set(reason, (this.omissionCounts.get(reason) ?? 0) + 1);
  }
}

export function createRowLimitError(lineNumber: number): StatementError {
  return new StatementError(
    "statement_too_many_rows",
    lineNumber,
    `The file has more than ${MAX_STATEMENT_ROWS.toLocaleString("en")} rows. Export a shorter period.`,
  );
}

export function createMultipleAccountsError(lineNumber: number): StatementError {
  return new StatementError(
    "statement_multiple_accounts",
    lineNumber,
    "Rows of a second account start here. Export one account per file.",
  );
}
