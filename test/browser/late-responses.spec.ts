import { getButton } from "./support/accounts";
import { expect, test } from "./support/fixtures";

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
