/** Pairs each amount in a row with its label. */
import { findAmounts, type PrintedAmount } from "./amounts";
import { classifyLabel, type LabelKind } from "./labels";
import { countLetters, isMetadataRow } from "./patterns";

export interface Entry extends Pick<PrintedAmount, "readings" | "hasYenSign" | "isNegative"> {
  kind: LabelKind | "item" | "unlabeled";
  label: string;
  rowIndex: number;
}

const QUANTITY =
  /\(? ?(?:@|単価? ?¥?\d|数量|\d+ ?[個コ点本枚]? ?[xX×] ?[単@¥]? ?\d|(?<![A-Za-z])[xX×] ?\d).*/;
/** What can follow an item's price: tax marks and closing punctuation. */
export const PRICE_SUFFIX = /^[\s※*軽内外非込税抜也★()A-OQ-Z.-]{0,5}$/;

export const hasName = (text: string) =>
  countLetters(text.replace(QUANTITY, "").replace(/\d[\d.]* ?[点個コL]/g, "")) > 0;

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
  return rows.flatMap(readRow);
}

export function filterByKind(entries: Entry[], ...kinds: Entry["kind"][]): Entry[] {
  return entries.filter(({ kind }) => kinds.includes(kind));
}

/** Returns the entries before the first one of `kinds`. */
export function takeUntilKind(entries: Entry[], ...kinds: Entry["kind"][]): Entry[] {
  const index = entries.findIndex(({ kind }) => kinds.includes(kind));
  return index === -1 ? entries : entries.slice(0, index);
}
