import { linkAccount } from "../../support/accounts";
import { createRowPoster, listAlertMail } from "../../support/notifications";
import { setSubscription } from "../../support/premium";
import { confirmEmail } from "../../support/users";
import { expect, test } from "../support/fixtures";
import { getSwitch } from "../support/notifications";

test.describe("Large-movement e-mail", () => {
  test("with a ¥100,000 threshold, a ¥150,000 debit sends one e-mail and a ¥50,000 debit none", async ({
    page,
    backend,
    user,
  }) => {
    await confirmEmail(backend, user);
    await setSubscription(backend, user);
    const syncNewRows = createRowPoster(backend, await linkAccount(backend, user));
    await page.goto("/settings/notifications");
    await getSwitch(page, "Large movements").click();
    await expect(page.getByText("¥100,000 or more")).toBeVisible();
    await expect
      .poll(() => user.api.getAlertSettings())
      .toMatchObject({ largeMoveThreshold: 100_000 });

    await syncNewRows({ amount: -150_000 });
    await syncNewRows({ amount: -50_000 });

    expect(listAlertMail(backend, user)).toMatchObject([
      { text: expect.stringContaining("−¥150,000") },
    ]);
  });
});
