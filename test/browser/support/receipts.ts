import type { Page } from "@playwright/test";
import { openEmptyLedger, openQuickEntry } from "./entry";

/** Starts on any tab. */
export async function openReceiptCapture(page: Page): Promise<void> {
  await openQuickEntry(page);
  await page.getByRole("button", { name: "Receipt", exact: true }).click();
}

/** Starts on any tab, and ends on the draft. `sampleTitle` names a sample of the dev camera. */
export async function photographReceipt(page: Page, sampleTitle = "Supermarket, ¥3,480") {
  await openReceiptCapture(page);
  await page.getByLabel("Sample receipt").selectOption({ label: sampleTitle });
  await page.getByRole("button", { name: "Take photo" }).click();
}

export async function openDraft(page: Page, sampleTitle?: string): Promise<void> {
  await openEmptyLedger(page);
  await photographReceipt(page, sampleTitle);
}

export function getDraftField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}
