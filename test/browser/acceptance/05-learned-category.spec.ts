import { linkAccount } from "../../support/accounts";
import { expect, test } from "../support/fixtures";
import { chooseOption, getLedgerRows, openTransaction, saveTransaction } from "../support/ledger";

test.describe("Learned category", () => {
  test("a category applied to similar rows is used at the next sync", async ({
    page,
    backend,
    user,
  }) => {
    const first = { id: "1", date: "2027-01-05", amount: -1800, description: "ﾔﾏﾋﾞｺﾄﾞｳ" };
    const second = { ...first, id: "2", date: "2027-01-07", amount: -2400 };
    const link = await linkAccount(backend, user, { transactions: [first] });

    await openTransaction(page, "Uncategorised");
    await chooseOption(page, "Category", "Food");
    await page.getByRole("checkbox", { name: "Apply to similar" }).click();
    await saveTransaction(page);
    await expect(getLedgerRows(page, "¥1,800")).toContainText("Food");

    await link.syncAgain({ transactions: [first, second] });
    await page.reload();

    await expect(getLedgerRows(page, "¥2,400")).toContainText("Food");
  });
});
