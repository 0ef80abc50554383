/** Draws each sample as a tilted photo, and reports its text with boxes as ML Kit does. */
import { toLedgerDate, type RecognizedLine } from "@tsuzuri/shared";
import { clock } from "../adapters/clock";
import { listSampleReceipts, type SampleReceipt } from "./samples";

export const TABLE_COLOR = "#4a4038";

const PHOTO_WIDTH = 420;
const PHOTO_HEIGHT = 560;
const PAPER_MARGIN = 50;
const PAPER_PADDING = 20;
const FONT_SIZE = 15;
const ROW_HEIGHT = 28;
const TILT_DEGREES = -3;

const tilt = new DOMMatrix()
  .translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2)
  .rotate(TILT_DEGREES)
  .translate(-PHOTO_WIDTH / 2, -PHOTO_HEIGHT / 2);

interface Cell {
  text: string;
  left: number;
  top: number;
  width: number;
}

function measureText(text: string): number {
  const halfWidthCount = text.match(/[ -~¥]/g)?.length ?? 0;
  return (text.length - halfWidthCount * 0.45) * FONT_SIZE;
}

function layOutRow(row: string, top: number): Cell[] {
  const inset = PAPER_MARGIN + PAPER_PADDING;
  return row.split("|").map((text, index, texts) => {
    const width = measureText(text);
    const columnLeft = index === 0 ? inset : PHOTO_WIDTH - inset - width;
    return { text, top, width, left: texts.length === 1 ? (PHOTO_WIDTH - width) / 2 : columnLeft };
  });
}

function toRecognizedLine({ text, left, top, width }: Cell): RecognizedLine {
  const getCorner = (x: number, y: number) => tilt.transformPoint({ x: left + x, y: top + y });
  return {
    text,
    cornerPoints: [
      getCorner(0, 0),
      getCorner(width, 0),
      getCorner(width, FONT_SIZE),
      getCorner(0, FONT_SIZE),
    ],
  };
}

function createSamplePhoto({ title, rows, misreadings = {}, isFaded = false }: SampleReceipt) {
  const textHeight = rows.length * ROW_HEIGHT;
  const textTop = (PHOTO_HEIGHT - textHeight) / 2;
  const cells = rows.flatMap((row, index) => layOutRow(row, textTop + index * ROW_HEIGHT));
  const textElements = cells.map(
    ({ text, left, top, width }) =>
      `<text x="${left}" y="${top + FONT_SIZE}" textLength="${width}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}">
    <rect width="100%" height="100%" fill="${TABLE_COLOR}"/>
    <g transform="${tilt.toString()}" font-family="sans-serif" font-size="${FONT_SIZE}" fill="${isFaded ? "#b9b4aa" : "#26231f"}">
      <rect x="${PAPER_MARGIN}" y="${textTop - PAPER_PADDING}" fill="#faf8f2"
        width="${PHOTO_WIDTH - 2 * PAPER_MARGIN}" height="${textHeight + 2 * PAPER_PADDING}"/>
      ${textElements.join("")}
    </g>
  </svg>`;
  const lines = cells
    .map((cell) => ({ ...cell, text: misreadings[cell.text] ?? cell.text }))
    // ML Kit tends to return the labels first and the amounts after them.
    .sort((first, second) => first.left - second.left)
    .map(toRecognizedLine);
  return { title, lines, uri: `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}` };
}

export function listSamplePhotos() {
  return listSampleReceipts(toLedgerDate(clock.now())).map(createSamplePhoto);
}
