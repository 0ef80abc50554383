import { createFileAccount, uploadStatement } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { createGroup } from "@test/groups";
import { addEntry, listRows } from "@test/ledger";
import { setSubscription } from "@test/premium";
import { signUpUser } from "@test/users";
import { beforeEach, expect, test } from "vitest";

const backend = await startFileBackend();
let user, sharedId, personalId;

async function createAccountWithPurchase(amount) {
  const account = await createFileAccount(user);
  await uploadStatement(user, account, [{ date: "2027-01-04", amount, description: "ローソン" }]);
  return account.id;
}

beforeEach(async () => {
  user = await signUpUser(backend);
  await setSubscription(backend, user);
  sharedId = await createAccountWithPurchase(-1000);
  personalId = await createAccountWithPurchase(-200);
  await addEntry(user, { amount: -30 });
});

async function readLedger(query) {
  const { total } = await user.api.getSpending({ query });
  return { rowCount: (await listRows(user, query)).length, total };
}

test("a group covers only its accounts", async () => {
  const { id } = await createGroup(user, { accountIds: [sharedId] });
  expect(await readLedger({ groupId: id })).toEqual({ rowCount: 1, total: 1000 });
});

test("a group can include cash entries", async () => {
  const { id } = await createGroup(user, { accountIds: [sharedId], includesCash: true });
  expect(await readLedger({ groupId: id })).toEqual({ rowCount: 2, total: 1030 });
});

test("a group without members covers nothing", async () => {
  const { id } = await createGroup(user);
  expect(await readLedger({ groupId: id })).toEqual({ rowCount: 0, total: 0 });
});

test("an account filter narrows a group", async () => {
  const { id } = await createGroup(user, {
    accountIds: [sharedId, personalId],
    includesCash: true,
  });
  expect(await readLedger({ groupId: id, accountId: personalId })).toEqual({
    rowCount: 1,
    total: 200,
  });
});

test("the rows of an account in two groups are totalled once", async () => {
  await createGroup(user, { accountIds: [sharedId] });
  const { id } = await createGroup(user, { accountIds: [sharedId, personalId] });
  expect(await readLedger({ groupId: id })).toEqual({ rowCount: 2, total: 1200 });
  expect(await readLedger({})).toEqual({ rowCount: 3, total: 1230 });
});

test("a read-only group still filters", async () => {
  await createGroup(user);
  const { id } = await createGroup(user, { accountIds: [personalId] });
  await setSubscription(backend, user, { status: "expired" });
  expect(await readLedger({ groupId: id })).toEqual({ rowCount: 1, total: 200 });
});
