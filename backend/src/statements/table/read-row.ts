import type { StatementOmission } from "@tsuzuri/shared";
import { negateYen } from "../cells/amount-cell";
import { isYen } from "../cells/currency";
import type { DateCell } from "../cells/date-cell";
import { parseIdCell } from "../cells/id-cell";
import {
  hasConversionWord,
  isBlank,
  isCarriedBalanceLabel,
  isTotalLabel,
  parseStatusCell,
} from "../cells/wording";
import type { DraftRow } from "../draft";
import { type Columns, type Layout, listAmountColumns } from "../layouts/layout";
import { StatementError } from "../statement";
import { getCell, type TableRecord } from "./record";
import { readRowAmount, readRowBalance, readRowFees } from "./row-amount";

/** A row, the reason for omitting it, or null if it only repeats other rows. */
type RowResult = DraftRow | StatementOmission["reason"] | null;

const COMBINING_MARK = /[\u0300-\u036f]|\u3099|\u309a/;

function joinCells(record: TableRecord, columnIndexes: number[]): string {
  if (columnIndexes.length === 1) return getCell(record, columnIndexes[0]);
  return columnIndexes
    .map((columnIndex) => getCell(record, columnIndex))
    .filter((text) => !isBlank(text))
    .join(" ");
}

export function readDescription(record: TableRecord, layout: Layout): string {
  const { columns, provisionalPrefix } = layout;
  const text = joinCells(record, columns.description) || joinCells(record, columns.direction);
  // macOS may save ビ as ヒ and a combining mark. Normalising all text would alter rare kanji.
  const composedText = COMBINING_MARK.test(text) ? text.normalize("NFC") : text;
  return provisionalPrefix ? composedText.replace(provisionalPrefix, "") : composedText;
}

/** True for a second or later instalment that shows only this month's part of the price. */
function isInstallmentWithoutPrice(record: TableRecord, columns: Columns): boolean {
  return (
    columns.installmentNumber !== undefined &&
    isBlank(getCell(record, columns.price ?? columns.amount[0])) &&
    Number.parseInt(getCell(record, columns.installmentNumber).normalize("NFKC")) > 1
  );
}

function isForeignRow(record: TableRecord, columns: Columns): boolean {
  return (
    !isYen(getCell(record, columns.currency)) ||
    getCell(record, columns.accountKind).includes("外貨")
  );
}

/** Dashes state that no money moved, whereas empty cells suggest a damaged row. */
function assertAmountIsDashed(record: TableRecord, columns: Columns): void {
  if (listAmountColumns(columns).some((index) => getCell(record, index) !== "")) return;
  throw new StatementError("statement_invalid_amount", record.lineNumber, "The row has no amount.");
}

/** Reads an aligned record whose date is known. */
export function readRow(record: TableRecord, dateCell: DateCell, layout: Layout): RowResult {
  const { columns } = layout;
  const description = readDescription(record, layout);
  const statusText = getCell(record, columns.status);
  // Only a transaction has a status, whatever its description says.
  const canBeSummary = statusText === "";
  if (canBeSummary && (isTotalLabel(description) || isTotalLabel(getCell(record, 0)))) return null;
  if (layout.isForeign || isForeignRow(record, columns)) return "foreign_currency";
  const status = parseStatusCell(statusText);
  if (status === "failed") return "not_completed";
  if (isInstallmentWithoutPrice(record, columns)) return null;

  const amount = readRowAmount(record, columns);
  if (amount === "foreign") return "foreign_currency";
  if (amount === "blank" && record.cells.some(hasConversionWord)) return null;
  const balance = readRowBalance(record, columns);
  if (balance === "foreign") return "foreign_currency";

  const row: DraftRow = {
    lineNumber: record.lineNumber,
    kind: "transaction",
    rawId: parseIdCell(getCell(record, columns.id)),
    dateCell,
    printedAmount: 0,
    direction: null,
    signConvention: layout.signConvention,
    description,
    pending: layout.isPending ?? status === "pending",
    balance,
  };
  const showsOnlyBalance = amount === "blank" || [0, balance].includes(amount.printedAmount);
  if (canBeSummary && showsOnlyBalance && isCarriedBalanceLabel(description)) {
    row.kind = "carried_balance";
  } else if (amount !== "blank") {
    const fees = readRowFees(record, columns);
    row.printedAmount =
      amount.printedAmount + (layout.signConvention === "charge" ? fees : negateYen(fees));
    row.direction = amount.direction;
    if (amount.payee) row.description = `${description} ${amount.payee}`.trim();
  } else if (balance !== null) {
    row.kind = "blank_amount";
  } else {
    assertAmountIsDashed(record, columns);
    return "not_completed";
  }
  return row;
}
