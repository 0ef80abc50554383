import { type AmountCell, parseAmountCell } from "../cells/amount-cell";
import { type Direction, isRefundLabel, parseDirectionCell } from "../cells/direction";
import type { Columns } from "../layouts/layout";
import { StatementError } from "../statement";
import { getCell, type TableRecord } from "./record";

interface RowAmount {
  printedAmount: number;
  direction: Direction | null;
  /** Shinkin banks print the payee in the unused one of the two amount cells. */
  payee?: string;
}

type RowAmountResult = RowAmount | "blank" | "foreign";

/** Returns the first value in the columns that is neither blank nor zero, or failing that zero. */
function readFirstAmount(record: TableRecord, columnIndexes: number[]): AmountCell {
  let fallback: AmountCell = "blank";
  for (const columnIndex of columnIndexes) {
    const amount = parseAmountCell(getCell(record, columnIndex));
    if (amount === 0) fallback = 0;
    else if (amount !== "blank") return amount;
  }
  return fallback;
}

function createAmountError(record: TableRecord, columnIndexes: number[]): StatementError {
  const columnIndex = columnIndexes.find(
    (index) => parseAmountCell(getCell(record, index)) === "invalid",
  );
  return new StatementError(
    "statement_invalid_amount",
    record.lineNumber,
    `The amount in column ${(columnIndex ?? 0) + 1} is not a whole number of yen, such as 1234 or 1,234, of at most 12 digits.`,
  );
}

function isNonZero(amount: AmountCell): boolean {
  return typeof amount === "number" && amount !== 0;
}

function readTwoSidedAmount(record: TableRecord, columns: Columns): RowAmountResult {
  const outflow = readFirstAmount(record, columns.outflow);
  const inflow = readFirstAmount(record, columns.inflow);
  if (isNonZero(outflow) && isNonZero(inflow)) {
    throw new StatementError(
      "statement_unknown_direction",
      record.lineNumber,
      "The row has both a withdrawal amount and a deposit amount.",
    );
  }
  const direction = isNonZero(inflow) || outflow === "blank" ? "inflow" : "outflow";
  const [printedAmount, unusedAmount] =
    direction === "inflow" ? [inflow, outflow] : [outflow, inflow];
  if (printedAmount === "invalid") throw createAmountError(record, columns[direction]);
  if (typeof printedAmount !== "number") return printedAmount;
  if (unusedAmount === "blank" || unusedAmount === 0) return { printedAmount, direction };
  if (unusedAmount === "foreign" && printedAmount === 0) return "foreign";

  const unusedIndexes = direction === "inflow" ? columns.outflow : columns.inflow;
  const payee = getCell(record, unusedIndexes[0]);
  const isPayee = printedAmount !== 0 && columns.balance !== undefined && /\p{L}/u.test(payee);
  if (!isPayee) throw createAmountError(record, unusedIndexes);
  return { printedAmount, direction, payee };
}

function readDirection(record: TableRecord, columns: Columns): Direction | null {
  const isRefund =
    isRefundLabel(getCell(record, columns.status)) ||
    isRefundLabel(getCell(record, columns.paymentType));
  if (isRefund) return "inflow";
  for (const columnIndex of columns.direction) {
    const direction = parseDirectionCell(getCell(record, columnIndex));
    if (direction) return direction;
  }
  return null;
}

function readSingleAmount(record: TableRecord, columns: Columns): RowAmountResult {
  const amount = readFirstAmount(record, columns.amount);
  const refund = readFirstAmount(record, columns.refund);
  if (amount === "invalid") throw createAmountError(record, columns.amount);
  if (refund === "invalid") throw createAmountError(record, columns.refund);
  if (amount === "foreign" || refund === "foreign") return "foreign";

  if (refund !== "blank" && refund !== 0) {
    // The billed amount of a refund may be printed with either sign, so it is derived instead.
    const price = readFirstAmount(record, columns.price === undefined ? [] : [columns.price]);
    const positivePrice = typeof price === "number" ? Math.max(price, 0) : 0;
    return { printedAmount: positivePrice - Math.abs(refund), direction: null };
  }
  if (amount === "blank") return amount;
  const hasPlusSign =
    columns.price === undefined && getCell(record, columns.amount[0]).startsWith("+");
  return {
    printedAmount: amount,
    direction: hasPlusSign ? "inflow" : readDirection(record, columns),
  };
}

export function readRowAmount(record: TableRecord, columns: Columns): RowAmountResult {
  return columns.amount.length > 0
    ? readSingleAmount(record, columns)
    : readTwoSidedAmount(record, columns);
}

export function readRowFees(record: TableRecord, columns: Columns): number {
  let total = 0;
  for (const columnIndex of columns.fee) {
    const fee = parseAmountCell(getCell(record, columnIndex));
    if (typeof fee === "number") total += fee;
    else if (fee !== "blank") throw createAmountError(record, [columnIndex]);
  }
  return total;
}

export function readRowBalance(record: TableRecord, columns: Columns): number | "foreign" | null {
  if (columns.balance === undefined) return null;
  const text = getCell(record, columns.balance);
  // Passbooks pad a balance with asterisks, and print only asterisks where they omit it.
  const balance = parseAmountCell(text.replace(/^[*＊]+/, ""));
  if (balance === "invalid") throw createAmountError(record, [columns.balance]);
  return balance === "blank" ? null : balance;
}
