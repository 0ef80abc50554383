import { createApiClient, createTestEmail, TEST_PASSWORD } from "../../support/users";
import { CONSENT_LABELS, expectHome, submitSignUp } from "../support/auth";
import { expect, test } from "../support/fixtures";

const { terms, privacy, bankSharing } = CONSENT_LABELS;

test.describe("Sign-up consents", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await page.getByRole("button", { name: "Sign up" }).click();
  });

  test("sign-up without the bank-sharing consent is blocked with a message", async ({
    page,
    backend,
  }) => {
    const credentials = { email: createTestEmail(), password: TEST_PASSWORD };

    await submitSignUp(page, credentials, [terms, privacy]);

    await expect(page.getByText("Consent to data sharing with the bank is required")).toBeVisible();
    await expect(createApiClient(backend).signIn({ body: credentials })).rejects.toMatchObject({
      code: "invalid_credentials",
    });
  });

  test("a blocked sign-up completes once the missing consent is given", async ({ page }) => {
    await submitSignUp(page, { email: createTestEmail(), password: TEST_PASSWORD }, [
      terms,
      privacy,
    ]);
    await expect(page.getByText("All three consents are required")).toBeVisible();

    await page.getByRole("checkbox", { name: bankSharing }).click();
    await page.getByRole("button", { name: "Create account" }).click();

    await expectHome(page);
  });
});
