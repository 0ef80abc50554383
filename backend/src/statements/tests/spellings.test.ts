import Encoding from "encoding-japanese";
import { describe, expect, it } from "vitest";
import { readStatement } from "../read-statement";
import { BANK_HEADER, DEFAULT_OPTIONS, readAmounts, readDates, readLines } from "./read-text";

const toLines = (...dates) => ["日付,摘要,入出金額", ...dates.map((date) => `"${date}",店,-100`)];

describe("dates", () => {
  it.each([
    "2026/11/25",
    "2026-11-25",
    "2026.11.25",
    "20261125",
    "261125",
    "26/11/25",
    "2026年11月25日(水)",
    "２０２６／１１／２５",
    "R08.11.25",
    "令和8年11月25日",
    "11/25/2026",
    "25/11/2026",
    "25.11.2026",
    "25-Nov-26",
    "November 25, 2026",
    "11月25日",
    "25-Nov",
    "46351",
    "2026/11/25 23:59:59",
    "2026-11-25T00:30:00+09:00",
    "2026-11-24T15:30:00Z",
  ])("reads %s", (date) => {
    expect(readDates(toLines(date))).toEqual(["2026-11-25"]);
  });

  it("reads dates across a change of era", () => {
    expect(readDates(toLines("H31.04.26", "令和元年5月7日"))).toEqual(["2019-04-26", "2019-05-07"]);
  });

  it("reads a passbook's era year without the era", () => {
    expect(readDates(toLines("08-11-30"))).toEqual(["2026-11-30"]);
  });

  it("applies the day and month order that one row proves to all rows", () => {
    expect(readDates(toLines("02/11/2026", "25/11/2026"))).toEqual(["2026-11-02", "2026-11-25"]);
  });

  it("gives a yearless date its latest occurrence that is not in the future", () => {
    expect(readDates(toLines("1/8", "1/7"))).toEqual(["2026-01-08", "2027-01-07"]);
  });

  it("takes the year from a declared period", () => {
    expect(readDates(["照会期間,2024/11/01～2024/11/30", ...toLines("11/25")])).toEqual([
      "2024-11-25",
    ]);
  });

  it("spreads yearless dates over several years if the balance proves their order", () => {
    const lines = [BANK_HEADER, "11月2日,A,100,,900", "5月1日,B,200,,700", "11月20日,C,300,,400"];
    expect(readDates(lines)).toEqual(["2025-11-02", "2026-05-01", "2026-11-20"]);
  });
});

describe("amounts", () => {
  it.each([
    "-1234",
    "-1,234",
    "-¥1,234",
    "\\-1,234",
    "−1,234円",
    "▲1,234",
    "(1,234)",
    "1234-",
    "－１，２３４",
    "-1234.000000",
    "-1 234",
    "-1.234,00",
    "-0001234",
    "JPY -1,234",
  ])("reads %s", (amount) => {
    expect(readAmounts(["日付,入出金額", `2026/11/25,"${amount}"`])).toEqual([-1234]);
  });
});

describe("a file saved differently", () => {
  const lines = [BANK_HEADER, "2026/11/02,電気,200,,800", "2026/11/05,給与,,500,1300"];
  const replaceCommas = (delimiter) => lines.map((line) => line.replaceAll(",", delimiter));

  it.each([
    ["tabs", replaceCommas("\t")],
    ["semicolons below a title", ["sep=;", "明細, 11月分", ...replaceCommas(";")]],
    ["spaces around commas", replaceCommas(" , ")],
    ["CR line ends", [lines.join("\r")]],
    ["empty rows", lines.flatMap((line) => ["", line, ",,,,"])],
    ["trailing commas on data rows", [lines[0], `${lines[1]},`, `${lines[2]},`]],
    ["reversed columns", lines.map((line) => line.split(",").reverse().join(","))],
    ["a repeated header", [lines[0], lines[1], lines[0], lines[2]]],
    ["a total row", [...lines, "合計,,200,500,"]],
    ["a dated total row", [...lines, "2026/11/30,合計,200,500,"]],
    ["a DOS end-of-file mark", [...lines, "\x1a"]],
  ])("gives the same statement with %s", (_name, variant) => {
    expect(readLines(variant)).toEqual(readLines(lines));
  });

  it("gives the same statement as Excel's UTF-16 text", () => {
    const bytes = Buffer.from(`\uFEFF${replaceCommas("\t").join("\r\n")}`, "utf16le");
    expect(readStatement(bytes, DEFAULT_OPTIONS)).toEqual(readLines(lines));
  });
});

describe("descriptions", () => {
  it.each([
    ["quotes and line breaks", '"A ""B"",\nC"', 'A "B",\nC'],
    ["an unquoted comma", "A CO.,LTD", "A CO.,LTD"],
    ["decomposed kana", "ビル".normalize("NFD"), "ビル"],
    ["a compatibility ideograph", "\uFA19田", "\uFA19田"],
  ])("reads %s", (_name, cell, expected) => {
    expect(readLines([BANK_HEADER, `2026/11/02,${cell},200,,800`]).rows).toMatchObject([
      { description: expected, amount: -200 },
    ]);
  });
});

it.each([
  ["SJIS", "Date,Description,Amount", "ｾﾌﾞﾝ ﾛｰｿﾝ"],
  ["EUCJP", "日付,摘要,金額", "電気"],
])("decodes %s under the header %s", (encoding, header, description) => {
  const codeUnits = Encoding.stringToCode(`${header}\n2026/11/01,${description},-100\n`);
  const bytes = Buffer.from(Encoding.convert(codeUnits, encoding, "UNICODE"));
  expect(readStatement(bytes, DEFAULT_OPTIONS).rows).toMatchObject([{ description }]);
});

it("reads zero-padded amounts that have separators", () => {
  expect(readAmounts(["日付,摘要,入出金額", '2026/11/01,A,"-000005,000"'])).toEqual([-5000]);
});

it("recognises a headerless layout typed in full-width digits", () => {
  const line = "２０２６/１１/１,書店,ご本人,１回払い,,'２６/１２,８００,８００,,,,,";
  expect(readAmounts([line])).toEqual([-800]);
});

it("reads amounts padded with asterisks, as in a passbook", () => {
  expect(readAmounts([BANK_HEADER, '2026/11/01,A,"*1,000",,＊＊9000'])).toEqual([-1000]);
});
