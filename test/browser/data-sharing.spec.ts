import { addEntry } from "../support/ledger";
import { expect, test } from "./support/fixtures";

test("the screen shows the shared profile", async ({ page, user }) => {
  await user.api.updateMe({ body: { ageBand: "40s", incomeBand: "5m_7m", region: "tohoku" } });
  const { sharedProfile } = await user.api.getDataSharing();

  await page.goto("/settings/data-sharing");

  for (const value of [sharedProfile.pseudonymousId, "40s", "¥5–7 million", "Tohoku"]) {
    await expect(page.getByText(value, { exact: true })).toBeVisible();
  }
});

test("choosing a month shows its shared totals", async ({ page, user }) => {
  await addEntry(user, { date: "2026-11-05", amount: -1200 });
  await addEntry(user, { date: "2026-11-06", amount: -3400 });
  await page.goto("/settings/data-sharing");
  await expect(page.getByText("No spending is shared for this month")).toBeVisible();

  await page.getByRole("radio", { name: "November 2026" }).click();

  await expect(page.getByText("¥4,600")).toBeVisible();
});

test("the user can withdraw consent", async ({ page, user }) => {
  await page.goto("/settings/data-sharing");

  await page.getByRole("button", { name: "Withdraw consent" }).click();
  await page.getByRole("button", { name: "Stop sharing" }).click();

  await expect(page.getByText("Nothing is shared")).toBeVisible();
  expect(await user.api.getMe()).toMatchObject({ bankSharingConsent: false });
});

test("the user can consent again", async ({ page, user }) => {
  await user.api.updateMe({ body: { bankSharingConsent: false } });
  await page.goto("/settings/data-sharing");

  await page.getByRole("button", { name: "Share again" }).click();
  await page.getByRole("button", { name: "I agree" }).click();

  await expect(page.getByText("Random ID", { exact: true })).toBeVisible();
  expect(await user.api.getMe()).toMatchObject({ bankSharingConsent: true });
});
