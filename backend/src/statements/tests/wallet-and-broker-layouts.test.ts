import { expect, it } from "vitest";
import { captureError, readAmounts, readLines, readRows } from "./read-text";

const SUICA_HEADER = "月日,種別,利用場所,種別,利用場所,残額,入金・利用額";
const WAON_HEADER = "取引年月日,利用店舗,利用金額（税込）,利用区分,チャージ区分";
const TRADES_HEADER =
  "約定日,銘柄,銘柄コード,市場,取引,期限,預り,課税,約定数量,約定単価,手数料/諸経費等,税額,受渡日,受渡金額/決済損益";

it("reads Suica's carried-over row as a balance, not a transaction", () => {
  const statement = readLines([SUICA_HEADER, "01/02,物販,,,,\\840,-160", '12/30,繰,,,,"\\1,000",']);
  expect(statement).toMatchObject({
    rows: [{ date: "2027-01-02", amount: -160 }],
    balances: [
      { date: "2026-12-30", amount: 1000 },
      { date: "2027-01-02", amount: 840 },
    ],
  });
});

it.each([
  ["支払", -500],
  ["チャージ", 500],
  ["オートチャージ", 500],
  ["支払取消", 500],
  ["チャージ取消", -500],
])("reads WAON's %s as %i", (kind, expected) => {
  expect(readAmounts([WAON_HEADER, `2026/11/1,イオン,500円,${kind},-`])).toEqual([expected]);
});

it("refuses a WAON row of an unknown kind", () => {
  expect(captureError([WAON_HEADER, "2026/11/1,イオン,500円,移行,-"])).toMatchObject({
    code: "statement_unknown_direction",
    lineNumber: 2,
  });
});

it.each([
  ["株式現物買", "25000", -25000],
  ["株式現物売", "25000", 25000],
  ["投信金額買付", "25000", -25000],
  ["投信金額解約", "25000", 25000],
  ["信用返済買", "1200", 1200],
  ["信用返済売", "-1200", -1200],
])("reads the trade %s of %s as %i", (kind, amount, expected) => {
  const lines = [
    "約定履歴照会",
    TRADES_HEADER,
    `2026/11/02,架空電機,9999,東証,${kind},--,特定,--,10,2500.5,--,--,2026/11/05,${amount}`,
  ];
  expect(readRows(lines)).toEqual([["2026-11-02", expected, `架空電機 ${kind}`]]);
});

it("omits and reports a trade that settles no money", () => {
  const lines = [
    TRADES_HEADER,
    "2026/11/02,架空電機,9999,東証,信用新規買,6ヶ月,特定,--,10,2500,--,--,2026/11/05,--",
  ];
  expect(readLines(lines).omissions).toEqual([{ reason: "not_completed", rowCount: 1 }]);
});

it("reads a wallet with top-up and payment columns, ignoring its points", () => {
  const lines = [
    "利用日時,利用店舗,チャージ金額,支払金額,獲得ポイント",
    "2026/11/01 09:00,A,3000円,,",
    "2026/11/02 10:00,B,,400円,2",
  ];
  expect(readAmounts(lines)).toEqual([3000, -400]);
});

it("reads a table of points earned and spent", () => {
  const lines = ["日付,内容,獲得ポイント,利用ポイント", "2026/11/01,A,30pt,", "2026/11/02,B,,20pt"];
  expect(readAmounts(lines)).toEqual([30, -20]);
});

it.each([
  ["emoney", 3000],
  ["credit_card", -3000],
])("reads a top-up under 利用金額 in an account of type %s as %i", (accountType, expected) => {
  const lines = ["利用日,取引内容,利用場所,利用金額", "2026/11/01,チャージ,若葉駅,3000"];
  expect(readAmounts(lines, { accountType })).toEqual([expected]);
});

it("gives a trade the same description if the columns are reordered", () => {
  const lines = ["受渡金額/決済損益,取引,銘柄,約定日", "25000,株式現物買,架空電機,2026/11/02"];
  expect(readLines(lines).rows[0].description).toBe("架空電機 株式現物買");
});
