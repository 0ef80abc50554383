import { createFileAccount, linkAccount, uploadStatement } from "../support/accounts";
import { setSubscription } from "../support/premium";
import { expect, test } from "./support/fixtures";

const ASSETS_PATH = "/analysis?view=assets";

test("without a balance the graph has an empty state", async ({ page, user: _user }) => {
  await page.goto("/analysis");

  await page.getByRole("radio", { name: "Assets" }).click();

  await expect(page.getByText("No balances yet")).toBeVisible();
});

test.describe("with balances", () => {
  test.beforeEach(async ({ backend, user }) => {
    await uploadStatement(user, await createFileAccount(user), [
      { date: "2025-06-01", amount: 100_000, description: "振込", balance: 400_000 },
      { date: "2026-12-25", amount: 100_000, description: "振込", balance: 500_000 },
    ]);
    await linkAccount(backend, user, { institutionId: "sbi-securities", balance: 125_000 });
    await linkAccount(backend, user, { institutionId: "rakuten-card", balance: -80_000 });
  });

  test("assets and debt are shown apart", async ({ page }) => {
    await page.goto(ASSETS_PATH);

    await expect(page.getByTestId("asset-readout")).toContainText("7 Jan 2027¥625,000+¥100,000");
    await expect(page.getByText("Net worth¥545,000")).toBeVisible();
  });

  test("touching the graph shows that date's total", async ({ page }) => {
    await page.goto(ASSETS_PATH);

    await page.getByRole("img", { name: "Balance chart" }).click();

    await expect(page.getByTestId("asset-readout")).toContainText("2026¥525,000");
  });

  test("the free plan leads to the Paywall instead of the breakdown", async ({ page }) => {
    await page.goto(ASSETS_PATH);

    await page.getByRole("button", { name: "See Premium" }).click();

    await expect(page).toHaveURL(/paywall\?benefit=assets/);
  });

  test("the free plan says where its history starts", async ({ page }) => {
    await page.goto(ASSETS_PATH);

    await page.getByRole("radio", { name: "All" }).click();

    await expect(page.getByText("See your assets before 7 Jan 2026 with Premium")).toBeVisible();
  });

  test("premium shows the breakdown by type", async ({ page, backend, user }) => {
    await setSubscription(backend, user);

    await page.goto(ASSETS_PATH);

    await expect(page.getByTestId("asset-type-total")).toHaveText([
      "Banks80%¥500,000",
      "Securities20%¥125,000",
    ]);
  });
});
