/** Joins a label and its amount when they are on different rows. */
import { findAmounts } from "./amounts";
import { hasName, PRICE_SUFFIX, readEntries } from "./entries";
import { classifyLabel } from "./labels";
import { countLetters, isMetadataRow } from "./patterns";
import { CELL_SEPARATOR } from "./rows";

const BARCODE_ROW = /^(?:JAN)?\W*\d{8,}\s*(?:JAN)?$|^\d+\s*JAN$/;
const FORMER_PRICE = /(?:値下|値引)? ?\((?:元|通常|定価)[^)]*\d\)/;

/** True for a row that has an amount, and at most a quantity or a tax rate before it. */
export function isUnlabeledAmount(row: string): boolean {
  const amount = findAmounts(row).at(-1);
  return (
    amount !== undefined &&
    !hasName(row.slice(0, amount.start)) &&
    PRICE_SUFFIX.test(row.slice(amount.end)) &&
    !isMetadataRow(row)
  );
}

export function isLabelWithoutAmount(row: string): boolean {
  if (readEntries([row]).length > 0) return false;
  return classifyLabel(row) !== null || (countLetters(row) > 1 && !isMetadataRow(row));
}

/** Joins a label that was split in two, such as 合 and 計, or a name and 様. */
function joinSplitLabels(rows: string[]): string[] {
  const joinedRows: string[] = [];
  for (const row of rows) {
    const previous = joinedRows.at(-1) ?? "";
    const label = previous + row.slice(0, findAmounts(row)[0]?.start);
    const isSplit = /^[合小お現総]$/.test(previous) && classifyLabel(label) !== null;
    const isHonorific = /^(?:様|御中)$/.test(row) && previous !== "";
    joinedRows.push(isSplit || isHonorific ? `${joinedRows.pop()}${row}` : row);
  }
  return joinedRows;
}

function countLeadingRows(rows: string[], predicate: (row: string) => boolean): number {
  const index = rows.findIndex((row) => !predicate(row));
  return index === -1 ? rows.length : index;
}

/** Joins each run of amounts to the same number of labels directly above it. */
function joinAmountRuns(rows: string[]): string[] {
  const joinedRows: string[] = [];
  const remainingRows = [...rows];
  while (remainingRows.length > 0) {
    const amounts = remainingRows.splice(0, countLeadingRows(remainingRows, isUnlabeledAmount));
    if (amounts.length === 0) {
      joinedRows.push(...remainingRows.splice(0, 1));
      continue;
    }
    const labelCount = countLeadingRows(
      joinedRows.slice(-amounts.length).reverse(),
      isLabelWithoutAmount,
    );
    const labels = joinedRows.splice(joinedRows.length - labelCount);
    joinedRows.push(
      ...amounts.map((amount, index) => `${labels[index] ?? ""}${CELL_SEPARATOR}${amount}`.trim()),
    );
  }
  return joinedRows;
}

/** On a tilted photo, each amount can be listed before its label. */
function moveAmountsBelowLabels(rows: string[]): string[] {
  const isLabelAt = (index: number) => isLabelWithoutAmount(rows[index] ?? "");
  const isAmountAt = (index: number) => isUnlabeledAmount(rows[index] ?? "");
  const countLabelsWithAmountAt = (offset: number) =>
    rows.filter((_row, index) => isLabelAt(index) && isAmountAt(index + offset)).length;
  const hasAmountAboveTotal = rows.some(
    (row, index) => classifyLabel(row) === "total" && isLabelAt(index) && isAmountAt(index - 1),
  );
  if (!hasAmountAboveTotal || countLabelsWithAmountAt(-1) <= countLabelsWithAmountAt(1))
    return rows;
  return rows.flatMap((row, index) => {
    if (isAmountAt(index) && isLabelAt(index + 1)) return [];
    return isLabelAt(index) && isAmountAt(index - 1) ? [row, rows[index - 1] ?? ""] : [row];
  });
}

export function joinContinuationRows(rows: string[]): string[] {
  const relevantRows = rows
    .filter((row) => !BARCODE_ROW.test(row))
    .map((row) => row.replace(FORMER_PRICE, ""));
  return joinAmountRuns(moveAmountsBelowLabels(joinSplitLabels(relevantRows)));
}
