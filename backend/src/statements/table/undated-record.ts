import { isAmount } from "../cells/amount-cell";
import { parseDateCell } from "../cells/date-cell";
import { DITTO_MARK, hasAdjustmentWord, hasSummaryWord, isBlank } from "../cells/wording";
import { type Layout, listAmountColumns } from "../layouts/layout";
import { StatementError } from "../statement";
import { readDescription } from "./read-row";
import { getCell, type TableRecord } from "./record";

type UndatedRecordKind =
  /** A total, a continuation, a card holder's line or a remark. */
  | "annotation"
  /** A transaction on the date of the row above. */
  | "same_date"
  /** The header of a table that is not understood. */
  | "unknown_header";

/** A whole row in one cell, because its line uses another delimiter. */
const UNSPLIT_ROW = /(^|[,;\t|])"?(\d{8}|[HR]?\d{2,4}[/.年-]\d\d?[/.月-]\d\d?日?)"?[,;\t|].*\d/;
const PARTIAL_DATE = /^[\d/.-]+$/;
/** Outside a date column, `46328` and `12.25` are numbers rather than dates. */
const SHORT_NUMBER = /^\d{1,6}(\.\d+)?$/;
const TOTAL_WORD = /[合小]\s*計|total/i;

export function resemblesTransaction({ cells }: TableRecord): boolean {
  const dateIndex = cells.findIndex((cell) => !SHORT_NUMBER.test(cell) && parseDateCell(cell));
  return dateIndex !== -1 && cells.some((cell, index) => index !== dateIndex && isAmount(cell));
}

export function createDateError(record: TableRecord, { columns }: Layout): StatementError {
  return new StatementError(
    "statement_invalid_date",
    record.lineNumber,
    `The date in column ${(columns.date[0] ?? 0) + 1} is missing or not a valid date, such as 2026/01/09.`,
  );
}

function classifyRecordWithAmount(
  record: TableRecord,
  dateText: string,
  layout: Layout,
): UndatedRecordKind {
  const description = readDescription(record, layout);
  const isDateOmitted = isBlank(dateText);
  if (record.cells.some((cell) => TOTAL_WORD.test(cell))) return "annotation";
  if (dateText === DITTO_MARK) return "same_date";
  if (isDateOmitted && layout.signConvention === "charge" && hasAdjustmentWord(description)) {
    return "same_date";
  }
  const hasBalance = isAmount(getCell(record, layout.columns.balance));
  const isUnlabeledTotal = isDateOmitted && description === "" && !hasBalance;
  if (isUnlabeledTotal || record.cells.some(hasSummaryWord)) return "annotation";
  if (!record.cells.some(isAmount)) return "unknown_header";
  const isCredit = layout.columns.amount.some((index) => getCell(record, index).startsWith("-"));
  if (isDateOmitted && layout.signConvention === "charge" && isCredit) return "same_date";
  throw createDateError(record, layout);
}

/** Classifies a record inside a table that has no valid date. Throws if it may be a transaction. */
export function classifyUndatedRecord(record: TableRecord, layout: Layout): UndatedRecordKind {
  const dateText = getCell(record, layout.columns.date[0]);
  const hasAmountText = listAmountColumns(layout.columns).some(
    (columnIndex) => !isBlank(getCell(record, columnIndex)),
  );
  const isDamagedDate =
    (!isBlank(dateText) && PARTIAL_DATE.test(dateText)) ||
    (hasAmountText && /\d/.test(dateText) && !hasSummaryWord(dateText));
  if (isDamagedDate && !record.cells.some((cell) => TOTAL_WORD.test(cell))) {
    throw createDateError(record, layout);
  }
  if (hasAmountText) return classifyRecordWithAmount(record, dateText, layout);

  const isMisplacedRow =
    record.cells.some((cell) => UNSPLIT_ROW.test(cell)) ||
    (resemblesTransaction(record) && !record.cells.some(hasSummaryWord));
  if (!isMisplacedRow) return "annotation";
  throw new StatementError(
    "statement_malformed",
    record.lineNumber,
    "The row's date and amount are not in the header's columns. Check its separators.",
  );
}
