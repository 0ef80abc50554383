import { expect, test } from "vitest";
import { typedBudgetSchema } from "../budget-form";

test.each([
  ["", null],
  ["　", null],
  ["0", 0],
  ["¥50,000", 50_000],
  ["５００００円", 50_000],
])("%j is parsed as %j", (text, expectedAmount) => {
  expect(typedBudgetSchema.parse(text)).toBe(expectedAmount);
});

test.each(["-1", "1.5", "abc", "100000000"])("%j is invalid", (text) => {
  expect(typedBudgetSchema.safeParse(text).success).toBe(false);
});
