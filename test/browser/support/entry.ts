import { expect, type Page } from "@playwright/test";

export async function openQuickEntry(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Quick entry" }).click();
}

export async function pressDigits(page: Page, digits: string): Promise<void> {
  for (const name of digits) await page.getByRole("button", { name, exact: true }).click();
}

export function getSaveButton(page: Page) {
  return page.getByRole("button", { name: "Save" });
}

export async function saveEntry(page: Page): Promise<void> {
  await getSaveButton(page).click();
  await expect(getSaveButton(page)).toBeHidden();
}

/** Starts and ends on any tab. */
export async function enterExpense(page: Page, digits: string): Promise<void> {
  await openQuickEntry(page);
  await pressDigits(page, digits);
  await saveEntry(page);
}

/** The unsent entries on the Transactions tab. */
export function getUnsentEntries(page: Page) {
  return page.getByTestId("ledger-list").getByTestId("unsent-entry");
}

/** Opens the Transactions tab of an empty ledger, and waits for its requests to finish. */
export async function openEmptyLedger(page: Page): Promise<void> {
  await page.goto("/transactions");
  await expect(page.getByText("Nothing recorded yet")).toBeVisible();
}
