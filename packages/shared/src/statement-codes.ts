import { z } from "zod";

export const MAX_STATEMENT_BYTES = 20 * 1024 * 1024;
export const MAX_STATEMENT_ROWS = 200_000;

/** Why a statement was refused. The error's `details.lineNumber` is set when one line is at fault. */
export const statementErrorCodeSchema = z.enum([
  "statement_empty",
  "statement_too_large",
  "statement_too_many_rows",
  /** A PDF, an Excel workbook, an image or another binary file. */
  "statement_unsupported_format",
  /** Broken quoting, truncated or over-nested markup, or a row whose cells do not fit the header. */
  "statement_malformed",
  /** No header with a date column and an amount column was found. */
  "statement_unknown_layout",
  "statement_invalid_date",
  /** The order of day and month cannot be determined, as in 01/02/2026. */
  "statement_ambiguous_date",
  "statement_invalid_amount",
  /** Nothing says whether an amount is an inflow or an outflow. */
  "statement_unknown_direction",
  /** The running balance contradicts the amounts. */
  "statement_balance_mismatch",
  "statement_foreign_currency",
  "statement_multiple_accounts",
]);
export type StatementErrorCode = z.infer<typeof statementErrorCodeSchema>;

/** Rows of a readable statement that were left out on purpose. */
export const statementOmissionSchema = z.object({
  reason: z.enum([
    "foreign_currency",

    /** Declined, failed, voided or printed without an amount, so no money moved. */
    "not_completed",
  ]),
  rowCount: z.int(),
});
export type StatementOmission = z.infer<typeof statementOmissionSchema>;
