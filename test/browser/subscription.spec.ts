import { millisecondsInDay } from "date-fns/constants";
import { linkAccount } from "../support/accounts";
import { addEntry } from "../support/ledger";
import { setStorePurchase, setSubscription } from "../support/premium";
import { getButton, getVisibleText } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { chooseDate, getLedgerRows, openTransaction } from "./support/ledger";
import { createFileAccounts } from "./support/premium";

/** Moves only the device's clock, and brings the app back to the foreground. */
async function resumeAppAfterDays(page, dayCount: number) {
  await page.clock.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

for (const [expectedText, options] of Object.entries({
  "Renews on 6 Feb 2027": { autoRenew: true },
  "Active until 6 Feb 2027, and won’t renew": { autoRenew: false },
  "Your payment didn’t go through": { status: "grace" },
  "Your Premium subscription has ended": { status: "expired" },
  "Premium was refunded or withdrawn by the store": { status: "revoked" },
} as const)) {
  test(`Settings shows "${expectedText}"`, async ({ page, backend, user }) => {
    await setSubscription(backend, user, options);

    await page.goto("/settings");

    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test("Manage subscription opens the store's page", async ({ page, backend, user }) => {
  await setSubscription(backend, user);
  await page.goto("/settings");
  const dialogMessage = page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });

  await getButton(page, /^Manage subscription/).click();

  expect(await dialogMessage).toContain("subscription page");
});

test("an app that stays open checks the store again the next day", async ({
  page,
  backend,
  user,
}) => {
  await Promise.all([page.waitForResponse(/\/store\/customers\//), page.goto("/settings")]);
  await expect(getVisibleText(page, "Free plan")).toBeVisible();
  setStorePurchase(backend, user, { autoRenew: true });

  await resumeAppAfterDays(page, 1);

  await expect(getVisibleText(page, "Renews on 6 Feb 2027")).toBeVisible();
});

test("reopened without a connection, the app is premium until the expiry", async ({
  page,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/net::ERR_|status of 402/);
  await addEntry(user, { date: "2025-11-05", description: "Bakery" });
  await page.goto("/transactions?month=2025-11");
  await getButton(page, "See Premium").click();
  await getButton(page, "Subscribe").click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem("tsuzuri.cache")))
    .toContain("Bakery");
  for (const url of [backend.apiUrl, backend.controlUrl])
    await page.route(`${url}/**`, (route) => route.abort());

  await page.reload();
  await expect(getLedgerRows(page, "Bakery")).toBeVisible();

  await resumeAppAfterDays(page, 31);
  await expect(page.getByText("This month needs Premium")).toBeVisible();
});

for (const tabPath of ["/analysis", "/budget"]) {
  test(`offline, ${tabPath} locks a cached month at the expiry`, async ({
    page,
    context,
    backend,
    user,
    allowConsoleError,
  }) => {
    allowConsoleError(/net::ERR_/);
    await setSubscription(backend, user);
    await addEntry(user, { date: "2025-11-05", amount: -1200, categoryId: "food" });
    await Promise.all([
      page.waitForResponse(`${backend.apiUrl}/subscription`),
      page.goto(`${tabPath}?month=2025-11`),
    ]);
    await expect(getButton(page, /^Food.*¥1,200/)).toBeVisible();
    await context.setOffline(true);

    await resumeAppAfterDays(page, 31);

    await expect(page.getByText("This month needs Premium")).toBeVisible();
  });
}

test.describe("the warning that the plan hides a date", () => {
  const getWarning = (page) => page.getByText("you will need Premium to see or change the record");

  test.beforeEach(async ({ page, user }) => {
    await addEntry(user, { date: "2027-01-05", description: "Bakery" });
    await openTransaction(page, "Bakery");
    await chooseDate(page, "2026-01-06");
  });

  test("is shown for the day before the free history", async ({ page }) => {
    await expect(getWarning(page)).toBeVisible();
  });

  test("is removed for the first day of the free history", async ({ page }) => {
    await chooseDate(page, "2026-01-07");
    await expect(getWarning(page)).toBeHidden();
  });
});

test.describe("after a downgrade with 11 links", () => {
  let newestLink;
  test.beforeEach(async ({ page, backend, user }) => {
    await setSubscription(backend, user);
    await createFileAccounts(user, 10);
    newestLink = await linkAccount(backend, user, { institutionId: "rakuten-card" });
    await setSubscription(backend, user, { status: "expired" });
    await backend.advanceClock(600);
    await page.goto("/accounts");
    await getButton(page, /^1 account is read-only/).click();
    await page.getByRole("checkbox", { name: "楽天カード" }).click();
  });

  test("11 links cannot be chosen", async ({ page }) => {
    await expect(page.getByText("11 of 10 chosen")).toBeVisible();
    await expect(getButton(page, "Save")).toBeDisabled();
  });

  test("a link chosen in place of another syncs at once", async ({ page, user }) => {
    await page.getByRole("checkbox").first().click();
    await getButton(page, "Save").click();

    await expect.poll(() => newestLink.bank.getAttempts().attempts).toBe(2);
    const { items } = await user.api.listAccounts();
    expect(items.filter(({ readOnly }) => readOnly)).toMatchObject([{ linkMethod: "file" }]);
  });
});
