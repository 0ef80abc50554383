import { addEntry } from "../support/ledger";
import { signUpUser } from "../support/users";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";
import { storeSession } from "./support/session";

const LAST_UPDATED = /Last updated 7 Jan 1\d:\d\d/;

function failApiRequests(page, backend) {
  return page.route(`${backend.apiUrl}/**`, (route) => route.fulfill({ status: 503 }));
}

test.beforeEach(async ({ page, user, allowConsoleError }) => {
  allowConsoleError(/net::ERR_|status of 503/);
  await addEntry(user, { description: "Bakery" });
  await page.goto("/");
  // Home and Transactions each cache the row.
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("tsuzuri.cache") ?? ""))
    .toMatch(/Bakery.*Bakery/);
});

test("offline, a tab that was never opened shows cached rows with their age", async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await page.getByRole("tab", { name: "Transactions" }).click();

  await expect(getLedgerRows(page, "Bakery")).toBeVisible();
  await expect(page.getByText(LAST_UPDATED)).toBeVisible();
});

test("offline, Add Account is disabled", async ({ page, context }) => {
  await context.setOffline(true);

  await expect(page.getByRole("button", { name: "Add account" })).toBeDisabled();
});

test("after a restart, a 5xx leaves cached rows on screen with their age", async ({
  page,
  backend,
}) => {
  await failApiRequests(page, backend);

  await page.reload();

  await expect(page.getByText(LAST_UPDATED)).toBeVisible();
  await expect(getLedgerRows(page, "Bakery")).toBeVisible();
});

test("a timeout leaves cached rows on screen with their age", async ({ page, backend }) => {
  await page.route(`${backend.apiUrl}/transactions?*`, () => {});

  await page.reload();

  // The client's timeout is 15 seconds of real time.
  await expect(page.getByText(LAST_UPDATED)).toBeVisible({ timeout: 45_000 });
  await expect(getLedgerRows(page, "Bakery")).toBeVisible();
});

test("a successful retry removes the notice", async ({ page, backend }) => {
  await failApiRequests(page, backend);
  await page.reload();
  await expect(page.getByText(LAST_UPDATED)).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });

  await page.getByRole("button", { name: "Try again" }).first().click();

  await expect(page.getByText(LAST_UPDATED)).toBeHidden();
});

test("another user never sees the stored cache", async ({ page, context, backend }) => {
  await storeSession(context, await signUpUser(backend));
  await failApiRequests(page, backend);

  await page.reload();

  await expect(page.getByText("Couldn’t load this").first()).toBeVisible();
  await expect(page.getByText("Bakery")).toHaveCount(0);
});

test("the app starts when its stored data is malformed", async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem("tsuzuri.cache", "{");
    localStorage.setItem("tsuzuri.state", "[]");
  });

  await page.reload();

  await expect(getLedgerRows(page, "Bakery")).toBeVisible();
});
