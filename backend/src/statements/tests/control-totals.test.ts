import { expect, it } from "vitest";
import { decodeText } from "../decode-text";
import { BANK_HEADER, captureError, readAmounts } from "./read-text";
import { SAMPLES } from "./samples";

const BANK_ROW = "2026/11/01,電気,800,,900";
const CARD_HEADER = "利用日,利用店名,支払区分,利用金額";
const CARD_ROW = "2026/11/01,書店,1回,800";

it.each([
  ["japan_post/a.csv", 6],
  ["mizuho/a.csv", 7],
  ["sbi_securities_cash/a.csv", 5],
  ["jcb/a.csv", 2],
  ["saison/a.csv", 3],
  ["view_card/a.csv", 4],
])("refuses %s without its last row, naming the total on line %i", (name, lineNumber) => {
  const { bytes } = SAMPLES.find((sample) => sample.name === name);
  const lines = decodeText(bytes).trimEnd().split(/\r?\n/);
  expect(captureError(lines.with(-1, ""))).toMatchObject({
    code: "statement_malformed",
    lineNumber,
    message: expect.stringContaining("truncated"),
  });
});

it("refuses a file whose running balance never reaches the closing balance", () => {
  expect(captureError(["期末残高,500", BANK_HEADER, BANK_ROW])).toMatchObject({
    code: "statement_malformed",
    lineNumber: 1,
  });
});

it.each([
  ["the closing balance", "期末残高,900", BANK_HEADER, BANK_ROW],
  ["a current balance that is later than its rows", "現在残高,500", BANK_HEADER, BANK_ROW],
  [
    "a count that includes an omitted row",
    "件数,2",
    `${BANK_HEADER},状態`,
    `${BANK_ROW},確定`,
    `${BANK_ROW},失敗`,
  ],
  [
    "a larger bill for revolving credit",
    "今回ご請求額,5000",
    CARD_HEADER,
    "2026/11/01,書店,リボ,800",
  ],
  ["a larger bill and a total row", "今回ご請求額,5000", CARD_HEADER, CARD_ROW, ",合計,,800"],
  ["a smaller bill for an instalment", "今回ご請求額,400", CARD_HEADER, "2026/11/01,書店,2回,800"],
  [
    "the count of all its HTML pages",
    "<table><tr><td>件数<td>45<tr><td>日付<td>入出金額<tr><td>2026/11/01<td>-800</table>",
  ],
])("reads a file with %s", (_name, ...lines) => {
  expect(readAmounts(lines)).toEqual([-800]);
});
