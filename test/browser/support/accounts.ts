import type { Page } from "@playwright/test";
import type { BankLogin } from "@tsuzuri/shared";

export const BANK_TRANSACTIONS = [
  { id: "1", date: "2027-01-04", amount: 284_300, description: "給与 カ）ミナモセイサクシヨ" },
  { id: "2", date: "2027-01-05", amount: -7_412, description: "トウキヨウデンリヨク" },
  { id: "3", date: "2027-01-06", amount: -680, description: "マクドナルド" },
];

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function chooseInstitution(page: Page, query: string, name: string) {
  await page.getByRole("textbox", { name: "Search institutions" }).fill(query);
  await getButton(page, name).click();
}

export async function fillBankLogin(page: Page, { loginId, password }: BankLogin) {
  await page.getByLabel("Login ID").fill(loginId);
  await page.getByLabel("Login password").fill(password);
}

export async function submitBankLogin(page: Page, login: BankLogin) {
  await fillBankLogin(page, login);
  await getButton(page, /^(Link account|Save and sync)$/).click();
}

export async function chooseStatementFile(page: Page, content: Buffer | string) {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose (a|another) file$/).click();
  const file = { name: "statement.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
