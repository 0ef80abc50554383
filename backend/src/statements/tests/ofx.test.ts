import { expect, it } from "vitest";
import { captureError, readAmounts, readDates, readLines, readRows } from "./read-text";

function toTransaction({ date = "20261102", amount = "-200", fields = "<NAME>店" } = {}) {
  return `<STMTTRN><TRNTYPE>OTHER<DTPOSTED>${date}<TRNAMT>${amount}<FITID>A1${fields}</STMTTRN>`;
}

function toAccount(transactions, { currency = "JPY", accountId = "1", balances = "" } = {}) {
  return `<STMTRS><CURDEF>${currency}<BANKACCTFROM><ACCTID>${accountId}</BANKACCTFROM>
    <BANKTRANLIST>${transactions}</BANKTRANLIST>${balances}</STMTRS>`;
}

const toFile = (...accounts) => ["OFXHEADER:100", "", "<OFX>", ...accounts, "</OFX>"];
const toSingleRowFile = (transaction) => toFile(toAccount(toTransaction(transaction)));

it("reads an OFX 2 card statement", () => {
  const lines = [
    '<?xml version="1.0"?><?OFX OFXHEADER="200"?><OFX><CCSTMTRS><CURDEF>JPY</CURDEF><BANKTRANLIST>',
    "<STMTTRN><DTPOSTED>20261102</DTPOSTED><TRNAMT>-200</TRNAMT><NAME>A&amp;B</NAME><MEMO/></STMTTRN>",
    "</BANKTRANLIST></CCSTMTRS></OFX>",
  ];
  expect(readRows(lines)).toEqual([["2026-11-02", -200, "A&B"]]);
});

it.each([
  ["<MEMO>電気", "電気"],
  ["<MEMO><NAME>電気", "電気"],
  ["<NAME>振込<MEMO>ヤマダ", "振込 ヤマダ"],
  ["<NAME>AT&T<MEMO>AT&T JAPAN", "AT&T JAPAN"],
])("describes %s as %s", (fields, expected) => {
  expect(readLines(toSingleRowFile({ fields })).rows[0].description).toBe(expected);
});

it.each([
  "20261102003000[+9:JST]",
  "20261102233000",
  "20261101153000.000[0:GMT]",
  "20261101110000[-5:EST]",
])("dates %s in Tokyo", (date) => {
  expect(readDates(toSingleRowFile({ date }))).toEqual(["2026-11-02"]);
});

it.each(["-000000000200", "-200.00", "-200.000", "-200,00"])("reads the amount %s", (amount) => {
  expect(readAmounts(toSingleRowFile({ amount }))).toEqual([-200]);
});

it("reads the ledger balance, not the available balance", () => {
  const balances =
    "<LEDGERBAL><BALAMT>800<DTASOF>20261130</LEDGERBAL><AVAILBAL><BALAMT>5<DTASOF>20261201</AVAILBAL>";
  expect(readLines(toFile(toAccount("", { balances }))).balances).toEqual([
    { date: "2026-11-30", amount: 800 },
  ]);
});

it("omits and reports a foreign account beside a yen account", () => {
  const foreignAccount = toAccount(toTransaction({ amount: "-1.25" }), {
    currency: "USD",
    accountId: "2",
  });
  expect(readLines(toFile(toAccount(toTransaction()), foreignAccount))).toMatchObject({
    rows: [{ amount: -200 }],
    omissions: [{ reason: "foreign_currency", rowCount: 1 }],
  });
});

it.each([
  ["statement_foreign_currency", toFile(toAccount(toTransaction(), { currency: "USD" }))],
  ["statement_multiple_accounts", toFile(toAccount(""), toAccount("", { accountId: "2" }))],
  [
    "statement_unknown_layout",
    toFile("<SONRS><STATUS><CODE>15500<SEVERITY>ERROR</STATUS></SONRS>"),
  ],
  ["statement_malformed", ["<OFX><STMTRS><BANKTRANLIST>", toTransaction()]],
  ["statement_invalid_date", toSingleRowFile({ date: "20261340" })],
  ["statement_invalid_amount", toSingleRowFile({ amount: "-1.25" })],
])("refuses a file with %s", (code, lines) => {
  expect(captureError(lines)).toMatchObject({ code });
});
