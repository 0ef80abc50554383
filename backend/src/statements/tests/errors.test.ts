import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from "@tsuzuri/shared";
import { describe, expect, it } from "vitest";
import { BANK_HEADER, captureError, readLines } from "./read-text";

const VALID_ROW = "2026/11/01,電気,100,,900";
const CARD_HEADER = "利用日,利用店名,利用金額,備考";

describe("a damaged row", () => {
  it.each([
    ["2026/02/30,A,100,,800", "statement_invalid_date"],
    ["2026/13/01,TOTAL FITNESS,100,,800", "statement_invalid_date"],
    ["不明,A,100,,800", "statement_invalid_date"],
    [",ヤマダ様,100,,800", "statement_invalid_date"],
    ["2026/11/", "statement_invalid_date"],
    ["2026/11/02,A,abc,,800", "statement_invalid_amount"],
    ["2026/11/02,A,abc,0,800", "statement_invalid_amount"],
    ["2026/11/02,A,12.5,,800", "statement_invalid_amount"],
    ["2026/11/02,A,86.000,,800", "statement_invalid_amount"],
    ["2026/11/02,A,9999999999999,,800", "statement_invalid_amount"],
    ["2026/11/02,A,100,,#REF!", "statement_invalid_amount"],
    ["2026/11/02,A,,,", "statement_invalid_amount"],
    ["2026/11/02,A,,,800", "statement_balance_mismatch"],
    ["2026/11/02,A,100,200,1000", "statement_unknown_direction"],
    ["2026/11/02,A,3,482,,800", "statement_malformed"],
    ["2026/11/02,A,100", "statement_malformed"],
    ["2026/11/02;A;100;;800", "statement_malformed"],
    ['2026/11/02,"A,100,,800', "statement_malformed"],
  ])("%s is refused with %s and its line", (row, code) => {
    expect(captureError([BANK_HEADER, VALID_ROW, row])).toMatchObject({
      code,
      lineNumber: 3,
      message: expect.stringMatching(/^Line 3: /),
    });
  });

  it("is numbered after empty lines and line breaks inside quotes", () => {
    const lines = ["", BANK_HEADER, '2026/11/01,"A', 'B",100,,900', "2026/11/02,C,abc,,800"];
    expect(captureError(lines).lineNumber).toBe(5);
  });

  it("is not quoted in the message, since it may hold a card number", () => {
    expect(captureError([BANK_HEADER, "4980123412341234,A,100,,800"]).message).not.toContain(
      "4980",
    );
  });
});

describe("an unreadable file", () => {
  it.each([
    ["no content", "statement_empty", " ", ""],
    [
      "a download cut inside a balance",
      "statement_malformed",
      BANK_HEADER,
      VALID_ROW,
      "2026/11/02,B,100,,80",
    ],
    [
      "a damaged date in a headerless first row",
      "statement_invalid_date",
      "abc,A,ご本人,1回払い,,'26/12,520,520,,,,,",
    ],
    ["an unknown first table", "statement_unknown_layout", `${VALID_ROW}\n`.repeat(5), BANK_HEADER],
    ["a PDF", "statement_unsupported_format", "%PDF-1.7"],
    ["a workbook", "statement_unsupported_format", "PK\x03\x04"],
    ["no header", "statement_unknown_layout", VALID_ROW],
    [
      "an unknown amount column",
      "statement_unknown_layout",
      "日付,摘要,出金額,謎額",
      "2026/11/01,A,0,100",
    ],
    [
      "an unknown second table",
      "statement_unknown_layout",
      BANK_HEADER,
      VALID_ROW,
      "いつ,なに,いくら",
      "2026/11/02,A,5",
    ],
    [
      "an ambiguous day and month",
      "statement_ambiguous_date",
      BANK_HEADER,
      "01/02/2026,A,100,,900",
    ],
    [
      "mixed date orders",
      "statement_invalid_date",
      BANK_HEADER,
      "11/25/2026,A,1,,9",
      "26/11/2026,B,1,,8",
    ],
    ["no sign or direction", "statement_unknown_direction", "日付,内容,金額", "2026/11/01,A,100"],
    ["an unquoted thousands separator", "statement_malformed", CARD_HEADER, "2026/11/01,A,3,482,"],
    [
      "a download cut inside an amount",
      "statement_malformed",
      CARD_HEADER,
      "2026/11/01,A,3482,",
      "2026/11/02,B,18",
    ],
    [
      "two accounts",
      "statement_multiple_accounts",
      "口座番号,日付,入出金額",
      "1,2026/11/01,5",
      "2,2026/11/01,5",
    ],
  ])("with %s is refused with %s", (_name, code, ...lines) => {
    expect(captureError(lines)).toMatchObject({ code });
  });
});

describe("limits", () => {
  const createLines = (rowCount) => ["日付,入出金額", "2026/11/01,-1\n".repeat(rowCount)];

  it("reads the maximum number of rows", () => {
    expect(readLines(createLines(MAX_STATEMENT_ROWS)).rows.length).toBe(MAX_STATEMENT_ROWS);
  });

  it("refuses one row more", () => {
    expect(captureError(createLines(MAX_STATEMENT_ROWS + 1)).code).toBe("statement_too_many_rows");
  });

  it("refuses a file above the size limit", () => {
    expect(captureError(["a".repeat(MAX_STATEMENT_BYTES + 1)]).code).toBe("statement_too_large");
  });

  it.each([
    ["a very long row", [BANK_HEADER, '"",'.repeat(10_000)]],
    ["too many columns", [BANK_HEADER, ",".repeat(300)]],
    ["too many headers", [`${BANK_HEADER}\n`.repeat(10_000)]],
    ["deeply nested HTML", ["<div>".repeat(1000)]],
    ["unclosed SVG elements", ["<p><svg></p>".repeat(1000)]],
    ["a very long OFX value", ["<OFX><STMTRS><CURDEF>", "/".repeat(10_000), "</STMTRS>"]],
    ["deeply nested OFX", ["<OFX>", "<A>".repeat(1000)]],
  ])("refuses %s", (_name, lines) => {
    expect(captureError(lines).code).toBe("statement_malformed");
  });
});
