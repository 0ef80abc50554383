import { createFileAccount, linkAccount } from "../support/accounts";
import { expect, test } from "./support/fixtures";

const getAssetsCard = (page) => page.getByRole("button", { name: /Total assets/ });
const getSpendingCard = (page) => page.getByRole("button", { name: /Spending this month/ });

test("a new user is led to link an account", async ({ page, user: _user }) => {
  await page.goto("/");
  await expect(page.getByText("Link your first account")).toBeVisible();

  await page.getByRole("button", { name: "Add account" }).click();

  await expect(page).toHaveURL(/accounts\/new/);
});

test("assets and debt are shown apart", async ({ page, backend, user }) => {
  const { items: cardIssuers } = await user.api.listInstitutions({
    query: { type: "credit_card" },
  });
  await linkAccount(backend, user, { balance: 500_000 });
  await linkAccount(backend, user, { institutionId: cardIssuers[0].id, balance: -80_000 });

  await page.goto("/");

  await expect(getAssetsCard(page)).toHaveAccessibleName(
    "Total assets ¥500,000 Cards and loans −¥80,000 Net worth ¥420,000",
  );
});

test("the total says how many accounts it omits", async ({ page, user }) => {
  await createFileAccount(user);

  await page.goto("/");

  await expect(getAssetsCard(page)).toContainText("Leaves out 1 account whose balance is unknown");
});

test("spending covers the current month only", async ({ page, backend, user }) => {
  await linkAccount(backend, user, {
    transactions: [
      { date: "2026-12-31", amount: -9_000, description: "ローソン" },
      { date: "2027-01-01", amount: -1_200, description: "ローソン" },
    ],
  });

  await page.goto("/");

  await expect(getSpendingCard(page)).toHaveAccessibleName(/^Spending this month ¥1,200/);
});

test("the five latest rows are listed, newest first", async ({ page, backend, user }) => {
  const transactions = [1, 2, 3, 4, 5, 6].map((day) => ({
    date: `2027-01-0${day}`,
    amount: -100 * day,
    description: "ローソン",
  }));
  await linkAccount(backend, user, { transactions });

  await page.goto("/");

  await expect(page.getByTestId("ledger-row")).toHaveText([/¥600/, /¥500/, /¥400/, /¥300/, /¥200/]);
});

test("a sync that completes while Home is open fills it without a reload", async ({
  page,
  backend,
  user,
}) => {
  await page.clock.install();
  await page.goto("/");
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();

  await linkAccount(backend, user, {
    transactions: [{ date: "2027-01-06", amount: -640, description: "ローソン" }],
  });
  await page.clock.fastForward("01:00");

  await expect(page.getByTestId("ledger-row")).toContainText("¥640");
  await expect(getSpendingCard(page)).toContainText("¥640");
});

test("an account with a rejected login is pointed out", async ({ page, backend, user }) => {
  await linkAccount(backend, user, { typedPassword: "wrong-password" });

  await page.goto("/");

  await expect(page.getByText("1 account has stopped syncing")).toBeVisible();
});

test("after a failed first load, one retry loads the whole screen", async ({
  page,
  backend,
  user: _user,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 503/);
  await page.route(`${backend.apiUrl}/**`, (route) => route.fulfill({ status: 503 }));
  await page.goto("/");
  await page.getByRole("heading", { name: "Home" }).waitFor();
  await expect(page.getByRole("heading", { name: "Latest transactions" })).toBeHidden();
  await expect(page.getByText("Couldn’t load this")).toHaveCount(1);
  await page.unrouteAll({ behavior: "wait" });

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByText("Link your first account")).toBeVisible();
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
  await expect(page.getByText("Confirm your email address")).toBeVisible();
});
