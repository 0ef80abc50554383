import type { Page } from "@playwright/test";
import { expect } from "./fixtures";

/** The transaction rows of the top screen, or only those that contain `text`. */
export function getLedgerRows(page: Page, text?: string) {
  return page.getByRole("button").and(page.getByTestId("ledger-row")).filter({ hasText: text });
}

/** Opens Transaction Edit for the row of the current month that contains `text`. */
export async function openTransaction(page: Page, text: string): Promise<void> {
  await page.goto("/transactions");
  await getLedgerRows(page, text).click();
}

/** Opens the picker or the filter with `label`, and chooses `option`. */
export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole("button", { name: `${label}: ` }).click();
  await page.getByRole("radio", { name: option, exact: true }).click();
}

export async function saveTransaction(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Edit transaction" })).toBeHidden();
}

/** Opens the picker of the Date field, and types `date` without confirming it. */
export async function typeDate(page: Page, date: string): Promise<void> {
  await page.getByRole("button", { name: "Date: " }).click();
  await page.getByTestId("date-time-input").fill(date);
}

export async function chooseDate(page: Page, date: string): Promise<void> {
  await typeDate(page, date);
  await page.getByRole("button", { name: "Done" }).click();
}
