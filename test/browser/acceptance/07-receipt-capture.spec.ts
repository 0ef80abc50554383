import { listRows } from "../../support/ledger";
import { saveEntry } from "../support/entry";
import { expect, test } from "../support/fixtures";
import { getLedgerRows } from "../support/ledger";
import { getDraftField, openDraft } from "../support/receipts";

test.describe("Receipt capture", () => {
  test("a photographed receipt of ¥3,480 becomes a receipt-sourced transaction", async ({
    page,
    user,
  }) => {
    await openDraft(page);
    await expect(getDraftField(page, "Total")).toHaveValue("3,480");

    await saveEntry(page);
    await expect(getLedgerRows(page)).toHaveText([/−¥3,480/]);
    expect(await listRows(user)).toMatchObject([
      { source: "receipt", amount: -3480, date: "2027-01-07", description: "スーパーこもれび" },
    ]);
  });
});
