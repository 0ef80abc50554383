import { MIN_SYNC_INTERVAL_SECONDS } from "@tsuzuri/shared";
import { linkAccount } from "../support/accounts";
import { getButton, getVisibleText } from "./support/accounts";
import { signOut } from "./support/auth";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";
import {
  getSystemNotifications,
  openWithPushOn,
  waitForDeviceRegistration,
} from "./support/notifications";

const ROW = { amount: -3480, description: "マクドナルド" };
/** The dev panel asks for the demo households, which a test backend lacks. */
const MISSING_DEMO_ERROR = /status of 404.*\/demo$/;

test("a bank transaction shows a banner, refreshes the list, and opens on a tap", async ({
  page,
  backend,
  user,
}) => {
  const { syncNewRows } = await openWithPushOn({ page, backend, user }, "/transactions");
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();

  await syncNewRows(ROW);

  await expect(getSystemNotifications(page)).toHaveText([/New withdrawal/]);
  await expect(getLedgerRows(page)).toHaveText([/−¥3,480/]);
  await getSystemNotifications(page).click();
  const { items } = await user.api.listTransactions({ query: {} });
  await expect(page).toHaveURL(`/transactions/${items[0]?.id}`);
  await expect(getButton(page, "Save")).toBeVisible();
});

test("a tap that launches the app opens the transaction, with Home beneath it", async ({
  page,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(MISSING_DEMO_ERROR);
  const { syncNewRows } = await openWithPushOn({ page, backend, user }, "/accounts");
  await syncNewRows(ROW);
  await getButton(page, "Dismiss notification").click();

  await getButton(page, "Dev panel").click();
  await getButton(page, "Tap with the app closed").click();

  await expect(page).toHaveURL(/\/transactions\/[\w-]{36}$/);
  await getButton(page, "Back").click();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
});

test("pushes continue after the token rotates", async ({
  page,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(MISSING_DEMO_ERROR);
  const { syncNewRows } = await openWithPushOn({ page, backend, user }, "/");
  await getButton(page, "Dev panel").click();
  await Promise.all([waitForDeviceRegistration(page), getButton(page, "Rotate token").click()]);

  await syncNewRows(ROW);

  await expect(getSystemNotifications(page)).toHaveCount(1);
});

test("after sign-out, a new row sends nothing to the phone", async ({ page, backend, user }) => {
  const { link } = await openWithPushOn({ page, backend, user }, "/");
  await signOut(page);
  await expect.poll(() => user.api.getMe().catch(({ status }) => status)).toBe(401);

  link.bank.appendTransaction({ ...ROW, date: "2027-01-07" });
  await backend.advanceClock(7 * 3600);

  expect(link.bank.getAttempts().attempts).toBe(2);
  expect(backend.standIns.push.pushes.filter(({ data }) => data.accountId === link.id)).toEqual([]);
});

test("the notices list shows announced rows, and opening it clears the unread count", async ({
  page,
  backend,
  user,
}) => {
  const { syncNewRows } = await openWithPushOn({ page, backend, user }, "/");
  await syncNewRows(ROW);
  await getButton(page, "Dismiss notification").click();

  await getButton(page, "Notices, 1 unread").click();

  await expect(page.getByTestId("notice-row")).toHaveText([/マクドナルドFood.*Unread−¥3,480/]);
  await getButton(page, "Back").click();
  await expect(getButton(page, "Notices")).toBeVisible();
});

test("a link that stops gives a free user a notice that opens the account", async ({
  page,
  backend,
  user,
}) => {
  const link = await linkAccount(backend, user);
  link.bank.update({ password: "changed" });
  await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
  await page.goto("/accounts");

  await getButton(page, "Sync all").click();

  await getButton(page, "Notices, 1 unread").click();
  await getVisibleText(page, /stopped syncing$/).click();
  await expect(page).toHaveURL(`/accounts/${link.id}`);
});
