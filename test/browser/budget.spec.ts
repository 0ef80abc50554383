import { getBudgets, setBudgets } from "../support/budgets";
import { addEntry } from "../support/ledger";
import { getBudgetField, getBudgetRow } from "./support/budgets";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ user }) => {
  await setBudgets(user, { food: 30_000 }, "2026-12");
  await addEntry(user, { amount: -5000, categoryId: "food" });
});

async function saveFoodBudget(page, text) {
  await page.goto("/budget");
  await getBudgetRow(page, "Food").click();
  await getBudgetField(page, "Monthly budget").fill(text);
  await page.getByRole("button", { name: "Save" }).click();
}

test("last month's budget is shown against this month's spending", async ({ page }) => {
  await page.goto("/budget");

  await expect(getBudgetRow(page, "Food")).toContainText("¥5,000 of ¥30,000¥25,000 left");
  await expect(page.getByTestId("budget-summary")).toContainText("¥1,000 a day for 25 days");
});

test("an exceeded budget shows the excess", async ({ page, user }) => {
  await addEntry(user, { amount: -27_000, categoryId: "food" });

  await page.goto("/budget");

  await expect(getBudgetRow(page, "Food")).toContainText("¥2,000 over");
  await expect(page.getByTestId("budget-summary")).toContainText("Over budget¥2,000");
});

test("an amount in full-width digits is saved", async ({ page }) => {
  await saveFoodBudget(page, "４０，０００円");

  await expect(getBudgetRow(page, "Food")).toContainText("¥5,000 of ¥40,000");
});

test("a blank amount removes the budget", async ({ page }) => {
  await saveFoodBudget(page, "");

  await expect(page.getByText("No budget yet")).toBeVisible();
  await expect(page.getByTestId("unbudgeted-row")).toContainText("Food¥5,000");
});

test("an invalid amount is explained beside the field", async ({ page }) => {
  await saveFoodBudget(page, "12.5");

  await expect(page.getByText("Enter a whole number from ¥0 to ¥99,999,999.")).toBeVisible();
});

test("a failed save keeps the typed amount", async ({ page, allowConsoleError }) => {
  allowConsoleError(/ERR_FAILED/);
  await page.route("**/budgets", (route) => route.abort());

  await saveFoodBudget(page, "40000");

  await expect(page.getByText("Can’t reach the server")).toBeVisible();
  await expect(getBudgetField(page, "Monthly budget")).toHaveValue("40000");
});

test("Edit all saves built-in and user-defined categories together", async ({ page, user }) => {
  const pets = await user.api.createCategory({ body: { name: "Pets", kind: "expense" } });
  await page.goto("/budget");
  await page.getByRole("button", { name: "Edit all" }).click();

  await getBudgetField(page, "Leisure").fill("8000");
  await getBudgetField(page, "Pets").fill("2000");
  await expect(page.getByTestId("budget-form-total")).toContainText("¥40,000");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getBudgetRow(page, "Pets")).toBeVisible();
  expect(await getBudgets(user)).toEqual({ food: 30_000, hobby: 8000, [pets.id]: 2000 });
});

test("leaving with unsaved amounts asks first", async ({ page }) => {
  await page.goto("/budget");
  await page.getByRole("button", { name: "Edit all" }).click();
  await getBudgetField(page, "Leisure").fill("8000");

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByText("Discard your changes?")).toBeVisible();
});

test("a typed amount is kept while the user looks at the category's rows", async ({ page }) => {
  await page.goto("/budget");
  await getBudgetRow(page, "Food").click();
  await getBudgetField(page, "Monthly budget").fill("40000");

  await page.getByRole("button", { name: "See transactions" }).click();
  await page.getByRole("tab", { name: "Budget" }).click();

  await expect(getBudgetField(page, "Monthly budget")).toHaveValue("40000");
});

test("Home names the spending that its budget leaves out", async ({ page, user }) => {
  await addEntry(user, { amount: -98_000, categoryId: "housing" });

  await page.goto("/");

  await expect(page.getByTestId("home-budget")).toContainText(
    "¥5,000 of ¥30,000¥25,000 leftLeaves out ¥98,000 without a budget",
  );
});

test("Home, Analysis and Budget agree after a refund", async ({ page, user }) => {
  await addEntry(user, { amount: 2000, categoryId: "food" });

  await page.goto("/");
  await expect(
    page.getByRole("button", { name: "Spending this month ¥3,000 Income ¥0" }),
  ).toBeVisible();
  await page.getByRole("tab", { name: "Analysis" }).click();
  await expect(page.getByRole("img", { name: "¥3,000 in all" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "January 2027: ¥3,000" })).toBeVisible();
  await page.getByRole("tab", { name: "Budget" }).click();
  await expect(getBudgetRow(page, "Food")).toContainText("¥3,000 of ¥30,000");
});
