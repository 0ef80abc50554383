import { linkAccount } from "../support/accounts";
import { addEntry, editRow, findRow, listRows } from "../support/ledger";
import { expect, test } from "./support/fixtures";
import {
  chooseDate,
  chooseOption,
  getLedgerRows,
  openTransaction,
  saveTransaction,
} from "./support/ledger";

test.describe("a synced row", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await linkAccount(backend, user, {
      transactions: [{ date: "2027-01-05", amount: -2000, description: "ﾛ-ｿﾝ" }],
    });
    await openTransaction(page, "ローソン");
  });

  test("takes an amount typed in full-width digits", async ({ page }) => {
    await page.getByRole("textbox", { name: "Amount" }).fill("１，５００円");
    await saveTransaction(page);
    await expect(getLedgerRows(page)).toContainText("−¥1,500");
  });

  test("refuses an amount of 0 beside the field", async ({ page }) => {
    await page.getByRole("textbox", { name: "Amount" }).fill("0");
    await page.getByRole("button", { name: "Save" }).click();
    await expect(page.getByRole("alert")).toHaveText("Enter a whole amount from ¥1 to ¥99,999,999");
  });

  test("moves to another date", async ({ page }) => {
    await chooseDate(page, "2027-01-02");
    await saveTransaction(page);
    await expect(page.getByTestId("ledger-list").getByRole("heading")).toHaveText(["Sat 2 Jan"]);
  });

  test("takes another category and subcategory", async ({ page }) => {
    await chooseOption(page, "Category", "Social");
    await page.getByRole("radio", { name: "Gifts" }).click();
    await saveTransaction(page);
    await expect(getLedgerRows(page)).toContainText("Social › Gifts");
  });

  test("shows a saved memo when it is opened again", async ({ page }) => {
    await page.getByRole("textbox", { name: "Memo" }).fill("Stamps");
    await saveTransaction(page);
    await getLedgerRows(page, "Stamps").click();
    await expect(page.getByRole("textbox", { name: "Memo" })).toHaveValue("Stamps");
  });

  test("leaves the totals once it is excluded", async ({ page }) => {
    await page.getByRole("switch", { name: "Exclude from budget" }).click();
    await saveTransaction(page);
    await expect(page.getByTestId("month-totals")).toContainText("Spending¥0");
  });

  test("is excluded by a tap on the switch's row", async ({ page }) => {
    await page.getByTestId("switch-row").click();
    await expect(page.getByRole("switch", { name: "Exclude from budget" })).toBeChecked();
  });

  test("can be restored to the statement's values", async ({ page, user }) => {
    await editRow(user, await findRow(user, {}), { amount: 500, description: "Snacks" });
    await openTransaction(page, "Snacks");
    await expect(page.getByTestId("original-values")).toHaveText("ﾛ-ｿﾝ5 Jan 2027−¥2,000");

    await page.getByRole("button", { name: "Restore these values" }).click();
    await saveTransaction(page);

    await expect(getLedgerRows(page)).toContainText("ローソン−¥2,000");
  });

  test("keeps typed text when leaving is cancelled", async ({ page }) => {
    await page.getByRole("textbox", { name: "Memo" }).fill("Stamps");
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByRole("button", { name: "Keep editing" }).click();
    await expect(page.getByRole("textbox", { name: "Memo" })).toHaveValue("Stamps");
  });

  test("keeps typed text when the save fails", async ({ page, context, allowConsoleError }) => {
    allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
    await page.getByRole("textbox", { name: "Memo" }).fill("Stamps");
    await context.setOffline(true);
    await page.getByRole("button", { name: "Save" }).click();

    await expect(page.getByRole("alert")).toContainText("Can’t reach the server");
    await expect(page.getByRole("textbox", { name: "Memo" })).toHaveValue("Stamps");
  });
});

test.describe("apply to similar", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await linkAccount(backend, user, {
      transactions: [
        { date: "2027-01-02", amount: -700, description: "ﾔﾏﾋﾞｺﾄﾞｳ 新宿店" },
        { date: "2027-01-03", amount: -800, description: "ﾔﾏﾋﾞｺﾄﾞｳ 渋谷店" },
        { date: "2027-01-04", amount: -900, description: "ﾔﾏﾋﾞｺﾄﾞｳ 横浜店" },
      ],
    });
    await openTransaction(page, "横浜店");
    await chooseOption(page, "Category", "Food");
    await page.getByRole("checkbox", { name: "Apply to similar" }).click();
    await page.getByRole("button", { name: "Save" }).click();
  });

  test("changes past rows when the offer is accepted", async ({ page }) => {
    await page
      .getByRole("dialog", { name: "Change 2 other transactions too?" })
      .getByRole("button", { name: "Change them" })
      .click();
    await expect(getLedgerRows(page, "Food")).toHaveCount(3);
  });

  test("keeps past rows when the offer is declined", async ({ page }) => {
    await page.getByRole("button", { name: "Only future ones" }).click();
    await expect(getLedgerRows(page, "Uncategorised")).toHaveCount(2);
  });
});

test.describe("a card bill that the card's purchases cover", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await linkAccount(backend, user, {
      institutionId: "rakuten-card",
      transactions: [{ date: "2026-11-28", amount: -42_000, description: "ﾖﾄﾞﾊﾞｼｶﾒﾗ" }],
    });
    await linkAccount(backend, user, {
      transactions: [{ date: "2027-01-04", amount: -42_000, description: "ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ" }],
    });
    await openTransaction(page, "ラクテンカード");
  });

  test("says why it is not counted", async ({ page }) => {
    await expect(page.getByText("Your 楽天カード purchases are counted one by one")).toBeVisible();
  });

  test("counts after one tap", async ({ page }) => {
    await page.getByRole("button", { name: "Count it" }).click();
    await expect(page.getByRole("button", { name: "Category: Card bills" })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
    await expect(page.getByTestId("month-totals")).toContainText("Spending¥42,000");
  });

  test("keeps a memo that was typed before that tap", async ({ page }) => {
    await page.getByRole("textbox", { name: "Memo" }).fill("Family card");
    await page.getByRole("button", { name: "Count it" }).click();
    await expect(page.getByRole("button", { name: "Undo" })).toBeEnabled();
    await saveTransaction(page);
    await expect(getLedgerRows(page, "Family card")).toContainText("Card bills");
  });
});

test("a manual entry can be deleted", async ({ page, user }) => {
  await addEntry(user, { description: "Lunch" });
  await openTransaction(page, "Lunch");
  await page.getByRole("button", { name: "Delete this entry" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
  expect(await listRows(user)).toEqual([]);
});
