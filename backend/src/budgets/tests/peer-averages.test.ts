import { toAmountsByCategoryId } from "@test/budgets";
import { ageBandSchema, incomeBandSchema, regionSchema, sumAmounts } from "@tsuzuri/shared";
import { expect, test } from "vitest";
import { suggestBudgets } from "../peer-averages";

const COUPLE = { householdSize: 2, ageBand: "30s" };

const getAmounts = (query) => toAmountsByCategoryId(suggestBudgets(query));

test("the household size's average is scaled by the square root of the age ratio", () => {
  // 79,340 × √(mean(72,594, 88,503) ÷ 89,754) = 75,161
  expect(getAmounts(COUPLE).food).toBe(75_200);
});

test("the region's ratio applies in full", () => {
  // 22,691 × √(mean(19,799, 21,558) ÷ 24,544) × 31,558 ÷ 24,544 = 26,780
  expect(getAmounts({ ...COUPLE, region: "hokkaido" }).utilities).toBe(26_800);
});

test("a sub-item takes its national share of its group", () => {
  // 39,516 × 11,661 ÷ 45,562 × √(mean(49,145, 49,757) ÷ 45,562) = 10,536
  expect(getAmounts(COUPLE).communication).toBe(10_500);
});

test("the total rises with each income band", () => {
  const totals = incomeBandSchema.options.map((incomeBand) =>
    sumAmounts(Object.values(getAmounts({ ...COUPLE, incomeBand }))),
  );

  expect(totals).toEqual([...new Set(totals)].sort((a, b) => a - b));
});

test("households of six or more have the same averages", () => {
  expect(getAmounts({ ...COUPLE, householdSize: 20 })).toEqual(
    getAmounts({ ...COUPLE, householdSize: 6 }),
  );
});

test("an exact match uses all four answers", () => {
  const query = { ...COUPLE, incomeBand: "5m_7m", region: "kanto" };

  expect(suggestBudgets(query).peerGroup).toEqual(query);
});

test("a single household falls back to its income band in any region", () => {
  const query = { householdSize: 1, ageBand: "30s", incomeBand: "5m_7m", region: "kanto" };

  expect(suggestBudgets(query).peerGroup).toEqual({ ...query, region: null });
});

test("a household aged 70 or over falls back to any region and any income", () => {
  const query = { householdSize: 2, ageBand: "70s", incomeBand: "3m_5m", region: "kanto" };

  expect(suggestBudgets(query).peerGroup).toEqual({ ...query, incomeBand: null, region: null });
});

test("an unknown region is dropped", () => {
  expect(suggestBudgets({ ...COUPLE, region: "overseas" })).toEqual(suggestBudgets(COUPLE));
});

test.each([1, 2, 3, 4, 5, 6])(
  "every profile of household size %i gets positive multiples of 100",
  (householdSize) => {
    const queries = ageBandSchema.options.flatMap((ageBand) =>
      incomeBandSchema.options.flatMap((incomeBand) =>
        regionSchema.options.map((region) => ({ householdSize, ageBand, incomeBand, region })),
      ),
    );

    const amounts = queries.flatMap((query) => Object.values(getAmounts(query)));

    expect(amounts.length).toBeGreaterThanOrEqual(queries.length * 11);
    expect(amounts.filter((amount) => amount <= 0 || amount % 100 !== 0)).toEqual([]);
  },
);
