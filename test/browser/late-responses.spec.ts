import { getButton } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { expectToast } from "./support/toasts";

/** Delays each POST to `url` until the returned function is called. */
async function pausePosts(page, url) {
  let resumePosts;
  const resumption = new Promise((resolve) => (resumePosts = resolve));
  await page.route(url, async (route) => {
    if (route.request().method() === "POST") await resumption;
    await route.continue();
  });
  return resumePosts;
}

test("an account that is added after the user left opens no screen", async ({
  page,
  backend,
  user: _user,
}) => {
  const resumePosts = await pausePosts(page, `${backend.apiUrl}/accounts`);
  await page.goto("/accounts/new/rakuten-card");
  await page.getByRole("radio", { name: "Upload files" }).click();
  await getButton(page, "Add account and continue").click();
  await getButton(page, "Back").click();

  resumePosts();

  await expect(getButton(page, /^Total assets/)).toBeVisible();
  await expect(page).toHaveURL(({ pathname }) => pathname === "/");
});

test("feedback that is confirmed after the user left closes no screen", async ({
  page,
  backend,
  user: _user,
}) => {
  const resumePosts = await pausePosts(page, `${backend.apiUrl}/feedback`);
  await page.goto("/settings");
  await getButton(page, "Send feedback").click();
  await page.getByRole("textbox", { name: "Message" }).fill("Please add tags");
  await getButton(page, "Send").click();
  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();

  resumePosts();

  await expectToast(page, "Sent. Thank you.");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
