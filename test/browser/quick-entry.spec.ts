import { listRows } from "../support/ledger";
import { getSaveButton, openQuickEntry, pressDigits, saveEntry } from "./support/entry";
import { expect, test } from "./support/fixtures";
import { chooseDate, chooseOption, typeDate } from "./support/ledger";

const getAmountInput = (page) => page.getByRole("textbox", { name: "Amount" });

test.beforeEach(async ({ page, user: _user }) => {
  await page.goto("/");
  await openQuickEntry(page);
});

test("the last category used is preselected", async ({ page }) => {
  await chooseOption(page, "Category", "Transport");
  await pressDigits(page, "210");
  await saveEntry(page);

  await openQuickEntry(page);

  await expect(page.getByRole("button", { name: "Category: Transport" })).toBeVisible();
});

test("income is saved as a positive amount", async ({ page, user }) => {
  await page.getByRole("radio", { name: "Income" }).click();
  await pressDigits(page, "5000");

  await saveEntry(page);

  await expect
    .poll(() => listRows(user))
    .toMatchObject([{ amount: 5000, categoryId: "other_income" }]);
});

test("tomorrow can be chosen as the date", async ({ page, user }) => {
  await chooseDate(page, "2027-01-08");
  await pressDigits(page, "1");

  await saveEntry(page);

  await expect.poll(() => listRows(user)).toMatchObject([{ date: "2027-01-08" }]);
});

test("the day after tomorrow cannot be chosen", async ({ page }) => {
  await typeDate(page, "2027-01-09");

  await expect(page.getByRole("button", { name: "Done" })).toBeDisabled();
});

test("99,999,999 yen is the largest amount", async ({ page }) => {
  await pressDigits(page, "999999999");
  await expect(getSaveButton(page)).toBeDisabled();

  await page.getByRole("button", { name: "Backspace" }).click();

  await expect(getAmountInput(page)).toHaveValue("¥99,999,999");
  await expect(getSaveButton(page)).toBeEnabled();
});

test("a typed amount is discarded only after a question", async ({ page }) => {
  await pressDigits(page, "5");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
});
