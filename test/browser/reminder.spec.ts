import { addEntry } from "../support/ledger";
import { signOut } from "./support/auth";
import { enterExpense, openEmptyLedger } from "./support/entry";
import { test } from "./support/fixtures";
import {
  chooseTime,
  expectNextReminder,
  getSwitch,
  grantPermission,
} from "./support/notifications";

const TONIGHT = "2027-01-07T21:00+09:00";
const TOMORROW_NIGHT = "2027-01-08T21:00+09:00";

test.beforeEach(async ({ page, context, user }) => {
  await user.api.updateAlertSettings({ body: { reminderTime: "21:00" } });
  await grantPermission(context);
  await openEmptyLedger(page);
  await expectNextReminder(page, TONIGHT);
});

test("an offline entry skips today's reminder", async ({ page, context, allowConsoleError }) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await context.setOffline(true);

  await enterExpense(page, "1200");

  await expectNextReminder(page, TOMORROW_NIGHT);
});

test("an entry from another device skips today's reminder at the next launch", async ({
  page,
  user,
}) => {
  await addEntry(user, { date: "2027-01-07" });

  await page.reload();

  await expectNextReminder(page, TOMORROW_NIGHT);
});

test("a new time moves the reminder", async ({ page }) => {
  await page.goto("/settings/notifications");

  await chooseTime(page, /^Time/, "08:30");

  await expectNextReminder(page, "2027-01-08T08:30+09:00");
});

test("turning the reminder off cancels it", async ({ page }) => {
  await page.goto("/settings/notifications");

  await getSwitch(page, "Daily reminder").click();

  await expectNextReminder(page, null);
});

test("signing out cancels the reminder", async ({ page }) => {
  await signOut(page);

  await expectNextReminder(page, null);
});
