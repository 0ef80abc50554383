import { linkAccount } from "../support/accounts";
import { BANK_TRANSACTIONS, getButton, getVisibleText } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";
import { expectToast } from "./support/toasts";

test.beforeEach(async ({ page, backend, user }) => {
  await linkAccount(backend, user, {
    balance: 500_000,
    transactions: BANK_TRANSACTIONS,
    subAccounts: [{ name: "定期預金", kind: "time_deposit", balance: 1_000_000 }],
  });
  await page.goto("/accounts");
  await page.getByTestId("account-row").click();
});

test("each sub-account shows its balance", async ({ page }) => {
  await expect(page.getByTestId("sub-account-row")).toHaveText([
    /¥500,000/,
    /定期預金.*¥1,000,000/,
  ]);
});

test("the account's transactions are listed", async ({ page }) => {
  await expect(getLedgerRows(page)).toHaveCount(BANK_TRANSACTIONS.length);
});

test("a new name shows in the account list", async ({ page }) => {
  await getButton(page, "Rename").click();
  await page.getByLabel("Account name").fill("生活費");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();

  await expect(page.getByTestId("account-row")).toContainText("生活費");
});

test("a sync within five minutes says when the next is possible", async ({ page }) => {
  await getButton(page, "Sync now").click();

  await expectToast(page, /sync again in [45] min/);
});

test("login activity says when the login was used, why and how it went", async ({ page }) => {
  await getButton(page, "Login activity").click();

  await expect(page.getByTestId("login-use-row")).toHaveText([
    /7 Jan \d\d:\d\d.*You linked the account.*Succeeded/,
  ]);
});

test("removing the login keeps the history", async ({ page }) => {
  await getButton(page, "Remove login, keep history").click();
  await getButton(page, "Remove login").click();

  await expect(getButton(page, /^Add a login/)).toBeVisible();
  await expect(getLedgerRows(page)).toHaveCount(BANK_TRANSACTIONS.length);
});

test("deleting the account removes its transactions after confirmation", async ({ page }) => {
  await getButton(page, "Delete this account").click();
  await getButton(page, "Delete with its transactions").click();
  await expect(getVisibleText(page, "Link your first account")).toBeVisible();

  await page.getByRole("tab", { name: "Transactions" }).click();

  await expect(getVisibleText(page, "Nothing recorded yet")).toBeVisible();
});
