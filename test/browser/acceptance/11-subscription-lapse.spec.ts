import { secondsInDay } from "date-fns/constants";
import { addEntry } from "../../support/ledger";
import { setSubscription } from "../../support/premium";
import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getLedgerRows } from "../support/ledger";
import { getSwitch } from "../support/notifications";
import { expectPaywall } from "../support/premium";

test.describe("Subscription lapse", () => {
  test.beforeEach(({ backend, user }) => setSubscription(backend, user, { remainingDays: 1 }));

  test("at the next launch, history older than 12 months is locked", async ({
    page,
    backend,
    user,
    allowConsoleError,
  }) => {
    allowConsoleError(/status of 402/);
    await addEntry(user, { date: "2025-11-05", description: "Bakery" });
    await page.goto("/transactions?month=2025-11");
    await expect(getLedgerRows(page, "Bakery")).toBeVisible();

    await backend.advanceClock(secondsInDay);
    await page.reload();

    await expect(page.getByText("This month needs Premium")).toBeVisible();
    await expect(getLedgerRows(page, "Bakery")).toBeHidden();
    await getButton(page, "See Premium").click();
    await expectPaywall(page, "Your whole history");
  });

  test("at the next launch, the alert toggles are disabled with the reason", async ({
    page,
    backend,
    user,
  }) => {
    await user.api.updateAlertSettings({ body: { newTxPush: true, largeMoveThreshold: 100_000 } });
    await page.goto("/settings/notifications");
    await expect(getSwitch(page, "New transactions")).toBeChecked();

    await backend.advanceClock(secondsInDay);
    await page.reload();

    await expect(getSwitch(page, "New transactions")).toBeDisabled();
    await expect(getSwitch(page, "Large movements")).toBeDisabled();
    await expect(page.getByText("Alerts are paused because Premium has ended")).toBeVisible();
    await expect(getSwitch(page, "Daily reminder")).toBeEnabled();
  });
});
