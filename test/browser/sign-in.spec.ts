import { confirmEmail, readLatestCode, signUpUser } from "../support/users";
import { expectHome, signOut, submitCode, submitSignIn } from "./support/auth";
import { expect, test } from "./support/fixtures";

async function expectSessionRevoked(user) {
  await expect(() => expect(user.api.getMe()).rejects.toMatchObject({ status: 401 })).toPass();
}

test("an unconfirmed address signs in with the password alone", async ({ page, backend }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Sign in" }).click();

  await submitSignIn(page, await signUpUser(backend));

  await expectHome(page);
});

test("the session survives a restart", async ({ page, backend }) => {
  await page.goto("/sign-in");
  await submitSignIn(page, await signUpUser(backend));
  await expectHome(page);

  await page.reload();

  await expectHome(page);
});

test("a wrong password shows a message", async ({ page, backend, allowConsoleError }) => {
  allowConsoleError(/status of 401/);
  const { email } = await signUpUser(backend);
  await page.goto("/sign-in");

  await submitSignIn(page, { email, password: "not-the-password" });

  await expect(page.getByRole("alert")).toContainText("address or password is incorrect");
});

test.describe("with a confirmed address", () => {
  let email;

  test.beforeEach(async ({ page, backend }) => {
    const confirmedUser = await signUpUser(backend);
    await confirmEmail(backend, confirmedUser);
    email = confirmedUser.email;
    await page.goto("/sign-in");
    await submitSignIn(page, confirmedUser);
    await expect(page.getByLabel("Verification code")).toBeVisible();
  });

  test("the mailed code completes the sign-in", async ({ page, backend }) => {
    await submitCode(page, await readLatestCode(backend, email));

    await expectHome(page);
  });

  test("a resent code replaces the first one", async ({ page, backend, allowConsoleError }) => {
    allowConsoleError(/status of 400/);
    const firstCode = await readLatestCode(backend, email);
    await page.getByRole("button", { name: "Send a new code" }).click();
    await expect(page.getByText("A new code is on its way")).toBeVisible();

    await submitCode(page, firstCode);
    await expect(page.getByRole("alert")).toContainText("wrong or has expired");
    await submitCode(page, await readLatestCode(backend, email));

    await expectHome(page);
  });
});

test("a 401 returns to sign-in", async ({ page, user, allowConsoleError }) => {
  allowConsoleError(/status of 401/);
  await user.api.signOut();

  await page.goto("/");

  await expect(page.getByText("You’ve been signed out")).toBeVisible();
});

test("a protected address leads to Welcome when signed out", async ({ page }) => {
  await page.goto("/settings");

  await expect(page.getByRole("button", { name: "Sign up" })).toBeVisible();
});

test("signing out revokes the session", async ({ page, user }) => {
  await page.goto("/");

  await signOut(page);

  await expectSessionRevoked(user);
});

test("a sign-out without the server is revoked at the next launch", async ({
  page,
  user,
  allowConsoleError,
}) => {
  allowConsoleError(/net::ERR_FAILED/);
  await page.route("**/auth/logout", (route) => route.abort(), { times: 1 });
  await page.goto("/");
  await Promise.all([page.waitForEvent("requestfailed"), signOut(page)]);

  await page.reload();

  await expectSessionRevoked(user);
});

test("signing out removes the user's data from the device", async ({ page, user }) => {
  const readAppStorage = () =>
    page.evaluate(() =>
      JSON.stringify(Object.entries(localStorage).filter(([key]) => key.startsWith("tsuzuri."))),
    );
  await page.goto("/");
  await expect.poll(readAppStorage).toContain("listAccounts");

  await signOut(page);

  expect(await readAppStorage()).not.toMatch(new RegExp(`listAccounts|${user.id}`));
});
