import { linkAccount } from "../support/accounts";
import { addEntry } from "../support/ledger";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";

test.beforeEach(async ({ page, backend, user }) => {
  const link = await linkAccount(backend, user, {
    transactions: [
      { date: "2026-11-03", amount: -540, description: "ﾛ-ｿﾝ" },
      { date: "2027-01-04", amount: -8200, description: "東京電力" },
    ],
  });
  await user.api.renameAccount({ params: link.params, body: { displayName: "Main bank" } });
  await addEntry(user, { description: "Lunch", memo: "with Aoi" });
  await page.goto("/transactions");
});

async function searchLedger(page, text) {
  await page.getByRole("button", { name: "Search transactions" }).click();
  await page.getByRole("textbox").fill(text);
}

test("the account filter narrows the rows and the totals", async ({ page }) => {
  await chooseOption(page, "Account", "Main bank");
  await expect(getLedgerRows(page)).toHaveText([/東京電力/]);
  await expect(page.getByTestId("month-totals")).toContainText("Spending¥8,200");
});

test("the category filter shows the category's rows and total", async ({ page }) => {
  await chooseOption(page, "Category", "Food");
  await expect(getLedgerRows(page)).toHaveText([/Lunch/]);
  await expect(page.getByTestId("month-totals")).toContainText("Food¥1,200");
});

test("clearing the filters shows every row again", async ({ page }) => {
  await chooseOption(page, "Category", "Food");
  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(getLedgerRows(page)).toHaveCount(2);
});

test("route parameters set the filters", async ({ page }) => {
  await page.goto("/transactions?month=2026-11&categoryId=food");
  await expect(page.getByRole("button", { name: "Category: Food" })).toBeVisible();
  await expect(getLedgerRows(page)).toHaveText([/ローソン/]);
});

test("Account Detail opens the tab with only its own filter", async ({ page }) => {
  await chooseOption(page, "Category", "Food");
  await page.getByRole("tab", { name: "Accounts" }).click();
  await page.getByRole("button", { name: "Main bank" }).click();
  await page.getByRole("button", { name: "See all" }).click();

  await expect(page.getByRole("button", { name: "Account: Main bank" })).toBeVisible();
  await expect(getLedgerRows(page)).toHaveText([/東京電力/]);
});

test("Home opens the tab without an earlier search", async ({ page }) => {
  await searchLedger(page, "aoi");
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("button", { name: "See all" }).click();

  await expect(page.getByRole("button", { name: "Previous month" })).toBeVisible();
  await expect(getLedgerRows(page)).toHaveCount(2);
});

test("malformed route parameters are ignored", async ({ page }) => {
  await page.goto("/transactions?month=2027-13&accountId=none");
  await expect(getLedgerRows(page)).toHaveCount(2);
});

test("search finds half-width kana in any month from hiragana", async ({ page }) => {
  await searchLedger(page, "ろーそん");
  await expect(getLedgerRows(page)).toHaveText([/ローソン/]);
});

test("search finds a memo", async ({ page }) => {
  await searchLedger(page, "aoi");
  await expect(getLedgerRows(page)).toHaveText([/Lunch/]);
});

test("closing a search returns to the month", async ({ page }) => {
  await searchLedger(page, "100%");
  await expect(page.getByText("No matching transactions")).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(getLedgerRows(page)).toHaveCount(2);
});

test("filters survive a visit to another tab", async ({ page }) => {
  await chooseOption(page, "Category", "Food");
  await page.getByRole("tab", { name: "Accounts" }).click();
  await page.getByRole("tab", { name: "Transactions" }).click();
  await expect(getLedgerRows(page)).toHaveText([/Lunch/]);
});
