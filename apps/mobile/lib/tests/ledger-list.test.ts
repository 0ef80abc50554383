import { expect, test } from "vitest";
import { buildLedgerList } from "../ledger-list";

const TRANSACTIONS = [
  { date: "2027-01-06", amount: -500, notCounted: null },
  { date: "2027-01-06", amount: -20_000, notCounted: { reason: "transfer" } },
  { date: "2027-01-06", amount: 200, notCounted: null },
  { date: "2027-01-04", amount: -900, notCounted: null },
];

function listNetAmounts(options) {
  const { items, dayIndices } = buildLedgerList(TRANSACTIONS, options);
  return dayIndices.map((index) => items[index].netAmount);
}

test("each day starts with a heading", () => {
  expect(buildLedgerList(TRANSACTIONS, { hasNextPage: false }).dayIndices).toEqual([0, 4]);
});

test("a day's net amount omits rows that are not counted", () => {
  expect(listNetAmounts({ hasNextPage: false })).toEqual([-300, -900]);
});

test("a day that may continue on the next page has no net amount", () => {
  expect(listNetAmounts({ hasNextPage: true })).toEqual([-300, null]);
});
