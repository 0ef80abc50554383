import { expect, test } from "./support/fixtures";
import { chooseOption } from "./support/ledger";
import { expectToast } from "./support/toasts";

async function chooseJapanese(page) {
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "日本語" }).click();
}

test.beforeEach(async ({ page, user: _user }) => {
  await page.goto("/settings");
});

test("the chosen language survives a restart", async ({ page }) => {
  await chooseJapanese(page);

  await page.reload();

  await expect(page.getByRole("heading", { name: "設定", exact: true })).toBeVisible();
});

test("the chosen language reaches the server", async ({ page, user }) => {
  await chooseJapanese(page);

  await expect.poll(() => user.api.getMe()).toMatchObject({ language: "ja" });
});

test("the profile saves the answers that were given", async ({ page, user }) => {
  await page.getByRole("button", { name: "Profile" }).click();
  await chooseOption(page, "Household size", "2 people");
  await chooseOption(page, "Region", "Kanto");

  await page.getByRole("button", { name: "Save" }).click();

  await expectToast(page, "Profile saved");
  expect(await user.api.getMe()).toMatchObject({
    householdSize: 2,
    region: "kanto",
    ageBand: null,
  });
});

test("leaving an edited profile asks first", async ({ page }) => {
  await page.getByRole("button", { name: "Profile" }).click();
  await chooseOption(page, "Region", "Kanto");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(page.getByRole("button", { name: "Region: Kanto" })).toBeVisible();
});
