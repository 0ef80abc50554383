import { secondsInDay } from "date-fns/constants";
import { linkAccount } from "../support/accounts";
import { createRowPoster, loadDeliveries } from "../support/notifications";
import { getButton, getVisibleText } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  answerSystemDialog,
  getSwitch,
  getSystemNotifications,
  waitForDeviceRegistration,
} from "./support/notifications";
import { expectPaywall } from "./support/premium";

test("alerts follow the subscription from purchase through grace and lapse to restore", async ({
  page,
  backend,
  user,
}) => {
  test.slow();
  const syncNewRows = createRowPoster(backend, await linkAccount(backend, user));
  const pushSwitch = getSwitch(page, "New transactions");

  /** Changes the subscription at the store only, to end in one day. */
  function setStoreStatus(status: string) {
    const expiresAt = backend.clock.now().getTime() + secondsInDay * 1000;
    return backend.sendControl("PUT", `/store/customers/${user.id}/subscription`, {
      status,
      expiresAt,
    });
  }

  async function expectPushForNewRow(amount: number) {
    await syncNewRows({ amount: -amount });
    await expect(getSystemNotifications(page).first()).toContainText(`¥${amount}`);
  }

  await test.step("free: the toggle is locked and leads to the Paywall", async () => {
    await syncNewRows({ amount: -100 });
    await page.goto("/settings/notifications");
    await expect(pushSwitch).toBeDisabled();
    await getButton(page, "Unlock push notifications").click();
    await expectPaywall(page, "Know when money moves");
  });

  await test.step("purchase: the toggle is on and permission is asked", async () => {
    await getButton(page, "Subscribe").click();
    await Promise.all([waitForDeviceRegistration(page), answerSystemDialog(page, "Allow")]);
    await expect(pushSwitch).toBeChecked();
  });

  await test.step("the next row is pushed, without a restart", async () => {
    await getSwitch(page, "Show amount and merchant").click();
    await expect
      .poll(() => user.api.getAlertSettings())
      .toMatchObject({ newTxPush: true, showDetails: true });
    await expectPushForNewRow(200);
  });

  await test.step("grace: a payment notice shows and pushes continue", async () => {
    await setStoreStatus("grace");
    await page.reload();
    await expect(getButton(page, "Update payment method")).toBeVisible();
    await expectPushForNewRow(300);
  });

  await test.step("lapse: the toggle is disabled and nothing is pushed", async () => {
    await backend.advanceClock(secondsInDay);
    await page.reload();
    await expect(getVisibleText(page, "Alerts are paused because Premium has ended")).toBeVisible();
    await expect(pushSwitch).toBeDisabled();
    await syncNewRows({ amount: -400 });
    expect(await loadDeliveries(backend, user)).toHaveLength(2);
  });

  await test.step("restore: the choices return, with no backlog", async () => {
    await getButton(page, "Unlock push notifications").click();
    await expect(getButton(page, "Subscribe")).toBeEnabled();
    await setStoreStatus("active");
    await getButton(page, "Restore purchase").click();
    await expect(getSwitch(page, "Show amount and merchant")).toBeChecked();
    await expectPushForNewRow(500);
    expect(await loadDeliveries(backend, user)).toHaveLength(3);
  });
});

test("buying from the locked email turns that alert on, and not push", async ({ page, user }) => {
  await page.goto("/settings/notifications");
  await getButton(page, "Unlock email alerts").click();
  await expectPaywall(page, "Email for large movements");

  await getButton(page, "Subscribe").click();

  await expect(getSwitch(page, "Large movements")).toBeChecked();
  await expect
    .poll(() => user.api.getAlertSettings())
    .toMatchObject({ newTxPush: false, largeMoveThreshold: expect.any(Number) });
});

test("leaving the Paywall without buying leaves the toggle locked", async ({
  page,
  user: _user,
}) => {
  await page.goto("/settings/notifications");
  await getButton(page, "Unlock push notifications").click();
  await expectPaywall(page, "Know when money moves");

  await getButton(page, "Back").click();

  await expect(getSwitch(page, "New transactions")).toBeDisabled();
  await expect(page.getByRole("alertdialog")).toBeHidden();
});
