import { describe, expect, it } from "vitest";
import { captureError, readAmounts } from "./read-text";

const CARD_OPTIONS = { accountType: "credit_card" };
const HEADER = "日付,内容,金額";
const ROWS = ["2026/11/01,書店,800", "2026/11/02,靴店,-5200", "2026/11/03,花店,-100"];

function appendColumn(...cells) {
  return [HEADER, ...ROWS].map((line, index) => `${line},${cells[index]}`);
}

describe("a mostly negative card file with a neutral amount column", () => {
  it.each([
    ["an issuer's name for the date", ["利用日,内容,金額", ...ROWS]],
    ["a type column", appendColumn("区分", "購入", "返品", "返品")],
    ["the billed amount", ["ご請求額,-4500", HEADER, ...ROWS]],
    ["a shrinking debt", appendColumn("残高", 9000, 3800, 3700)],
  ])("has positive purchases given %s", (_name, lines) => {
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([-800, 5200, 100]);
  });

  it.each([
    ["a type column", appendColumn("区分", "返品", "購入", "購入")],
    ["the billed amount", ["ご請求額,4500", HEADER, ...ROWS]],
    ["a growing debt", appendColumn("残高", -1000, -6200, -6300)],
  ])("has negative purchases given %s", (_name, lines) => {
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([800, -5200, -100]);
  });

  it("has negative purchases given a debit card's shrinking balance", () => {
    const lines = appendColumn("残高", 9000, 3800, 3700);
    expect(readAmounts(lines, { accountType: "debit_card" })).toEqual([800, -5200, -100]);
  });

  it("has positive purchases if a later row negates one", () => {
    const lines = [HEADER, ROWS[0], "2026/11/02,書店,-800", ROWS[2]];
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([-800, 800, 100]);
  });

  it("has negative purchases if they are a clear majority", () => {
    const lines = [HEADER, ...ROWS, "2026/11/04,薬局,-300"];
    expect(readAmounts(lines, CARD_OPTIONS)).toEqual([800, -5200, -100, -300]);
  });

  it.each([
    ["the majority is narrow", [HEADER, ...ROWS], 3],
    ["the billed amount contradicts the majority", ["ご請求額,-5300", HEADER, ...ROWS.slice(1)], 3],
  ])("is refused if %s", (_name, lines, lineNumber) => {
    expect(captureError(lines, CARD_OPTIONS)).toMatchObject({
      code: "statement_unknown_direction",
      lineNumber,
    });
  });
});
