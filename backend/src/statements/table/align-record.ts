import { isAmount, parseAmountCell } from "../cells/amount-cell";
import {
  type CellPatterns,
  type Layout,
  listAmountColumns,
  matchesCellPatterns,
} from "../layouts/layout";
import { StatementError } from "../statement";
import { getCell, type TableRecord } from "./record";

const MAX_COMMAS_IN_DESCRIPTION = 5;

/** True if the cells at `index` and after it could be the halves of an unquoted `3,482`. */
function isSplitNumber(cells: string[], index: number): boolean {
  const [left = "", right = ""] = cells.slice(index, index + 2);
  return left !== right && /^[-+\\¥￥]{0,2}\d{1,3}$/.test(left) && /^\d{3}(円|\.\d+)?$/.test(right);
}

function mergeCells(cells: string[], index: number, commaCount: number): string[] {
  const pieces = cells.slice(index, index + commaCount + 1);
  return cells.toSpliced(index, pieces.length, pieces.filter(Boolean).join(","));
}

function alignToShape(
  cells: string[],
  descriptionIndex: number,
  shape: CellPatterns,
): string[] | null {
  if (matchesCellPatterns(cells, shape)) return cells;
  for (let commaCount = 1; commaCount <= MAX_COMMAS_IN_DESCRIPTION; commaCount++) {
    if (isSplitNumber(cells, descriptionIndex + commaCount)) return null;
    const mergedCells = mergeCells(cells, descriptionIndex, commaCount);
    if (matchesCellPatterns(mergedCells, shape)) return mergedCells;
  }
  return null;
}

function alignToHeader(record: TableRecord, { columns, columnCount }: Layout): string[] | null {
  const { cells } = record;
  const amountIndexes = listAmountColumns(columns);
  const [descriptionIndex] = columns.description;
  if (cells.length < columnCount) {
    // Some editors drop trailing empty cells, so only the essential columns are required.
    const lastRequiredIndex = Math.max(
      Math.min(...amountIndexes),
      descriptionIndex ?? 0,
      columns.balance ?? 0,
    );
    return cells.length > lastRequiredIndex ? cells : null;
  }

  const numericIndexes = [...amountIndexes, columns.balance].filter((index) => index !== undefined);
  if (numericIndexes.some((index) => isSplitNumber(cells, index))) return null;
  const isShifted = numericIndexes.some(
    (index) => parseAmountCell(getCell(record, index)) === "invalid",
  );
  if (!isShifted && descriptionIndex !== columnCount - 1) return cells;
  if (descriptionIndex === undefined) return null;
  const commaCount = cells.length - columnCount;
  const hasNumericPiece = cells
    .slice(descriptionIndex, descriptionIndex + commaCount + 1)
    .some(isAmount);
  return hasNumericPiece ? null : mergeCells(cells, descriptionIndex, commaCount);
}

function alignCells(record: TableRecord, layout: Layout): string[] | null {
  const { rowShape, columns, columnCount } = layout;
  if (!rowShape)
    return record.cells.length === columnCount ? record.cells : alignToHeader(record, layout);
  const cells = alignToShape(record.cells, columns.description[0] ?? 0, rowShape);
  // A merge that leaves too few cells has absorbed an invalid amount, not part of a name.
  return cells === record.cells || (cells && cells.length >= columnCount) ? cells : null;
}

/** Rejoins a description that unquoted commas split, and refuses any other misfit. */
export function alignRecord(record: TableRecord, layout: Layout): TableRecord {
  const cells = alignCells(record, layout);
  if (cells) return { cells, lineNumber: record.lineNumber };
  throw new StatementError(
    "statement_malformed",
    record.lineNumber,
    `The row's ${record.cells.length} cells do not fit the ${layout.columnCount} columns. ` +
      "Look for a missing cell, an invalid amount or an unquoted comma.",
  );
}
