import { isAmount, parseAmountCell } from "../cells/amount-cell";
import { parseDateCell } from "../cells/date-cell";
import {
  DITTO_MARK,
  hasAdjustmentWord,
  hasSummaryWord,
  isBlank,
  isCarriedBalanceLabel,
  isTotalLabel,
} from "../cells/wording";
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
const TOTAL_WORD = /[合小]\s*計/;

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

function isCredit(text: string): boolean {
  const amount = parseAmountCell(text);
  return typeof amount === "number" && amount < 0;
}

function classifyRecordWithAmount(
  record: TableRecord,
  dateText: string,
  layout: Layout,
): UndatedRecordKind {
  if (dateText === DITTO_MARK) return "same_date";
  if (!record.cells.some(isAmount)) {
    return record.cells.filter(Boolean).length > 2 ? "unknown_header" : "annotation";
  }
  if (hasSummaryWord(dateText)) return "annotation";
  const description = readDescription(record, layout);
  const hasBalance = isAmount(getCell(record, layout.columns.balance));
  if (!isBlank(dateText) || hasBalance) throw createDateError(record, layout);

  const isCard = layout.signConvention === "charge";
  const hasCredit = layout.columns.amount.some((index) => isCredit(getCell(record, index)));
  const isAdjustment = hasAdjustmentWord(description);
  if (isCard && hasCredit && isAdjustment) return "same_date";
  if (description === "" || hasSummaryWord(description)) return "annotation";
  if (isCard && (hasCredit || isAdjustment)) return "same_date";
  throw createDateError(record, layout);
}

function isMisplacedRow(record: TableRecord): boolean {
  const { cells } = record;
  return (
    cells.some((cell) => UNSPLIT_ROW.test(cell)) ||
    (cells.some(isCredit) && cells.some(hasAdjustmentWord)) ||
    (resemblesTransaction(record) && !cells.some(hasSummaryWord))
  );
}

/** Classifies a record inside a table that has no valid date. Throws if it may be a transaction. */
export function classifyUndatedRecord(record: TableRecord, layout: Layout): UndatedRecordKind {
  const isSummary = (cell: string) =>
    TOTAL_WORD.test(cell) || isTotalLabel(cell) || isCarriedBalanceLabel(cell);
  if (record.cells.some(isSummary)) return "annotation";

  const dateText = getCell(record, layout.columns.date[0]);
  const hasAmountText = listAmountColumns(layout.columns)
    .map((columnIndex) => parseAmountCell(getCell(record, columnIndex)))
    .some((amount) => amount !== "blank" && amount !== 0);
  const isDamagedDate =
    /\d/.test(dateText) &&
    (PARTIAL_DATE.test(dateText) || (hasAmountText && !hasSummaryWord(dateText)));
  if (isDamagedDate) throw createDateError(record, layout);
  if (hasAmountText) return classifyRecordWithAmount(record, dateText, layout);
  if (!isMisplacedRow(record)) return "annotation";
  throw new StatementError(
    "statement_malformed",
    record.lineNumber,
    "The row's date and amount are not in the header's columns. Check its separators.",
  );
}
