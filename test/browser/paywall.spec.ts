import { createFileAccount, linkAccount } from "../support/accounts";
import { createGroup } from "../support/groups";
import { getPlan, setStoreFailure, setStorePurchase } from "../support/premium";
import { getButton, submitBankLogin } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { createFileAccounts, expectPaywall } from "./support/premium";

test("the Paywall shows the store's price and the renewal terms", async ({ page, user: _user }) => {
  await page.goto("/paywall");

  await expect(page.getByText("¥500 a month")).toBeVisible();
  await expect(page.getByText(/charged now, and again each month/)).toBeVisible();
});

for (const [label, pagePath] of [
  ["Terms of use", "/pages/terms"],
  ["Privacy policy", "/pages/privacy"],
]) {
  test(`${label} opens its page`, async ({ page, context, user: _user }) => {
    await page.goto("/paywall");

    const [openedPage] = await Promise.all([
      context.waitForEvent("page"),
      getButton(page, label).click(),
    ]);

    await expect(openedPage).toHaveURL(new RegExp(pagePath));
  });
}

test("the Paywall names only the accounts that can alert", async ({ page, backend, user }) => {
  await linkAccount(backend, user);
  await createFileAccount(user, "rakuten-card");
  await page.goto("/paywall");

  const banner = page.getByText("These accounts can alert you").locator("..");
  await expect(banner).toContainText("三菱UFJ銀行");
  await expect(banner).not.toContainText("楽天カード");
});

test("the Paywall says when no account can alert", async ({ page, user }) => {
  await createFileAccount(user);
  await page.goto("/paywall");

  await expect(page.getByText("None of your accounts can alert you yet")).toBeVisible();
});

for (const [outcome, message] of Object.entries({
  canceled: "You cancelled the purchase",
  pending: "waiting for approval or payment",
  refused: "The store refused the purchase",
  unavailable: "Couldn’t reach your App Store account",
})) {
  test(`the purchase outcome ${outcome} is explained, and the user stays free`, async ({
    page,
    backend,
    user,
  }) => {
    await backend.sendControl("PUT", "/store/next-purchase", { outcome });
    await page.goto("/paywall");

    await getButton(page, "Subscribe").click();

    await expect(page.getByText(message)).toBeVisible();
    expect(await getPlan(user)).toBe("free");
  });
}

test("restoring an expired subscription says that none is active", async ({
  page,
  backend,
  user,
}) => {
  setStorePurchase(backend, user, { status: "expired" });
  await page.goto("/paywall");

  await getButton(page, "Restore purchase").click();

  await expect(page.getByText("This App Store account has no active subscription")).toBeVisible();
});

test.describe("when the server cannot reach the store", () => {
  test.beforeEach(({ backend }) => setStoreFailure(backend, "outage"));
  test.afterEach(({ backend }) => setStoreFailure(backend, null));

  test("a paid purchase is granted at the next launch", async ({
    page,
    backend,
    user: _user,
    allowConsoleError,
  }) => {
    allowConsoleError(/status of 503/);
    await page.goto("/paywall");
    await getButton(page, "Subscribe").click();
    await expect(page.getByText("We couldn’t confirm your purchase yet")).toBeVisible();

    await setStoreFailure(backend, null);
    await page.reload();

    await expect(page.getByText("You have Premium.")).toBeVisible();
  });
});

test("offline, the Paywall is disabled", async ({
  page,
  context,
  user: _user,
  allowConsoleError,
}) => {
  allowConsoleError(/net::ERR_/);
  await page.goto("/paywall");
  await expect(getButton(page, "Subscribe")).toBeEnabled();

  await context.setOffline(true);

  await expect(getButton(page, "Subscribe")).toBeDisabled();
  await expect(getButton(page, "Restore purchase")).toBeDisabled();
});

test("the group limit leads to the Paywall, and a purchase lifts it", async ({ page, user }) => {
  await createGroup(user);
  await page.goto("/groups");
  await getButton(page, "See Premium").click();
  await expectPaywall(page, "Unlimited groups");

  await getButton(page, "Subscribe").click();

  await expect(getButton(page, "Create a group")).toBeVisible();
});

test("a form that the server refuses with a 402 leads to the Paywall", async ({
  page,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 402/);
  await createFileAccounts(user, 10);
  await page.goto("/accounts/new/rakuten-card");
  await submitBankLogin(page, { loginId: "eleventh", password: "bank-password" });

  await getButton(page, "See Premium").click();

  await expectPaywall(page, "Unlimited accounts");
});
