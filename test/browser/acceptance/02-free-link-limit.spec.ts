import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { createFileAccounts, expectPaywall } from "../support/premium";

const getInstitutionSearch = (page) => page.getByRole("textbox", { name: "Search institutions" });

test.describe("Free link limit", () => {
  test("with 10 links, Add account opens the Paywall", async ({ page, user }) => {
    await createFileAccounts(user, 10);
    await page.goto("/accounts");

    await getButton(page, "Add account").click();

    await expectPaywall(page, "Unlimited accounts");
  });

  test("with 9 links, Add account opens the institution search", async ({ page, user }) => {
    await createFileAccounts(user, 9);
    await page.goto("/accounts");

    await getButton(page, "Add account").click();

    await expect(getInstitutionSearch(page)).toBeVisible();
  });

  test("subscribing at the limit continues to the institution search", async ({ page, user }) => {
    await createFileAccounts(user, 10);
    await page.goto("/accounts");
    await getButton(page, "Add account").click();

    await getButton(page, "Subscribe").click();

    await expect(getInstitutionSearch(page)).toBeVisible();
  });
});
