/** Pairs each amount with its label, also when the two are on different rows. */
import { findAmounts, type PrintedAmount } from "./amounts";
import { classifyLabel, type LabelKind } from "./labels";
import { countLetters, isMetadataRow } from "./patterns";
import { CELL_SEPARATOR } from "./rows";

export interface Entry extends Pick<PrintedAmount, "readings" | "hasYenSign"> {
  kind: LabelKind | "item" | "unlabeled";
  label: string;
  rowIndex: number;
}

const BARCODE_ROW = /^(?:JAN)?\W*\d{8,}\s*(?:JAN)?$|^\d+\s*JAN$/;
const QUANTITY =
  /\(? ?(?:@|単価? ?¥?\d|数量|\d+ ?[個コ点本枚]? ?[xX×] ?[単@¥]? ?\d|(?<![A-Za-z])[xX×] ?\d).*/;
/** What can follow an item's price: tax marks and closing punctuation. */
const PRICE_SUFFIX = /^[\s※*軽内外非込税抜也★()A-OQ-Z.-]{0,5}$/;

const hasName = (text: string) =>
  countLetters(text.replace(QUANTITY, "").replace(/\d[\d.]* ?[点個コL]/g, "")) > 0;

/** True for a row that has an amount, and at most a quantity or a tax rate before it. */
function isUnlabeledAmount(row: string): boolean {
  const amount = findAmounts(row).at(-1);
  return (
    amount !== undefined &&
    !hasName(row.slice(0, amount.start)) &&
    PRICE_SUFFIX.test(row.slice(amount.end)) &&
    !isMetadataRow(row)
  );
}

function isLabelWithoutAmount(row: string): boolean {
  if (readRow(row, 0).length > 0) return false;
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

export function joinContinuationRows(rows: string[]): string[] {
  return joinAmountRuns(joinSplitLabels(rows.filter((row) => !BARCODE_ROW.test(row))));
}

/** One row can have several, as in `(10%対象 ¥4,290 内税 ¥390)`. */
function readLabeledAmounts(row: string, amounts: PrintedAmount[], rowIndex: number): Entry[] {
  const entries: Entry[] = [];
  amounts.forEach((amount, index) => {
    const label = row.slice(amounts[index - 1]?.end ?? 0, amount.start);
    const kind = classifyLabel(label);
    const previous = entries.at(-1);
    if (kind !== null) entries.push({ ...amount, kind, label: label.trim(), rowIndex });
    // In `合計 3 ¥1,200`, the first number is a count.
    else if (previous && !previous.hasYenSign && countLetters(label) === 0)
      Object.assign(previous, amount);
  });
  return entries;
}

function readPrice(row: string, price: PrintedAmount, rowIndex: number): Entry[] {
  const label = row.slice(0, price.start);
  if (!PRICE_SUFFIX.test(row.slice(price.end))) return [];
  if (!price.hasYenSign && (isMetadataRow(row) || !/(?:^|[\s※軽+])$/.test(label))) return [];

  const entry = { ...price, label: label.replace(QUANTITY, "").trim(), rowIndex };
  if (price.isNegative) return [{ ...entry, kind: "discount" }];
  return [{ ...entry, kind: hasName(label) ? "item" : "unlabeled" }];
}

function readRow(row: string, rowIndex: number): Entry[] {
  const amounts = findAmounts(row);
  const lastAmount = amounts.at(-1);
  if (lastAmount === undefined) return [];
  const entries = readLabeledAmounts(row, amounts, rowIndex);
  return entries.length > 0 ? entries : readPrice(row, lastAmount, rowIndex);
}

export function readEntries(rows: string[]): Entry[] {
  return rows.flatMap(readRow).filter(({ kind }) => kind !== "ignored");
}

export function filterByKind(entries: Entry[], ...kinds: Entry["kind"][]): Entry[] {
  return entries.filter(({ kind }) => kinds.includes(kind));
}

/** Returns the entries before the first one of `kinds`. */
export function takeUntilKind(entries: Entry[], ...kinds: Entry["kind"][]): Entry[] {
  const index = entries.findIndex(({ kind }) => kinds.includes(kind));
  return index === -1 ? entries : entries.slice(0, index);
}
