import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { editRow, findRow, getSpending } from "@test/ledger";
import { signUpUser } from "@test/users";
import { shiftDate } from "@tsuzuri/shared";
import { beforeEach, expect, test } from "vitest";
import { createPostedRow, MIZUHO_BANK, MUFG_BANK } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const linkRows = (institutionId, transactions) =>
  linkAccount(backend, user, { institutionId, transactions });

const ISSUER = "ﾗｸﾃﾝｶ-ﾄﾞｻ-ﾋﾞｽ";
const BILL = createPostedRow("2026-12-27", -42_000, ISSUER, "bill");
const SPOUSE_BILL = createPostedRow("2026-12-27", -18_000, ISSUER, "spouse");
const PURCHASES = [
  createPostedRow("2026-11-10", -30_000, "ユニクロ"),
  createPostedRow("2026-11-20", -12_000, "イオン"),
];

const linkCard = (transactions = PURCHASES) => linkRows("rakuten-card", transactions);
const findBill = () => findRow(user, { externalId: "bill" });
const getDecemberTotal = async () => (await getSpending(user, "2026-12")).total;

test("a bill counts while its card is not linked", async () => {
  await linkRows(MUFG_BANK, [BILL]);

  expect((await getSpending(user, "2026-12")).categories).toEqual([
    { categoryId: "card_payment", total: 42_000 },
  ]);
});

test("a card that is linked after the bank covers its bill", async () => {
  await linkRows(MUFG_BANK, [BILL]);

  await linkCard();

  expect(await findBill()).toMatchObject({
    categoryId: "own_transfer",
    notCounted: { reason: "card_bill", counterpartAccountName: "楽天カード" },
  });
});

test("a card that is linked before the bank covers its bill", async () => {
  await linkCard();

  await linkRows(MUFG_BANK, [BILL]);

  expect(await getSpending(user, "2026-11")).toMatchObject({ total: 42_000 });
  expect(await getDecemberTotal()).toBe(0);
});

test("a bill counts again when its card is unlinked", async () => {
  const card = await linkCard();
  await linkRows(MUFG_BANK, [BILL]);

  await user.api.deleteAccount({ params: card.params });

  expect(await getDecemberTotal()).toBe(42_000);
});

test.each([
  [24, "card_payment"],
  [25, "own_transfer"],
  [60, "own_transfer"],
  [61, "card_payment"],
])("a purchase %i days before a bill makes it %s", async (dayCount, categoryId) => {
  await linkRows(MUFG_BANK, [BILL]);

  await linkCard([createPostedRow(shiftDate(BILL.date, -dayCount), -42_000, "ユニクロ")]);

  expect(await findBill()).toMatchObject({ categoryId });
});

test("another issuer's card covers nothing", async () => {
  await linkRows("jcb-card", PURCHASES);

  await linkRows(MUFG_BANK, [BILL]);

  expect(await getDecemberTotal()).toBe(42_000);
});

test("a nearer bill takes the cover from a spouse's bill that arrived first", async () => {
  await linkCard();
  await linkRows(MIZUHO_BANK, [SPOUSE_BILL]);

  await linkRows(MUFG_BANK, [{ ...BILL, amount: -41_000 }]);

  expect(await getDecemberTotal()).toBe(18_000);
});

test("two cards of one issuer cover two bills", async () => {
  await linkCard();
  await linkCard([createPostedRow("2026-11-15", -18_000, "ニトリ")]);

  await linkRows(MUFG_BANK, [BILL, SPOUSE_BILL]);

  expect(await getDecemberTotal()).toBe(0);
});

test("a bill that equals a billing cycle is covered, whatever the next cycle holds", async () => {
  await linkCard([...PURCHASES, createPostedRow("2026-12-01", -30_000, "ニトリ")]);

  await linkRows(MUFG_BANK, [BILL, { ...SPOUSE_BILL, amount: -70_000 }]);

  expect(await findBill()).toMatchObject({ categoryId: "own_transfer" });
});

test("a repayment on the card is not a refund, and covers only its own bill", async () => {
  await linkCard([...PURCHASES, createPostedRow("2026-12-27", 42_000, "お支払い")]);

  await linkRows(MUFG_BANK, [BILL, SPOUSE_BILL]);

  expect(await getSpending(user, "2026-12")).toMatchObject({ total: 18_000, income: 0 });
});

test("February's bill is covered when it is collected on 1 March", async () => {
  await linkCard([
    createPostedRow("2026-01-15", -10_000, "ユニクロ"),
    createPostedRow("2026-02-15", -20_000, "ユニクロ"),
  ]);

  await linkRows(MUFG_BANK, [
    createPostedRow("2026-03-01", -10_000, ISSUER),
    createPostedRow("2026-03-27", -20_000, ISSUER),
  ]);

  expect(await getSpending(user, "2026-03")).toMatchObject({ total: 0 });
});

test("a bill that the user counts stays counted, and no other is covered instead", async () => {
  const card = await linkCard();
  await linkRows(MUFG_BANK, [BILL, SPOUSE_BILL]);
  await editRow(user, await findBill(), { categoryId: "card_payment" });

  const latePurchase = createPostedRow("2026-11-25", -500, "ローソン");
  await card.syncAgain({ transactions: [...PURCHASES, latePurchase] });

  expect(await getDecemberTotal()).toBe(60_000);
});
