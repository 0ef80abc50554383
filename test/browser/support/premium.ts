import { expect, type Page } from "@playwright/test";
import { createFileAccount } from "../../support/accounts";
import type { TestUser } from "../../support/users";

export async function expectPaywall(page: Page, featuredBenefitTitle: string): Promise<void> {
  await expect(page.getByRole("heading", { name: "Tsuzuri Premium" })).toBeVisible();
  await expect(page.getByRole("heading", { name: featuredBenefitTitle })).toBeVisible();
}

export async function createFileAccounts(user: TestUser, accountCount: number): Promise<void> {
  await Promise.all(Array.from({ length: accountCount }, () => createFileAccount(user)));
}
