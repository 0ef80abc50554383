import { secondsInDay } from "date-fns/constants";
import { linkAccount } from "../../support/accounts";
import { getButton, submitBankLogin } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test.describe("Failed login", () => {
  test("a failed login shows on the account, with a Re-enter login action", async ({
    page,
    backend,
    user,
  }) => {
    const link = await linkAccount(backend, user);
    await link.syncAgain({ password: "changed-at-the-bank" });

    await page.goto("/accounts");

    await expect(page.getByTestId("account-row")).toContainText("Login failed");
    await expect(getButton(page, "Re-enter login")).toBeEnabled();
  });

  test("neither the schedule nor the sync button resends a rejected password", async ({
    page,
    backend,
    user,
  }) => {
    const { bank } = await linkAccount(backend, user, { typedPassword: "wrong-password" });
    await backend.advanceClock(secondsInDay);
    await page.goto("/accounts");

    await getButton(page, "Sync all").click();
    await expect(page.getByText("None of your accounts can sync right now")).toBeVisible();
    await backend.advanceClock(0);

    expect(bank.getAttempts()).toEqual({ attempts: 1, rejected: 1 });
  });

  test("re-entering the login resumes syncing", async ({ page, backend, user }) => {
    const link = await linkAccount(backend, user, {
      typedPassword: "wrong-password",
      balance: 4_200,
    });
    await page.goto("/accounts");

    await getButton(page, "Re-enter login").click();
    await submitBankLogin(page, link.bank.credentials);
    await getButton(page, "Done").click();

    await expect(page.getByTestId("account-row")).toContainText("¥4,200");
    await expect(page.getByText("Login failed")).toBeHidden();
  });
});
