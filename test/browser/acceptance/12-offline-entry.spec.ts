import { listRows } from "../../support/ledger";
import { enterExpense, getUnsentEntries, openEmptyLedger } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { getLedgerRows } from "../support/ledger";

test.describe("Offline entry", () => {
  test("an offline entry is pending, and syncs once the device is back online", async ({
    page,
    context,
    user,
    allowConsoleError,
  }) => {
    allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
    await openEmptyLedger(page);
    await context.setOffline(true);

    await enterExpense(page, "1200");
    await expect(getUnsentEntries(page)).toHaveText([/Pending sync.*¥1,200/]);
    expect(await listRows(user)).toEqual([]);

    await context.setOffline(false);
    await expect(getLedgerRows(page)).toHaveText([/−¥1,200/]);
    await expect(getUnsentEntries(page)).toHaveCount(0);
  });
});
