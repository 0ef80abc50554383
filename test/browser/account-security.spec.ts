import {
  confirmEmail,
  createApiClient,
  createTestEmail,
  readLatestCode,
  signUpUser,
} from "../support/users";
import { expectHome, submitCode } from "./support/auth";
import { expect, test } from "./support/fixtures";

const NEW_PASSWORD = "persimmon-harbour-77";

async function openSetting(page, name) {
  await page.goto("/settings");
  await page.getByRole("button", { name }).click();
}

async function signInOnDevice(backend, { email, password }, deviceName) {
  const { token } = await createApiClient(backend).signIn({
    body: { email, password, deviceName },
  });
  return createApiClient(backend, token);
}

async function submitPasswordChange(page, currentPassword) {
  await openSetting(page, "Change password");
  await page.getByLabel("Current password").fill(currentPassword);
  await page.getByLabel("New password").fill(NEW_PASSWORD);
  await page.getByRole("button", { name: "Save" }).click();
}

async function requestPasswordReset(page, email) {
  await page.goto("/sign-in");
  await page.getByRole("button", { name: "Forgot your password?" }).click();
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText(`If ${email} is a confirmed address`)).toBeVisible();
}

async function submitDeletion(page, password) {
  await openSetting(page, "Delete account");
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Delete permanently" }).click();
}

test("Home prompts until the address is confirmed", async ({ page, backend, user }) => {
  const prompt = page.getByRole("button", { name: "Confirm your email address" });
  await page.goto("/");
  await prompt.click();

  await submitCode(page, await readLatestCode(backend, user.email));

  await expectHome(page);
  await expect(prompt).toBeHidden();
  expect(await user.api.getMe()).toMatchObject({ emailConfirmed: true });
});

test("the address changes with the code that is mailed to the new one", async ({
  page,
  backend,
  user,
}) => {
  const newEmail = createTestEmail();
  await confirmEmail(backend, user);
  await openSetting(page, user.email);
  await page.getByLabel("New email address").fill(newEmail);
  await page.getByLabel("Password", { exact: true }).fill(user.password);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Verification code")).toBeVisible();

  await submitCode(page, await readLatestCode(backend, newEmail));

  await expect(page.getByRole("button", { name: newEmail })).toBeVisible();
});

test("changing the password ends the other sessions", async ({ page, backend, user }) => {
  const tabletApi = await signInOnDevice(backend, user, "Tablet");

  await submitPasswordChange(page, user.password);

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await expect(tabletApi.getMe()).rejects.toMatchObject({ status: 401 });
});

test("a wrong current password is shown under its field", async ({
  page,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 403/);

  await submitPasswordChange(page, `${user.password}x`);

  await expect(page.getByRole("alert")).toHaveText("That password is incorrect.");
});

test("a forgotten password is reset with a mailed code", async ({ page, backend }) => {
  const signedOutUser = await signUpUser(backend);
  await confirmEmail(backend, signedOutUser);
  await requestPasswordReset(page, signedOutUser.email);

  await page
    .getByLabel("Verification code")
    .fill(await readLatestCode(backend, signedOutUser.email));
  await page.getByLabel("New password", { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole("button", { name: "Set new password" }).click();

  await expectHome(page);
});

test("a reset for an unregistered address reaches the same step", async ({ page }) => {
  await requestPasswordReset(page, createTestEmail());

  await expect(page.getByLabel("Verification code")).toBeVisible();
});

test("one other device can be signed out", async ({ page, backend, user }) => {
  const tabletApi = await signInOnDevice(backend, user, "Tablet");
  await signInOnDevice(backend, user, "Old phone");
  await openSetting(page, "Signed-in devices");

  await page.getByRole("button", { name: "Sign out Tablet" }).click();

  await expect(page.getByTestId("device-row")).toHaveCount(2);
  await expect(tabletApi.getMe()).rejects.toMatchObject({ status: 401 });
});

test("all other devices can be signed out", async ({ page, backend, user }) => {
  await signInOnDevice(backend, user, "Tablet");
  await signInOnDevice(backend, user, "Old phone");
  await openSetting(page, "Signed-in devices");

  await page.getByRole("button", { name: "Sign out all other devices" }).click();

  await expect(page.getByTestId("device-row")).toHaveText([/This device/]);
});

test("Delete account warns that store billing continues", async ({ page, user: _user }) => {
  await openSetting(page, "Delete account");

  await expect(page.getByText("Store billing continues")).toBeVisible();
});

test("deleting the account ends its session and returns to Welcome", async ({
  page,
  backend,
  user,
}) => {
  await submitDeletion(page, user.password);

  await expect(page.getByRole("button", { name: "Sign up" })).toBeVisible();
  await expect(signInOnDevice(backend, user, "Phone")).rejects.toMatchObject({
    code: "invalid_credentials",
  });
});

test("a wrong password deletes nothing", async ({ page, user, allowConsoleError }) => {
  allowConsoleError(/status of 403/);

  await submitDeletion(page, `${user.password}x`);

  await expect(page.getByRole("alert")).toHaveText("That password is incorrect.");
  expect(await user.api.getMe()).toMatchObject({ id: user.id });
});
