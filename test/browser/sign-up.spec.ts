import { createApiClient, createTestEmail, signUpUser, TEST_PASSWORD } from "../support/users";
import { expectHome, submitSignUp } from "./support/auth";
import { expect, test } from "./support/fixtures";

test("Welcome names the operator and says that general-service accounts cannot be merged", async ({
  page,
  backend,
}) => {
  const { operatorName, partnerBankName } = await createApiClient(backend).getServiceInfo();

  await page.goto("/");

  await expect(page.getByText(`run by ${operatorName}, not by ${partnerBankName}`)).toBeVisible();
  await expect(page.getByText("cannot be viewed, migrated or merged")).toBeVisible();
});

test("each invalid field shows its own message", async ({ page }) => {
  await page.goto("/sign-up");

  await submitSignUp(page, { email: "hanako@", password: "short" });

  await expect(page.getByRole("alert")).toHaveText([
    "Enter an address like name@example.com",
    "Use 8 to 128 characters",
  ]);
});

test("an address typed with a full-width at sign and spaces is accepted", async ({ page }) => {
  await page.goto("/sign-up");

  await submitSignUp(page, {
    email: ` ${createTestEmail().replace("@", "＠")} `,
    password: TEST_PASSWORD,
  });

  await expectHome(page);
});

test("a common password is refused and the input is kept", async ({ page, allowConsoleError }) => {
  allowConsoleError(/status of 400/);
  const email = createTestEmail();
  await page.goto("/sign-up");

  await submitSignUp(page, { email, password: "password123" });

  await expect(page.getByRole("alert")).toContainText("too easy to guess");
  await expect(page.getByLabel("Email address")).toHaveValue(email);
});

test("a registered address is refused", async ({ page, backend, allowConsoleError }) => {
  allowConsoleError(/status of 409/);
  const existingUser = await signUpUser(backend);
  await page.goto("/sign-up");

  await submitSignUp(page, existingUser);

  await expect(page.getByRole("alert")).toHaveText("This address is already registered.");
});

test.describe("on a Japanese device", () => {
  test.use({ locale: "ja-JP" });

  test("the app starts in Japanese", async ({ page }) => {
    await page.goto("/");

    await expect(page.getByRole("button", { name: "新規登録" })).toBeVisible();
  });
});
