import fc from "fast-check";
import { expect, it } from "vitest";
import { BANK_HEADER, readAmounts, readLines } from "./read-text";

const ROWS = [
  "2026/11/01,A,100,,900",
  "2026/11/02,B,,500,1400",
  "2026/11/02,C,500,,900",
  "2026/11/02,D,200,,700",
  "2026/11/03,E,50,,650",
  "2026/11/03,F,50,,600",
];

it("gives the same rows and daily balances for any order of rows", () => {
  const expected = readLines([BANK_HEADER, ...ROWS]);
  fc.assert(
    fc.property(fc.shuffledSubarray(ROWS, { minLength: ROWS.length }), (rows) => {
      expect(readLines([BANK_HEADER, ...rows])).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it("gives the balance at the end of each day", () => {
  expect(readLines([BANK_HEADER, ...ROWS]).balances).toEqual([
    { date: "2026-11-01", amount: 900 },
    { date: "2026-11-02", amount: 700 },
    { date: "2026-11-03", amount: 600 },
  ]);
});

it("orders a single day that is listed newest first by its balance", () => {
  expect(readAmounts([BANK_HEADER, ROWS[3], ROWS[2]])).toEqual([-500, -200]);
});

it("uses the layout's known order if the balance fits both", () => {
  const lines = [
    "年月日,お引出し,お預入れ,お取り扱い内容,残高,メモ,ラベル",
    "2026/11/2,500,,B,900,,",
    "2026/11/2,,500,A,1400,,",
  ];
  expect(readLines(lines).balances).toEqual([{ date: "2026-11-02", amount: 900 }]);
});

it("accepts gaps in the running balance, as in a filtered export", () => {
  expect(readLines([BANK_HEADER, ROWS[0], ROWS[5]]).balances.at(-1).amount).toBe(600);
});

it("advances the balance over rows that omit it", () => {
  expect(readLines([BANK_HEADER, ROWS[0], "2026/11/02,B,200,,"]).balances.at(-1).amount).toBe(700);
});

it("does not count a carried-over balance printed as a deposit", () => {
  expect(readAmounts([BANK_HEADER, "2026/11/01,繰越,,1000,1000", ROWS[0]])).toEqual([-100]);
});

it("dates a title balance at the last row, so that an old file is not taken as current", () => {
  const lines = ["現在残高,900", "日付,摘要,入出金額", "2026/11/01,A,-100"];
  expect(readLines(lines).balances).toEqual([{ date: "2026-11-01", amount: 900 }]);
});

it("reads a card's title balance as debt when purchases are printed positive", () => {
  const lines = ["残高,80000", "利用日,利用店名,利用金額", "2026/11/01,A,3000"];
  expect(readLines(lines, { accountType: "credit_card" }).balances).toEqual([
    { date: "2026-11-01", amount: -80_000 },
  ]);
});

it("dates a title balance at the export date", () => {
  const lines = [
    '現在高：,"1,900",円,',
    "出力日時：令和 08 年 11 月 29 日 09 時 14 分",
    BANK_HEADER,
  ];
  expect(readLines(lines).balances).toEqual([{ date: "2026-11-29", amount: 1900 }]);
});

it("reads the declared period, up to today", () => {
  const lines = ["照会期間開始日,2026.10.01", "照会期間終了日,2027.01.31", BANK_HEADER, ROWS[0]];
  expect(readLines(lines).period).toEqual({ from: "2026-10-01", to: "2027-01-07" });
});

it("reads a header without rows as an empty statement", () => {
  expect(readLines([BANK_HEADER])).toMatchObject({ rows: [], balances: [], period: null });
});
