import { readMail } from "../support/users";
import { expect, test } from "./support/fixtures";
import { expectToast } from "./support/toasts";

async function openPopup(page, buttonName) {
  const popupEvent = page.context().waitForEvent("page");
  await page.getByRole("button", { name: buttonName }).click();
  return popupEvent;
}

test("a bug report reaches support", async ({ page, backend, user }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Send feedback" }).click();
  await page.getByRole("radio", { name: "Bug" }).click();
  await page.getByRole("textbox", { name: "Message" }).fill("The chart is blank");

  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expectToast(page, "Sent. Thank you.");
  const inbox = await readMail(backend, backend.endpoints.supportEmail);
  expect(inbox.filter(({ text }) => text.includes(user.id))).toMatchObject([
    {
      subject: expect.stringContaining("Bug"),
      text: expect.stringContaining("The chart is blank"),
    },
  ]);
});

test("an empty message shows an error at the field", async ({ page, user: _user }) => {
  await page.goto("/settings/feedback");

  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expect(page.getByRole("alert")).toHaveText("Please fill this in");
});

test("a failed submission keeps the text", async ({ page, user: _user, allowConsoleError }) => {
  allowConsoleError(/net::ERR_FAILED/);
  await page.goto("/settings/feedback");
  await page.getByRole("textbox", { name: "Message" }).fill("Please add tags");
  await page.route("**/feedback", (route) => route.abort());

  await page.getByRole("button", { name: "Send", exact: true }).click();

  await expect(page.getByRole("alert")).toContainText("Can’t reach the server");
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue("Please add tags");
});

for (const title of ["FAQ", "Terms of use", "Privacy policy"]) {
  test(`Settings opens the page "${title}"`, async ({ page, user: _user }) => {
    await page.goto("/settings");

    const popup = await openPopup(page, title);

    await expect(popup.getByRole("heading", { level: 1 })).toHaveText(title);
  });
}

test("the terms can be read before signing up", async ({ page }) => {
  await page.goto("/sign-up");

  const popup = await openPopup(page, "Terms of use");

  await expect(popup.getByRole("heading", { level: 1 })).toHaveText("Terms of use");
});
