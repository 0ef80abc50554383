import { signOut } from "./support/auth";
import { getUnsentEntries, openEmptyLedger, saveEntry } from "./support/entry";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";
import { openDraft, photographReceipt } from "./support/receipts";

function countStoredPhotos(page) {
  return page.evaluate(
    () => Object.keys(localStorage).filter((key) => key.includes("/receipts/")).length,
  );
}

async function saveReceipt(page) {
  await openDraft(page);
  await saveEntry(page);
  await expect(getLedgerRows(page)).toHaveCount(1);
  expect(await countStoredPhotos(page)).toBe(1);
}

test("a saved transaction shows its lines and photo after a restart", async ({
  page,
  user: _user,
}) => {
  await saveReceipt(page);
  await page.reload();
  await getLedgerRows(page).click();

  await expect(page.getByTestId("saved-receipt")).toContainText("新潟米 2kg¥1,880");
  await page.getByRole("button", { name: "View the receipt photo" }).click();
  await expect(page.getByRole("img", { name: "Receipt photo" })).toBeVisible();
});

test("a receipt that is saved and edited offline arrives with its lines", async ({
  page,
  context,
  user: _user,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await openEmptyLedger(page);
  await context.setOffline(true);
  await photographReceipt(page);
  await saveEntry(page);
  await getUnsentEntries(page).click();
  await chooseOption(page, "Category", "Social");
  await saveEntry(page);

  await context.setOffline(false);
  await getLedgerRows(page, "Social").click();
  await expect(page.getByTestId("saved-receipt")).toContainText("豚こま切れ¥598");
});

test("deleting the transaction removes its photo", async ({ page, user: _user }) => {
  await saveReceipt(page);
  await getLedgerRows(page).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect.poll(() => countStoredPhotos(page)).toBe(0);
});

test("signing out removes the photos", async ({ page, user: _user }) => {
  await saveReceipt(page);
  await signOut(page);

  await expect.poll(() => countStoredPhotos(page)).toBe(0);
});
