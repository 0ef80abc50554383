import { createFileAccount, linkAccount, TEST_INSTITUTION_ID } from "../support/accounts";
import { createBankLogin } from "../support/bank";
import {
  BANK_TRANSACTIONS,
  chooseInstitution,
  getButton,
  getVisibleText,
  submitBankLogin,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";

const LINK_PATH = `/accounts/new/${TEST_INSTITUTION_ID}`;
const EXPECTED_ROWS = [/−¥680.*Food/, /−¥7,412.*Utilities/, /\+¥284,300.*Salary/];

test("linking a bank fills Home and Transactions with categorised rows, without a reload", async ({
  page,
  backend,
  user: _user,
}) => {
  const bank = createBankLogin(backend, { balance: 538_118, transactions: BANK_TRANSACTIONS });
  await page.goto("/transactions");
  await expect(getVisibleText(page, "Nothing recorded yet")).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("tab", { name: "Accounts" }).click();

  await getButton(page, "Add account").click();
  await chooseInstitution(page, "ufj", "三菱UFJ銀行");
  await submitBankLogin(page, bank.credentials);
  await getButton(page, "Done").click();

  await page.getByRole("tab", { name: "Home" }).click();
  await expect(getButton(page, /Total assets.*¥538,118/)).toBeVisible();
  await expect(getLedgerRows(page)).toHaveText(EXPECTED_ROWS);
  await page.getByRole("tab", { name: "Transactions" }).click();
  await expect(getLedgerRows(page)).toHaveText(EXPECTED_ROWS);
});

test("a slow first sync shows its progress and then the first rows", async ({
  page,
  backend,
  user: _user,
}) => {
  const bank = createBankLogin(backend, { transactions: BANK_TRANSACTIONS });
  await page.goto(LINK_PATH);

  // The sync cannot store its rows until this transaction ends.
  await backend.db.transaction(async (tx) => {
    await tx.execute("lock table transactions in share mode");
    await submitBankLogin(page, bank.credentials);
    await expect(page.getByText("Linking your account")).toBeVisible();
  });

  await expect(getLedgerRows(page)).toHaveText(EXPECTED_ROWS);
});

test("the institution list starts with the partner bank and shows the true count", async ({
  page,
  user,
}) => {
  const { total } = await user.api.listInstitutions({ query: {} });
  await page.goto("/accounts/new");

  await expect(page.getByTestId("institution-row").first()).toContainText("Partner bank");
  await expect(page.getByText(`${total.toLocaleString("en")} institutions`)).toBeVisible();
});

test("a file account at the institution takes the new login", async ({ page, backend, user }) => {
  const { id } = await createFileAccount(user);
  await page.goto(LINK_PATH);
  await expect(page.getByText("You already upload files from here")).toBeVisible();

  await submitBankLogin(page, createBankLogin(backend).credentials);

  await expect(page.getByText("Account linked")).toBeVisible();
  expect((await user.api.listAccounts()).items).toMatchObject([{ id, linkMethod: "login" }]);
});

test.describe("a duplicate login", () => {
  test.beforeEach(({ allowConsoleError }) => allowConsoleError(/status of 409/));

  test("offers to open its account", async ({ page, backend, user }) => {
    const link = await linkAccount(backend, user);
    await page.goto(LINK_PATH);

    await submitBankLogin(page, link.bank.credentials);
    await getButton(page, "Open that account").click();

    await expect(page).toHaveURL(`/accounts/${link.id}`);
  });

  test("offers to replace the login of a link that has failed", async ({ page, backend, user }) => {
    const link = await linkAccount(backend, user, { typedPassword: "wrong-password" });
    await page.goto(LINK_PATH);

    await submitBankLogin(page, link.bank.credentials);
    await getButton(page, "Repair it with this login").click();

    await expect(page.getByText("Account linked")).toBeVisible();
    expect((await user.api.listAccounts()).items).toMatchObject([{ id: link.id, syncState: "ok" }]);
  });

  test("is offered as a new account once the ID is changed", async ({ page, backend, user }) => {
    const link = await linkAccount(backend, user, { typedPassword: "wrong-password" });
    await page.goto(LINK_PATH);
    await submitBankLogin(page, link.bank.credentials);
    await expect(getButton(page, "Repair it with this login")).toBeVisible();

    await page.getByLabel("Login ID").fill("another-id");

    await expect(getButton(page, "Link account")).toBeVisible();
  });
});

test("Add Account is disabled offline", async ({ page, context, user: _user }) => {
  await page.goto("/accounts");
  await expect(getButton(page, "Add account")).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, "Add account")).toBeDisabled();
});
