import { expect, test } from "vitest";
import { selectBalanceRange } from "../balance-range";

const points = [
  { date: "2026-10-01", balance: 100 },
  { date: "2026-11-01", balance: 200 },
  { date: "2026-12-20", balance: 300 },
];

test("a range starts with the last balance before it", () => {
  expect(selectBalanceRange(points, "2026-12-07", "2026-12-20")).toEqual([
    { date: "2026-12-07", balance: 200 },
    { date: "2026-12-20", balance: 300 },
  ]);
});

test("the latest balance extends to today", () => {
  expect(selectBalanceRange(points, null, "2027-01-07")).toEqual([
    ...points,
    { date: "2027-01-07", balance: 300 },
  ]);
});

test("no balance is assumed before the first known one", () => {
  expect(selectBalanceRange(points, "2026-01-07", "2026-12-20")).toEqual(points);
});
