import { listRows } from "../support/ledger";
import { signUpUser } from "../support/users";
import { getVisibleText } from "./support/accounts";
import { openSignOutDialog, submitSignIn } from "./support/auth";
import {
  enterExpense,
  getUnsentEntries,
  openEmptyLedger,
  openQuickEntry,
  pressDigits,
  saveEntry,
} from "./support/entry";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";

async function enterExpenseOffline(page, digits) {
  await openEmptyLedger(page);
  await page.context().setOffline(true);
  await expect(page.getByText("You’re offline")).toBeVisible();
  await enterExpense(page, digits);
}

/** Ends on the sign-in screen, with 1,200 yen still queued. */
async function expireSessionWithUnsentEntry(page, user) {
  await enterExpenseOffline(page, "1200");
  await user.api.signOut();
  await page.context().setOffline(false);
  await expect(page.getByText("You’ve been signed out")).toBeVisible();
}

test.beforeEach(({ user: _user, allowConsoleError }) =>
  allowConsoleError(/net::ERR_|status of 40[14]/),
);

test("an entry whose reply is lost is stored once", async ({ page, backend, user }) => {
  await openEmptyLedger(page);
  await page.route(`${backend.apiUrl}/transactions`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await enterExpense(page, "1200");
  await expect.poll(() => listRows(user)).toHaveLength(1);
  await expect(getUnsentEntries(page)).toHaveCount(1);

  await page.unrouteAll({ behavior: "wait" });

  await expect(getUnsentEntries(page)).toHaveCount(0);
  expect(await listRows(user)).toMatchObject([{ amount: -1200 }]);
});

test("the month's totals say that they leave out an unsent entry", async ({ page }) => {
  await enterExpenseOffline(page, "1200");

  await expect(getVisibleText(page, "Leaves out 1 unsent entry")).toBeVisible();
});

test("an unsent entry survives a restart", async ({ page, backend, user, allowConsoleError }) => {
  allowConsoleError(/status of 500/);
  await openEmptyLedger(page);
  // The server fails the request, because Chromium releases an intercepted one on a reload.
  await backend.db.$client.query(
    `alter table transactions add constraint fail_insert check (user_id <> '${user.id}')`,
  );
  await Promise.all([
    page.waitForResponse(`${backend.apiUrl}/transactions`),
    enterExpense(page, "1200"),
  ]);

  await page.reload();
  await expect(getUnsentEntries(page)).toHaveCount(1);
  await backend.db.$client.query("alter table transactions drop constraint fail_insert");

  await expect.poll(() => listRows(user)).toMatchObject([{ amount: -1200 }]);
});

test("an unsent entry is shown on Home", async ({ page }) => {
  await enterExpenseOffline(page, "1200");

  await page.getByRole("tab", { name: "Home" }).click();

  await expect(page.getByRole("button", { name: /Pending sync.*¥1,200/ })).toBeVisible();
});

test("an unsent entry survives an expired session", async ({ page, user }) => {
  await expireSessionWithUnsentEntry(page, user);

  await submitSignIn(page, user);

  await expect(getLedgerRows(page)).toHaveText([/−¥1,200/]);
});

test("an unsent entry never reaches another user's ledger", async ({ page, backend, user }) => {
  const otherUser = await signUpUser(backend);
  await expireSessionWithUnsentEntry(page, user);

  await submitSignIn(page, otherUser);
  await enterExpense(page, "300");

  await expect(getLedgerRows(page)).toHaveText([/−¥300/]);
  await expect(page.getByTestId("unsent-entry")).toHaveCount(0);
});

test("a refused entry is shown for fixing", async ({ page, context, user }) => {
  const category = await user.api.createCategory({ body: { name: "Pets", kind: "expense" } });
  await openEmptyLedger(page);
  await openQuickEntry(page);
  await chooseOption(page, "Category", "Pets");
  await pressDigits(page, "1200");
  await context.setOffline(true);
  await saveEntry(page);
  await user.api.deleteCategory({ params: { id: category.id } });
  await context.setOffline(false);

  await getUnsentEntries(page).filter({ hasText: "Needs fixing" }).click();
  await expect(page.getByRole("alert")).toContainText("category has been deleted");
  await chooseOption(page, "Category", "Food");
  await saveEntry(page);

  await expect.poll(() => listRows(user)).toMatchObject([{ amount: -1200, categoryId: "food" }]);
});

test("an entry that is being edited is sent with its changes", async ({ page, context, user }) => {
  await enterExpenseOffline(page, "120");
  await getUnsentEntries(page).click();
  await context.setOffline(false);

  await pressDigits(page, "0");
  await saveEntry(page);

  await expect.poll(() => listRows(user)).toMatchObject([{ amount: -1200 }]);
});

test("an unsent entry can be deleted", async ({ page }) => {
  await enterExpenseOffline(page, "1200");
  await getUnsentEntries(page).click();

  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
});

test("signing out warns about unsent entries", async ({ page }) => {
  await enterExpenseOffline(page, "1200");

  const dialog = await openSignOutDialog(page);

  await expect(dialog).toContainText("1 entry hasn’t been sent");
});
