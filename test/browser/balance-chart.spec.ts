import { createFileAccount, uploadStatement } from "../support/accounts";
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ page, user }) => {
  const account = await createFileAccount(user);
  await uploadStatement(user, account, [
    { date: "2026-11-02", amount: -1_000, description: "ローソン", balance: 90_000 },
    { date: "2026-12-20", amount: -20_000, description: "イオン", balance: 70_000 },
  ]);
  await page.goto(`/accounts/${account.id}`);
});

test("touching the chart shows that day's balance", async ({ page }) => {
  await page.getByRole("img", { name: /^Balance chart/ }).tap({ position: { x: 5, y: 50 } });

  await expect(page.getByTestId("chart-readout")).toHaveText(/2 Nov 2026\s*¥90,000/);
});

test("a shorter period starts with the balance on its first day", async ({ page }) => {
  await page.getByRole("radio", { name: "1 mo" }).click();

  await expect(page.getByRole("img", { name: /^Balance chart/ })).toHaveAccessibleName(
    "Balance chart, from ¥90,000 on 7 Dec 2026 to ¥70,000 on 7 Jan 2027",
  );
});
