import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow, getSpending } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPostedRow, MIZUHO_BANK, SMBC_BANK } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const linkRows = (institutionId, transactions) =>
  linkAccount(backend, user, { institutionId, transactions });

describe("a top-up", () => {
  const TOP_UP = createPostedRow("2027-01-04", -3000, "モバイルSuica チャージ");
  const CREDIT = createPostedRow("2027-01-04", 3000, "チャージ");
  const PURCHASE = createPostedRow("2027-01-05", -500, "ローソン");

  test("is left out once the wallet shows the credit", async () => {
    await linkRows("rakuten-card", [TOP_UP]);

    await linkRows("suica", [CREDIT, PURCHASE]);

    expect(await getSpending(user)).toMatchObject({ total: 500, income: 0 });
  });

  test("counts while the wallet does not show the credit", async () => {
    await linkRows("rakuten-card", [TOP_UP]);

    await linkRows("suica", [PURCHASE]);

    expect(await getSpending(user)).toMatchObject({ total: 3500 });
  });

  test("is not covered by another brand's wallet", async () => {
    await linkRows("rakuten-card", [TOP_UP]);

    await linkRows("paypay", [CREDIT]);

    expect(await getSpending(user)).toMatchObject({ total: 3000 });
  });

  test("needs a credit of its own", async () => {
    await linkRows("suica", [CREDIT]);

    await linkRows("rakuten-card", [TOP_UP, TOP_UP]);

    expect(await getSpending(user)).toMatchObject({ total: 3000 });
  });

  test("counts again when its pending credit is cancelled", async () => {
    const wallet = await linkRows("suica", [{ ...CREDIT, pending: true }]);
    await linkRows("rakuten-card", [TOP_UP]);

    await wallet.syncAgain({ transactions: [] });

    expect(await getSpending(user)).toMatchObject({ total: 3000 });
  });
});

describe("a purchase in two accounts", () => {
  async function linkCopies(shopSide, shopText, fundingSide, fundingText, amount = -1100) {
    const account = await linkRows(shopSide, [createPostedRow("2027-01-04", amount, shopText)]);
    await linkRows(fundingSide, [createPostedRow("2027-01-05", amount, fundingText)]);
    return account;
  }
  const WALLET_AND_CARD = [
    "paypay",
    "ダイソー 渋谷店",
    "rakuten-card",
    "ペイペイ＊ダイソー",
  ] as const;

  test.each([
    WALLET_AND_CARD,
    ["paypay", "ダイソー", "rakuten-card", "PAYPAY"],
    ["smbc-debit", "ダイソー", SMBC_BANK, "V123456"],
    ["smbc-debit", "ダイソー", SMBC_BANK, "デビット ﾀﾞｲｿ-"],
    ["docomo", "ご利用料金", "rakuten-card", "ドコモご利用料金"],
  ])("counts once in %s (%s) and %s (%s)", async (...copies) => {
    const account = await linkCopies(...copies);

    expect(await findRow(user, { notCounted: null })).toMatchObject({ accountId: account.id });
  });

  test.each([
    ["jcb-card", "ダイソー", "rakuten-card", "ダイソー"],
    ["paypay", "ダイソー", "rakuten-card", "ローソン"],
    ["paypay", "ユニクロ", "rakuten-card", "ペイペイ＊ダイソー"],
    ["smbc-debit", "ダイソー", SMBC_BANK, "振込 スズキ イチロウ"],
  ])("is two purchases in %s (%s) and %s (%s)", async (...copies) => {
    await linkCopies(...copies);

    expect(await getSpending(user)).toMatchObject({ total: 2200 });
  });

  test("is refunded once", async () => {
    await linkCopies(...WALLET_AND_CARD, 1100);

    expect(await getSpending(user)).toMatchObject({ total: -1100, income: 0 });
  });

  test("counts on the card when the wallet is unlinked", async () => {
    const wallet = await linkCopies(...WALLET_AND_CARD);

    await user.api.deleteAccount({ params: wallet.params });

    expect(await getSpending(user)).toMatchObject({ total: 1100 });
  });

  test("counts in the copy that the user has categorised", async () => {
    await linkRows("rakuten-card", [createPostedRow("2027-01-04", -1100, "ペイペイ＊ダイソー")]);
    await editRow(user, await findRow(user, {}), { categoryId: "hobby" });

    await linkRows("paypay", [createPostedRow("2027-01-04", -1100, "ダイソー")]);

    expect((await getSpending(user)).categories).toEqual([{ categoryId: "hobby", total: 1100 }]);
  });

  test("counts once through a wallet, a debit card and a bank", async () => {
    await linkCopies("paypay", "ダイソー", "smbc-debit", "ペイペイ＊ダイソー");

    await linkRows(SMBC_BANK, [createPostedRow("2027-01-05", -1100, "V123456")]);

    expect(await getSpending(user)).toMatchObject({ total: 1100 });
  });
});

