import { deleteAllOffers } from "@tsuzuri/dev-backend/demo/offers";
import { publishOffer } from "../support/offers";
import { expect, test } from "./support/fixtures";

// Offers belong to no user, so they would otherwise be visible to the next test.
test.afterEach(({ backend }) => deleteAllOffers(backend));

test("Home has no offers section without offers", async ({ page, user: _user }) => {
  await page.goto("/offers");
  await expect(page.getByText("No offers right now")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  await expect(page.getByRole("heading", { name: "Offers from" })).toBeHidden();
});

test("a carousel card opens the offer", async ({ page, backend, user: _user }) => {
  await publishOffer(backend, "deposit");
  await publishOffer(backend, "loan");
  await page.goto("/");

  await page.getByRole("button", { name: "Title of loan" }).click();

  await expect(page.getByText("Body of loan")).toBeVisible();
});

test("the list shows an offer's last day", async ({ page, backend, user: _user }) => {
  await publishOffer(backend, "loan", { endsAt: "2027-02-01T00:00:00+09:00" });
  await page.goto("/");

  await page.getByRole("button", { name: "All offers" }).click();

  await expect(page).toHaveURL("/offers");
  await expect(page.getByRole("button", { name: "Title of loan" })).toContainText(
    "Until 31 Jan 2027",
  );
});

test("the English app shows an offer's English text", async ({ page, backend, user: _user }) => {
  await publishOffer(backend, "loan", { english: { title: "Car loan", body: "Low rates" } });

  await page.goto("/offers/loan");

  await expect(page.getByRole("heading", { name: "Car loan" })).toBeVisible();
});

test("an offer's link opens in the browser", async ({ page, backend, user: _user }) => {
  await publishOffer(backend, "loan", { linkUrl: "https://bank.example/loan" });
  await page.goto("/offers/loan");
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });

  await page.getByRole("button", { name: "Open the bank’s website" }).click();

  expect(await page.evaluate(() => window.openedUrl)).toBe("https://bank.example/loan");
});

test("an expired offer says that it is unavailable", async ({ page, backend, user: _user }) => {
  await publishOffer(backend, "loan", { endsAt: "2027-01-02T00:00:00+09:00" });

  await page.goto("/offers/loan");

  await expect(page.getByText("This offer is no longer available")).toBeVisible();
});

test("withdrawing consent removes targeted offers from Home", async ({ page, backend, user }) => {
  await user.api.updateMe({ body: { ageBand: "30s" } });
  await publishOffer(backend, "deposit");
  await publishOffer(backend, "loan", { targetTags: ["age:30s"] });
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Title of" })).toHaveCount(2);

  for (const name of [
    "Settings",
    "Data sharing",
    "Withdraw consent",
    "Stop sharing",
    "Back",
    "Back",
  ]) {
    await page.getByRole("button", { name: new RegExp(`^${name}`) }).click();
  }

  await expect(page.getByRole("button", { name: "Title of" })).toHaveText([/deposit/]);
});
