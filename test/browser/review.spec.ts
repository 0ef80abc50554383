import { linkAccount } from "../support/accounts";
import { addEntry, getSpending, listRows } from "../support/ledger";
import { expect, test } from "./support/fixtures";

test.describe("uncategorised merchants", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await linkAccount(backend, user, {
      transactions: [
        { date: "2027-01-02", amount: -700, description: "ﾔﾏﾋﾞｺﾄﾞｳ 新宿店" },
        { date: "2027-01-03", amount: -800, description: "ﾔﾏﾋﾞｺﾄﾞｳ 渋谷店" },
        { date: "2027-01-04", amount: -900, description: "ｺﾓﾚﾋﾞｼﾔ" },
      ],
    });
    await page.goto("/transactions");
    await page.getByRole("button", { name: "2 to categorise" }).click();
  });

  test("one tap files all of a merchant's rows and shows the next", async ({ page, user }) => {
    await page.getByRole("radio", { name: "Food" }).click();
    await expect(page.getByTestId("merchant-card")).toContainText("コモレビシヤ");
    expect(await listRows(user, { categoryId: "food" })).toHaveLength(2);
  });

  test("the previous answer can be corrected", async ({ page, user }) => {
    await page.getByRole("radio", { name: "Food" }).click();
    await page.getByRole("button", { name: "Filed under Food" }).click();
    await page.getByRole("dialog").getByRole("radio", { name: "Leisure" }).click();

    await expect(page.getByText("Filed under Leisure")).toBeVisible();
    expect(await listRows(user, { categoryId: "hobby" })).toHaveLength(2);
  });

  test("a skipped merchant is offered again at the end", async ({ page }) => {
    await page.getByRole("button", { name: "Skip" }).click();
    await page.getByRole("radio", { name: "Food" }).click();
    await page.getByRole("button", { name: "Look again" }).click();
    await expect(page.getByTestId("merchant-card")).toContainText("ヤマビコドウ");
  });
});

test.describe("a manual entry that a card row repeats", () => {
  test.beforeEach(async ({ page, backend, user }) => {
    await addEntry(user, { amount: -3480, description: "イオン" });
    await linkAccount(backend, user, {
      institutionId: "rakuten-card",
      transactions: [{ date: "2027-01-05", amount: -3480, description: "ｲｵﾝ" }],
    });
    await page.goto("/transactions");
    await page.getByRole("button", { name: "1 pair to check" }).click();
  });

  test("counts once when the pair is confirmed", async ({ page, user }) => {
    await page.getByRole("button", { name: "Same payment" }).click();
    await expect(page.getByText("No pairs to check")).toBeVisible();
    expect(await getSpending(user)).toMatchObject({ total: 3480 });
  });

  test("counts beside the card row when the pair is dismissed", async ({ page, user }) => {
    await page.getByRole("button", { name: "Unrelated" }).click();
    await expect(page.getByText("No pairs to check")).toBeVisible();
    expect(await getSpending(user)).toMatchObject({ total: 6960 });
  });
});
