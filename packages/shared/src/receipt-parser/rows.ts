/** Rebuilds the printed rows, top to bottom, from lines in any order. */
import { getMedian } from "../statistics";
import { sumAmounts } from "../yen";
import { rotateBoxes, toHorizontalBoxes, type RecognizedLine, type TextBox } from "./boxes";

/** Two spaces, because a single space can be inside a number. */
export const CELL_SEPARATOR = "  ";

/** The largest vertical offset within a row, as a fraction of the text height. */
const MAX_ROW_OFFSET = 0.7;
const AMOUNT_CELL = /^\D?[\d,. ]+\D?$/;

function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[‐‑–—―−]|(?<=\d)ー|(?<=^|\s)ー(?=[¥\d])/g, "-")
    .replace(/\\/g, "¥")
    .replace(/([/.-]\d\d)(\d\d:\d\d)/, "$1 $2")
    .replace(/\s{2,}|\t/g, CELL_SEPARATOR)
    .trim();
}

function overlapHorizontally(first: TextBox, second: TextBox): boolean {
  const overlap = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  return overlap > Math.min(first.height, second.height, first.width / 2, second.width / 2);
}

/** Follows the boxes' own slope, which differs along a curled receipt. */
function getRowOffset(left: TextBox, right: TextBox): number {
  const slope =
    (Math.tan(left.angle) * left.width + Math.tan(right.angle) * right.width) /
    (left.width + right.width);
  const offset = right.y - left.y - slope * (right.x - left.x);
  return Math.abs(offset) / ((left.height + right.height) / 2);
}

/** Merges the best aligned pairs first. Boxes above one another never share a row. */
function groupIntoRows(boxes: TextBox[]): TextBox[][] {
  const pairs = boxes
    .flatMap((left) =>
      boxes
        .filter((right) => left.x < right.x)
        .map((right) => ({ left, right, offset: getRowOffset(left, right) }))
        .filter(({ offset }) => offset < MAX_ROW_OFFSET),
    )
    .sort((first, second) => first.offset - second.offset);

  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { left, right } of pairs) {
    const [leftRow = [], rightRow = []] = [rowByBox.get(left), rowByBox.get(right)];
    const hasOverlap = leftRow.some((box) =>
      rightRow.some((other) => overlapHorizontally(box, other)),
    );
    if (leftRow === rightRow || hasOverlap) continue;
    const mergedRow = [...leftRow, ...rightRow].sort((first, second) => first.x - second.x);
    for (const box of mergedRow) rowByBox.set(box, mergedRow);
  }

  const getRowY = (row: TextBox[]) => getMedian(row.map((box) => box.y));
  return [...new Set(rowByBox.values())].sort((first, second) => getRowY(first) - getRowY(second));
}

/** Amounts are printed to the right of their labels. */
function isUpsideDown(rows: TextBox[][]): boolean {
  const countAmountCells = (index: number) =>
    sumAmounts(rows.map((row) => Number(AMOUNT_CELL.test(row.at(index)?.text ?? ""))));
  return countAmountCells(0) > countAmountCells(-1);
}

/** Lines without geometry keep their order. */
export function buildRows(recognizedLines: RecognizedLine[]): string[] {
  const lines = recognizedLines
    .map((line) => ({ ...line, text: normalizeText(line.text) }))
    .filter(({ text }) => !/^[-=*_.・~─━\s]*$/.test(text));
  const boxes = toHorizontalBoxes(lines);
  if (boxes === null) return lines.map(({ text }) => text);

  const rows = groupIntoRows(boxes);
  const uprightRows = isUpsideDown(rows) ? groupIntoRows(rotateBoxes(boxes, Math.PI)) : rows;
  return uprightRows.map((row) => row.map(({ text }) => text).join(CELL_SEPARATOR));
}
