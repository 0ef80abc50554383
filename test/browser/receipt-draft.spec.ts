import { listRows } from "../support/ledger";
import { getSaveButton, openEmptyLedger, saveEntry } from "./support/entry";
import { expect, test } from "./support/fixtures";
import { chooseOption, getLedgerRows } from "./support/ledger";
import { getDraftField, openDraft, openReceiptCapture } from "./support/receipts";

const REFUND_SAMPLE = "Refund slip";
const TAXI_SAMPLE = "Taxi, issuer at the bottom";
const TORN_SAMPLE = "Torn before the total";

async function openDeniedCamera(page) {
  await openEmptyLedger(page);
  await page.evaluate(() => localStorage.setItem("tsuzuri.dev.isCameraDenied", "true"));
  await openReceiptCapture(page);
  await expect(page.getByText("Camera access is off")).toBeVisible();
}

test("a clear receipt has no field to check", async ({ page, user: _user }) => {
  await openDraft(page);

  await expect(getDraftField(page, "Shop")).toHaveValue("スーパーこもれび");
  await expect(page.getByText("Please check")).toHaveCount(0);
});

test("a faded receipt highlights its total, shop and date", async ({ page, user: _user }) => {
  await openDraft(page, "Faded, needs review");

  await expect(page.getByText("This receipt was hard to read")).toBeVisible();
  await expect(page.getByText("Please check")).toHaveCount(3);
});

test("a receipt without a total cannot be saved", async ({ page, user: _user }) => {
  await openDraft(page, TORN_SAMPLE);
  await getSaveButton(page).click();

  await expect(getDraftField(page, "Total")).toBeFocused();
  await expect(page.getByText("Please fill this in")).toBeVisible();
});

test("a missing total can be typed in full-width digits", async ({ page, user: _user }) => {
  await openDraft(page, TORN_SAMPLE);
  await getDraftField(page, "Total").fill("１，０５６円");
  await saveEntry(page);

  await expect(getLedgerRows(page)).toHaveText([/スーパーななくさ.*−¥1,056/]);
});

test("the printed date and the suggested category are saved", async ({ page, user }) => {
  await openDraft(page, TAXI_SAMPLE);
  await expect(page.getByRole("button", { name: "Category: Transport" })).toBeVisible();
  await saveEntry(page);

  await expect
    .poll(() => listRows(user))
    .toMatchObject([{ date: "2027-01-05", categoryId: "transport" }]);
});

test("a refund slip is saved as an inflow in the shop's category", async ({ page, user }) => {
  await openDraft(page, REFUND_SAMPLE);
  await expect(page.getByRole("button", { name: "Category: Daily goods" })).toBeVisible();
  await saveEntry(page);

  await expect
    .poll(() => listRows(user))
    .toMatchObject([{ amount: 2980, categoryId: "daily_goods" }]);
});

test("turning the refund switch off saves an outflow", async ({ page, user }) => {
  await openDraft(page, REFUND_SAMPLE);
  await page.getByRole("switch", { name: "Save as a refund" }).uncheck();
  await saveEntry(page);

  await expect.poll(() => listRows(user)).toMatchObject([{ amount: -2980 }]);
});

test("a chosen category replaces the suggestion", async ({ page, user }) => {
  await openDraft(page, TAXI_SAMPLE);
  await chooseOption(page, "Category", "Social");
  await saveEntry(page);

  await expect.poll(() => listRows(user)).toMatchObject([{ categoryId: "social" }]);
});

test("edited lines are saved, and a blank one is dropped", async ({ page, user: _user }) => {
  await openDraft(page, TAXI_SAMPLE);
  await page.getByRole("button", { name: "Remove item 2" }).click();
  await getDraftField(page, "Item 1 price").fill("2700");
  await page.getByRole("button", { name: "Add item" }).click();
  await saveEntry(page);
  await getLedgerRows(page).click();

  await expect(page.getByTestId("saved-receipt")).toContainText("運賃¥2,700Total¥2,700");
});

test("a line without a price shows its error", async ({ page, user: _user }) => {
  await openDraft(page);
  await getDraftField(page, "Item 1 price").fill("");
  await getSaveButton(page).click();

  await expect(page.getByText("a price in whole yen")).toBeVisible();
});

test("retaking asks before it discards edits", async ({ page, user: _user }) => {
  await openDraft(page);
  await getDraftField(page, "Shop").fill("八百屋");
  await page.getByRole("button", { name: "Retake" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Retake" }).click();

  await expect(page.getByRole("button", { name: "Take photo" })).toBeVisible();
});

test("leaving a draft asks first", async ({ page, user: _user }) => {
  await openDraft(page);
  await expect(getDraftField(page, "Total")).toBeVisible();
  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect(page.getByRole("dialog")).toContainText("Discard");
});

test("a denied camera offers the photo library", async ({ page, user: _user }) => {
  await openDeniedCamera(page);
  await page.getByRole("button", { name: "Choose from photos" }).click();
  await page.getByRole("button", { name: "Chemist, paid partly in points" }).click();

  await expect(getDraftField(page, "Total")).toHaveValue("1,262");
});

test("the camera starts once it is allowed in the system settings", async ({
  page,
  user: _user,
}) => {
  await openDeniedCamera(page);
  await page.getByRole("button", { name: "Allow the camera in Settings" }).click();

  await expect(page.getByRole("button", { name: "Take photo" })).toBeVisible();
});
