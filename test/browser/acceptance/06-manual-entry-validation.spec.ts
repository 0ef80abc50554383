import { addEntry } from "../../support/ledger";
import { enterExpense, getSaveButton, openQuickEntry, pressDigits } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { getLedgerRows } from "../support/ledger";

test.describe("Manual entry validation", () => {
  test("0 yen cannot be saved", async ({ page, user: _user }) => {
    await page.goto("/");
    await openQuickEntry(page);

    await pressDigits(page, "0");

    await expect(page.getByRole("alert")).toContainText("from ¥1 to ¥99,999,999");
    await expect(getSaveButton(page)).toBeDisabled();
  });

  test("1,200 yen is saved and appears at the top of Transactions", async ({ page, user }) => {
    await addEntry(user, { date: "2027-01-07", amount: -300 });
    await page.goto("/");

    await enterExpense(page, "1200");
    await page.getByRole("tab", { name: "Transactions" }).click();

    await expect(getLedgerRows(page)).toHaveText([/−¥1,200/, /−¥300/]);
  });
});