describe("an uncategorised bank row with the date and amount of a debit card's purchase", () => {
  async function linkCardAndBank(bankId, description = "ｶ)ﾏﾙﾔﾏｼﾖｳｼﾞ") {
    await linkRows("smbc-debit", [createPostedRow("2027-01-04", -1100, "ダイソー")]);
    await linkRows(bankId, [createPostedRow("2027-01-04", -1100, description, "bank-row")]);
  }

  test("is a duplicate at the card's issuing bank", async () => {
    await linkCardAndBank(SMBC_BANK);

    expect(await getSpending(user)).toMatchObject({ total: 1100 });
  });

  test("is a duplicate at another bank when it has debit-card wording", async () => {
    await linkCardAndBank(MIZUHO_BANK, "デビット 123456");

    expect(await getSpending(user)).toMatchObject({ total: 1100 });
  });

  test("stays counted at another bank", async () => {
    await linkCardAndBank(MIZUHO_BANK);

    expect(await getSpending(user)).toMatchObject({ total: 2200 });
  });

  test("is suggested as a duplicate at another bank", async () => {
    await linkCardAndBank(MIZUHO_BANK);

    expect((await user.api.listSuggestedPairs()).items).toMatchObject([
      { kind: "duplicate", transaction: { externalId: "bank-row" } },
    ]);
  });
});

describe("a carrier's bill that the carrier itemises", () => {
  const BILL = createPostedRow("2027-01-06", -7800, "ドコモご利用料金", "bill");
  const CHARGES = [
    createPostedRow("2027-01-01", -8000, "基本使用料"),
    createPostedRow("2027-01-04", -900, "通話料"),
    createPostedRow("2027-01-04", 1100, "ドコモ光セット割"),
  ];
  const linkCard = (bills = [BILL]) => linkRows("rakuten-card", bills);
  const linkCarrier = () => linkRows("docomo", CHARGES);

  test.each([
    ["card", linkCard, linkCarrier],
    ["carrier", linkCarrier, linkCard],
  ])("counts once when the %s is linked first", async (_name, linkFirst, linkSecond) => {
    await linkFirst();

    await linkSecond();

    expect(await getSpending(user)).toMatchObject({ total: 7800 });
  });

  test.each([
    ["another amount", { amount: -7700 }],
    ["another carrier", { description: "ソフトバンクＭ" }],
  ])("does not cover a bill of %s", async (_name, changes) => {
    await linkCarrier();

    await linkCard([{ ...BILL, ...changes }]);

    expect(await findRow(user, { externalId: "bill" })).toMatchObject({ notCounted: null });
  });

  test("counts again when the carrier is unlinked", async () => {
    const carrier = await linkCarrier();
    await linkCard();

    await user.api.deleteAccount({ params: carrier.params });

    expect(await getSpending(user)).toMatchObject({ total: 7800 });
  });

  test("counts when the user says so", async () => {
    await linkCarrier();
    await linkCard();

    await editRow(user, await findRow(user, { externalId: "bill" }), { forceCounted: true });

    expect(await getSpending(user)).toMatchObject({ total: 15_600 });
  });
});

describe("a manual entry that a card row repeats", () => {
  let card, entry;
  beforeEach(async () => {
    entry = await addEntry(user, { date: "2027-01-04", amount: -3480, categoryId: "social" });
    card = await linkRows("rakuten-card", [createPostedRow("2027-01-05", -3480, "イオン")]);
  });

  async function confirmDuplicate() {
    const { id } = await findRow(user, { source: "synced" });
    await user.api.confirmPair({ body: { transactionId: entry.id, counterpartId: id } });
  }

  test("is suggested as a duplicate", async () => {
    expect((await user.api.listSuggestedPairs()).items).toMatchObject([
      { kind: "duplicate", transaction: { id: entry.id }, counterpart: { accountId: card.id } },
    ]);
  });

  test("counts once, in the entry's category, when confirmed", async () => {
    await confirmDuplicate();

    expect((await getSpending(user)).categories).toEqual([{ categoryId: "social", total: 3480 }]);
  });

  test("counts again when the card is unlinked", async () => {
    await confirmDuplicate();

    await user.api.deleteAccount({ params: card.params });

    expect(await getSpending(user)).toMatchObject({ total: 3480 });
  });
});
