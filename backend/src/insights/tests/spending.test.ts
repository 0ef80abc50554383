import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow, getSpending, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { createPostedRow, MUFG_BANK } from "../../transactions/tests/fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const linkRows = (institutionId, transactions) =>
  linkAccount(backend, user, { institutionId, transactions });

test("a refund lowers its category and is not income", async () => {
  await linkRows("rakuten-card", [
    createPostedRow("2027-01-04", -10_000, "ユニクロ"),
    createPostedRow("2027-01-05", 4000, "ユニクロ"),
  ]);

  expect(await getSpending(user)).toMatchObject({
    total: 6000,
    income: 0,
    categories: [{ categoryId: "clothing_beauty", total: 6000 }],
  });
});

test.each([
  ["rakuten-card", { total: 600, income: 0 }],
  [MUFG_BANK, { total: 1000, income: 400 }],
  ["rakuten-points", { total: 0, income: 0 }],
  ["sbi-securities", { total: 0, income: 0 }],
])("uncategorised rows of −1,000 and +400 at %s give %j", async (institutionId, expected) => {
  await linkRows(institutionId, [
    createPostedRow("2027-01-04", -1000, "ヌヌヌ"),
    createPostedRow("2027-01-05", 400, "ネネネ"),
  ]);

  expect(await getSpending(user)).toMatchObject(expected);
});

test("points stay out of spending under any category", async () => {
  await linkRows("rakuten-points", [createPostedRow("2027-01-04", -1000, "ローソン")]);

  await editRow(user, await findRow(user, {}), { categoryId: "food" });

  expect(await getSpending(user)).toMatchObject({ total: 0 });
});

test("an excluded row is left out and says why", async () => {
  const row = await editRow(user, await addEntry(user), { excluded: true });

  expect(row.notCounted).toMatchObject({ reason: "excluded" });
  expect(await getSpending(user)).toMatchObject({ total: 0, categories: [] });
});

test("a card's file lists purchases as positive and credits as negative", async () => {
  const lines = [
    "利用日,利用店名・商品名,利用者,支払方法,利用金額",
    "2027/01/05,ユニクロ,本人,1回払い,-5200",
    "2027/01/04,ローソン,本人,1回払い,800",
  ];
  const card = await createFileAccount(user, "rakuten-card");

  await uploadStatement(user, card, Buffer.from(lines.join("\n")));

  expect((await listRows(user)).map((row) => row.amount)).toEqual([5200, -800]);
});

test("a sync from another time zone changes no date", async () => {
  const account = await linkRows(MUFG_BANK, [createPostedRow("2027-01-01", -500, "ローソン")]);
  vi.stubEnv("TZ", "Pacific/Honolulu");
  onTestFinished(() => void vi.unstubAllEnvs());

  await account.syncAgain();

  expect(await listRows(user)).toMatchObject([{ date: "2027-01-01" }]);
});

test("a purchase just after midnight in Tokyo is in the new month's spending", async () => {
  const syncTime = new Date("2027-03-01T00:57:00+09:00");
  await backend.advanceClock((syncTime.getTime() - backend.clock.now().getTime()) / 1000);

  await linkRows(MUFG_BANK, [createPostedRow("2027-03-01", -500, "ローソン")]);

  expect(await user.api.getSpending({ query: {} })).toMatchObject({ month: "2027-03", total: 500 });
});
