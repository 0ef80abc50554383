import { addEntry } from "../support/ledger";
import { expect, test } from "./support/fixtures";
import { getLedgerRows, openTransaction, saveTransaction } from "./support/ledger";

async function submitName(page, name) {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("textbox", { name: "Name" }).fill(name);
  await sheet.getByRole("button", { name: "Save" }).click();
}

test("a category and a subcategory can be added while editing a row", async ({ page, user }) => {
  await addEntry(user, { description: "Seeds" });
  await openTransaction(page, "Seeds");
  await page.getByRole("button", { name: "Category: " }).click();
  await page.getByRole("button", { name: "Add a category" }).click();
  await submitName(page, "Garden");
  await page.getByRole("button", { name: "Add a subcategory" }).click();
  await submitName(page, "Herbs");
  await expect(page.getByRole("dialog")).toBeHidden();
  await saveTransaction(page);

  await expect(getLedgerRows(page)).toContainText("Garden › Herbs");
});

test("a name that is taken is refused beside the field", async ({
  page,
  user: _user,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 409/);
  await page.goto("/categories");
  await page.getByRole("button", { name: "Add a category" }).click();
  await submitName(page, "Food");
  await expect(page.getByRole("alert")).toHaveText("You already have one with that name.");
});

test.describe("a user's own category", () => {
  test.beforeEach(async ({ page, user }) => {
    const { id } = await user.api.createCategory({ body: { name: "Garden" } });
    await addEntry(user, { description: "Seeds", categoryId: id });
    await page.goto("/settings");
    await page.getByRole("button", { name: "Categories" }).click();
    await page.getByRole("button", { name: "Garden" }).click();
  });

  test("shows its new name on its rows", async ({ page }) => {
    await page.getByRole("button", { name: "Rename Garden" }).click();
    await submitName(page, "Balcony");
    await expect(page.getByRole("dialog")).toBeHidden();

    await page.goto("/transactions");
    await expect(getLedgerRows(page)).toContainText("Balcony");
  });

  test("leaves its rows uncategorised when it is deleted", async ({ page }) => {
    await page.getByRole("button", { name: "Delete Garden" }).click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await expect(page).toHaveURL("/categories");

    await page.goto("/transactions");
    await expect(getLedgerRows(page)).toContainText("Uncategorised");
  });
});
