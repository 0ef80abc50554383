import { getBudgets, toAmountsByCategoryId } from "../../support/budgets";
import { getBudgetField, getBudgetRow, openSuggestion } from "../support/budgets";
import { expect, test } from "../support/fixtures";

test.describe("Peer budget suggestion", () => {
  test("Suggest fills the budgets with peer averages rounded to 100 yen", async ({
    page,
    user,
  }) => {
    await openSuggestion(page, { "Household size": "2 people", Age: "30s" });
    await expect(getBudgetField(page, "Food")).toHaveValue("75,200");

    await page.getByRole("button", { name: "Use this budget" }).click();

    await expect(getBudgetRow(page, "Food")).toBeVisible();
    await expect(getBudgetRow(page, "Food")).toContainText("¥0 of ¥75,200");
    const budgets = await getBudgets(user);
    const averages = await user.api.suggestBudgets({ query: { householdSize: 2, ageBand: "30s" } });
    expect(budgets).toEqual(toAmountsByCategoryId(averages));
    expect(Object.values(budgets).map((amount) => amount % 100)).toEqual(Array(12).fill(0));
  });
});
