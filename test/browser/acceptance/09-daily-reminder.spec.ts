import { getSaveButton } from "../support/entry";
import { expect, test } from "../support/fixtures";
import {
  advanceClockTo,
  answerSystemDialog,
  expectNextReminder,
  getSwitch,
  getSystemNotifications,
} from "../support/notifications";

test.describe("Daily reminder", () => {
  test("on a day with no entry, the reminder appears at 21:00 and opens Quick Entry", async ({
    page,
    backend,
    user: _user,
  }) => {
    await page.goto("/settings/notifications");
    await getSwitch(page, "Daily reminder").click();
    await answerSystemDialog(page, "Allow");
    await expectNextReminder(page, "2027-01-07T21:00+09:00");

    await advanceClockTo(backend, "2027-01-07T21:00+09:00");
    await page.reload();

    await expect(getSystemNotifications(page)).toHaveText([/Record today’s spending/]);
    await getSystemNotifications(page).click();
    await expect(getSaveButton(page)).toBeVisible();
  });
});
