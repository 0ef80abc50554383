import { getBudgets, setBudgets } from "../support/budgets";
import { getBudgetField, getBudgetRow, openSuggestion } from "./support/budgets";
import { expect, test } from "./support/fixtures";
import { chooseOption } from "./support/ledger";

const ANSWERS = {
  "Household size": "2 people",
  Age: "30s",
  "Annual household income": "¥5–7 million",
  Region: "Tohoku",
};

test("the household size and the age are required", async ({ page, user: _user }) => {
  await page.goto("/budgets/questions");

  await chooseOption(page, "Household size", "2 people");

  await expect(page.getByRole("button", { name: "Show averages" })).toBeDisabled();
});

test("the answers are saved to the profile", async ({ page, user }) => {
  await openSuggestion(page, ANSWERS);

  await expect(page.getByTestId("peer-group")).toContainText("Tohoku");
  expect(await user.api.getMe()).toMatchObject({
    householdSize: 2,
    ageBand: "30s",
    incomeBand: "5m_7m",
    region: "tohoku",
  });
});

test("the suggestion credits the survey and states its limits", async ({ page, user: _user }) => {
  await openSuggestion(page, ANSWERS);

  await expect(page.getByTestId("peer-group")).toContainText(
    /estimates.*housing figure includes home owners.*Statistics Bureau of Japan/,
  );
});

test("a dropped region is explained", async ({ page, user: _user }) => {
  await openSuggestion(page, { ...ANSWERS, "Household size": "1 person" });

  await expect(page.getByTestId("peer-group")).toContainText("no regional figures");
  await expect(page.getByTestId("peer-group")).not.toContainText("Tohoku");
});

test("an average can be edited before it is accepted", async ({ page, user: _user }) => {
  await openSuggestion(page, ANSWERS);

  await getBudgetField(page, "Housing").fill("98000");
  await page.getByRole("button", { name: "Use this budget" }).click();

  await expect(getBudgetRow(page, "¥0 of ¥98,000")).toBeVisible();
});

test("accepting keeps the budget of a category without an average", async ({ page, user }) => {
  await setBudgets(user, { insurance: 9000 });
  await openSuggestion(page, ANSWERS);

  await page.getByRole("button", { name: "Use this budget" }).click();

  await expect(getBudgetRow(page, "Food")).toBeVisible();
  expect(await getBudgets(user)).toMatchObject({ insurance: 9000 });
});
