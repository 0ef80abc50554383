import { linkAccount } from "../support/accounts";
import { addEntry } from "../support/ledger";
import { expect, test } from "./support/fixtures";
import { getLedgerRows, saveTransaction } from "./support/ledger";

const PURCHASE = { date: "2027-01-05", amount: -680, description: "ｽﾀ-ﾊﾞﾂｸｽ ｺ-ﾋ-" };
const SALARY = { date: "2027-01-04", amount: 300_000, description: "給与" };

function createPurchases(count) {
  return Array.from({ length: count }, (_, index) => ({ ...PURCHASE, amount: -(1001 + index) }));
}

async function scrollToRow(page, text) {
  await getLedgerRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getLedgerRows(page, text)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test("shows the month's income, spending and net amount", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [SALARY, PURCHASE] });
  await page.goto("/transactions");
  await expect(page.getByTestId("month-totals")).toHaveText(
    "Income¥300,000Spending¥680Net+¥299,320",
  );
});

test("lists days under headings, newest first", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [SALARY, PURCHASE] });
  await page.goto("/transactions");
  await expect(page.getByTestId("ledger-list").getByRole("heading")).toHaveText([
    "Tue 5 Jan",
    "Mon 4 Jan",
  ]);
});

test("shows half-width kana at full width", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [PURCHASE] });
  await page.goto("/transactions");
  await expect(getLedgerRows(page)).toContainText("スターバツクス コーヒー");
});

test("badges pending, new, transfer and excluded rows", async ({ page, backend, user }) => {
  const link = await linkAccount(backend, user, {
    transactions: [
      { date: "2027-01-04", amount: -20_000, description: "ATM 出金" },
      { ...PURCHASE, pending: true },
    ],
  });
  link.bank.appendTransaction({ ...SALARY, date: "2027-01-07" });
  await link.syncAgain();
  await addEntry(user, { amount: -1200, excluded: true });
  await page.goto("/transactions");

  await expect(getLedgerRows(page, "¥680")).toContainText("Pending");
  await expect(getLedgerRows(page, "¥300,000")).toContainText("New");
  await expect(getLedgerRows(page, "¥20,000")).toContainText("Transfer");
  await expect(getLedgerRows(page, "¥1,200")).toContainText("Excluded");
});

test("badges a move between own accounts", async ({ page, user }) => {
  await addEntry(user, { amount: -5000, categoryId: "own_transfer" });
  await page.goto("/transactions");

  await expect(getLedgerRows(page).getByText("Transfer", { exact: true })).toBeVisible();
});

test("moves to the previous month", async ({ page, user }) => {
  await addEntry(user, { description: "New year lunch" });
  await addEntry(user, { date: "2026-12-24", description: "Cake" });
  await page.goto("/transactions");
  await page.getByRole("button", { name: "Previous month" }).click();
  await expect(getLedgerRows(page)).toHaveText([/Cake/]);
});

test("loads further pages while scrolling", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [SALARY, ...createPurchases(220)] });
  await page.goto("/transactions");
  await scrollToRow(page, "給与");
  await expect(page.getByRole("button", { name: "Show more" })).toBeHidden();
});

test("keeps its scroll position while a row is edited", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [SALARY, ...createPurchases(60)] });
  await page.goto("/transactions");
  await scrollToRow(page, "給与");

  await getLedgerRows(page, "給与").click();
  await page.getByRole("textbox", { name: "Memo" }).fill("With overtime");
  await saveTransaction(page);

  await expect(getLedgerRows(page, "With overtime")).toBeInViewport();
});

test("an empty ledger leads to linking an account", async ({ page, user: _user }) => {
  await page.goto("/transactions");
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
  await page.getByRole("button", { name: "Add account" }).click();
  await expect(page).toHaveURL("/accounts/new");
});

test("an empty month leads to the latest month with rows", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { transactions: [{ ...SALARY, date: "2026-09-25" }] });
  await page.goto("/transactions");
  await page.getByRole("button", { name: "Go to September 2026" }).click();
  await expect(getLedgerRows(page)).toHaveText([/給与/]);
});

test("a partly hidden month says so", async ({ page, backend, user }) => {
  await linkAccount(backend, user, {
    transactions: [
      { ...SALARY, date: "2026-01-06" },
      { ...PURCHASE, date: "2026-01-07" },
    ],
  });
  await page.goto("/transactions?month=2026-01");
  await expect(page.getByText("transactions before 7 Jan 2026 are hidden")).toBeVisible();
  await expect(getLedgerRows(page)).toHaveText([/¥680/]);
});

test("a wholly hidden month says so", async ({ page, user: _user, allowConsoleError }) => {
  allowConsoleError(/status of 402/);
  await page.goto("/transactions?month=2025-12");
  await expect(page.getByText("This month needs Premium")).toBeVisible();
});

test("a failed load can be retried", async ({ page, backend, user, allowConsoleError }) => {
  allowConsoleError(/ERR_FAILED/);
  await addEntry(user, { description: "Lunch" });
  await page.route(`${backend.apiUrl}/transactions?*`, (route) => route.abort());
  await page.goto("/transactions");
  await expect(page.getByText("Couldn’t load this")).toBeVisible();

  await page.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();

  await expect(getLedgerRows(page)).toHaveText([/Lunch/]);
});
