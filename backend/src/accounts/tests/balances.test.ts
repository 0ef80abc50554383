import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";

const TIME_DEPOSIT = { name: "定期預金", kind: "time_deposit", balance: 1_000_000 };
const PURCHASE = { date: "2027-01-05", amount: -500, description: "ローソン" };

const backend = await startFileBackend();

let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

describe("totals", () => {
  test("keep assets and debt apart", async () => {
    await linkAccount(backend, user, { balance: 500_000 });
    await linkAccount(backend, user, { institutionId: "rakuten-card", balance: -80_000 });
    expect((await user.api.listAccounts()).totals).toEqual({
      assets: 500_000,
      debt: -80_000,
      net: 420_000,
      unknownBalanceCount: 0,
    });
  });

  test("count the accounts whose balance is unknown, which zero is not", async () => {
    await linkAccount(backend, user, { balance: 0 });
    await linkAccount(backend, user, { transactions: [PURCHASE] });
    await createFileAccount(user);
    expect((await user.api.listAccounts()).totals.unknownBalanceCount).toBe(2);
  });
});

describe("an account's balance", () => {
  test("is the sum of its sub-accounts", async () => {
    const link = await linkAccount(backend, user, { balance: 200, subAccounts: [TIME_DEPOSIT] });
    expect(await link.getAccount()).toMatchObject({
      balance: 1_000_200,
      subAccounts: [{ kind: "deposit", balance: 200 }, TIME_DEPOSIT],
    });
  });

  test("leaves out a sub-account that the bank no longer lists", async () => {
    const link = await linkAccount(backend, user, { balance: 200, subAccounts: [TIME_DEPOSIT] });
    await link.syncAgain({ balance: 1_000_200, subAccounts: [] });
    expect((await link.getAccount()).balance).toBe(1_000_200);
  });

  test.each([
    ["pending", { ...PURCHASE, pending: true }],
    ["dated in the future", { ...PURCHASE, date: "2027-01-12" }],
  ])("is the bank's current one when the last row is %s", async (_name, row) => {
    const link = await linkAccount(backend, user, { balance: 700, transactions: [PURCHASE, row] });
    await link.syncAgain({ balance: 900 });
    expect((await link.getAccount()).balance).toBe(900);
  });

  test("is the last one typed on a day", async () => {
    const { params } = await createFileAccount(user);
    await user.api.setBalance({ params, body: { balance: 100 } });
    expect((await user.api.setBalance({ params, body: { balance: -200 } })).balance).toBe(-200);
  });
});

describe("the balance history", () => {
  const OLD_AND_NEW_ROWS = [
    { ...PURCHASE, date: "2026-01-06", balance: 9_500 },
    { ...PURCHASE, date: "2026-01-07", balance: 9_000 },
  ];

  test("starts 12 months ago on the free plan", async () => {
    const account = await createFileAccount(user);
    await uploadStatement(user, account, OLD_AND_NEW_ROWS);
    expect(await user.api.listBalances({ params: account.params })).toMatchObject({
      items: [{ date: "2026-01-07", balance: 9_000 }],
      hasHiddenHistory: true,
    });
  });

  test("is complete on the premium plan", async () => {
    await setSubscription(backend, user);
    const account = await createFileAccount(user);
    await uploadStatement(user, account, OLD_AND_NEW_ROWS);
    expect((await user.api.listBalances({ params: account.params })).items).toHaveLength(2);
  });

  async function listDistinctTotals({ params }) {
    const { items } = await user.api.listBalances({ params });
    return [...new Set(items.map((item) => item.balance))];
  }

  test("includes a time deposit on the days before it was first fetched", async () => {
    const link = await linkAccount(backend, user, {
      balance: 200,
      transactions: [PURCHASE],
      subAccounts: [TIME_DEPOSIT],
    });
    expect(await listDistinctTotals(link)).toEqual([1_000_200]);
  });

  test("counts money once that moved to a time deposit before linking", async () => {
    const transfer = { date: "2027-01-06", description: "定期預入" };
    const link = await linkAccount(backend, user, {
      balance: 200,
      transactions: [PURCHASE, { ...transfer, amount: -1_000_000 }],
      subAccounts: [{ ...TIME_DEPOSIT, transactions: [{ ...transfer, amount: 1_000_000 }] }],
    });
    expect(await listDistinctTotals(link)).toEqual([1_000_200]);
  });

  test("counts money once that moves to a time deposit opened after linking", async () => {
    const link = await linkAccount(backend, user, { balance: 1_000_200, transactions: [PURCHASE] });
    await link.syncAgain({
      balance: 200,
      transactions: [PURCHASE, { date: "2027-01-07", amount: -1_000_000, description: "定期預入" }],
      subAccounts: [TIME_DEPOSIT],
    });
    expect(await listDistinctTotals(link)).toEqual([1_000_200]);
  });
});
