import type { Page } from "@playwright/test";
import { chooseOption } from "./ledger";

export function getBudgetField(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getBudgetRow(page: Page, categoryName: string) {
  return page.getByTestId("budget-row").filter({ hasText: categoryName });
}

/** Goes from the Budget tab to the suggestion. `answers` maps a question's label to an option. */
export async function openSuggestion(page: Page, answers: Record<string, string>): Promise<void> {
  await page.goto("/budget");
  await page.getByRole("button", { name: "Suggest a budget" }).click();
  for (const [label, option] of Object.entries(answers)) await chooseOption(page, label, option);
  await page.getByRole("button", { name: "Show averages" }).click();
}
