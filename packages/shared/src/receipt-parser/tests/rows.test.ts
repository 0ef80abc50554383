import { describe, expect, test } from "vitest";
import { buildRows, CELL_SEPARATOR } from "../rows";

const PAPER_WIDTH = 600;
const TEXT_HEIGHT = 24;
const ROW_HEIGHT = 32;
const ROWS = [
  ["こもれびマート"],
  ["神奈川県横浜市青葉区青葉台0-1-2"],
  ["2026/ 9/12(土) 17:42"],
  ["新潟米 2kg", "1,880※"],
  ["豚こま切れ", "598※"],
  ["食器用洗剤 つめかえ用", "488"],
  ["小", "計", "¥2,966"],
  ["外税", "¥246"],
  ["合", "計", "¥3,212"],
  ["お預り", "¥5,000"],
  ["お釣り", "¥1,788"],
  ["※は軽減税率8%の商品です"],
];

function toFrame(cornerPoints) {
  const xs = cornerPoints.map(({ x }) => x);
  const ys = cornerPoints.map(({ y }) => y);
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

/** Lays ROWS out, rotates them by `degrees`, and returns the lines in alphabetical order. */
function createLines(degrees) {
  const angle = (degrees * Math.PI) / 180;
  const rotatePoint = (x, y) => ({
    x: Math.round(1000 + x * Math.cos(angle) - y * Math.sin(angle)),
    y: Math.round(1000 + x * Math.sin(angle) + y * Math.cos(angle)),
  });
  const lines = ROWS.flatMap((cells, rowIndex) =>
    cells.map((text, cellIndex) => {
      const width = text.length * 20;
      const isAmount = cellIndex > 0 && cellIndex === cells.length - 1;
      const left = isAmount ? PAPER_WIDTH - width : cellIndex * 80;
      const top = rowIndex * ROW_HEIGHT;
      const [right, bottom] = [left + width, top + TEXT_HEIGHT];
      const cornerPoints = [
        rotatePoint(left, top),
        rotatePoint(right, top),
        rotatePoint(right, bottom),
        rotatePoint(left, bottom),
      ];
      return { text, cornerPoints, frame: toFrame(cornerPoints) };
    }),
  );
  return lines.sort((first, second) => first.text.localeCompare(second.text));
}

describe.each(["cornerPoints", "frame"])("from %s", (geometry) => {
  test.each([0, 2, -3, 7, -10, 15, 90, 94, 180, 175, 270, 263])(
    "rebuilds the rows of a photo rotated by %i degrees",
    (degrees) => {
      const lines = createLines(degrees).map((line) => ({
        text: line.text,
        [geometry]: line[geometry],
      }));
      expect(buildRows(lines)).toEqual(ROWS.map((cells) => cells.join(CELL_SEPARATOR)));
    },
  );
});
