import { createFileAccount, linkAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createGroup } from "@test/groups";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
let user;
beforeEach(async () => {
  user = await signUpUser(backend);
});

const getHistory = (query = {}) => user.api.getAssetHistory({ query });
const getLatestPoint = async (query) => (await getHistory(query)).points.at(-1);

async function getAssetsByDate(query) {
  const { points } = await getHistory(query);
  return Object.fromEntries(points.map(({ date, assets }) => [date, assets]));
}

/** Each row is `[date, amount, balance]`. */
async function createAccountWithRows(...rows) {
  const account = await createFileAccount(user);
  const fileRows = rows.map(([date, amount, balance]) => ({
    date,
    amount,
    balance,
    description: "振込",
  }));
  await uploadStatement(user, account, fileRows);
  return account;
}

test("card debt is not an asset", async () => {
  await linkAccount(backend, user, { balance: 500_000 });
  await linkAccount(backend, user, { institutionId: "rakuten-card", balance: -80_000 });

  expect(await getLatestPoint()).toMatchObject({
    date: "2027-01-07",
    assets: 500_000,
    debt: -80_000,
  });
});

test("a balance applies until the next one", async () => {
  await createAccountWithRows(["2027-01-04", 100, 1100], ["2027-01-06", 200, 1300]);

  expect(await getAssetsByDate()).toMatchObject({
    "2027-01-04": 1100,
    "2027-01-05": 1100,
    "2027-01-06": 1300,
    "2027-01-07": 1300,
  });
});

test("the later of two balances on one date applies", async () => {
  const { params } = await createAccountWithRows(["2027-01-07", 100, 1100]);

  await user.api.setBalance({ params, body: { balance: 900 } });

  expect(await getLatestPoint()).toMatchObject({ assets: 900 });
});

test("linking an account does not appear as a gain", async () => {
  await createAccountWithRows(["2027-01-04", 100, 1100]);

  await linkAccount(backend, user, { balance: 500_000 });

  expect(await getAssetsByDate()).toMatchObject({ "2027-01-04": 501_100, "2027-01-07": 501_100 });
});

test("an unknown balance is reported instead of being plotted as 0", async () => {
  await createFileAccount(user);

  expect(await getHistory()).toMatchObject({ points: [], unknownBalanceCount: 1 });
});

test("an account in two groups is totalled once", async () => {
  await setSubscription(backend, user);
  const { id } = await linkAccount(backend, user, { balance: 500_000 });
  await linkAccount(backend, user, { balance: 7000 });
  await createGroup(user, { accountIds: [id] });
  const group = await createGroup(user, { accountIds: [id] });

  expect(await getLatestPoint({ groupId: group.id })).toMatchObject({ assets: 500_000 });
});

test("another user's group is 404", async () => {
  const group = await createGroup(await signUpUser(backend));

  await expect(getHistory({ groupId: group.id })).rejects.toMatchObject({ status: 404 });
});

describe("breakdown by type", () => {
  beforeEach(async () => {
    await linkAccount(backend, user, { balance: 500_000 });
    await linkAccount(backend, user, { institutionId: "sbi-securities", balance: 300_000 });
    await linkAccount(backend, user, { institutionId: "rakuten-card", balance: -80_000 });
  });

  test("the free plan gets only the total", async () => {
    expect(await getLatestPoint()).toMatchObject({ assets: 800_000, assetsByType: null });
  });

  test("premium gets each type that has assets", async () => {
    await setSubscription(backend, user);

    expect((await getLatestPoint()).assetsByType).toEqual({ bank: 500_000, securities: 300_000 });
  });
});

describe("five years of history", () => {
  beforeEach(async () => {
    await createAccountWithRows(["2022-01-10", 100, 1100], ["2026-12-20", 200, 1300]);
  });

  test("monthCount selects the start date", async () => {
    const { points, hiddenBefore } = await getHistory({ monthCount: 1 });

    expect(points[0]).toMatchObject({ date: "2026-12-07", assets: 1100 });
    expect(hiddenBefore).toBeNull();
  });

  test.each([undefined, 13])("the free plan limits monthCount %s to 12", async (monthCount) => {
    const { points, hiddenBefore } = await getHistory({ monthCount });

    expect(points[0].date).toBe("2026-01-07");
    expect(hiddenBefore).toBe("2026-01-07");
  });

  test("premium gets the whole period in at most 61 points", async () => {
    await setSubscription(backend, user);

    const { points } = await getHistory();

    expect(points[0].date).toBe("2022-01-10");
    expect(points.length).toBeLessThanOrEqual(61);
  });
});
