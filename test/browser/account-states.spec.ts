import { MIN_SYNC_INTERVAL_SECONDS } from "@tsuzuri/shared";
import { linkAccount } from "../support/accounts";
import { getButton } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { expectToast } from "./support/toasts";

const STATES = [
  ["maintenance", "The next try is around", "Try now"],
  ["needs_otp", "asked for a one-time password", "Upload instead"],
  ["password_expired", "Your password has expired", "Re-enter login"],
  ["notice", "a notice for you to read", "Done, try again"],
];

for (const [state, expectedText, expectedAction] of STATES) {
  test(`a bank in ${state} is explained, with one action`, async ({ page, backend, user }) => {
    await linkAccount(backend, user, { state });

    await page.goto("/accounts");

    const row = page.getByTestId("account-row");
    await expect(row).toContainText(expectedText);
    await expect(row.getByRole("button")).toHaveText([/三菱UFJ銀行/, expectedAction]);
  });
}

test("Done, try again syncs once the notice has been read", async ({ page, backend, user }) => {
  const { bank } = await linkAccount(backend, user, { state: "notice", balance: 4_200 });
  bank.update({ state: "ok" });
  await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
  await page.goto("/accounts");

  await getButton(page, "Done, try again").click();

  await expect(page.getByTestId("account-row")).toContainText("¥4,200");
});

test("Upload instead can turn a blocked link into a file account", async ({
  page,
  backend,
  user,
}) => {
  const link = await linkAccount(backend, user, { state: "needs_otp" });
  await page.goto("/accounts");

  await getButton(page, "Upload instead").click();
  await getButton(page, /^Remove login, keep history/).click();
  await getButton(page, "Remove login").click();

  await expectToast(page, "Login removed");
  expect(await link.getAccount()).toMatchObject({ linkMethod: "file", syncState: "ok" });
});

test("a 429 after a sync from another device says when to try again", async ({
  page,
  backend,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 429/);
  const { params } = await linkAccount(backend, user);
  await backend.advanceClock(MIN_SYNC_INTERVAL_SECONDS);
  await page.goto("/accounts");
  await expect(page.getByTestId("account-row")).toBeVisible();
  await user.api.syncAccount({ params });

  await getButton(page, "Sync all").click();

  await expectToast(page, "You can sync again in 5 min.");
});
