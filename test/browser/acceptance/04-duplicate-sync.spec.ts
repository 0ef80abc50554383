import { MIN_SYNC_INTERVAL_SECONDS } from "@tsuzuri/shared";
import { linkAccount } from "../../support/accounts";
import { BANK_TRANSACTIONS, getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getLedgerRows } from "../support/ledger";

test.describe("Duplicate sync", () => {
  test("a second sync of the same transactions adds no duplicate", async ({
    page,
    backend,
    user,
  }) => {
    const { bank } = await linkAccount(backend, user, {
      balance: 500_000,
      transactions: BANK_TRANSACTIONS,
    });
    bank.appendTransaction({
      id: "4",
      date: "2027-01-07",
      amount: -1_000,
      description: "ローソン",
    });
    await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
    await page.goto("/accounts");

    await getButton(page, "Sync all").click();
    await expect(page.getByTestId("account-row")).toContainText("¥499,000");

    await page.getByRole("tab", { name: "Transactions" }).click();
    await expect(getLedgerRows(page)).toHaveText([/−¥1,000/, /−¥680/, /−¥7,412/, /\+¥284,300/]);
  });
});
