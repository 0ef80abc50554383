import { linkAccount } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { addEntry, editRow, findRow, getSpending, listRows } from "@test/ledger";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";
import { createPostedRow, MIZUHO_BANK, MUFG_BANK, SMBC_BANK } from "./fixtures";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const linkRows = (institutionId, transactions) =>
  linkAccount(backend, user, { institutionId, transactions });

const OWNER = "振込 ヤマダ タロウ";

async function linkLegs(outflowText, inflowText, inflowDate = "2027-01-05") {
  const payer = await linkRows(MUFG_BANK, [createPostedRow("2027-01-01", -30_000, outflowText)]);
  const payee = await linkRows(MIZUHO_BANK, [createPostedRow(inflowDate, 30_000, inflowText)]);
  return { payer, payee };
}

const listCategoryIds = async () => (await listRows(user)).map((row) => row.categoryId);

async function getSuggestedIds() {
  const { items } = await user.api.listSuggestedPairs();
  return { transactionId: items[0].transaction.id, counterpartId: items[0].counterpart.id };
}

describe("two legs", () => {
  test.each([
    [OWNER, OWNER],
    ["ﾊﾟｿｺﾝﾌﾘｺﾐ ﾔﾏﾀﾞ ﾀﾛｳ", "振込1 ヤマダタロウ"],
    ["振込 ミズホギンコウ", OWNER],
    ["みずほ銀行へ振替", "三菱UFJ銀行から振替"],
    ["振込", "振込 ﾐﾂﾋﾞｼUFJｷﾞﾝｺｳ"],
    ["みずほ銀行 渋谷支店 普通預金 1234567 ヤマダ タロウ", OWNER],
    ["振替 本人口座", "振込"],
    ["振替", "振替"],
  ])("pair when they read %s and %s", async (outflowText, inflowText) => {
    await linkLegs(outflowText, inflowText);

    expect(await listCategoryIds()).toEqual(["own_transfer", "own_transfer"]);
  });

  test.each([
    [OWNER, "振込 スズキ イチロウ"],
    [OWNER, "振込 ヤマダ ハナコ"],
    ["振込 ミズホギンコウ タナカ ケン", "振込 スズキ イチロウ"],
    ["振込", "振込"],
  ])("are only suggested when they read %s and %s", async (outflowText, inflowText) => {
    await linkLegs(outflowText, inflowText);

    expect(await getSpending(user)).toMatchObject({ total: 30_000, income: 30_000 });
    expect(await user.api.listSuggestedPairs()).toMatchObject({ items: [{ kind: "transfer" }] });
  });

  test("do not pair when the outflow names a third bank", async () => {
    await linkLegs("振込 リソナギンコウ ヤマダ タロウ", OWNER);

    expect(await getSpending(user)).toMatchObject({ total: 30_000, income: 30_000 });
  });

  test.each([
    ["2026-12-31", 30_000],
    ["2027-01-06", 0],
    ["2027-01-07", 30_000],
  ])("of 1 January and %s leave %i yen of spending", async (inflowDate, total) => {
    await linkLegs(OWNER, OWNER, inflowDate);

    expect(await getSpending(user)).toMatchObject({ total });
  });

  test("say which account holds the other leg", async () => {
    await linkLegs(OWNER, OWNER);

    expect((await findRow(user, { amount: -30_000 })).notCounted).toMatchObject({
      reason: "transfer",
      counterpartAccountName: "みずほ銀行",
    });
  });

  test("part when one account is deleted", async () => {
    const { payee } = await linkLegs(OWNER, OWNER);

    await user.api.deleteAccount({ params: payee.params });

    expect(await getSpending(user)).toMatchObject({ total: 30_000 });
  });
});

test("a friend's repayment does not pair with a purchase", async () => {
  await linkRows("rakuten-card", [createPostedRow("2027-01-04", -5000, "焼肉レストラン")]);
  await linkRows(MUFG_BANK, [createPostedRow("2027-01-05", 5000, "振込 スズキ イチロウ")]);

  expect(await getSpending(user)).toMatchObject({ total: 5000, income: 5000 });
  expect(await user.api.listSuggestedPairs()).toMatchObject({ total: 0 });
});

