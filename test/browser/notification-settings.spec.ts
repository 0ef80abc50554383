import { setSubscription } from "../support/premium";
import { getButton } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import {
  answerSystemDialog,
  chooseTime,
  getSwitch,
  getSystemNotifications,
  openWithPushOn,
  waitForDeviceRegistration,
} from "./support/notifications";
import { expectToast } from "./support/toasts";

const PATH = "/settings/notifications";

test("a free user sees both alerts locked, each with an example", async ({ page, user: _user }) => {
  await page.goto(PATH);

  await expect(getSwitch(page, "New transactions")).toBeDisabled();
  await expect(getSwitch(page, "Large movements")).toBeDisabled();
  await expect(page.getByTestId("notification-preview")).toHaveText([
    /New withdrawal −¥3,480/,
    /a large withdrawal−¥150,000/,
  ]);
});

test("a tap on a locked switch opens the Paywall on that benefit", async ({
  page,
  user: _user,
}) => {
  await page.goto(PATH);

  await getSwitch(page, "Large movements").click({ force: true });

  await expect(page).toHaveURL("/paywall?benefit=mail");
});

test("turning push on asks for permission, after which a test push arrives", async ({
  page,
  backend,
  user,
}) => {
  await setSubscription(backend, user);
  await page.goto(PATH);

  await getSwitch(page, "New transactions").click();
  await Promise.all([waitForDeviceRegistration(page), answerSystemDialog(page, "Allow")]);
  await getButton(page, "Send a test push").click();

  await expect(getSystemNotifications(page)).toHaveText([/Test notification/]);
});

test("a denial shows a banner, which goes once the system settings allow notifications", async ({
  page,
  user: _user,
}) => {
  const banner = page.getByText("Notifications are off on this phone");
  await page.goto(PATH);
  await getSwitch(page, "Daily reminder").click();
  await answerSystemDialog(page, "Don’t allow");
  await expect(banner).toBeVisible();

  await getButton(page, "Open system settings").click();
  await answerSystemDialog(page, "Allow");

  await expect(banner).toBeHidden();
});

test("the preview shows the amount only with details on", async ({ page, backend, user }) => {
  const preview = page.getByTestId("notification-preview");
  await openWithPushOn({ page, backend, user }, PATH);
  await expect(preview).toHaveText(/New withdrawalHousehold account$/);

  await getSwitch(page, "Show amount and merchant").click();

  await expect(preview).toContainText("−¥3,480");
  await expect.poll(() => user.api.getAlertSettings()).toMatchObject({ showDetails: true });
});

test("an account can be muted", async ({ page, backend, user }) => {
  const { link } = await openWithPushOn({ page, backend, user }, PATH);

  await getButton(page, "Accounts 1 of 1").click();
  await getSwitch(page, (await link.getAccount()).displayName).click();

  await expect
    .poll(() => user.api.getAlertSettings())
    .toMatchObject({ mutedAccountIds: [link.id] });
});

test("quiet hours can be set", async ({ page, backend, user }) => {
  await openWithPushOn({ page, backend, user }, PATH);

  await getSwitch(page, "Quiet hours").click();
  await chooseTime(page, /^Until/, "06:30");

  await expect
    .poll(() => user.api.getAlertSettings())
    .toMatchObject({ quietHours: { start: "22:00", end: "06:30" } });
});

test("a switch that cannot be saved moves back and says why", async ({
  page,
  context,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await openWithPushOn({ page, backend, user }, PATH);
  await expect(getSwitch(page, "New transactions")).toBeChecked();
  await context.setOffline(true);

  await getSwitch(page, "New transactions").click();

  await expectToast(page, "Can’t reach the server");
  await expect(getSwitch(page, "New transactions")).toBeChecked();
});

test.describe("with the e-mail on", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await setSubscription(backend, user);
    await user.api.updateAlertSettings({ body: { largeMoveThreshold: 100_000 } });
    await page.goto(PATH);
  });

  async function submitThreshold(page, text) {
    await getButton(page, /^Threshold/).click();
    await page.getByLabel("Amount in yen").fill(text);
    await getButton(page, "Save").click();
  }

  test("the threshold takes full-width digits", async ({ page }) => {
    await submitThreshold(page, "３０，０００円");

    await expect(getButton(page, /^Threshold/)).toContainText("¥30,000 or more");
  });

  test("a threshold of 0 is refused beside the field", async ({ page }) => {
    await submitThreshold(page, "0");

    await expect(page.getByText("Enter whole yen, from ¥1")).toBeVisible();
  });

  test("an unconfirmed address leads to its confirmation", async ({ page }) => {
    await getButton(page, "Confirm address").click();

    await expect(page).toHaveURL("/confirm-email");
  });
});
