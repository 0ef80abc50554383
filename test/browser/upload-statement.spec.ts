import { formatSignedYen, formatYen } from "@tsuzuri/shared";
import { readFileSync } from "node:fs";
import { createFileAccount } from "../support/accounts";
import {
  chooseInstitution,
  chooseStatementFile,
  getButton,
  getVisibleText,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getLedgerRows } from "./support/ledger";
import { expectToast } from "./support/toasts";

const SAMPLE_DIRECTORY = new URL(
  "../../backend/src/statements/tests/fixtures/mufg/",
  import.meta.url,
);
const sample = readFileSync(new URL("a.csv", SAMPLE_DIRECTORY));
const expected = JSON.parse(readFileSync(new URL("a.expected.json", SAMPLE_DIRECTORY), "utf8"));

test("uploading the MUFG sample gives exactly its rows and balance", async ({ page, user }) => {
  await page.goto("/accounts");
  await getButton(page, "Add account").click();
  await chooseInstitution(page, "みつびし", "三菱UFJ銀行");
  await page.getByRole("radio", { name: "Upload files" }).click();
  await getButton(page, "Add account and continue").click();

  await chooseStatementFile(page, sample);
  await getButton(page, "Done").click();

  await expect(page.getByTestId("account-row")).toContainText(formatYen(expected.balance));
  await page.getByTestId("account-row").click();
  await getButton(page, "See all").click();
  await expect(getLedgerRows(page)).toHaveCount(expected.rows.length);
  await expect(getLedgerRows(page)).toContainText(
    expected.rows.toReversed().map(({ amount }) => formatSignedYen(amount)),
  );
  const { items } = await user.api.listTransactions({ query: {} });
  expect(items.toReversed()).toMatchObject(
    expected.rows.map(({ date, amount, mentions }) => ({
      date,
      amount,
      description: expect.stringContaining(mentions),
    })),
  );
});

test.describe("a bank's file account", () => {
  test.beforeEach(async ({ page, user }) => {
    await page.goto(`/accounts/${(await createFileAccount(user)).id}/upload`);
  });

  test("an upload shows its dates and counts", async ({ page }) => {
    await chooseStatementFile(page, sample);

    await expect(page.getByTestId("upload-summary")).toContainText(
      /2 Nov 2026 – 28 Nov 2026\s*Added\s*7 transactions/,
    );
  });

  test("the same file again adds nothing", async ({ page }) => {
    await chooseStatementFile(page, sample);
    await expect(page.getByText("Statement uploaded")).toBeVisible();

    await chooseStatementFile(page, sample);

    await expect(page.getByText("Nothing new in this file")).toBeVisible();
  });

  test("rows older than the free history are reported as stored but hidden", async ({ page }) => {
    await chooseStatementFile(page, "日付,摘要,入出金額\n2025/03/04,ローソン,-100\n");

    await expect(page.getByText("Transactions before 7 Jan 2026 are saved")).toBeVisible();
  });

  test("an upload can be undone", async ({ page, user }) => {
    await chooseStatementFile(page, sample);

    await getButton(page, /^Undo the upload for/).click();
    await getButton(page, "Undo upload").click();

    await expectToast(page, "Upload undone");
    expect((await user.api.listTransactions({ query: {} })).items).toEqual([]);
  });

  test("an unreadable file names the line and the cause", async ({ page, allowConsoleError }) => {
    allowConsoleError(/status of 422/);

    await chooseStatementFile(page, "日付,摘要,入出金額\n2027/01/04,A,-100\n2027/01/32,B,-200\n");

    await expect(page.getByRole("alert")).toContainText("Line 3: The date can’t be read.");
  });
});

test("a card statement without a balance asks for it and stores it as debt", async ({
  page,
  user,
}) => {
  const account = await createFileAccount(user, "rakuten-card");
  await page.goto(`/accounts/${account.id}/upload`);
  await chooseStatementFile(page, "利用日,利用店名,利用金額\n2027/01/04,マクドナルド,680\n");
  await expect(page.getByText("This file has no balance")).toBeVisible();

  await getButton(page, "Enter the balance").click();
  await page.getByLabel("Amount owed today").fill("１２，３００");
  await getButton(page, "Save balance").click();

  await expect(getVisibleText(page, "−¥12,300")).toBeVisible();
  await expect(page.getByText("This file has no balance")).toBeHidden();
});
