import { expect, test } from "vitest";
import { compareWithBudgets, computeDailyAllowance } from "../budget-comparison";

function compareFood({ budget = 1000, spent, month = "2027-01" }) {
  const categories = [
    { categoryId: "food", total: spent },
    { categoryId: "housing", total: 80_000 },
  ];
  const spending = { month, total: spent + 80_000, categories };
  return compareWithBudgets(spending, [{ categoryId: "food", amount: budget }], "2027-01-07");
}

test("spending without a budget does not count against the total budget", () => {
  expect(compareFood({ spent: 400 })).toMatchObject({
    usage: { budget: 1000, spent: 400 },
    unbudgetedTotal: 80_000,
  });
});

test.each([
  [{ spent: 900 }, "withinLimit"],
  [{ spent: 901 }, "nearLimit"],
  [{ spent: 901, month: "2026-12" }, "withinLimit"],
  [{ spent: 1001 }, "exceeded"],
  [{ spent: 0, budget: 0 }, "withinLimit"],
  [{ spent: 1, budget: 0 }, "exceeded"],
])("%j has status %s", (values, expectedStatus) => {
  expect(compareFood(values).usage.status).toBe(expectedStatus);
});

test("the daily allowance includes today and rounds down", () => {
  expect(computeDailyAllowance({ budget: 3000, spent: 1000 }, "2027-01-29")).toEqual({
    dayCount: 3,
    amount: 666,
  });
});
