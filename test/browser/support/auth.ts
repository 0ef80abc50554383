import { expect, type Page } from "@playwright/test";

interface Credentials {
  email: string;
  password: string;
}

export const CONSENT_LABELS = {
  terms: /Terms of Use/,
  privacy: /Privacy Policy/,
  bankSharing: /data sharing/,
};

async function fillCredentials(page: Page, { email, password }: Credentials) {
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
}

export async function submitSignUp(
  page: Page,
  credentials: Credentials,
  consentLabels = Object.values(CONSENT_LABELS),
) {
  await fillCredentials(page, credentials);
  for (const name of consentLabels) await page.getByRole("checkbox", { name }).click();
  await page.getByRole("button", { name: "Create account" }).click();
}

export async function submitSignIn(page: Page, credentials: Credentials) {
  await fillCredentials(page, credentials);
  await page.getByRole("button", { name: "Sign in" }).click();
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel("Verification code").fill(code);
  await page.getByRole("button", { name: "Confirm", exact: true }).click();
}

/** Starts on any tab. */
export async function openSignOutDialog(page: Page) {
  await page.getByRole("button", { name: "Settings", exact: true }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  return page.getByRole("dialog");
}

/** Starts on any tab, and ends on Welcome. */
export async function signOut(page: Page) {
  const dialog = await openSignOutDialog(page);
  await dialog.getByRole("button", { name: /sign out/i }).click();
  await expect(page.getByRole("button", { name: "Sign up" })).toBeVisible();
}

export async function expectHome(page: Page) {
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
}
