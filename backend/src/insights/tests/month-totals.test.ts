import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createGroup } from "@test/groups";
import { addEntry } from "@test/ledger";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const listMonthTotals = (query) => user.api.listMonthTotals({ query });

test("every month is listed oldest first, empty ones included", async () => {
  await addEntry(user, { date: "2026-10-31", amount: -9000 });
  await addEntry(user, { date: "2026-11-01", amount: -500 });
  await addEntry(user, { date: "2027-01-05", amount: 3000, categoryId: "salary" });

  expect((await listMonthTotals({ monthCount: 3 })).items).toEqual([
    { month: "2026-11", total: 500, income: 0 },
    { month: "2026-12", total: 0, income: 0 },
    { month: "2027-01", total: 0, income: 3000 },
  ]);
});

test("a refund lowers the month's total and is not income", async () => {
  await addEntry(user, { amount: -10_000, categoryId: "clothing_beauty" });
  await addEntry(user, { amount: 4000, categoryId: "clothing_beauty" });

  const { items } = await listMonthTotals({ monthCount: 1 });

  expect(items).toMatchObject([{ total: 6000, income: 0 }]);
});

test("the rows of an account in two groups are totalled once", async () => {
  await setSubscription(backend, user);
  const account = await createFileAccount(user);
  await uploadStatement(user, account, [
    { date: "2027-01-04", amount: -1000, description: "ローソン" },
  ]);
  await addEntry(user, { amount: -30 });
  await createGroup(user, { accountIds: [account.id] });
  const group = await createGroup(user, { accountIds: [account.id] });

  const { items } = await listMonthTotals({ monthCount: 1, groupId: group.id });

  expect(items).toMatchObject([{ total: 1000 }]);
});

describe("history limit", () => {
  const query = { month: "2026-01", monthCount: 2 };
  beforeEach(async () => {
    await uploadStatement(user, await createFileAccount(user), [
      { date: "2025-12-20", amount: -1, description: "ローソン" },
      { date: "2026-01-06", amount: -20, description: "ローソン" },
      { date: "2026-01-07", amount: -300, description: "ローソン" },
    ]);
  });

  test("the free plan omits hidden months and days", async () => {
    expect(await listMonthTotals(query)).toMatchObject({
      items: [{ month: "2026-01", total: 300 }],
      hiddenBefore: "2026-01-07",
    });
  });

  test("a fully hidden period is 402", async () => {
    await expect(listMonthTotals({ month: "2025-12" })).rejects.toMatchObject({ status: 402 });
  });

  test("premium has no limit", async () => {
    await setSubscription(backend, user);

    expect(await listMonthTotals(query)).toMatchObject({
      items: [{ total: 1 }, { total: 320 }],
      hiddenBefore: null,
    });
  });
});

test.each([0, 121, "many"])("monthCount %s is 400", async (monthCount) => {
  await expect(listMonthTotals({ monthCount })).rejects.toMatchObject({ status: 400 });
});
