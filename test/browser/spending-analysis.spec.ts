import { linkAccount } from "../support/accounts";
import { createGroup } from "../support/groups";
import { addEntry } from "../support/ledger";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";

const getCategoryRows = (page) => page.getByTestId("category-total");

test.beforeEach(async ({ backend, user }) => {
  await linkAccount(backend, user, {
    transactions: [
      { date: "2026-12-10", amount: -700, description: "ローソン" },
      { date: "2027-01-02", amount: -20_000, description: "カ－ド　セブンギンコウ" },
      { date: "2027-01-03", amount: -6000, description: "ユニクロ" },
      { date: "2027-01-04", amount: -2800, description: "ローソン" },
    ],
  });
  await addEntry(user, { amount: -1200, categoryId: "food" });
});

test("categories are listed largest first with their shares", async ({ page }) => {
  await page.goto("/analysis");

  await expect(getCategoryRows(page)).toContainText([
    "Clothing and beauty60%¥6,000",
    "Food40%¥4,000",
  ]);
});

test("a category opens its rows", async ({ page }) => {
  await page.goto("/analysis");

  await getCategoryRows(page).filter({ hasText: "Food" }).click();

  await expect(getLedgerRows(page)).toContainText(["¥1,200", "¥2,800"]);
});

test("a slice of the donut opens its rows", async ({ page }) => {
  await page.goto("/analysis");

  await page
    .getByRole("img", { name: "spending by category" })
    .click({ position: { x: 190, y: 104 } });

  await expect(getLedgerRows(page)).toHaveText([/¥6,000/]);
});

test("a bar selects its month", async ({ page }) => {
  await page.goto("/analysis");

  await page.getByRole("radio", { name: "December 2026: ¥700" }).click();

  await expect(getCategoryRows(page)).toHaveText([/Food100%¥700/]);
});

test("the selected bar opens its month's rows", async ({ page }) => {
  await page.goto("/analysis?month=2026-12");

  await page.getByRole("radio", { name: "December 2026: ¥700" }).click();

  await expect(getLedgerRows(page)).toHaveText([/¥700/]);
});

test("cash withdrawn is shown beside cash recorded", async ({ page }) => {
  await page.goto("/analysis");

  await expect(page.getByTestId("cash-totals")).toContainText(
    "Cash withdrawn¥20,000Cash recorded¥1,200",
  );
});

test("a group filters the charts and the rows that they open", async ({ page, user }) => {
  await createGroup(user, { name: "Wallet", includesCash: true });
  await page.goto("/analysis");

  await chooseOption(page, "Group", "Wallet");
  await expect(page.getByRole("radio", { name: "January 2027: ¥1,200" })).toBeVisible();
  await getCategoryRows(page).filter({ hasText: "Food100%¥1,200" }).click();

  await expect(getLedgerRows(page)).toHaveText([/¥1,200/]);
});

test("a category with only a refund is listed without a share", async ({ page, user }) => {
  await addEntry(user, { amount: 500, categoryId: "hobby" });

  await page.goto("/analysis");

  await expect(getCategoryRows(page).last()).toContainText("LeisureRefund−¥500");
});

test("a month without spending has an empty state", async ({ page }) => {
  await page.goto("/analysis?month=2026-11");

  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
});

test("a month that the free plan hides is marked as locked", async ({ page, user }) => {
  await addEntry(user, { date: "2026-01-20" });

  await page.goto("/analysis?month=2026-01");

  await expect(
    page.getByRole("radio", { name: "December 2025: Shown with Premium" }),
  ).toBeVisible();
});

test("one retry reloads both charts after a failure", async ({ page, allowConsoleError }) => {
  allowConsoleError(/ERR_FAILED/);
  await page.route("**/insights/**", (route) => route.abort());
  await page.goto("/analysis");
  await expect(page.getByTestId("month-totals")).toContainText("—");
  await page.unroute("**/insights/**");

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByRole("img", { name: "spending by" })).toHaveCount(2);
});
