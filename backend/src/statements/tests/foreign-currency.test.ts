import { expect, it } from "vitest";
import { BANK_HEADER, captureError, readAmounts, readLines } from "./read-text";

const SONY_HEADER = "取引日,摘要,参考情報,通貨,預入額,引出額,差引残高,為替レート";

it.each([
  ["a currency column", SONY_HEADER, "2026年11月2日,入金,,USD,100.000000,,100.000000,157.2"],
  ["a unit in the header", "日付,内容,出金金額(米ドル),入金金額(米ドル)", "2026/11/02,入金,,100"],
  ["a currency in a title", "通貨,EUR", BANK_HEADER, "2026/11/02,入金,,100,100"],
  [
    "an account type in a title",
    "外貨普通預金 入出金明細",
    BANK_HEADER,
    "2026/11/02,入金,,100,100",
  ],
  ["an exchange rate column", `${BANK_HEADER},為替レート`, "2026/11/02,入金,,100.00,100.00,157.2"],
  ["a rate without a balance", "日付,摘要,出金額,入金額,約定レート", "2026/11/02,入金,,100,157.2"],
  ["a yen equivalent", `${BANK_HEADER},円換算額`, "2026/11/02,出金,100,,900,15720"],
  [
    "a yen equivalent of each side",
    "受渡日,決済通貨,受渡金額（受取）,受渡金額（受取）[円換算],受渡金額（支払）,受渡金額（支払）[円換算]",
    "2026/11/02,米ドル,-,-,100,15720",
  ],
  ["an account type column", `口座種別,${BANK_HEADER}`, "外貨普通,2026/11/02,入金,,100,100"],
  ["a fractional title balance", '現在残高,"1,100.25"', "日付,入出金額", "2026/11/02,100"],
  ["a currency's full name", "通貨,オーストラリアドル", BANK_HEADER, "2026/11/02,入金,,100,100"],
  ["a symbol on the amount", "Date,Description,Amount", "2026-11-02,Shop,-$12.00"],
])("refuses a foreign statement identified by %s", (_name, ...lines) => {
  expect(captureError(lines)).toMatchObject({ code: "statement_foreign_currency" });
});

it("omits and reports the foreign rows of a mixed statement", () => {
  const lines = [
    SONY_HEADER,
    "2026年11月2日,A,,JPY,500,,500,",
    "2026年11月3日,B,,USD,1.25,,1.25,157.2",
  ];
  expect(readLines(lines)).toMatchObject({
    rows: [{ amount: 500 }],
    balances: [{ amount: 500 }],
    omissions: [{ reason: "foreign_currency", rowCount: 1 }],
  });
});

it("reads a card statement that has an exchange rate column as yen", () => {
  const lines = ["利用日,利用店名,利用金額,換算レート,残高", "2026/11/02,Cafe,1572,157.2,1572"];
  expect(readAmounts(lines)).toEqual([-1572]);
});

it("reads the yen amount of a wallet payment made abroad", () => {
  const lines = [
    "取引日,出金金額（円）,入金金額（円）,海外出金金額,通貨,変換レート（円）,取引先",
    '2026/11/02 12:00:46,"1,100",-,"10,000",KRW,0.11,Cafe',
  ];
  expect(readAmounts(lines)).toEqual([-1100]);
});