test("of two equal outflows, the one that names the receiving bank pairs", async () => {
  await linkRows(SMBC_BANK, []);
  await linkRows(MUFG_BANK, [
    createPostedRow("2027-01-04", -10_000, "振込 ミズホ ヤマダ タロウ", "to-mizuho"),
    createPostedRow("2027-01-05", -10_000, "振込 ミツイスミトモ ヤマダ タロウ", "to-smbc"),
  ]);

  await linkRows(MIZUHO_BANK, [createPostedRow("2027-01-05", 10_000, OWNER)]);

  expect(await findRow(user, { notCounted: null })).toMatchObject({ externalId: "to-smbc" });
});

test("a move to a time deposit is neither spending nor income", async () => {
  const deposit = createPostedRow("2027-01-05", 100_000, "新規");
  await linkAccount(backend, user, {
    transactions: [createPostedRow("2027-01-05", -100_000, "振替")],
    subAccounts: [{ name: "定期預金", kind: "time_deposit", transactions: [deposit] }],
  });

  expect(await listCategoryIds()).toEqual(["own_transfer", "own_transfer"]);
});

describe("the user's choice", () => {
  test.each([{ categoryId: "social" }, { forceCounted: true }])(
    "%j ends a guessed pair for good",
    async (edit) => {
      const { payee } = await linkLegs(OWNER, OWNER);
      await editRow(user, await findRow(user, { amount: -30_000 }), edit);

      await user.api.deleteAccount({ params: payee.params });
      await linkRows(MIZUHO_BANK, [createPostedRow("2027-01-05", 30_000, OWNER)]);

      expect(await getSpending(user)).toMatchObject({ total: 30_000, income: 30_000 });
    },
  );

  test("can be withdrawn", async () => {
    await linkLegs(OWNER, OWNER);
    const outflow = await findRow(user, { amount: -30_000 });
    await editRow(user, outflow, { forceCounted: true });

    await editRow(user, outflow, { forceCounted: false });

    expect(await getSpending(user)).toMatchObject({ total: 0, income: 0 });
  });

  test("also wins on later rows with the same description", async () => {
    const gift = createPostedRow("2026-12-01", -5000, OWNER);
    const payer = await linkRows(MUFG_BANK, [gift]);
    await editRow(user, await findRow(user, {}), { categoryId: "social" });

    await payer.syncAgain({ transactions: [gift, createPostedRow("2027-01-05", -8000, OWNER)] });
    await linkRows(MIZUHO_BANK, [createPostedRow("2027-01-05", 8000, OWNER)]);

    expect(await findRow(user, { amount: -8000 })).toMatchObject({ categoryId: "social" });
  });

  test("can count a cash withdrawal as spending", async () => {
    await linkRows(MUFG_BANK, [createPostedRow("2027-01-05", -20_000, "ATM")]);
    expect(await getSpending(user)).toMatchObject({ total: 0 });

    await editRow(user, await findRow(user, {}), { forceCounted: true });

    expect(await getSpending(user)).toMatchObject({ total: 20_000 });
  });

  test("confirms a suggested pair", async () => {
    await linkLegs("振込", "振込");

    await user.api.confirmPair({ body: await getSuggestedIds() });

    expect(await getSpending(user)).toMatchObject({ total: 0, income: 0 });
  });

  test("dismisses a suggested pair for good", async () => {
    await linkLegs("振込", "振込");

    await user.api.dismissPair({ body: await getSuggestedIds() });
    await editRow(user, await findRow(user, { amount: 30_000 }), { memo: "お祝い" });

    expect(await user.api.listSuggestedPairs()).toMatchObject({ items: [], total: 0 });
  });

  test("cannot pair rows that were not suggested", async () => {
    const body = {
      transactionId: (await addEntry(user)).id,
      counterpartId: (await addEntry(user)).id,
    };

    await expect(user.api.confirmPair({ body })).rejects.toMatchObject({ status: 409 });
  });
});

test("a transfer's separate fee is the only spending", async () => {
  const { payer } = await linkLegs(OWNER, OWNER);

  await payer.syncAgain({ transactions: [createPostedRow("2027-01-01", -220, "振込手数料")] });

  expect((await getSpending(user)).categories).toEqual([{ categoryId: "fees", total: 220 }]);
});

test("legs that differ by a fee both count, so the balance of the month includes the fee", async () => {
  await linkRows(MUFG_BANK, [createPostedRow("2027-01-04", -30_220, OWNER)]);

  await linkRows(MIZUHO_BANK, [createPostedRow("2027-01-04", 30_000, OWNER)]);

  expect(await getSpending(user)).toMatchObject({ total: 30_220, income: 30_000 });
});
