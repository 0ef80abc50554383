import { readFile } from "node:fs/promises";
import { addEntry } from "../support/ledger";
import { setSubscription } from "../support/premium";
import { expect, test } from "./support/fixtures";
import { chooseOption } from "./support/ledger";

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), "utf8"),
  };
}

test("the saved file starts with one byte order mark", async ({ page, user: _user }) => {
  await page.goto("/settings");
  await page.getByRole("button", { name: "Export data" }).click();

  const { text } = await downloadFile(page, "Export CSV");

  expect(text).toMatch(/^\uFEFF"Date",/);
});

test("the chosen month limits the file", async ({ page, user }) => {
  await addEntry(user, { date: "2026-12-24", description: "ケーキ" });
  await addEntry(user, { date: "2027-01-02", description: "福袋" });
  await page.goto("/settings/export");
  await chooseOption(page, "Period", "December 2026");

  const { name, text } = await downloadFile(page, "Export CSV");

  expect(name).toBe("tsuzuri-ledger-2026-12.csv");
  expect(text).toContain("ケーキ");
  expect(text).not.toContain("福袋");
});

test("the backup leads a free user to the Paywall", async ({ page, user: _user }) => {
  await page.goto("/settings/export");

  await page.getByRole("button", { name: "Unlock with Premium" }).click();

  await expect(page).toHaveURL(/\/paywall/);
});

test("a premium user's backup holds old history", async ({ page, backend, user }) => {
  await setSubscription(backend, user);
  await addEntry(user, { date: "2020-04-01" });
  await page.goto("/settings/export");

  const { text } = await downloadFile(page, "Download backup");

  expect(text).toContain("2020-04-01");
});
